import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { ThemeName } from '@/domain/settings';
import { MANIFEST_KEY } from '@/storage/storageKeys';
import { DEFAULT_ACCENTS } from '@/theme/palettes';

import { openRoute, openSampleRoute, type Scenario, scrollToEnd, tapButton } from './Scenario';
import { chooseFile, getButton, getVisibleText, openApp } from '../support/app';

function createThemeScenario(theme: ThemeName): Scenario {
  return async (page) => {
    await page.evaluate((patch) => window.brimfulDev.updateSettings(patch), {
      theme,
      accent: DEFAULT_ACCENTS[theme],
    });
    await openSampleRoute(page, '/');
  };
}

async function importFixture(page: Page, t: TFunction, fileName: string) {
  await openSampleRoute(page, '/settings');
  await chooseFile(page, t('backup.import.start'), `test/fixtures/import/${fileName}`);
}

export const SETTINGS_SCENARIOS: Record<string, Scenario> = {
  settings: (page) => openRoute(page, '/settings'),
  'settings-end': async (page) => {
    await openRoute(page, '/settings');
    await scrollToEnd(page);
  },
  'settings-language-sheet': async (page, t) => {
    await openRoute(page, '/settings');
    await tapButton(page, t('settings.language'));
  },
  'theme-willow': createThemeScenario('willow'),
  'theme-rose': createThemeScenario('rose'),
  'theme-moon-salt': createThemeScenario('moonSalt'),
  about: (page) => openRoute(page, '/about'),
  widgets: (page) => openSampleRoute(page, '/widgets'),
  'widgets-empty': (page) => openRoute(page, '/widgets'),
  backups: async (page) => {
    await page.evaluate(async () => {
      await window.brimfulDev.loadSampleData();
      await window.brimfulDev.waitUntilIdle();
    });
    await page.clock.fastForward('24:00:00');
    await page.evaluate(async () => {
      await window.brimfulDev.updateSettings({ defaultCurrency: 'EUR' });
      await window.brimfulDev.waitUntilIdle();
    });
    await openRoute(page, '/backups');
  },
  'backups-empty': (page) => openRoute(page, '/backups'),
  import: async (page, t) => {
    await importFixture(page, t, 'invalid-rows.csv');
    await getVisibleText(page, t('backup.import.mode')).waitFor();
  },
  'import-notices': async (page, t) => {
    await importFixture(page, t, 'custom-headers.csv');
    await getVisibleText(page, t('backup.import.mode')).waitFor();
  },
  'import-invalid-file': async (page, t) => {
    await importFixture(page, t, 'not-a-backup.txt');
    await getButton(page, t('backup.import.chooseAnother')).waitFor();
  },
  'load-error': async (page) => {
    await page.evaluate((key) => localStorage.setItem(key, '{'), MANIFEST_KEY);
    await openApp(page);
  },
  'rendering-error': (page) =>
    page.evaluate(async () => {
      // React reports the injected error on the console, which would fail the test.
      console.error = () => undefined;
      window.brimfulDev.documentFiles.resolveUri = () => {
        throw new Error('Injected rendering error');
      };
      await window.brimfulDev.loadSampleData();
    }),
};
