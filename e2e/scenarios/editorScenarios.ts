import { expect } from '@playwright/test';

import { openRoute, openSampleRoute, type Scenario, scrollToEnd, tapButton } from './Scenario';
import { getButton, getField } from '../support/app';

const EDIT_PATH = '/wish/sample-camera/edit';

export const EDITOR_SCENARIOS: Record<string, Scenario> = {
  'editor-new': (page) => openRoute(page, '/add-wish'),
  editor: (page) => openSampleRoute(page, EDIT_PATH),
  'editor-end': async (page) => {
    await openSampleRoute(page, EDIT_PATH);
    await scrollToEnd(page);
  },
  'editor-errors': async (page, t) => {
    await openRoute(page, '/add-wish');
    await getField(page, t('editor.target')).fill('3.456');
    await getField(page, t('editor.link')).fill('bike shop');
    await getButton(page, t('common.save')).tap();
  },
  'editor-currency-sheet': async (page) => {
    await openRoute(page, '/add-wish');
    await tapButton(page, 'USD');
  },
  'editor-reminder-picker': async (page, t) => {
    await openRoute(page, '/add-wish');
    await tapButton(page, t('reminder.label'));
  },
  'editor-photo-sheet': async (page, t) => {
    await openSampleRoute(page, EDIT_PATH);
    await getButton(page, t('photos.label', { position: 2, total: 3 })).tap();
  },
  camera: async (page, t) => {
    await openRoute(page, '/add-wish');
    await getButton(page, t('photos.camera')).tap();
    await expect(page.locator('video')).toHaveJSProperty('readyState', 4);
  },
  'camera-denied': async (page, t) => {
    await page.evaluate(() => window.brimfulDev.setPermission('camera', 'denied'));
    await openRoute(page, '/add-wish');
    await getButton(page, t('photos.camera')).tap();
  },
};
