import { buildWish } from '@test/builders';

import { openRoute, openSampleRoute, type Scenario, scrollToEnd, tapButton } from './Scenario';
import { getButton, getField, loadData, selectOption } from '../support/app';

const CAMERA_PATH = '/wish/sample-camera';

const enterDeposit: Scenario = async (page, t) => {
  await openSampleRoute(page, CAMERA_PATH);
  await getButton(page, t('deposit.add')).tap();
  await getField(page, t('deposit.amount')).fill('120');
};

const openTransfer: Scenario = async (page, t) => {
  await openSampleRoute(page, '/wish/sample-teapot');
  await getButton(page, t('transfer.offerAction')).tap();
};

export const DETAIL_SCENARIOS: Record<string, Scenario> = {
  detail: (page) => openSampleRoute(page, CAMERA_PATH),
  'detail-end': async (page) => {
    await openSampleRoute(page, CAMERA_PATH);
    await scrollToEnd(page);
  },
  'detail-photo-viewer': async (page, t) => {
    await openSampleRoute(page, CAMERA_PATH);
    await getButton(page, t('photos.label', { position: 1, total: 3 })).tap();
  },
  'detail-no-photo': (page) => openSampleRoute(page, '/wish/sample-pottery'),
  'detail-no-target': (page) => openSampleRoute(page, '/wish/sample-armchair'),
  'detail-over-target': (page) => openSampleRoute(page, '/wish/sample-teapot'),
  'detail-missing-wish': (page) => openRoute(page, '/wish/deleted'),
  'detail-missing-photo-passed-date': async (page) => {
    const wish = buildWish({
      images: ['images/missing.jpg'],
      targetDate: '2026-12-24',
      reminderAt: '2026-12-20T14:00:00.000Z',
    });
    await loadData(page, { wishes: [wish] });
    await openRoute(page, '/wish/wish-1');
  },
  'detail-let-go-undo': async (page, t) => {
    await openSampleRoute(page, CAMERA_PATH);
    await selectOption(page, t('state.letGo'));
  },
  'detail-notifications-denied': async (page) => {
    await page.evaluate(() => window.brimfulDev.setPermission('notifications', 'denied'));
    await openSampleRoute(page, CAMERA_PATH);
  },
  deposit: enterDeposit,
  'deposit-below-zero': async (page, t) => {
    await enterDeposit(page, t);
    await selectOption(page, t('deposit.direction.withdraw'));
    await getField(page, t('deposit.amount')).fill('900');
    await getButton(page, t('common.save')).tap();
  },
  'deposit-write-failure': async (page, t) => {
    await enterDeposit(page, t);
    await page.evaluate(() => window.brimfulDev.setWriteFailure(true));
    await getButton(page, t('common.save')).tap();
  },
  'deposit-edit': async (page) => {
    await openSampleRoute(page, CAMERA_PATH);
    await page.getByTestId('deposit-row').first().tap();
  },
  transfer: openTransfer,
  'transfer-destinations': async (page, t) => {
    await openTransfer(page, t);
    await tapButton(page, t('transfer.chooseWish'));
  },
  'transfer-no-destination': async (page, t) => {
    await openSampleRoute(page, '/wish/sample-kyoto');
    await getButton(page, t('transfer.title')).tap();
  },
};
