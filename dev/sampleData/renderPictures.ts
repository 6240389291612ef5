import { readdirSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { chromium } from '@playwright/test';

import { findChromium } from '../../scripts/findChromium';

const PICTURE_DIRECTORY = path.join(__dirname, 'pictures');

/** Writes a JPEG file beside each SVG file, because a wish stores its images as JPEG. */
async function renderPictures(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage({ viewport: { width: 1_000, height: 1_000 } });
    for (const fileName of readdirSync(PICTURE_DIRECTORY).filter((name) => name.endsWith('.svg'))) {
      const svgPath = path.join(PICTURE_DIRECTORY, fileName);
      await page.goto(pathToFileURL(svgPath).href);
      await page.screenshot({ path: svgPath.replace(/\.svg$/, '.jpg'), quality: 88 });
    }
  } finally {
    await browser.close();
  }
}

void renderPictures();
