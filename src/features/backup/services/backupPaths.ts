/** In Services.documentFiles. */
export const BACKUP_DIRECTORY = 'backups';

/** In Services.cacheFiles. */
export const EXPORT_DIRECTORY = 'exports';
