export const hub = { defaultProjectName: "My place" } as const;
