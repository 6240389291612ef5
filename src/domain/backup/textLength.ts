/** Returns the first maxLength characters of text, counted as countCharacters does. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  // A character is at most two UTF-16 units, so a huge cell is never split to its end.
  return Array.from(text.slice(0, 2 * maxLength))
    .slice(0, maxLength)
    .join('');
}

export function exceedsLength(text: string, maxLength: number): boolean {
  return truncateText(text, maxLength).length < text.length;
}
