import { getMaxFontScale, TEXT_STYLES, type TextVariant } from '@/theme/typography';

import { openSampleRoute, type Scenario, waitForPaint } from './Scenario';

const SCALES_BY_FONT_SIZE = Object.fromEntries(
  Object.entries(TEXT_STYLES).map(([variant, { fontSize }]) => [
    `${fontSize}px`,
    getMaxFontScale(variant as TextVariant),
  ]),
);

/** A browser has no system text size, so this enlarges rendered text as far as a phone would. */
function createLargeTextScenario(path: string): Scenario {
  return async (page) => {
    await openSampleRoute(page, path);
    await waitForPaint(page);
    await page
      .locator('[dir=auto], [dir=auto] > span')
      .evaluateAll((elements: HTMLElement[], scales) => {
        // A fitted amount has an inline size, and on a phone it fits itself to the scale too.
        for (const element of elements.filter(
          ({ style }) => parseFloat(style.fontSize || '0') <= 16,
        )) {
          const { fontSize, lineHeight } = getComputedStyle(element);
          const scale = scales[fontSize] ?? 1;
          element.style.fontSize = `calc(${fontSize} * ${scale})`;
          element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
        }
      }, SCALES_BY_FONT_SIZE);
  };
}

export const LARGE_TEXT_SCENARIOS: Record<string, Scenario> = {
  'large-text-home': createLargeTextScenario('/'),
  'large-text-batch': createLargeTextScenario('/select'),
  'large-text-detail': createLargeTextScenario('/wish/sample-pottery'),
  'large-text-deposit': createLargeTextScenario('/wish/sample-camera/deposit'),
  'large-text-editor': createLargeTextScenario('/add-wish'),
  'large-text-overview': createLargeTextScenario('/overview'),
  'large-text-settings': createLargeTextScenario('/settings'),
};
