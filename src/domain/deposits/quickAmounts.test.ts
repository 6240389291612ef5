import { buildDeposit } from '@test/builders';

import { listQuickAmounts } from './quickAmounts';

function buildHistory(...amounts) {
  return amounts.map((amountMinor) => buildDeposit({ amountMinor }));
}

describe('listQuickAmounts', () => {
  it('lists the plan, the most recent amounts and the rest, four in all', () => {
    const history = buildHistory(10, 20, 30);
    expect(listQuickAmounts({ history, remainingMinor: 420, planMinor: 35 })).toEqual([
      { kind: 'plan', amountMinor: 35 },
      { kind: 'recent', amountMinor: 10 },
      { kind: 'recent', amountMinor: 20 },
      { kind: 'rest', amountMinor: 420 },
    ]);
  });

  it('lists each amount once', () => {
    const history = buildHistory(35, 420, 10, 10);
    const quickAmounts = listQuickAmounts({ history, remainingMinor: 420, planMinor: 35 });
    expect(quickAmounts.map(({ amountMinor }) => amountMinor)).toEqual([35, 10, 420]);
  });

  it('omits the rest when it equals the plan', () => {
    expect(listQuickAmounts({ history: [], remainingMinor: 35, planMinor: 35 })).toEqual([
      { kind: 'plan', amountMinor: 35 },
    ]);
  });

  it('ignores withdrawals, opening amounts and transfers', () => {
    const history = [
      buildDeposit({ amountMinor: -10 }),
      buildDeposit({ depositType: 'opening' }),
      buildDeposit({ depositType: 'transfer' }),
    ];
    expect(listQuickAmounts({ history, remainingMinor: 0, planMinor: null })).toEqual([]);
  });
});
