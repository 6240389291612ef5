import type { Page } from '@playwright/test';

import { answerDialog, chooseFile, getButton, getCard, openApp, restartApp } from './support/app';
import { saveForm, startWish } from './support/flows';
import { expect, test } from './support/test';

async function startWishWithPhoto(page: Page) {
  await openApp(page);
  await startWish(page, { title: 'Bike' });
  await chooseFile(page, 'Library', 'dev/sampleData/pictures/bike.jpg');
  await expect(getButton(page, 'Photo 1 of 1')).toBeVisible();
}

async function listImageFiles(page: Page) {
  const paths = await page.evaluate(() => window.brimfulDev.listFiles());
  return paths.filter((path) => path.endsWith('.jpg'));
}

test('a photo from the library is on the card after a restart', async ({ page }) => {
  await startWishWithPhoto(page);
  await saveForm(page);
  await restartApp(page);

  const image = getCard(page, 'Bike').locator('img');
  await expect
    .poll(() => image.evaluate((element: HTMLImageElement) => element.naturalWidth))
    .toBeGreaterThan(0);
});

test('a photo from the camera is stored with the wish', async ({ page }) => {
  await openApp(page);
  await startWish(page, { title: 'Bike' });
  await getButton(page, 'Camera').tap();
  await expect(page.locator('video')).toHaveJSProperty('readyState', 4);
  await getButton(page, 'Take photo').tap();
  await expect(getButton(page, 'Photo 1 of 1')).toBeVisible();
  await saveForm(page);

  await expect
    .poll(() => listImageFiles(page))
    .toEqual([expect.stringMatching(/^document\/images\//)]);
});

test('cancelling the editor leaves no image file', async ({ page }) => {
  await startWishWithPhoto(page);
  await getButton(page, 'Cancel').tap();
  await answerDialog(page, 'Discard');

  await expect.poll(() => listImageFiles(page)).toEqual([]);
});

test('deleting a wish deletes its image files', async ({ page }) => {
  await startWishWithPhoto(page);
  await saveForm(page);
  await getButton(page, 'Delete wish').tap();
  await answerDialog(page, 'Delete');

  await expect.poll(() => listImageFiles(page)).toEqual([]);
});
