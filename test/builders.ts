import type { ChangeContext } from '@/domain/change';
import type { AppData, Category, Deposit, Wish } from '@/domain/model';
import { createEmptyData } from '@/domain/model';
import type { WishInput } from '@/domain/wishes/wishChanges';

export const NOW = new Date('2027-01-09T12:00:00.000Z');
const CREATED_AT = '2027-01-01T12:00:00.000Z';

export function buildWish(overrides: Partial<Wish> = {}): Wish {
  return {
    id: 'wish-1',
    title: 'Camera',
    images: [],
    targetMinor: 120_000,
    currency: 'USD',
    link: null,
    notes: '',
    categoryId: null,
    priority: 'medium',
    state: 'want',
    pinned: false,
    sortIndex: 0,
    reminderAt: null,
    notificationId: null,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    stateChangedAt: CREATED_AT,
    ...overrides,
  };
}

/** The editor input that leaves buildWish() as it is. */
export function buildWishInput(overrides: Partial<WishInput> = {}): WishInput {
  return {
    title: 'Camera',
    images: [],
    targetMinor: 120_000,
    currency: 'USD',
    link: null,
    notes: '',
    categoryId: null,
    priority: 'medium',
    reminderAt: null,
    repeatInterval: null,
    targetDate: null,
    ...overrides,
  };
}

export function buildDeposit(overrides: Partial<Deposit> = {}): Deposit {
  return {
    id: 'deposit-1',
    wishId: 'wish-1',
    amountMinor: 30_000,
    note: '',
    date: '2027-01-01',
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function buildCategory(overrides: Partial<Category> = {}): Category {
  return { id: 'category-1', name: 'Tech', sortIndex: 0, ...overrides };
}

export function buildData(overrides: Partial<AppData> = {}): AppData {
  return { ...createEmptyData('USD'), ...overrides };
}

/** Returns a function that generates id-1, id-2 and so on. */
export function createIdGenerator(prefix = 'id') {
  let idCount = 0;
  return () => `${prefix}-${++idCount}`;
}

export function buildContext(overrides: Partial<ChangeContext> = {}): ChangeContext {
  return { now: NOW, createId: createIdGenerator(), ...overrides };
}
