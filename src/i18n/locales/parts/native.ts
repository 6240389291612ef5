export const nativePart = { watch: {}, native: {} } as const;
