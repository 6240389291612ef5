export const backupPart = { backup: {} } as const;
