import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { Language } from '@/domain/settings';
import { getLocalizer } from '@/i18n/localizer';

import { openApp } from '../support/app';

/** Brings a freshly installed app to one screen or state. t translates to the app's language. */
export type Scenario = (page: Page, t: TFunction) => Promise<unknown>;

export async function runScenario(page: Page, scenario: Scenario, language: Language) {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openApp(page);
  await page.evaluate(async (appLanguage) => {
    await window.brimfulDev.setSystemBars(true);
    await window.brimfulDev.setPermission('notifications', 'granted');
    await window.brimfulDev.updateSettings({ language: appLanguage });
  }, language);
  await scenario(page, getLocalizer({ language, formatLocale: language }).t);
  await waitForPaint(page);
}

/** Waits for layout passes, fonts and images. */
export async function waitForPaint(page: Page) {
  await page.evaluate(async () => {
    for (let frameIndex = 0; frameIndex < 8; frameIndex += 1)
      await new Promise(requestAnimationFrame);
    await document.fonts.ready;
    const visibleImages = [...document.images].filter(
      (image) => image.checkVisibility({ visibilityProperty: true }) && image.x < innerWidth,
    );
    await Promise.allSettled(visibleImages.map((image) => image.decode()));
  });
}

export async function openRoute(page: Page, path: string) {
  await page.evaluate((url) => window.brimfulDev.openAppLink(url), `app:/${path}`);
  await page.waitForURL(path);
}

export async function openSampleRoute(page: Page, path: string) {
  await page.evaluate(() => window.brimfulDev.loadSampleData());
  await openRoute(page, path);
}

export async function scrollToEnd(page: Page) {
  await waitForPaint(page);
  await page.evaluate(() => {
    for (const element of document.querySelectorAll('div')) {
      if (getComputedStyle(element).overflowY === 'auto') element.scrollTop = element.scrollHeight;
    }
  });
}

/** Taps the top button whose name contains text. */
export function tapButton(page: Page, text: string) {
  return page.getByRole('button', { name: text }).last().tap();
}
