import { getButton, openApp, restartApp, selectOption } from './support/app';
import { expect, test } from './support/test';

test('a theme and an appearance apply at once and survive a restart', async ({ page }) => {
  const darkGreenAccent = 'rgb(116, 211, 162)';
  await openApp(page, '/settings');
  await selectOption(page, 'Willow');
  await selectOption(page, 'Dark');

  await expect(getButton(page, 'New wish')).toHaveCSS('background-color', darkGreenAccent);
  await restartApp(page);
  await expect(getButton(page, 'New wish')).toHaveCSS('background-color', darkGreenAccent);
});

test('a language applies at once and survives a restart', async ({ page }) => {
  await openApp(page, '/settings');
  await getButton(page, /^Language/).tap();
  await selectOption(page, 'Deutsch');

  await expect(page.getByRole('tab', { name: 'Einstellungen' })).toBeVisible();
  await restartApp(page);
  await expect(page.getByRole('tab', { name: 'Einstellungen' })).toBeVisible();
});
