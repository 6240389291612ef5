import deburr from 'lodash/deburr';

/** Ignores letter case, accents, character width, spaces and punctuation. */
export function normalizeKeyword(text: string): string {
  return deburr(text.normalize('NFKC').toLowerCase()).replace(/[\s_.:*?!'’/-]/g, '');
}

/** Returns the normalized keywords of a comma-separated list. */
export function splitKeywords(keywordList: string): string[] {
  return keywordList.split(',').map(normalizeKeyword);
}

/** Returns a function that finds the key whose comma-separated list contains a text. */
export function createKeywordParser<Key extends string>(
  keywordLists: Record<Key, string>,
): (text: string) => Key | null {
  const keysByKeyword = new Map(
    (Object.keys(keywordLists) as Key[]).flatMap((key) =>
      splitKeywords(keywordLists[key]).map((keyword) => [keyword, key] as const),
    ),
  );
  return (text) => keysByKeyword.get(normalizeKeyword(text)) ?? null;
}
