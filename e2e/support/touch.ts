import { expect, type Locator, type Page } from '@playwright/test';

const MOVE_STEP_COUNT = 12;

export async function getCenter(locator: Locator) {
  await locator.tap({ trial: true });
  const box = (await locator.boundingBox())!;
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Dispatches touchStart at the center of locator, through the DevTools protocol. */
export async function startTouch(page: Page, locator: Locator) {
  const session = await page.context().newCDPSession(page);
  const point = await getCenter(locator);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [point] });
  return {
    async moveToY(targetY: number) {
      const stepY = (targetY - point.y) / MOVE_STEP_COUNT;
      for (let stepIndex = 0; stepIndex < MOVE_STEP_COUNT; stepIndex += 1) {
        point.y += stepY;
        await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] });
      }
    },
    async endTouch() {
      await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    },
  };
}

export async function liftRow(page: Page, row: Locator) {
  const touch = await startTouch(page, row);
  await expect(page.getByTestId('drag-overlay')).toBeVisible();
  return touch;
}

export async function dragRow(page: Page, row: Locator, targetRow: Locator) {
  const { y: targetY } = await getCenter(targetRow);
  const touch = await liftRow(page, row);
  await touch.moveToY(targetY);
  await touch.endTouch();
  await expect(page.getByTestId('drag-overlay')).toBeHidden();
}

/** Returns the first line of each row from top to bottom. Recycled rows have no document order. */
export function listRowTitles(page: Page, testId = 'wish-card') {
  return page
    .getByTestId(testId)
    .filter({ visible: true })
    .evaluateAll((rows: HTMLElement[]) =>
      rows
        .sort((first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y)
        .map((row) => row.innerText.split('\n')[0]),
    );
}
