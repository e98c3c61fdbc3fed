export const scanExport = {} as const;
