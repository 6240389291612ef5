import { createIosServices } from './createIosServices';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'expo-notifications',
  () => jest.requireActual('@test/expoMocks/notifications').notificationsMock,
);
jest.mock('expo-sharing', () => ({
  getSharedPayloads() {
    throw new Error('Failed to resolve the app group id');
  },
}));

describe('createIosServices', () => {
  it('returns null for shared text instead of throwing', () => {
    expect(createIosServices().sharing.takeSharedText()).toBeNull();
  });

  it('has no exact alarm setting', () => {
    expect(createIosServices().notifications.openExactAlarmSettings).toBeNull();
  });
});
