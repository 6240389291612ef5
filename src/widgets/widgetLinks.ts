export const HOME_URL = 'app://';
export const NEW_WISH_URL = 'app://add-wish';

export function createDepositUrl(wishId: string): string {
  return `app://wish/${encodeURIComponent(wishId)}/deposit`;
}
