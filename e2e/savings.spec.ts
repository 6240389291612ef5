import { buildDeposit, buildWish } from '@test/builders';

import {
  getButton,
  getCard,
  getData,
  getField,
  getVisibleText,
  openApp,
  openAppWithData,
  openTab,
  restartApp,
  selectOption,
} from './support/app';
import { saveForm, startDeposit, startWish } from './support/flows';
import { expect, test } from './support/test';
import { startTouch } from './support/touch';

const CAMERA_WITH_DEPOSIT = { wishes: [buildWish()], deposits: [buildDeposit()] };

test('acceptance 1: a fresh install shows the empty state and the Add button', async ({ page }) => {
  await openApp(page);

  await expect(getVisibleText(page, 'No wishes yet')).toBeVisible();
  await expect(getButton(page, 'Add a wish')).toBeVisible();
});

test('acceptance 2: a new wish shows 0% and its whole target remaining', async ({ page }) => {
  await openApp(page);
  await startWish(page, { title: 'Camera', target: '1200.00' });
  await selectOption(page, 'High');
  await saveForm(page);
  await getButton(page, 'Back').tap();

  await expect(getCard(page, 'Camera')).toContainText('$1,200.00 remaining0%');
  await expect(getCard(page, 'Camera')).toHaveAccessibleName(/High priority/);
});

test('acceptance 3: a deposit appears in the history and on the card', async ({ page }) => {
  await openAppWithData(page, { wishes: [buildWish()] });
  await getCard(page, 'Camera').tap();
  await startDeposit(page, '300');
  await saveForm(page);

  await expect(page.getByTestId('deposit-row')).toContainText('+$300.00');
  await getButton(page, 'Back').tap();
  await expect(getCard(page, 'Camera')).toContainText('$900.00 remaining25%');
});

test('acceptance 4: a withdrawal below zero is rejected', async ({ page }) => {
  await openAppWithData(page, CAMERA_WITH_DEPOSIT);
  await getCard(page, 'Camera').tap();
  await startDeposit(page, '−400');
  await getButton(page, 'Save').tap();

  await expect(getVisibleText(page, "Saved amount can't go below zero.")).toBeVisible();
  expect((await getData(page)).deposits).toHaveLength(1);
});

test('acceptance 5: a JPY wish shows no decimals', async ({ page }) => {
  await openApp(page);
  await startWish(page, { title: 'Kyoto', target: '50000', currency: 'JPY' });
  await saveForm(page);
  await startDeposit(page, '12500');
  await saveForm(page);

  await expect(getVisibleText(page, '25%')).toBeVisible();
  await expect(getVisibleText(page, '¥37,500 remaining')).toBeVisible();
});

test('acceptance 6: Overview totals each currency on its own tab', async ({ page }) => {
  await openAppWithData(page, {
    wishes: [buildWish(), buildWish({ id: 'kyoto', currency: 'JPY', targetMinor: 50_000 })],
    deposits: [buildDeposit(), buildDeposit({ id: 'yen', wishId: 'kyoto', amountMinor: 12_500 })],
  });
  await openTab(page, 'Overview');

  await expect(page.getByRole('group')).toHaveText([
    'Total saved$300.00',
    'Total target$1,200.00',
    'Remaining$900.00',
  ]);
  await openTab(page, 'JPY');
  await expect(page.getByRole('group')).toHaveText([
    'Total saved¥12,500',
    'Total target¥50,000',
    'Remaining¥37,500',
  ]);
});

test('acceptance 7: an owned wish leaves the totals and is counted as owned', async ({ page }) => {
  await openAppWithData(page, CAMERA_WITH_DEPOSIT);
  await getCard(page, 'Camera').tap();
  await selectOption(page, 'Owned');
  await getButton(page, 'Back').tap();
  await openTab(page, 'Overview');

  await expect(page.getByLabel('Owned: 1')).toBeVisible();
  await expect(page.getByLabel(/^Total target/)).toBeHidden();
});

test('a wish and its deposit survive a restart', async ({ page }) => {
  await openApp(page);
  await startWish(page, { title: 'Camera', target: '1200' });
  await saveForm(page);
  await startDeposit(page, '300');
  await saveForm(page);
  await restartApp(page);

  await expect(getCard(page, 'Camera')).toContainText('$900.00 remaining');
});

test('a double tap on Save records one deposit', async ({ page }) => {
  await openAppWithData(page, { wishes: [buildWish()] });
  await getCard(page, 'Camera').tap();
  await startDeposit(page, '10');
  await getButton(page, 'Save').dblclick();
  await restartApp(page);

  expect((await getData(page)).deposits).toHaveLength(1);
});

test('dragging the deposit sheet down closes it', async ({ page }) => {
  await openAppWithData(page, { wishes: [buildWish()] });
  await getCard(page, 'Camera').tap();
  await getButton(page, 'Add deposit').tap();
  const touch = await startTouch(page, page.getByRole('heading', { name: 'Add deposit' }));
  await touch.moveToY(780);
  await touch.endTouch();

  await expect(getField(page, 'Amount')).toBeHidden();
});

for (const [reducedMotion, expectedCount] of [
  ['no-preference', 1],
  ['reduce', 0],
] as const) {
  test(`reaching the target plays ${expectedCount} celebrations with the motion preference ${reducedMotion}`, async ({
    page,
  }) => {
    await page.emulateMedia({ reducedMotion });
    await openAppWithData(page, { wishes: [buildWish()] });
    await getCard(page, 'Camera').tap();
    await startDeposit(page, '1200');
    await getButton(page, 'Save').tap();

    await expect(getVisibleText(page, '“Camera” is fully saved.')).toBeVisible();
    expect(await page.getByTestId('celebration').count()).toBe(expectedCount);
  });
}
