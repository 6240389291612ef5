/** Applies to a target, to one deposit and to the saved total of one wish. */
export const MAX_AMOUNT_MINOR = 99_999_999_999;
export const MAX_WISH_COUNT = 10_000;
export const MAX_DEPOSIT_COUNT = 100_000;
export const MAX_IMAGE_COUNT = 9;

// Text lengths are in the unit of countCharacters.
export const MAX_TITLE_LENGTH = 80;
export const MAX_NOTES_LENGTH = 2_000;
export const MAX_LINK_LENGTH = 8_000;
export const MAX_DEPOSIT_NOTE_LENGTH = 200;
export const MAX_CATEGORY_NAME_LENGTH = 30;

/** Counts Unicode code points, so that a surrogate pair is one character. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}
