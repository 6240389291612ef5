/**
 * Maps full-width forms and the variants of space, minus, apostrophe and period to one character
 * each. NFKC is limited to the full-width block, since it would also turn `12²` into `122`.
 */
export function normalizeAmountText(text: string): string {
  return text
    .replace(/[\uff01-\uffe6]+/g, (fullWidthText) => fullWidthText.normalize('NFKC'))
    .replace(/[\u200b-\u200f\u202a-\u202e]/g, '')
    .replace(/[\u2212\u2013]/g, '-')
    .replace(/\u2019/g, "'")
    .replace(/\u3002/g, '.')
    .replace(/\s+/g, ' ')
    .trim();
}
