import { buildData, buildWish, NOW } from '@test/builders';

import { serializeJsonBackup } from './serializeJsonBackup';

function createBackup(wishes) {
  return JSON.parse(serializeJsonBackup(buildData({ wishes }), { now: NOW, appVersion: '1.2.3' }));
}

describe('serializeJsonBackup', () => {
  it('names the format, the versions and the time of the export', () => {
    expect(createBackup([])).toMatchObject({
      format: 'wishlist-backup',
      version: 1,
      appVersion: '1.2.3',
      exportedAt: '2027-01-09T12:00:00.000Z',
    });
  });

  it('includes wishes in every state', () => {
    const wishes = ['want', 'owned', 'letGo'].map((state) => buildWish({ id: state, state }));

    expect(createBackup(wishes).wishes).toEqual(wishes);
  });

  it('empties the fields that belong to the device', () => {
    const wish = buildWish({ images: ['images/a.jpg'], notificationId: 'notification-1' });

    expect(createBackup([wish]).wishes).toMatchObject([{ images: [], notificationId: null }]);
  });
});
