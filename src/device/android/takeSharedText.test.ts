import { takeSharedText } from './takeSharedText';

let mockPayloads = [];

jest.mock('expo-sharing', () => ({
  getSharedPayloads: () => mockPayloads,
  clearSharedPayloads() {
    mockPayloads = [];
  },
}));

describe('takeSharedText', () => {
  it.each([
    ['text', 'Trail shoes https://shop.example.com/p/1'],
    ['url', 'https://shop.example.com/p/1'],
  ])('returns the value of a %s payload', (shareType, value) => {
    mockPayloads = [{ shareType, value }];

    expect(takeSharedText()).toBe(value);
  });

  it('returns null on the second call', () => {
    mockPayloads = [{ shareType: 'text', value: 'Trail shoes' }];
    takeSharedText();

    expect(takeSharedText()).toBeNull();
  });

  it('returns null for a shared file', () => {
    mockPayloads = [{ shareType: 'image', value: 'content://media/1' }];

    expect(takeSharedText()).toBeNull();
  });
});
