import { Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import * as SplashScreen from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { openBrowserAsync } from 'expo-web-browser';
import { Appearance, AppState } from 'react-native';

import { createFile, listFilePaths, resetFileSystem } from '@test/expoMocks/fileSystem';

import { createSystemService } from './createSystemService';

jest.mock('expo-image', () => ({
  Image: { clearDiskCache: jest.fn(), clearMemoryCache: jest.fn() },
}));
jest.mock('expo-splash-screen');
jest.mock('expo-system-ui');
jest.mock('expo-web-browser');

const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation();
let service;

beforeEach(() => {
  jest.clearAllMocks();
  resetFileSystem();
  service = createSystemService();
});

describe('the splash screen', () => {
  it('does not hide automatically', () => {
    expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalled();
    expect(SplashScreen.hide).not.toHaveBeenCalled();
  });

  it('hides on hideSplashScreen', () => {
    service.hideSplashScreen();

    expect(SplashScreen.hide).toHaveBeenCalled();
  });
});

describe('applyAppearance', () => {
  it.each([
    ['light', 'light'],
    ['dark', 'dark'],
    ['system', 'unspecified'],
  ])('maps the appearance %s to the native color scheme %s', (appearance, expectedScheme) => {
    service.applyAppearance(appearance, '#151014');

    expect(setColorScheme).toHaveBeenCalledWith(expectedScheme);
  });

  it('sets the color of the root view', () => {
    service.applyAppearance('dark', '#151014');

    expect(setBackgroundColorAsync).toHaveBeenCalledWith('#151014');
  });
});

describe('openLink', () => {
  it('opens url in the system browser view', async () => {
    await service.openLink('https://shop.example.com/a');

    expect(openBrowserAsync).toHaveBeenCalledWith('https://shop.example.com/a');
  });
});

describe('clearLibraryCaches', () => {
  it('deletes only the copies that the libraries made', async () => {
    for (const name of ['Camera', 'DocumentPicker', 'ImageManipulator', 'ImagePicker', 'drafts']) {
      createFile(Paths.cache, `${name}/a.jpg`);
    }

    await service.clearLibraryCaches();

    expect(listFilePaths(Paths.cache)).toEqual(['drafts/a.jpg']);
  });

  it('clears the caches of expo-image', async () => {
    await service.clearLibraryCaches();

    expect(Image.clearDiskCache).toHaveBeenCalled();
    expect(Image.clearMemoryCache).toHaveBeenCalled();
  });
});

describe('addForegroundListener', () => {
  it('calls listener only for the state "active"', () => {
    const listener = jest.fn();
    service.addForegroundListener(listener);
    const [, emitState] = AppState.addEventListener.mock.lastCall;

    ['inactive', 'background', 'active'].forEach((state) => emitState(state));

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('returns a function that removes the subscription', () => {
    const unsubscribe = service.addForegroundListener(jest.fn());

    unsubscribe();

    expect(AppState.addEventListener.mock.results[0].value.remove).toHaveBeenCalled();
  });
});
