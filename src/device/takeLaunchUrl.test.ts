import { takeLaunchUrl } from './takeLaunchUrl';

jest.mock('expo-linking', () => {
  let url: string | null = 'app://wish/1/deposit';
  return { getLinkingURL: () => url, clearInitialURL: () => (url = null) };
});

it('returns the launch URL once', () => {
  expect([takeLaunchUrl(), takeLaunchUrl()]).toEqual(['app://wish/1/deposit', null]);
});
