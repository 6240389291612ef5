import { buildDeposit, buildWish } from '@test/builders';
import { parseBackup } from '@test/import/importHelpers';

import { MAX_AMOUNT_MINOR } from '../../limits';

const WISHES = [
  buildWish(),
  buildWish({ id: 'wish-2' }),
  buildWish({ id: 'wish-eur', currency: 'EUR' }),
];

function parseDepositRows(overridesList) {
  const deposits = overridesList.map((overrides, index) =>
    buildDeposit({ id: `deposit-${index}`, ...overrides }),
  );
  return parseBackup({ wishes: WISHES, deposits });
}

function parseAmounts(amountsMinor) {
  return parseDepositRows(amountsMinor.map((amountMinor) => ({ amountMinor })));
}

describe('a deposit in a JSON backup', () => {
  it.each([
    ['an amount of 0', { amountMinor: 0 }, { errorCode: 'invalidAmount' }],
    ['a long note', { note: 'a'.repeat(201) }, { errorCode: 'textTooLong', maxLength: 200 }],
    ['an invalid date', { date: '2027-13-01' }, { errorCode: 'invalidField', fieldName: 'date' }],
  ])('is skipped for %s', (_description, overrides, expectedError) => {
    expect(parseDepositRows([overrides])).toMatchObject({
      deposits: [],
      rowErrors: [expectedError],
    });
  });

  it('is skipped when an earlier deposit has its id', () => {
    expect(parseDepositRows([{ id: 'a' }, { id: 'a' }]).rowErrors).toEqual([
      { collection: 'deposits', rowNumber: 2, errorCode: 'duplicateId' },
    ]);
  });

  it('is skipped when its wish is invalid', () => {
    expect(
      parseBackup({ wishes: [buildWish({ title: '' })], deposits: [buildDeposit()] }),
    ).toMatchObject({
      deposits: [],
      rowErrors: [{ errorCode: 'missingTitle' }, { errorCode: 'missingWish' }],
    });
  });
});

describe('the saved total of a wish in a JSON backup', () => {
  it('allows a withdrawal before the deposit that covers it', () => {
    expect(parseAmounts([-200, 300]).rowErrors).toEqual([]);
  });

  it('excludes only the withdrawal that makes it negative', () => {
    expect(parseAmounts([300, -400, -100])).toMatchObject({
      deposits: [{ amountMinor: 300 }, { amountMinor: -100 }],
      rowErrors: [{ rowNumber: 2, errorCode: 'savedBelowZero' }],
    });
  });

  it('excludes only the deposit that takes it above the limit', () => {
    expect(parseAmounts([MAX_AMOUNT_MINOR, 5, 1, -5]).rowErrors).toMatchObject([
      { rowNumber: 3, errorCode: 'amountLimit' },
    ]);
  });
});

describe('a transfer in a JSON backup', () => {
  function listTransferIds(sides) {
    const transferRows = sides.map(([wishId, amountMinor]) => ({
      wishId,
      amountMinor,
      depositType: 'transfer',
      transferId: 'transfer-1',
    }));
    const { deposits } = parseDepositRows([{ amountMinor: 900 }, ...transferRows]);
    return deposits.slice(1).map(({ transferId }) => transferId);
  }

  it.each([
    [
      'two opposite sides',
      [
        ['wish-1', -100],
        ['wish-2', 100],
      ],
    ],
    ['one side', [['wish-2', 100]]],
  ])('keeps its transferId with %s', (_description, sides) => {
    expect(listTransferIds(sides)).toEqual(sides.map(() => 'transfer-1'));
  });

  it.each([
    ['different amounts', [['wish-2', 150]]],
    ['different currencies', [['wish-eur', 100]]],
    ['both sides in one wish', [['wish-1', 100]]],
    [
      'three sides',
      [
        ['wish-2', 100],
        ['wish-2', 100],
      ],
    ],
  ])('becomes separate rows with %s', (_description, otherSides) => {
    const sides = [['wish-1', -100], ...otherSides];

    expect(listTransferIds(sides)).toStrictEqual(sides.map(() => undefined));
  });
});
