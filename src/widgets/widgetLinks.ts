export const HOME_URL = 'app://';
export const NEW_WISH_URL = 'app://wish/new';

/** With the `u` flag this matches only a surrogate that is not part of a pair. */
const LONE_SURROGATES = /[\uD800-\uDFFF]/gu;

/** An imported wishId can be any text, and encodeURIComponent throws on a lone surrogate. */
export function createDepositUrl(wishId: string): string {
  return `app://wish/${encodeURIComponent(wishId.replace(LONE_SURROGATES, '\uFFFD'))}/deposit`;
}
