import { buildDeposit, buildWish } from '@test/builders';

import {
  getButton,
  getCard,
  getField,
  getVisibleText,
  openApp,
  openAppWithData,
  openTab,
  restartApp,
  selectOption,
} from './support/app';
import { pickDate, saveForm, startWish } from './support/flows';
import { expect, test } from './support/test';

const CAPTURED_TEXT = 'Trail shoes https://shop.example.com/p/1';

test('a target date gives the weekly amount that reaches it', async ({ page }) => {
  await openApp(page);
  await startWish(page, { title: 'Camera', target: '420' });
  await pickDate(page, 'Target date', '2027-04-03');
  await saveForm(page);

  await expect(getVisibleText(page, '$35.00 a week gets you there by Apr 3')).toBeVisible();
});

test('recent deposits give a projected month', async ({ page }) => {
  await openAppWithData(page, {
    wishes: [buildWish()],
    deposits: [buildDeposit({ date: '2026-12-20' }), buildDeposit({ id: 'deposit-2' })],
  });
  await getCard(page, 'Camera').tap();

  await expect(getVisibleText(page, 'At this pace, around February')).toBeVisible();
});

for (const startKind of ['cold', 'warm']) {
  test(`a repeat deposit takes a widget link, a quick amount and Save on a ${startKind} start`, async ({
    page,
  }) => {
    await openAppWithData(page, { wishes: [buildWish()], deposits: [buildDeposit()] });
    if (startKind === 'cold') await restartApp(page, '/wish/wish-1/deposit');
    else await page.evaluate(() => window.brimfulDev.openAppLink('app://wish/wish-1/deposit'));
    await getButton(page, '$300').tap();
    await saveForm(page);

    await expect(page.getByTestId('saved-amount')).toHaveText('$600.00');
  });
}

test('the savings of a wish that is let go move to another wish', async ({ page }) => {
  await openAppWithData(page, {
    wishes: [buildWish(), buildWish({ id: 'bike', title: 'Bike' })],
    deposits: [buildDeposit()],
  });
  await getCard(page, 'Camera').tap();
  await selectOption(page, 'Let go');
  await getButton(page, 'Move to another wish').tap();
  await getButton(page, /Choose a wish/).tap();
  await selectOption(page, 'Bike');
  await getButton(page, 'Move').tap();
  await getButton(page, 'Back').tap();

  await expect(getCard(page, 'Bike')).toContainText('$900.00 remaining');
});

test('Undo restores a deleted deposit', async ({ page }) => {
  await openAppWithData(page, { wishes: [buildWish()], deposits: [buildDeposit()] });
  await getCard(page, 'Camera').tap();
  await page.getByTestId('deposit-row').tap();
  await getButton(page, 'Delete deposit').tap();
  await expect(page.getByTestId('saved-amount')).toHaveText('$0.00');
  await getButton(page, 'Undo').tap();

  await expect(page.getByTestId('saved-amount')).toHaveText('$300.00');
});

test('Overview charts the amount saved per month', async ({ page }) => {
  await openAppWithData(page, { wishes: [buildWish()], deposits: [buildDeposit()] });
  await openTab(page, 'Overview');

  await expect(page.getByRole('radio', { name: 'January: $300.00' })).toBeVisible();
});

test('Overview totals the amount needed per month', async ({ page }) => {
  await openAppWithData(page, { wishes: [buildWish({ targetDate: '2028-01-09' })] });
  await openTab(page, 'Overview');

  await expect(getVisibleText(page, '$100.00')).toBeVisible();
});

test('the subtitle of the list counts the fully saved wishes', async ({ page }) => {
  await openAppWithData(page, {
    wishes: [buildWish({ targetMinor: 30_000 })],
    deposits: [buildDeposit()],
  });

  await expect(getVisibleText(page, '1 fully saved')).toBeVisible();
});

test('text pasted into the title fills the title and the link', async ({ page }) => {
  await openApp(page);
  await startWish(page, { title: CAPTURED_TEXT });

  await expect(getField(page, 'Title')).toHaveValue('Trail shoes');
  await expect(getField(page, 'Link')).toHaveValue('https://shop.example.com/p/1');
});

test('text shared by another app opens the filled editor', async ({ page }) => {
  await openApp(page);
  await page.evaluate((text) => window.brimfulDev.shareText(text), CAPTURED_TEXT);

  await expect(getField(page, 'Title')).toHaveValue('Trail shoes');
  await expect(getField(page, 'Link')).toHaveValue('https://shop.example.com/p/1');
});
