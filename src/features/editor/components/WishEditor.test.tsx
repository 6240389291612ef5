import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createDefaultSettings, LANGUAGES } from '@/domain/settings';
import { getLocalizer } from '@/i18n/localizer';
import { buildData, buildDeposit, buildWish } from '@test/builders';
import { createFakeServices } from '@test/fakes/createFakeServices';
import { buildDeviceLocale } from '@test/fakes/createFakeSystem';
import {
  advanceTimers,
  enterText,
  getControl,
  pressControl,
  selectOption,
} from '@test/interactions';
import { renderApp } from '@test/renderApp';

const EDIT_URL = '/wish/wish-1/edit';

async function startNewWish() {
  const app = await renderApp({ url: '/add-wish' });
  await enterText('Title', 'Camera');
  return app;
}

describe('adding a wish', () => {
  it('stores the entered fields', async () => {
    const { services } = await startNewWish();
    await enterText('Target amount', '1,200');
    await enterText('Link', 'shop.example.com/a');
    await enterText('Notes', ' Body only ');
    await selectOption('High');
    await pressControl('Save');

    expect(services.repository.data?.wishes).toMatchObject([
      {
        title: 'Camera',
        targetMinor: 120_000,
        link: 'https://shop.example.com/a',
        notes: 'Body only',
        priority: 'high',
      },
    ]);
  });

  it('opens the detail of the new wish', async () => {
    const { getData, getPathname } = await startNewWish();
    await pressControl('Save');

    expect(getPathname()).toBe(`/wish/${getData().wishes[0].id}`);
  });

  it.each([
    ['', null],
    ['0', 0],
  ])('stores the target text "%s" as %s', async (text, expectedTarget) => {
    const { getData } = await startNewWish();
    await enterText('Target amount', text);
    await pressControl('Save');

    expect(getData().wishes[0].targetMinor).toBe(expectedTarget);
  });

  it('records the amount already saved as an opening deposit', async () => {
    const { getData } = await startNewWish();
    await enterText('Already saved', '50');
    await pressControl('Save');

    expect(getData().deposits).toMatchObject([{ amountMinor: 5_000, depositType: 'opening' }]);
  });

  it('parses amounts with the decimal separator of the device', async () => {
    const services = createFakeServices();
    services.system.locales = [buildDeviceLocale({ decimalSeparator: ',' })];
    const { getData } = await renderApp({ url: '/add-wish', services });
    await enterText('Title', 'Kitchen');
    await enterText('Target amount', '3.000');
    await pressControl('Save');

    expect(getData().wishes[0].targetMinor).toBe(300_000);
  });

  it('selects a category that is created from the editor', async () => {
    const { getData } = await startNewWish();
    await pressControl('New category');
    await enterText('Name', 'Tech');
    fireEvent(screen.getByLabelText('Name'), 'submitEditing');
    await advanceTimers();
    await pressControl('Save');

    expect(getData().wishes[0].categoryId).toBe(getData().categories[0].id);
  });

  it('saves once on a double tap', async () => {
    const { services } = await startNewWish();
    fireEvent.press(getControl('Save'));
    await pressControl('Save');

    expect(services.repository.saveCount).toBe(1);
  });

  it('keeps the input when the write fails', async () => {
    const { services } = await startNewWish();
    services.repository.failures.failOnce('saveData');
    await pressControl('Save');

    expect(screen.getByText(/Your change couldn't be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Camera');
  });
});

describe('validation', () => {
  it.each([
    ['Title', '  ', 'Enter a title.'],
    ['Title', 'x'.repeat(81), 'Use 80 characters or fewer.'],
    ['Target amount', '12abc', 'Enter a valid amount.'],
    ['Target amount', '3.456', 'Use at most two decimal places.'],
    ['Target amount', '-5', "The amount can't be negative."],
    [
      'Target amount',
      '1000000000',
      "An amount or a saved total can't be more than $999,999,999.99.",
    ],
    ['Link', 'bike shop', 'Enter a valid web link.'],
  ])('rejects the %s "%s"', async (label, text, expectedMessage) => {
    const { getData } = await startNewWish();
    await enterText(label, text);
    await pressControl('Save');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(getData().wishes).toEqual([]);
  });

  it('validates the typed figure again when the currency changes', async () => {
    await startNewWish();
    await enterText('Target amount', '100.5');
    await pressControl('Currency: USD');
    await selectOption(/Japanese yen/);

    expect(screen.getByLabelText('Target amount')).toHaveDisplayValue('100.5');
    expect(screen.getByText('This currency has no decimals.')).toBeOnTheScreen();
  });
});

describe('leaving the editor', () => {
  it('does not ask when nothing changed', async () => {
    const { services, getPathname } = await renderApp({ url: '/add-wish' });
    await pressControl('Cancel');

    expect(services.dialogs.requests).toEqual([]);
    expect(getPathname()).toBe('/');
  });

  it('leaves on Cancel when the user confirms discarding', async () => {
    const { services, getPathname } = await startNewWish();
    await pressControl('Cancel');

    expect(services.dialogs.requests).toMatchObject([{ title: 'Discard changes?' }]);
    expect(getPathname()).toBe('/');
  });

  it('stays on a system back action when the user declines discarding', async () => {
    const { services, getPathname } = await startNewWish();
    services.dialogs.shouldConfirm = false;
    act(() => router.back());
    await advanceTimers();

    expect(getPathname()).toBe('/add-wish');
  });
});

describe('editing a wish', () => {
  const wishWithDeposit = buildData({ wishes: [buildWish()], deposits: [buildDeposit()] });

  it('locks the currency of a wish with deposits and says why', async () => {
    await renderApp({ data: wishWithDeposit, url: EDIT_URL });

    expect(getControl('Currency: USD')).toBeDisabled();
    expect(screen.getByText(/locked because this wish has deposits/)).toBeOnTheScreen();
  });

  it('keeps the deposits when the target is cleared', async () => {
    const { getData } = await renderApp({ data: wishWithDeposit, url: EDIT_URL });
    await enterText('Target amount', '');
    await pressControl('Save');

    expect(getData()).toMatchObject({
      wishes: [{ targetMinor: null }],
      deposits: wishWithDeposit.deposits,
    });
  });

  it.each(LANGUAGES)('changes no amount when saved untouched in %s', async (language) => {
    const data = buildData({
      wishes: [buildWish({ targetMinor: 123_456_700, currency: 'EUR' })],
      settings: { ...createDefaultSettings('USD'), language },
    });
    const { getData, getPathname } = await renderApp({ data, url: EDIT_URL });
    await pressControl(getLocalizer({ language, formatLocale: language }).t('common.save'));

    expect(getPathname()).toBe('/wish/wish-1');
    expect(getData().wishes[0].targetMinor).toBe(123_456_700);
  });

  it('opens the picker of a passed target date with that date in range', async () => {
    const data = buildData({ wishes: [buildWish({ targetDate: '2026-12-01' })] });
    const { services } = await renderApp({ data, url: EDIT_URL });
    await pressControl(/^Target date/);

    const passedDate = new Date(2026, 11, 1);
    expect(services.datePicker.requests).toEqual([
      { mode: 'date', value: passedDate, minimumDate: passedDate },
    ]);
  });
});
