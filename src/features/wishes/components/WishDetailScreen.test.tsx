import { screen } from '@testing-library/react-native';

import type { Wish } from '@/domain/model';
import { buildData, buildDeposit, buildWish } from '@test/builders';
import { pressControl, selectOption } from '@test/interactions';
import { renderApp } from '@test/renderApp';

/** The default deposit saves $300. */
function openDetail(overrides: Partial<Wish> = {}, deposits = [buildDeposit()]) {
  return renderApp({
    data: buildData({ wishes: [buildWish(overrides)], deposits }),
    url: '/wish/wish-1',
  });
}

describe('progress', () => {
  it.each([
    [120_000, '$900.00 remaining'],
    [30_000, 'Fully saved'],
    [29_500, '+$5.00 over'],
    [0, '0%'],
    [null, 'No target'],
  ])('describes $300 of the target %s as "%s"', async (targetMinor, expectedText) => {
    await openDetail({ targetMinor });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('exposes the percent as the value of the progress bar', async () => {
    await openDetail();

    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 25 });
  });

  it('gives the weekly amount that reaches the target date', async () => {
    await openDetail({ targetMinor: 72_000, targetDate: '2027-04-03' });

    expect(screen.getByText('$35.00 a week gets you there by Apr 3')).toBeOnTheScreen();
  });

  it('says when the target date has passed', async () => {
    await openDetail({ targetDate: '2027-01-02' });

    expect(screen.getByText(/The target date, Jan 2, has passed/)).toBeOnTheScreen();
  });

  it('projects a month when there is no target date', async () => {
    await openDetail({}, [buildDeposit({ date: '2026-12-20' }), buildDeposit({ id: 'deposit-2' })]);

    expect(screen.getByText('At this pace, around February')).toBeOnTheScreen();
  });
});

describe('actions', () => {
  it('opens the link in the browser', async () => {
    const { services } = await openDetail({ link: 'https://shop.example.com/a' });
    await pressControl('shop.example.com', 'link');

    expect(services.system.openedLinks).toEqual(['https://shop.example.com/a']);
  });

  it('pins the wish', async () => {
    const { getData } = await openDetail();
    await pressControl('Pin');

    expect(getData().wishes[0].pinned).toBe(true);
  });

  it('changes the state', async () => {
    const { getData } = await openDetail();
    await selectOption('Owned');

    expect(getData().wishes[0].state).toBe('owned');
  });

  it('restores the state on Undo', async () => {
    const { getData } = await openDetail();
    await selectOption('Owned');
    await pressControl('Undo');

    expect(getData().wishes[0].state).toBe('want');
  });

  it('rolls a change back with an error toast when the write fails', async () => {
    const { services } = await openDetail();
    services.repository.failures.failOnce('saveData');
    await selectOption('Owned');

    expect(screen.getByRole('radio', { name: 'Want' })).toBeChecked();
    expect(screen.getByText(/Your change couldn't be saved/)).toBeOnTheScreen();
  });

  it('deletes the wish after a confirmation', async () => {
    const { getData, getPathname } = await openDetail();
    await pressControl('Delete wish');

    expect(getData()).toMatchObject({ wishes: [], deposits: [] });
    expect(getPathname()).toBe('/');
  });

  it('keeps the wish when the deletion is declined', async () => {
    const { services, getData } = await openDetail();
    services.dialogs.shouldConfirm = false;
    await pressControl('Delete wish');

    expect(getData().wishes).toHaveLength(1);
  });
});
