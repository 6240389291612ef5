import trimEnd from 'lodash/trimEnd';
import trimStart from 'lodash/trimStart';

import { normalizeLink } from './link';

/** A URL ends at whitespace, a quotation mark, CJK or typographic punctuation, or an emoji. */
const URL_PATTERN =
  /https?:\/\/[^\s<>"«»\u2000-\u200f\u2014\u201c-\u2bff\u3000-\u3004\u3008-\u303f\ud83c-\ud83e\uff01-\uff0f\uff1a-\uff20\uff3b-\uff40\uff5b-\uff65]+/gi;
/** CJK prose has no spaces, so it can directly follow an ASCII final segment: `/p/1をチェック`. */
const ADJOINING_PROSE_PATTERN =
  /([/=#][\w%+.~-]*\w[!?,]*)[\u3041-\u9fff\uac00-\ud7af](?:[^/=#.]|\.(?!\w))*$/;
const SENTENCE_PUNCTUATION = ".,;:!?'";
const TITLE_SEPARATORS = ' -–—|｜:：,，、;；·•→';
const SENTENCE_TERMINATORS = '.!?。！？…';
const BRACKET_PAIRS = [
  '()',
  '[]',
  '{}',
  '<>',
  '""',
  "''",
  '“”',
  '«»',
  '（）',
  '「」',
  '『』',
  '【】',
  '《》',
];

/** Truncates url at the first closing bracket that it did not open; `/Kyoto_(city)` stays whole. */
function truncateAtUnmatchedBracket(url: string): string {
  let depth = 0;
  for (const match of url.matchAll(/[()[\]{}]/g)) {
    depth += '([{'.includes(match[0]) ? 1 : -1;
    if (depth < 0) return url.slice(0, match.index);
  }
  return url;
}

/** A candidate that is the whole text is a copied address, so its CJK ending is not prose. */
function trimUrl(candidate: string, text: string): string {
  const url = truncateAtUnmatchedBracket(candidate);
  const isWholeText = candidate === text.trim();
  return trimEnd(
    isWholeText ? url : url.replace(ADJOINING_PROSE_PATTERN, '$1'),
    SENTENCE_PUNCTUATION,
  );
}

/** Joins the text on both sides of a removed URL, without the punctuation that delimited it. */
function joinSurroundingText(prefix: string, suffix: string): string {
  const isEnclosed = BRACKET_PAIRS.includes(prefix.slice(-1) + suffix.charAt(0));
  const head = trimEnd(isEnclosed ? prefix.slice(0, -1) : prefix, TITLE_SEPARATORS);
  const tail = trimStart(
    isEnclosed ? suffix.slice(1) : suffix,
    TITLE_SEPARATORS + SENTENCE_TERMINATORS,
  );
  const separator = /^[)\]）」』】》]/.test(tail) ? '' : ' ';
  return (head + separator + tail).trim();
}

function removeUrls(text: string): string {
  return text.replace(URL_PATTERN, '').replace(/\s+/g, ' ');
}

/**
 * Splits pasted or shared text into its first valid http(s) URL and a one-line title made of the
 * remaining prose. Returns null when text has no such URL. The title is not length-limited.
 */
export function splitCapturedText(text: string): { title: string; link: string } | null {
  for (const match of text.matchAll(URL_PATTERN)) {
    const url = trimUrl(match[0], text);
    const link = normalizeLink(url);
    if (link === null) continue;

    const prefix = removeUrls(text.slice(0, match.index));
    const suffix = removeUrls(text.slice(match.index + url.length));
    return { title: joinSurroundingText(prefix, suffix), link };
  }
  return null;
}
