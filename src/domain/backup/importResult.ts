import type { Category, Deposit, Timestamp, Wish } from '../model';
import type { CurrencyCode } from '../money/currency';
import type { DecimalSeparator } from '../money/parseAmount';
import type { Settings } from '../settings';

/** The size limit of a JSON or CSV file. Compare it with the file size before reading the file. */
export const MAX_IMPORT_BYTE_COUNT = 50_000_000;

export interface ImportOptions {
  defaultCurrency: CurrencyCode;
  now: Date;
  createId: () => string;
  /** The device's separator. It decides only what the file itself leaves ambiguous. */
  decimalSeparator?: DecimalSeparator;
}

export type FileErrorCode =
  /** Neither a JSON backup nor a CSV file with a title column and one other known column. */
  | 'invalidFile'
  /** The bytes are not UTF-8 text. The user can save the file again as "CSV UTF-8". */
  | 'invalidEncoding'
  /** A later release wrote the JSON backup. */
  | 'newerVersion'
  /** The file exceeds MAX_IMPORT_BYTE_COUNT. */
  | 'fileTooLarge'
  /** The file holds more than MAX_WISH_COUNT wishes. */
  | 'wishLimit'
  /** The file holds more than MAX_DEPOSIT_COUNT deposits. */
  | 'depositLimit';

/** Each comment starts with the parameters of RowError that the code sets. */
export type RowErrorCode =
  /** No parameter. The title is blank. */
  | 'missingTitle'
  /** value. Not a number, a negative target, or more decimals than the currency has. */
  | 'invalidAmount'
  /** No parameter. An amount or the saved total exceeds MAX_AMOUNT_MINOR. */
  | 'amountLimit'
  /** No parameter. The saved amount is negative, or this withdrawal would make it negative. */
  | 'savedBelowZero'
  /** value. A currency code or symbol, such as "CHF" or "S$". */
  | 'unsupportedCurrency'
  /** value. The amount is in another currency than the rest of its row. */
  | 'currencyMismatch'
  /** value. Not an http(s) link. */
  | 'invalidLink'
  /** fieldName. A state, priority, pin, date or any JSON field is missing or unreadable. */
  | 'invalidField'
  /** fieldName, maxLength. The text has too many characters. */
  | 'textTooLong'
  /** No parameter. An earlier row has the same id. */
  | 'duplicateId'
  /** No parameter. The wish of this deposit is not in the file, or was skipped. */
  | 'missingWish'
  /** No parameter. A quoted CSV cell has no closing quotation mark. */
  | 'unclosedQuote'
  /** No parameter. The cells don't match the columns, usually because of an unquoted comma. */
  | 'shiftedCells';

export type CollectionName = 'wishes' | 'deposits' | 'categories';

/** A CSV row or a JSON record that the import skips. */
export interface RowError {
  /** The array of the JSON backup that rowNumber counts in; null in a CSV file. */
  collection: CollectionName | null;
  /** Starts at 1. In a CSV file, it is the number that a spreadsheet shows. */
  rowNumber: number;
  errorCode: RowErrorCode;
  /** The CSV header as the file spells it, or the JSON key. */
  fieldName?: string;
  /** The rejected text, shortened for display. */
  value?: string;
  maxLength?: number;
}

export type RowErrorDetails = Omit<RowError, 'collection' | 'rowNumber'>;

/** Something that the import assumed or adjusted. Each noticeCode occurs at most once. */
export type ImportNotice =
  /** The rows of count wishes name no currency, so they use the default currency. */
  | { noticeCode: 'defaultCurrency'; count: number; currency: CurrencyCode }
  /** Several currencies share the symbol in the example text, which was read as currency. */
  | { noticeCode: 'ambiguousCurrency'; text: string; currency: CurrencyCode }
  /** The file does not reveal what a separator means. The example text was read as amountMinor. */
  | { noticeCode: 'ambiguousAmount'; text: string; amountMinor: number; currency: CurrencyCode }
  /** The file does not reveal its day and month order. The example text was read as date. */
  | { noticeCode: 'ambiguousDate'; text: string; date: Timestamp }
  /** count titles were cut to MAX_TITLE_LENGTH. Each whole title is in the notes of its wish. */
  | { noticeCode: 'titlesShortened'; count: number }
  /** The closing row of totals is not imported as a wish. */
  | { noticeCode: 'totalRowSkipped'; rowNumber: number }
  /** These CSV columns hold values that are not imported. */
  | { noticeCode: 'columnsIgnored'; columnNames: string[] }
  /** count wishes refer to a category that the JSON backup lacks, and become Uncategorized. */
  | { noticeCode: 'categoryMissing'; count: number }
  /** The settings of the JSON backup are invalid, so Replace all keeps the current ones. */
  | { noticeCode: 'settingsIgnored' };

/** The valid records of a file. Together they satisfy every rule of the data model. */
export interface ParsedImport {
  format: 'json' | 'csv';
  /** In file order, each with empty images and a null notificationId. */
  wishes: Wish[];
  deposits: Deposit[];
  categories: Category[];
  /** null for a CSV file, and for a JSON backup without valid settings. */
  settings: Settings | null;
  /** The ids created for rows without a usable one. A merge matches these wishes by content. */
  generatedWishIds: string[];
  rowErrors: RowError[];
  notices: ImportNotice[];
}

export type ImportResult =
  ({ isValid: true } & ParsedImport) | { isValid: false; errorCode: FileErrorCode };
