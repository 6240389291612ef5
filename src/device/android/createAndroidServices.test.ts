import { Platform } from 'react-native';

import { createAndroidServices } from './createAndroidServices';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'expo-notifications',
  () => jest.requireActual('@test/expoMocks/notifications').notificationsMock,
);
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-sharing', () => ({
  getSharedPayloads: () => [{ shareType: 'text', value: 'Trail shoes' }],
  clearSharedPayloads() {},
}));

describe('createAndroidServices', () => {
  it('receives shared text', () => {
    expect(createAndroidServices().sharing.takeSharedText()).toBe('Trail shoes');
  });

  it('offers the exact alarm setting when Platform.Version is 34', () => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);

    expect(createAndroidServices().notifications.openExactAlarmSettings).not.toBeNull();
  });
});
