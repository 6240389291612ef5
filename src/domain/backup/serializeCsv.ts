import Papa from 'papaparse';

import { getCategoryName } from '../categories/categoryNames';
import { getSavedMinor } from '../deposits/savedTotals';
import type { AppData, Wish } from '../model';
import { formatAmountText } from '../money/formatAmountText';
import { sortInHomeOrder } from '../wishes/sortWishes';
import { CSV_COLUMNS, type CsvColumn } from './csv/columns';
import { FORMULA_PATTERN } from './csv/formulaEscape';

const BYTE_ORDER_MARK = '\ufeff';

/** Text is trimmed, because a leading space would hide a formula from FORMULA_PATTERN. */
function formatCells(wish: Wish, data: AppData): Record<CsvColumn, string> {
  return {
    id: wish.id,
    title: wish.title.trim(),
    category: getCategoryName(data.categories, wish.categoryId)?.trim() ?? '',
    state: wish.state,
    priority: wish.priority,
    pinned: String(wish.pinned),
    currency: wish.currency,
    target: wish.targetMinor === null ? '' : formatAmountText(wish.targetMinor, wish.currency, '.'),
    saved: formatAmountText(getSavedMinor(data.deposits, wish.id), wish.currency, '.'),
    link: wish.link ?? '',
    notes: wish.notes.trim(),
    reminderAt: wish.reminderAt ?? '',
    createdAt: wish.createdAt,
  };
}

/** Writes one row per wish, in home order. The byte-order mark makes Excel read UTF-8. */
export function serializeCsv(data: AppData): string {
  const rows = sortInHomeOrder(data.wishes).map((wish) => {
    const cells = formatCells(wish, data);
    return CSV_COLUMNS.map((column) => cells[column]);
  });
  const text = Papa.unparse([CSV_COLUMNS, ...rows], {
    escapeFormulae: FORMULA_PATTERN,
    // A spreadsheet may also split at semicolons and tabs.
    quotes: (cell: string) => /[;\t]/.test(cell),
  });
  return `${BYTE_ORDER_MARK}${text}\r\n`;
}
