import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { buildCategory, buildDeposit, buildWish } from '@test/builders';

import {
  answerDialog,
  chooseFile,
  getButton,
  getCard,
  getData,
  getVisibleText,
  openAppWithData,
  openAppWithSampleData,
  openTab,
  restartApp,
  selectOption,
  waitUntilIdle,
} from './support/app';
import { expect, test } from './support/test';

const RECORDS = {
  categories: [buildCategory()],
  wishes: [
    buildWish({ id: 'camera', categoryId: 'category-1', notes: '=Body only,\n"silver"' }),
    buildWish({ id: 'kyoto', title: '京都', currency: 'JPY', targetMinor: 50_000, sortIndex: 1 }),
  ],
  deposits: [
    buildDeposit({ id: 'deposit-1', wishId: 'camera', amountMinor: 70_000, note: 'Bonus' }),
    buildDeposit({ id: 'deposit-2', wishId: 'camera', amountMinor: -10_000, date: '2027-01-02' }),
    buildDeposit({ id: 'deposit-3', wishId: 'kyoto', amountMinor: 12_500 }),
  ],
};

async function exportFile(page: Page, rowLabel: string) {
  await openTab(page, 'Settings');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, rowLabel).tap(),
  ]);
  return { name: download.suggestedFilename(), buffer: await readFile(await download.path()) };
}

async function openPreview(page: Page, file: { name: string; buffer: Buffer }) {
  await openTab(page, 'Settings');
  await chooseFile(page, 'Import JSON, CSV or ZIP', {
    ...file,
    mimeType: 'application/octet-stream',
  });
}

async function deleteAllData(page: Page) {
  await getButton(page, 'Delete all data').tap();
  await answerDialog(page, 'Delete');
  await expect(getVisibleText(page, 'All data deleted.')).toBeVisible();
  expect((await getData(page)).wishes).toEqual([]);
}

async function replaceAll(page: Page) {
  await selectOption(page, /^Replace all/);
  await getButton(page, /^Import \d+ wish/).tap();
  await answerDialog(page, 'Replace all');
  await expect(page).toHaveURL('/');
  await expect(getVisibleText(page, /^\d+ wish(es)? imported\.$/)).toBeVisible();
}

/** Returns the SHA-256 digest of each image file, by wish id. */
function hashPhotos(page: Page) {
  return page.evaluate(async () => {
    const digestsByWishId: Record<string, string[]> = {};
    for (const wish of window.brimfulDev.getData().wishes) {
      digestsByWishId[wish.id] = [];
      for (const path of wish.images) {
        const file = (await window.brimfulDev.documentFiles.openFile(path))!;
        const digest = await crypto.subtle.digest(
          'SHA-256',
          new Uint8Array(await file.readBytes(0, file.byteCount)),
        );
        digestsByWishId[wish.id].push(new Uint8Array(digest).join());
      }
    }
    return digestsByWishId;
  });
}

async function expectOriginalProgress(page: Page) {
  await expect(getCard(page, 'Camera')).toContainText('50%');
  await expect(getCard(page, 'Camera')).toContainText('$600.00 remaining');
  await expect(getCard(page, '京都')).toContainText('25%');
  await expect(getCard(page, '京都')).toContainText('¥37,500 remaining');
}

test('acceptance 11: a JSON export restores the same wishes, deposits and progress', async ({
  page,
}) => {
  await openAppWithData(page, RECORDS);
  const expectedData = await getData(page);
  const file = await exportFile(page, 'Export JSON');
  await deleteAllData(page);

  await openPreview(page, file);
  await expect(page.getByTestId(/^import-count-/)).toHaveText([
    '2Wishes',
    '3Deposits',
    '1Category',
  ]);
  await replaceAll(page);

  await expectOriginalProgress(page);
  await restartApp(page);
  expect(await getData(page)).toEqual(expectedData);
});

test('acceptance 12: a random text file is rejected and changes nothing', async ({ page }) => {
  await openAppWithData(page, RECORDS);
  const expectedData = await getData(page);

  await openPreview(page, {
    name: 'notes.txt',
    buffer: Buffer.from('Buy milk.\nCall the dentist, then Sam.'),
  });

  await expect(getVisibleText(page, "This file isn't a valid backup")).toBeVisible();
  await restartApp(page);
  expect(await getData(page)).toEqual(expectedData);
});

test('a CSV export restores each wish with one deposit of its saved amount', async ({ page }) => {
  await openAppWithData(page, RECORDS);
  const file = await exportFile(page, 'Export CSV');
  await deleteAllData(page);

  await openPreview(page, file);
  await expect(getVisibleText(page, 'brimful-2027-01-09.csv')).toBeVisible();
  await getButton(page, 'Import 2 wishes').tap();

  await expectOriginalProgress(page);
  expect(await getData(page)).toMatchObject({
    wishes: [{ notes: '=Body only,\n"silver"' }, { title: '京都' }],
    deposits: [{ amountMinor: 60_000 }, { amountMinor: 12_500 }],
  });
});

test('an export with photos restores every photo byte for byte', async ({ page }) => {
  await openAppWithSampleData(page);
  const expectedDigests = await hashPhotos(page);
  expect(expectedDigests['sample-camera']).toHaveLength(3);
  const file = await exportFile(page, 'Export with photos');
  await deleteAllData(page);

  await openPreview(page, file);
  await replaceAll(page);

  await restartApp(page);
  expect(await hashPhotos(page)).toEqual(expectedDigests);
});

test('the automatic backup undoes Replace all, photos included', async ({ page }) => {
  await openAppWithSampleData(page);
  const expectedDigests = await hashPhotos(page);
  await openPreview(page, { name: 'list.csv', buffer: Buffer.from('Item,Price\nLamp,40') });
  await replaceAll(page);
  await restartApp(page, '/settings');

  await getButton(page, 'Automatic backups').tap();
  await getButton(page, /^Sat, Jan 9/).tap();
  await replaceAll(page);

  expect(await hashPhotos(page)).toEqual(expectedDigests);
});

test('the empty home restores the daily backup after storage was lost', async ({ page }) => {
  await openAppWithData(page, RECORDS);
  await waitUntilIdle(page);
  await page.clock.fastForward('24:00:00');
  await openTab(page, 'Settings');
  await selectOption(page, 'Willow');
  await page.evaluate(() => window.brimfulDev.waitUntilIdle().then(() => localStorage.clear()));
  await restartApp(page);

  await getButton(page, 'Restore a backup').tap();
  await getButton(page, /^Sun, Jan 10/).tap();
  await replaceAll(page);

  await expectOriginalProgress(page);
});
