export const webPage = {} as const;
