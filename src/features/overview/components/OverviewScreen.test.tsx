import { screen } from '@testing-library/react-native';

import type { AppData } from '@/domain/model';
import { buildData, buildDeposit, buildWish } from '@test/builders';
import { selectTab } from '@test/interactions';
import { renderApp } from '@test/renderApp';

function openOverview(data: Partial<AppData>) {
  return renderApp({ data: buildData(data), url: '/overview' });
}

describe('Overview', () => {
  it.each([
    ['no wishes', []],
    ['no wish with a target', [buildWish({ targetMinor: null })]],
  ])('asks for a wish with a target when there are %s', async (_description, wishes) => {
    await openOverview({ wishes });

    expect(screen.getByText('Add a wish with a target to see your budget.')).toBeOnTheScreen();
  });

  it('names the surplus that the remaining total excludes', async () => {
    await openOverview({
      wishes: [
        buildWish({ targetMinor: 10_000 }),
        buildWish({ id: 'wish-2', targetMinor: 10_000 }),
      ],
      deposits: [buildDeposit({ amountMinor: 15_000 })],
    });

    expect(screen.getByLabelText('Remaining: $100.00')).toBeOnTheScreen();
    expect(screen.getByText('50% · includes $50.00 over target')).toBeOnTheScreen();
  });

  it('has a tab for a currency whose only wish is owned', async () => {
    await openOverview({
      wishes: [buildWish(), buildWish({ id: 'wish-2', currency: 'JPY', state: 'owned' })],
    });
    await selectTab('JPY');

    expect(screen.getByLabelText('Owned: 1')).toBeOnTheScreen();
  });

  it('charts the amount saved in each month', async () => {
    await openOverview({ wishes: [buildWish()], deposits: [buildDeposit({ date: '2026-11-05' })] });

    expect(screen.getByLabelText('November 2026: $300.00')).toBeOnTheScreen();
  });

  it('totals the amount needed per month for dated wishes', async () => {
    await openOverview({ wishes: [buildWish({ targetDate: '2028-01-09' })] });

    expect(screen.getByText('$100.00')).toBeOnTheScreen();
  });
});
