import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { TOUCH_TARGET_SIZE } from '@/theme/metrics';

import { ALL_SCENARIOS } from './scenarios/allScenarios';
import { runScenario } from './scenarios/Scenario';
import { expect, test } from './support/test';

const CONTROL_SELECTOR =
  '[role=button], [role=link], [role=tab], [role=radio], [role=checkbox], input:not([type=checkbox]), textarea';

async function listSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html} ${nodes[0].failureSummary}`);
}

function listSmallControls(page: Page) {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (controls: HTMLElement[], minSize) =>
        controls
          .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < minSize)
          .map(
            (control) =>
              `target-size: ${control.ariaLabel ?? control.innerText} is ${control.offsetWidth}x${control.offsetHeight}`,
          ),
      TOUCH_TARGET_SIZE,
    );
}

test.use({ viewport: { width: 320, height: 693 } });

for (const [name, scenario] of ALL_SCENARIOS) {
  test(`${name} has no accessibility violation`, async ({ page }) => {
    await runScenario(page, scenario, 'en');

    expect([...(await listSeriousViolations(page)), ...(await listSmallControls(page))]).toEqual(
      [],
    );
  });
}
