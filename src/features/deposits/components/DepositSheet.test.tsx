import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import type { Deposit } from '@/domain/model';
import { buildData, buildDeposit, buildWish } from '@test/builders';
import { enterText, getControl, pressControl, selectOption } from '@test/interactions';
import { renderApp } from '@test/renderApp';

const BELOW_ZERO_MESSAGE = "Saved amount can't go below zero.";
const FIRST_DEPOSIT = buildDeposit({ note: 'Birthday money' });

function openNewDeposit(wish = buildWish()) {
  return renderApp({
    data: buildData({ wishes: [wish], deposits: [FIRST_DEPOSIT] }),
    url: '/wish/wish-1/deposit',
  });
}

async function openFirstDeposit(otherDeposits: Deposit[] = []) {
  const data = buildData({ wishes: [buildWish()], deposits: [FIRST_DEPOSIT, ...otherDeposits] });
  const app = await renderApp({ data, url: '/wish/wish-1' });
  await pressControl(/Birthday money/);
  return app;
}

describe('adding a deposit', () => {
  it('stores the amount, the note and the picked date', async () => {
    const { services, getData } = await openNewDeposit();
    services.datePicker.dateToPick = new Date(2026, 5, 30, 23, 30);
    await enterText('Amount', '12,5');
    await enterText('Note (optional)', 'Tips');
    await pressControl(/^Date/);
    await pressControl('Save');

    expect(getData().deposits[1]).toMatchObject({
      amountMinor: 1_250,
      note: 'Tips',
      date: '2026-06-30',
    });
  });

  it.each([
    ['Withdraw', '100'],
    ['Withdraw', '-100'],
    ['Deposit', '−100'],
  ])('records a withdrawal for %s with the text %s', async (direction, text) => {
    const { getData } = await openNewDeposit();
    await selectOption(direction);
    await enterText('Amount', text);
    await pressControl('Save');

    expect(getData().deposits[1].amountMinor).toBe(-10_000);
  });

  it.each([
    ['', 'Enter an amount other than zero.'],
    ['0', 'Enter an amount other than zero.'],
    ['1.2.3', 'Enter a valid amount.'],
    ['-400', BELOW_ZERO_MESSAGE],
  ])('rejects the amount "%s"', async (text, expectedMessage) => {
    const { getData } = await openNewDeposit();
    await enterText('Amount', text);
    await pressControl('Save');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(getData().deposits).toHaveLength(1);
  });

  it('previews the resulting progress', async () => {
    await openNewDeposit();
    await enterText('Amount', '300');

    expect(screen.getByText('25% → 50% · $600.00 remaining')).toBeOnTheScreen();
  });

  it('offers the plan, a recent amount and the rest, in that order', async () => {
    await openNewDeposit(buildWish({ targetDate: '2027-04-03' }));

    const [plan, recent, rest] = screen.getAllByTestId('quick-amount');
    expect(plan).toHaveTextContent('$75');
    expect(recent).toHaveTextContent('$300');
    expect(rest).toHaveTextContent('The rest · $900');
  });

  it('records one deposit on a double tap', async () => {
    const { getData } = await openNewDeposit();
    await enterText('Amount', '10');
    fireEvent.press(getControl('Save'));
    await pressControl('Save');

    expect(getData().deposits).toHaveLength(2);
  });

  it('saves the kept input on a retry after a failed write', async () => {
    const { services } = await openNewDeposit();
    services.repository.failures.failOnce('saveData');
    await enterText('Amount', '10');
    await pressControl('Save');
    await pressControl('Save');

    expect(services.repository.data?.deposits).toMatchObject([
      FIRST_DEPOSIT,
      { amountMinor: 1_000 },
    ]);
  });

  it.each([
    ['899.99', 'save'],
    ['900', 'targetReached'],
  ])('plays, for a deposit of %s, the haptic event %s', async (text, expectedEvent) => {
    const { services } = await openNewDeposit();
    await enterText('Amount', text);
    await pressControl('Save');

    expect(services.haptics.events).toEqual([expectedEvent]);
  });
});

describe('opening the sheet from a link', () => {
  it('closes to the detail of the wish', async () => {
    const { getPathname } = await openNewDeposit();
    await pressControl('Close');

    expect(getPathname()).toBe('/wish/wish-1');
  });

  it('has the list beneath the detail', async () => {
    const { getPathname } = await openNewDeposit();
    await pressControl('Close');
    await pressControl('Back');

    expect(getPathname()).toBe('/');
  });

  it('replaces the open sheet of another wish', async () => {
    const data = buildData({ wishes: [buildWish(), buildWish({ id: 'bike', title: 'Bike' })] });
    const { getPathname } = await renderApp({ data, url: '/wish/wish-1/deposit' });
    act(() => router.navigate('/wish/bike/deposit'));
    await pressControl('Close');
    await pressControl('Back');

    expect(getPathname()).toBe('/');
  });

  it('says when the wish no longer exists', async () => {
    await renderApp({ url: '/wish/deleted/deposit' });

    expect(screen.getByText('This wish is no longer here')).toBeOnTheScreen();
  });
});

describe('editing a deposit', () => {
  it('replaces its amount', async () => {
    const { getData } = await openFirstDeposit();
    await enterText('Amount', '250');
    await pressControl('Save');

    expect(getData().deposits).toEqual([{ ...FIRST_DEPOSIT, amountMinor: 25_000 }]);
  });

  it('deletes it', async () => {
    const { getData } = await openFirstDeposit();
    await pressControl('Delete deposit');

    expect(getData().deposits).toEqual([]);
  });

  it('restores it on Undo', async () => {
    const { getData } = await openFirstDeposit();
    await pressControl('Delete deposit');
    await pressControl('Undo');

    expect(getData().deposits).toEqual([FIRST_DEPOSIT]);
  });

  it('rejects a deletion that would make the saved amount negative', async () => {
    await openFirstDeposit([buildDeposit({ id: 'withdrawal', amountMinor: -20_000 })]);
    await pressControl('Delete deposit');

    expect(screen.getByText(BELOW_ZERO_MESSAGE)).toBeOnTheScreen();
  });
});
