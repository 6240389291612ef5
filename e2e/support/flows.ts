import { expect, type Page } from '@playwright/test';

import { getButton, getField, selectOption } from './app';

interface WishFields {
  title: string;
  target?: string;
  currency?: string;
}

/** Opens the editor from the tab bar and fills it. */
export async function startWish(page: Page, { title, target = '', currency }: WishFields) {
  await getButton(page, 'New wish').tap();
  await getField(page, 'Title').fill(title);
  await getField(page, 'Target amount').fill(target);
  if (currency) {
    await getButton(page, /^Currency/).tap();
    await selectOption(page, currency);
  }
}

/** Saves the editor or a sheet, and waits until it has closed. */
export async function saveForm(page: Page) {
  await getButton(page, 'Save').tap();
  await expect(getButton(page, 'Save')).toBeHidden();
}

export async function startDeposit(page: Page, amountText: string) {
  await getButton(page, 'Add deposit').tap();
  await getField(page, 'Amount').fill(amountText);
}

/** value is `2027-04-03` or `2027-04-03T09:00`. */
export async function pickDate(page: Page, rowLabel: string, value: string) {
  await getButton(page, new RegExp(`^${rowLabel}`)).tap();
  await page.locator('input[type^="date"]').fill(value);
  await getButton(page, 'Done').tap();
}
