import range from 'lodash/range';

import { sortInHomeOrder } from '@/domain/wishes/sortWishes';
import { buildCategory, buildWish } from '@test/builders';

import {
  answerDialog,
  getButton,
  getCard,
  getData,
  openAppWithData,
  openTab,
  restartApp,
  selectOption,
} from './support/app';
import { expect, test } from './support/test';
import { dragRow, getCenter, liftRow, listRowTitles, startTouch } from './support/touch';

function buildWishes(titles: string[]) {
  return titles.map((title, sortIndex) => buildWish({ id: `wish-${sortIndex}`, title, sortIndex }));
}

const THREE_WISHES = buildWishes(['Camera', 'Bike', 'Tent']);

test('acceptance 8: a wish dragged to the top stays there after a restart', async ({ page }) => {
  await openAppWithData(page, { wishes: THREE_WISHES });
  await dragRow(page, getCard(page, 'Tent'), getCard(page, 'Camera'));
  await restartApp(page);

  await expect.poll(() => listRowTitles(page)).toEqual(['Tent', 'Camera', 'Bike']);
});

test('a drop with a mouse does not open the wish', async ({ page }) => {
  await openAppWithData(page, { wishes: THREE_WISHES });
  const { x, y } = await getCenter(getCard(page, 'Camera'));
  await getCard(page, 'Bike').hover();
  await page.mouse.down();
  await expect(page.getByTestId('drag-overlay')).toBeVisible();
  await page.mouse.move(x, y, { steps: 8 });
  await page.mouse.up();
  await page.clock.runFor(1_000);

  await expect.poll(() => listRowTitles(page)).toEqual(['Bike', 'Camera', 'Tent']);
});

test('a neighbor moves aside for the dragged wish', async ({ page }) => {
  await openAppWithData(page, { wishes: THREE_WISHES });
  const secondY = (await getCenter(getCard(page, 'Bike'))).y;
  const thirdBox = await getCard(page, 'Tent').boundingBox();
  const touch = await liftRow(page, getCard(page, 'Tent'));
  await touch.moveToY(secondY);

  await expect.poll(() => getCard(page, 'Bike').boundingBox()).toEqual(thirdBox);
});

test('a wish cannot be dragged above a pinned wish', async ({ page }) => {
  const [camera, ...otherWishes] = THREE_WISHES;
  await openAppWithData(page, { wishes: [{ ...camera, pinned: true }, ...otherWishes] });
  await dragRow(page, getCard(page, 'Tent'), getCard(page, 'Camera'));

  await expect.poll(() => listRowTitles(page)).toEqual(['Camera', 'Tent', 'Bike']);
});

test('a long press lifts no wish outside the manual sort', async ({ page }) => {
  await openAppWithData(page, { wishes: THREE_WISHES });
  await getButton(page, /^Sort by/).tap();
  await selectOption(page, 'Priority');
  await startTouch(page, getCard(page, 'Tent'));
  await page.clock.runFor(1_000);

  await expect(page.getByTestId('drag-overlay')).toBeHidden();
});

test('dragging to the bottom edge scrolls to wishes beyond the viewport', async ({ page }) => {
  await openAppWithData(page, { wishes: buildWishes(range(100).map((index) => `Wish ${index}.`)) });
  const touch = await liftRow(page, getCard(page, 'Wish 0.'));
  await touch.moveToY(770);
  await expect(page.getByText(/^Wish [2-9]\d\.$/).first()).toBeAttached();
  await touch.endTouch();

  await expect
    .poll(async () =>
      sortInHomeOrder((await getData(page)).wishes).findIndex((wish) => wish.id === 'wish-0'),
    )
    .toBeGreaterThan(10);
});

test('a category dragged to the top stays there after a restart', async ({ page }) => {
  const categories = ['Tech', 'Trips', 'Gifts'].map((name, sortIndex) =>
    buildCategory({ id: name, name, sortIndex }),
  );
  await openAppWithData(page, { categories });
  await openTab(page, 'Categories');
  await dragRow(page, getButton(page, /^Gifts/), getButton(page, /^Tech/));
  await restartApp(page, '/categories');

  await expect.poll(() => listRowTitles(page, 'category-card')).toEqual(['Gifts', 'Tech', 'Trips']);
});

test('typing in the search field narrows the list', async ({ page }) => {
  await openAppWithData(page, { wishes: THREE_WISHES });
  await page.getByRole('searchbox').pressSequentially('bik');

  await expect.poll(() => listRowTitles(page)).toEqual(['Bike']);
});

test('Undo reverts a batch change of state', async ({ page }) => {
  await openAppWithData(page, { wishes: THREE_WISHES });
  await getButton(page, 'Select wishes').tap();
  await page.getByRole('checkbox', { name: /^Camera/ }).tap();
  await page.getByRole('checkbox', { name: /^Tent/ }).tap();
  await getButton(page, 'State').tap();
  await selectOption(page, 'Owned');
  await answerDialog(page, 'Change');
  await expect.poll(() => listRowTitles(page)).toEqual(['Bike']);
  await getButton(page, 'Undo').tap();

  await expect.poll(() => listRowTitles(page)).toEqual(['Camera', 'Bike', 'Tent']);
});
