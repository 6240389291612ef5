import { COLOR_SCHEMES } from '@/theme/palettes';

import { ALL_SCENARIOS } from './scenarios/allScenarios';
import { runScenario, waitForPaint } from './scenarios/Scenario';
import { test } from './support/test';

const LANGUAGES = ['en', 'de', 'ja'] as const;
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 693 },
];

for (const language of LANGUAGES) {
  for (const viewport of VIEWPORTS) {
    test.describe(`${language}-${viewport.width}`, () => {
      test.use({ locale: language, viewport, deviceScaleFactor: 2 });

      for (const [name, scenario] of ALL_SCENARIOS) {
        test(name, async ({ page }) => {
          await runScenario(page, scenario, language);
          for (const colorScheme of COLOR_SCHEMES) {
            await page.emulateMedia({ colorScheme });
            await waitForPaint(page);
            await page.screenshot({
              path: `screenshots/${language}-${viewport.width}-${colorScheme}/${name}.png`,
              animations: 'disabled',
            });
          }
        });
      }
    });
  }
}
