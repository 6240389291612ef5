import path from 'node:path';

import { chromium, type Page } from '@playwright/test';

import { findChromium } from './findChromium';
import { listAppIcons } from './icons/appIcons';
import type { Artwork } from './icons/Artwork';
import { listWatchImages } from './icons/watchImages';
import { listWidgetPreviews } from './icons/widgetPreviews';

async function renderArtwork(page: Page, artwork: Artwork): Promise<void> {
  const { outputPath, width, height, scale, markup } = artwork;
  await page.setViewportSize({
    width: Math.round(width * scale),
    height: Math.round(height * scale),
  });
  await page.setContent(
    `<body style="margin: 0">
       <svg style="display: block" viewBox="0 0 ${width} ${height}">${markup}</svg>
     </body>`,
  );
  await page.screenshot({ path: path.join('assets', outputPath), omitBackground: true });
  console.log(`Wrote assets/${outputPath}`);
}

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage();
    for (const artwork of [...listAppIcons(), ...listWatchImages(), ...listWidgetPreviews()]) {
      await renderArtwork(page, artwork);
    }
  } finally {
    await browser.close();
  }
}

void generateIcons();
