import { buildDeposit, NOW } from '@test/builders';

import { findTransferCounterpart, getDepositHistory } from './depositHistory';

describe('getDepositHistory', () => {
  it('omits the deposits of other wishes', () => {
    expect(getDepositHistory([buildDeposit()], 'wish-2')).toEqual([]);
  });

  it('orders by descending date, createdAt and array index', () => {
    const deposits = [
      buildDeposit({ id: 'a', date: '2027-01-05' }),
      buildDeposit({ id: 'b', createdAt: NOW.toISOString() }),
      buildDeposit({ id: 'c' }),
      buildDeposit({ id: 'd' }),
    ];
    expect(getDepositHistory(deposits, 'wish-1').map((deposit) => deposit.id)).toEqual([...'abdc']);
  });
});

describe('findTransferCounterpart', () => {
  const debit = buildDeposit({ id: 'debit', amountMinor: -100, transferId: 'transfer-1' });
  const credit = buildDeposit({ id: 'credit', amountMinor: 100, transferId: 'transfer-1' });

  it('returns the opposite deposit with the same transferId', () => {
    const deposits = [{ ...credit, transferId: 'transfer-2' }, debit, credit];
    expect(findTransferCounterpart(deposits, debit)).toBe(credit);
  });

  it('does not pair amounts that no longer cancel out', () => {
    expect(findTransferCounterpart([debit, { ...credit, amountMinor: 40 }], debit)).toBeUndefined();
  });

  it('does not pair a regular deposit with an equal withdrawal', () => {
    const deposits = [buildDeposit({ amountMinor: 100 }), buildDeposit({ amountMinor: -100 })];
    expect(findTransferCounterpart(deposits, deposits[0])).toBeUndefined();
  });
});
