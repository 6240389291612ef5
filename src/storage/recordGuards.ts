import { DEPOSIT_TYPES, PRIORITIES, REPEAT_INTERVALS, WISH_STATES } from '@/domain/model';
import { isCurrencyCode } from '@/domain/money/currency';
import { ACCENT_NAMES, APPEARANCES, LANGUAGES, THEME_NAMES } from '@/domain/settings';

import type { ByCollection } from './manifest';

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

function isNullableString(value: unknown): boolean {
  return value === null || typeof value === 'string';
}

function isOneOf(allowedValues: readonly unknown[], value: unknown): boolean {
  return allowedValues.includes(value);
}

function isReminderRepeat(value: unknown): boolean {
  return (
    isObject(value) &&
    isOneOf(REPEAT_INTERVALS, value.interval) &&
    typeof value.localStart === 'string'
  );
}

function isWish(value: unknown): boolean {
  return (
    isObject(value) &&
    typeof value.id === 'string' &&
    typeof value.title === 'string' &&
    Array.isArray(value.images) &&
    value.images.every((path) => typeof path === 'string') &&
    (value.targetMinor === null || Number.isSafeInteger(value.targetMinor)) &&
    isCurrencyCode(value.currency) &&
    isNullableString(value.link) &&
    typeof value.notes === 'string' &&
    isNullableString(value.categoryId) &&
    isOneOf(PRIORITIES, value.priority) &&
    isOneOf(WISH_STATES, value.state) &&
    typeof value.pinned === 'boolean' &&
    typeof value.sortIndex === 'number' &&
    isNullableString(value.reminderAt) &&
    isNullableString(value.notificationId) &&
    typeof value.createdAt === 'string' &&
    typeof value.updatedAt === 'string' &&
    typeof value.stateChangedAt === 'string' &&
    (value.targetDate === undefined || typeof value.targetDate === 'string') &&
    (value.reminderRepeat === undefined || isReminderRepeat(value.reminderRepeat))
  );
}

function isDeposit(value: unknown): boolean {
  return (
    isObject(value) &&
    typeof value.id === 'string' &&
    typeof value.wishId === 'string' &&
    Number.isSafeInteger(value.amountMinor) &&
    typeof value.note === 'string' &&
    typeof value.date === 'string' &&
    typeof value.createdAt === 'string' &&
    (value.depositType === undefined || isOneOf(DEPOSIT_TYPES, value.depositType)) &&
    (value.transferId === undefined || typeof value.transferId === 'string')
  );
}

function isCategory(value: unknown): boolean {
  return (
    isObject(value) &&
    typeof value.id === 'string' &&
    typeof value.name === 'string' &&
    typeof value.sortIndex === 'number'
  );
}

function isSettings(value: unknown): boolean {
  return (
    isObject(value) &&
    isOneOf(THEME_NAMES, value.theme) &&
    isOneOf(ACCENT_NAMES, value.accent) &&
    isOneOf(APPEARANCES, value.appearance) &&
    (value.language === 'system' || isOneOf(LANGUAGES, value.language)) &&
    isCurrencyCode(value.defaultCurrency) &&
    isNullableString(value.widgetJarWishId)
  );
}

/** These run on every record at start-up, where zod schemas would cost more than the parsing. */
export const RECORD_GUARDS: ByCollection<(value: unknown) => boolean> = {
  wishes: isWish,
  deposits: isDeposit,
  categories: isCategory,
  settings: isSettings,
};
