import type { CurrencyCode } from './money/currency';
import { createDefaultSettings, type Settings } from './settings';

export const PRIORITIES = ['low', 'medium', 'high'] as const;
export const WISH_STATES = ['want', 'owned', 'letGo'] as const;
export const REPEAT_INTERVALS = ['weekly', 'monthly'] as const;
export const DEPOSIT_TYPES = ['opening', 'transfer'] as const;

export type Priority = (typeof PRIORITIES)[number];
export type WishState = (typeof WISH_STATES)[number];
export type RepeatInterval = (typeof REPEAT_INTERVALS)[number];
export type DepositType = (typeof DEPOSIT_TYPES)[number];

/** A calendar date without a time zone: `2027-04-03`. */
export type LocalDate = string;

/** An instant as `Date.toISOString` writes it, so that string order is time order. */
export type Timestamp = string;

export interface ReminderRepeat {
  interval: RepeatInterval;
  /** The first occurrence as wall-clock time without a zone: `2027-01-31T09:00`. */
  localStart: string;
}

export interface Wish {
  id: string;
  title: string;
  /** Paths relative to the document directory. The first is the cover. */
  images: string[];
  targetMinor: number | null;
  currency: CurrencyCode;
  link: string | null;
  notes: string;
  categoryId: string | null;
  priority: Priority;
  state: WishState;
  pinned: boolean;
  sortIndex: number;
  reminderAt: Timestamp | null;
  notificationId: string | null;
  createdAt: Timestamp;
  updatedAt: Timestamp;
  stateChangedAt: Timestamp;
  targetDate?: LocalDate;
  reminderRepeat?: ReminderRepeat;
}

export interface Deposit {
  id: string;
  wishId: string;
  /** Negative for a withdrawal, never 0. */
  amountMinor: number;
  note: string;
  date: LocalDate;
  createdAt: Timestamp;
  depositType?: DepositType;
  /** Shared by the two deposits of one transfer. */
  transferId?: string;
}

export interface Category {
  id: string;
  name: string;
  sortIndex: number;
}

/**
 * Everything that the app stores. It is immutable: a change keeps the identity and the order of
 * the arrays and records that it does not modify, which storage and memoized selectors rely on.
 */
export interface AppData {
  wishes: readonly Wish[];
  deposits: readonly Deposit[];
  categories: readonly Category[];
  settings: Settings;
}

export function createEmptyData(defaultCurrency: CurrencyCode): AppData {
  return {
    wishes: [],
    deposits: [],
    categories: [],
    settings: createDefaultSettings(defaultCurrency),
  };
}
