export const signal = {} as const;
