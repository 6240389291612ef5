/**
 * Matches text that a spreadsheet would run as a formula; the export prefixes it with an
 * apostrophe. Leading apostrophes are part of the pattern, so that the escape is reversible.
 */
export const FORMULA_PATTERN = /^'*[=+\-@\t\r\n＝＋－＠]/;

export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell) ? cell.slice(1) : cell;
}
