import { expect, type FileChooser, type Page } from '@playwright/test';

import type { AppData } from '@/domain/model';
import { buildData } from '@test/builders';

export async function openApp(page: Page, path = '/') {
  await page.goto(path);
  await page.waitForFunction(() => window.brimfulDev);
}

export async function loadData(page: Page, data: Partial<AppData>) {
  await page.evaluate((appData) => window.brimfulDev.loadData(appData), buildData(data));
}

export async function openAppWithData(page: Page, data: Partial<AppData>) {
  await openApp(page);
  await loadData(page, data);
}

export async function openAppWithSampleData(page: Page) {
  await openApp(page);
  await page.evaluate(() => window.brimfulDev.loadSampleData());
}

export async function waitUntilIdle(page: Page) {
  await page.evaluate(() => window.brimfulDev.waitUntilIdle());
}

export async function restartApp(page: Page, path = '/') {
  await waitUntilIdle(page);
  await openApp(page, path);
}

export function getData(page: Page) {
  return page.evaluate(() => window.brimfulDev.getData());
}

/** The last match is in the top layer, such as a sheet over a screen. */
export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).last();
}

export function getField(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true }).last();
}

export function getCard(page: Page, title: string) {
  return page.getByTestId('wish-card').filter({ hasText: title, visible: true });
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name, exact: true }).tap();
}

export async function selectOption(page: Page, name: string | RegExp) {
  await page.getByRole('radio', { name }).last().tap();
}

export async function answerDialog(page: Page, name: string) {
  await page.getByRole('alertdialog').getByRole('button', { name, exact: true }).tap();
  await expect(page.getByRole('alertdialog')).toBeHidden();
}

/** Taps the button that opens the file chooser, and selects file in it. */
export async function chooseFile(
  page: Page,
  buttonName: string | RegExp,
  file: Parameters<FileChooser['setFiles']>[0],
) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, buttonName).tap(),
  ]);
  await fileChooser.setFiles(file);
}
