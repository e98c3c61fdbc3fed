export const quickScan = {} as const;
