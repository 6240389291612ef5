import type { Page } from '@playwright/test';

import {
  getButton,
  getData,
  getField,
  getVisibleText,
  openApp,
  selectOption,
  waitUntilIdle,
} from './support/app';
import { pickDate, saveForm, startWish } from './support/flows';
import { expect, test } from './support/test';

async function startWishWithReminder(page: Page, localTime: string) {
  await startWish(page, { title: 'Camera', target: '1200' });
  await pickDate(page, 'Reminder', localTime);
}

/** Saves a reminder two minutes ahead, returns to the list and lets that time pass. */
async function receiveNotification(page: Page) {
  await startWishWithReminder(page, '2027-01-09T10:02');
  await saveForm(page);
  await getButton(page, 'Back').tap();
  await waitUntilIdle(page);
  await page.clock.fastForward('02:00');
  return page.getByRole('alert', { name: 'Notification' });
}

test('acceptance 9: a reminder fires offline and a tap opens the wish', async ({ page }) => {
  await openApp(page);
  // The preview loads its font and scenes over HTTP; a phone has them in the app bundle.
  await page.route('**/assets/**', async (route) =>
    route.fulfill({ response: await route.fetch() }),
  );
  await page.context().setOffline(true);
  const notification = await receiveNotification(page);
  await notification.getByText('Camera').tap();

  await expect(page.getByRole('heading', { name: 'Camera' })).toBeVisible();
});

test('acceptance 10: a denied reminder is saved and a banner links to settings', async ({
  page,
}) => {
  await openApp(page);
  await page.evaluate(() => window.brimfulDev.setPermission('notifications', 'denied'));
  await startWishWithReminder(page, '2027-02-06T09:00');
  await saveForm(page);

  await expect(getVisibleText(page, /^Notifications are off/)).toBeVisible();
  await expect(getButton(page, 'Open settings')).toBeVisible();
  expect((await getData(page)).wishes[0].reminderAt).toBe('2027-02-06T14:00:00.000Z');
});

test('the Add deposit action of a notification opens the deposit sheet', async ({ page }) => {
  await openApp(page);
  const notification = await receiveNotification(page);
  await notification.getByRole('button', { name: 'Add deposit' }).tap();

  await expect(getField(page, 'Amount')).toBeVisible();
});

test('a monthly reminder keeps 09:00 and falls back to the last day of a short month', async ({
  page,
}) => {
  await openApp(page);
  await startWishWithReminder(page, '2027-01-31T09:00');
  await selectOption(page, 'Monthly');
  await saveForm(page);
  await waitUntilIdle(page);

  const notifications = await page.evaluate(() => window.brimfulDev.listScheduledNotifications());
  const times = notifications.map(({ date }) => date.toISOString()).sort();
  expect(times.slice(0, 3)).toEqual([
    '2027-01-31T14:00:00.000Z',
    '2027-02-28T14:00:00.000Z',
    '2027-03-31T13:00:00.000Z',
  ]);
});
