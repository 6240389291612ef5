import * as fc from 'fast-check';
import sum from 'lodash/sum';

import { buildContext, buildData, buildDeposit, buildWish } from '@test/builders';
import { expectRuleViolation } from '@test/expectRuleViolation';

import { RuleViolationError } from '../change';
import { deleteDeposit, editDeposit, restoreDeposits, transferSavings } from './depositChanges';
import { getSavedMinor } from './savedTotals';
import { deleteWishes } from '../wishes/wishChanges';

const WISHES = [
  buildWish({ id: 'usd-1' }),
  buildWish({ id: 'usd-2' }),
  buildWish({ id: 'usd-3' }),
  buildWish({ id: 'jpy-1', currency: 'JPY' }),
];
const DATA = buildData({
  wishes: WISHES,
  deposits: WISHES.map(({ id }) =>
    buildDeposit({ id: `deposit-${id}`, wishId: id, amountMinor: 300 }),
  ),
});

function applyTransfer(transferOverrides = {}) {
  const transfer = { sourceWishId: 'usd-1', destinationWishId: 'usd-2', amountMinor: 100 };
  return transferSavings(DATA, { ...transfer, ...transferOverrides }, buildContext());
}

function listTransferDeposits(data) {
  return data.deposits.filter((deposit) => deposit.depositType === 'transfer');
}

describe('transferSavings', () => {
  it('appends two opposite deposits with a common transferId', () => {
    expect(listTransferDeposits(applyTransfer())).toMatchObject([
      { wishId: 'usd-1', amountMinor: -100, transferId: 'id-1' },
      { wishId: 'usd-2', amountMinor: 100, transferId: 'id-1' },
    ]);
  });

  it.each([
    [{ amountMinor: 301 }, 'savedBelowZero'],
    [{ amountMinor: 0 }, 'invalidTransfer'],
    [{ amountMinor: -1 }, 'invalidTransfer'],
    [{ destinationWishId: 'usd-1' }, 'invalidTransfer'],
    [{ destinationWishId: 'jpy-1' }, 'invalidTransfer'],
    [{ destinationWishId: 'missing' }, 'recordNotFound'],
  ] as const)('rejects %j as %s', (transferOverrides, ruleCode) => {
    expectRuleViolation(() => applyTransfer(transferOverrides), ruleCode);
  });
});

describe('a recorded transfer', () => {
  const data = applyTransfer();
  const [debit, credit] = listTransferDeposits(data);

  it.each([40, -40])(
    'is edited on both sides and keeps its direction for amountMinor %d',
    (amountMinor) => {
      const fields = { note: 'Moved', date: '2027-01-05' };
      expect(listTransferDeposits(editDeposit(data, debit.id, { ...fields, amountMinor }))).toEqual(
        [
          { ...debit, ...fields, amountMinor: -40 },
          { ...credit, ...fields, amountMinor: 40 },
        ],
      );
    },
  );

  it('is deleted on both sides', () => {
    expect(deleteDeposit(data, credit.id)).toEqual(DATA);
  });

  it('is restored on both sides', () => {
    expect(restoreDeposits(DATA, [debit, credit], 'USD')).toEqual(data);
  });

  it('cannot be deleted after the destination has withdrawn the amount', () => {
    const deposits = [...data.deposits, buildDeposit({ wishId: 'usd-2', amountMinor: -400 })];
    expectRuleViolation(() => deleteDeposit({ ...data, deposits }, debit.id), 'savedBelowZero');
  });

  it('is edited on one side after the other wish is deleted', () => {
    const editedData = editDeposit(deleteWishes(data, ['usd-2']), debit.id, {
      ...debit,
      amountMinor: 40,
    });
    expect(listTransferDeposits(editedData)).toEqual([{ ...debit, amountMinor: -40 }]);
  });
});

describe('any sequence of transfers and of their edits and deletions', () => {
  const wishIdArbitrary = fc.constantFrom(...WISHES.map((wish) => wish.id));
  const actionArbitrary = fc.record({
    kind: fc.constantFrom('transfer', 'transfer', 'edit', 'delete'),
    sourceWishId: wishIdArbitrary,
    destinationWishId: wishIdArbitrary,
    amountMinor: fc.integer({ min: -100, max: 500 }),
    depositIndex: fc.nat(),
  });

  function applyAction(data, { kind, depositIndex, ...transfer }, context) {
    const deposits = listTransferDeposits(data);
    const deposit = deposits[depositIndex % deposits.length];
    try {
      if (kind === 'transfer' || !deposit) return transferSavings(data, transfer, context);
      if (kind === 'delete') return deleteDeposit(data, deposit.id);
      return editDeposit(data, deposit.id, { ...deposit, amountMinor: transfer.amountMinor });
    } catch (error) {
      if (error instanceof RuleViolationError) return data;
      throw error;
    }
  }

  function assertAfterEachAction(assertSavedAmounts) {
    fc.assert(
      fc.property(fc.array(actionArbitrary, { minLength: 10, maxLength: 30 }), (actions) => {
        const context = buildContext();
        let data = DATA;
        for (const action of actions) {
          data = applyAction(data, action, context);
          assertSavedAmounts(WISHES.map((wish) => getSavedMinor(data.deposits, wish.id)));
        }
      }),
    );
  }

  it('keeps the total of each currency', () => {
    assertAfterEachAction((savedAmounts) => {
      expect({ USD: sum(savedAmounts.slice(0, 3)), JPY: savedAmounts[3] }).toEqual({
        USD: 900,
        JPY: 300,
      });
    });
  });

  it('makes no saved amount negative', () => {
    assertAfterEachAction((savedAmounts) => {
      expect(Math.min(...savedAmounts)).toBeGreaterThanOrEqual(0);
    });
  });
});
