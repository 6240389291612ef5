import { act, screen } from '@testing-library/react-native';

import { buildData, buildWish } from '@test/builders';
import { buildDeviceLocale } from '@test/fakes/createFakeSystem';
import { pressControl, selectOption } from '@test/interactions';
import { renderApp } from '@test/renderApp';

function openSettings() {
  return renderApp({ data: buildData({ wishes: [buildWish()] }), url: '/settings' });
}

describe('Settings', () => {
  it('selects the default accent of a chosen theme', async () => {
    const { getData } = await openSettings();
    await selectOption('Willow');

    expect(getData().settings).toMatchObject({ theme: 'willow', accent: 'green' });
  });

  it('keeps the theme when an accent is chosen', async () => {
    const { getData } = await openSettings();
    await selectOption('Violet');

    expect(getData().settings).toMatchObject({ theme: 'sakura', accent: 'violet' });
  });

  it('applies the chosen appearance to the system', async () => {
    const { services } = await openSettings();
    await selectOption('Dark');

    expect(services.system.appliedAppearance).toEqual({
      appearance: 'dark',
      backgroundColor: '#151014',
    });
  });

  it('applies a language at once', async () => {
    await openSettings();
    await pressControl(/^Language/);
    await selectOption('Deutsch');

    expect(screen.getByRole('heading', { name: 'Einstellungen' })).toBeOnTheScreen();
  });

  it('follows a change of the device language on foreground', async () => {
    const { services } = await openSettings();
    services.system.locales = [buildDeviceLocale({ languageCode: 'ja', regionCode: 'JP' })];
    act(() => services.system.enterForeground());

    expect(screen.getByRole('heading', { name: '設定' })).toBeOnTheScreen();
  });

  it('changes no wish with the default currency', async () => {
    const { getData } = await openSettings();
    await pressControl(/^Default currency/);
    await selectOption(/Euro/);

    expect(getData()).toMatchObject({
      settings: { defaultCurrency: 'EUR' },
      wishes: [{ currency: 'USD' }],
    });
  });

  it.each([
    [true, 0],
    [false, 1],
  ])(
    'leaves, when Delete all data is answered with %s, %d wishes',
    async (shouldConfirm, expectedCount) => {
      const { services, getData } = await openSettings();
      services.dialogs.shouldConfirm = shouldConfirm;
      await pressControl('Delete all data');

      expect(getData().wishes).toHaveLength(expectedCount);
    },
  );
});

describe('About', () => {
  it.each(['Version 1.0.0', 'No data is collected'])('says "%s"', async (expectedText) => {
    await renderApp({ url: '/about' });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});
