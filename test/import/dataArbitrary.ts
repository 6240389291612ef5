import * as fc from 'fast-check';

import { normalizeCategoryName } from '@/domain/categories/categoryNames';
import { MAX_AMOUNT_MINOR } from '@/domain/limits';
import {
  PRIORITIES,
  REPEAT_INTERVALS,
  WISH_STATES,
  type AppData,
  type Deposit,
  type Wish,
} from '@/domain/model';
import { CURRENCY_CODES } from '@/domain/money/currency';
import { ACCENT_NAMES, APPEARANCES, LANGUAGES, THEME_NAMES } from '@/domain/settings';

import { buildDeposit } from '../builders';

const SPECIAL_CHARACTERS = Array.from('"\',;\t\r\n =+-@＝＋\0\ufeff\u2028');
/** Texts that have a meaning to the CSV parser in another position. */
const RESERVED_TEXTS = ['Total', 'title', '-', 'n/a', '90', 'sep=;', "'=1", '"a" b'];

const characterArbitrary = fc.oneof(
  fc.constantFrom(...SPECIAL_CHARACTERS),
  fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
  fc.string({ minLength: 1, maxLength: 1 }),
);

function createTextArbitrary(maxLength: number) {
  return fc.oneof(
    fc.string({ unit: characterArbitrary, maxLength: 6 }),
    fc.string({ unit: characterArbitrary, maxLength, size: 'max' }),
    fc.constantFrom(...RESERVED_TEXTS),
  );
}

function createNameArbitrary(maxLength: number) {
  return createTextArbitrary(maxLength).filter((text) => text.trim() !== '');
}

const timestampArbitrary = fc
  .date({ min: new Date(0), max: new Date('2200-01-01'), noInvalidDate: true })
  .map((date) => date.toISOString());
const localDateArbitrary = timestampArbitrary.map((timestamp) => timestamp.slice(0, 10));

const reminderArbitrary = fc.oneof(
  fc.record({ reminderAt: fc.option(timestampArbitrary) }),
  fc.record({
    reminderAt: timestampArbitrary,
    reminderRepeat: fc.record({
      interval: fc.constantFrom(...REPEAT_INTERVALS),
      localStart: timestampArbitrary.map((timestamp) => timestamp.slice(0, 16)),
    }),
  }),
);

function createWishArbitrary(categoryIds: string[]): fc.Arbitrary<Wish> {
  const fieldsArbitrary = fc.record({
    id: fc.uuid(),
    title: createNameArbitrary(80),
    images: fc.array(
      fc.uuid().map((id) => `images/${id}.jpg`),
      { maxLength: 2 },
    ),
    targetMinor: fc.option(fc.integer({ min: 0, max: MAX_AMOUNT_MINOR })),
    currency: fc.constantFrom(...CURRENCY_CODES),
    link: fc.option(fc.webPath().map((path) => `https://shop.example.com${path}`)),
    notes: createTextArbitrary(100),
    categoryId: fc.constantFrom(null, ...categoryIds),
    priority: fc.constantFrom(...PRIORITIES),
    state: fc.constantFrom(...WISH_STATES),
    pinned: fc.boolean(),
    sortIndex: fc.integer().map((value) => value / 4),
    notificationId: fc.option(fc.uuid()),
    createdAt: timestampArbitrary,
    updatedAt: timestampArbitrary,
    stateChangedAt: timestampArbitrary,
    targetDate: fc.option(localDateArbitrary, { nil: undefined }),
  });
  return fc
    .tuple(fieldsArbitrary, reminderArbitrary)
    .map(([fields, reminder]) => ({ ...fields, ...reminder }));
}

/** Adds a transfer of half of deposit if another wish has its currency, and a withdrawal if not. */
function appendWithdrawal(deposit: Deposit, wishes: Wish[]): Deposit[] {
  const amountMinor = Math.floor(deposit.amountMinor / 2);
  if (amountMinor === 0) return [deposit];
  const withdrawal = buildDeposit({
    id: `${deposit.id}-out`,
    wishId: deposit.wishId,
    amountMinor: -amountMinor,
  });
  const source = wishes.find(({ id }) => id === deposit.wishId);
  const destination = wishes.find((wish) => wish !== source && wish.currency === source?.currency);
  if (!destination) return [deposit, withdrawal];

  const transfer = { ...withdrawal, depositType: 'transfer', transferId: deposit.id } as const;
  return [
    deposit,
    transfer,
    { ...transfer, id: `${deposit.id}-in`, wishId: destination.id, amountMinor },
  ];
}

function createDepositsArbitrary(wishes: Wish[]): fc.Arbitrary<Deposit[]> {
  if (wishes.length === 0) return fc.constant([]);
  const depositArbitrary = fc.record({
    id: fc.uuid(),
    wishId: fc.constantFrom(...wishes.map(({ id }) => id)),
    amountMinor: fc.integer({ min: 1, max: Math.floor(MAX_AMOUNT_MINOR / 4) }),
    note: createTextArbitrary(20),
    date: localDateArbitrary,
    createdAt: timestampArbitrary,
    depositType: fc.constantFrom(undefined, 'opening' as const),
  });
  return fc
    .uniqueArray(depositArbitrary, { maxLength: 4, selector: ({ id }) => id })
    .map((deposits) => deposits.flatMap((deposit) => appendWithdrawal(deposit, wishes)));
}

const categoriesArbitrary = fc
  .uniqueArray(createNameArbitrary(30), { maxLength: 3, selector: normalizeCategoryName })
  .map((names) =>
    names.map((name, sortIndex) => ({ id: `category-${sortIndex}`, name, sortIndex })),
  );

/** Valid data with every optional field and with text that is hard to write as CSV. */
export const dataArbitrary: fc.Arbitrary<AppData> = categoriesArbitrary.chain((categories) =>
  fc
    .uniqueArray(createWishArbitrary(categories.map(({ id }) => id)), {
      maxLength: 5,
      selector: ({ id }) => id,
    })
    .chain((wishes) =>
      fc.record({
        wishes: fc.constant(wishes),
        deposits: createDepositsArbitrary(wishes),
        categories: fc.constant(categories),
        settings: fc.record({
          theme: fc.constantFrom(...THEME_NAMES),
          accent: fc.constantFrom(...ACCENT_NAMES),
          appearance: fc.constantFrom(...APPEARANCES),
          language: fc.constantFrom(...LANGUAGES, 'system'),
          defaultCurrency: fc.constantFrom(...CURRENCY_CODES),
          widgetJarWishId: fc.constantFrom(null, ...wishes.map(({ id }) => id)),
        }),
      }),
    ),
);
