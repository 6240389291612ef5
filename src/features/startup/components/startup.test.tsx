import { render, screen } from '@testing-library/react-native';

import { buildData, buildWish } from '@test/builders';
import { createFakeServices } from '@test/fakes/createFakeServices';
import { enterText, listCardTitles, pressControl } from '@test/interactions';
import { renderApp } from '@test/renderApp';

import { AppProviders } from './AppProviders';
import { createRuntime } from '../services/createRuntime';

const DATA = buildData({ wishes: [buildWish({ images: ['images/camera.jpg'] })] });

function startWithLoadError(errorCode: 'corrupt' | 'readFailed' | 'newerVersion', url = '/') {
  const services = createFakeServices();
  services.repository.loadErrorCode = errorCode;
  return renderApp({ data: DATA, services, url });
}

describe('the splash screen', () => {
  it('stays until the data is loaded', () => {
    const services = createFakeServices();
    render(<AppProviders runtime={createRuntime(services)}>{null}</AppProviders>);

    expect(services.system.isSplashScreenVisible).toBe(true);
  });

  it('hides when the data is loaded', async () => {
    const { services } = await renderApp();

    expect(services.system.isSplashScreenVisible).toBe(false);
  });
});

describe('a failed load', () => {
  it.each([
    ['corrupt', /The saved data is damaged/],
    ['readFailed', /storage didn't respond/],
    ['newerVersion', /newer version of Brimful/],
  ] as const)('explains the error %s', async (errorCode, expectedText) => {
    await startWithLoadError(errorCode);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('is explained on a link to a wish', async () => {
    await startWithLoadError('readFailed', '/wish/wish-1/deposit');

    expect(screen.getByText("Your data couldn't be opened")).toBeOnTheScreen();
  });

  it('shows the wishes when a retry succeeds', async () => {
    const { services } = await startWithLoadError('readFailed');
    services.repository.loadErrorCode = null;
    await pressControl('Try again');

    expect(listCardTitles()).toEqual(['Camera']);
  });

  it('leads to the automatic backups', async () => {
    const { getPathname } = await startWithLoadError('corrupt');
    await pressControl('Restore a backup');

    expect(getPathname()).toBe('/backups');
  });

  it('is named as the cause of a rejected save', async () => {
    await startWithLoadError('readFailed', '/add-wish');
    await enterText('Title', 'Bike');
    await pressControl('Save');

    expect(screen.getByText(/can't be saved until your data opens/)).toBeOnTheScreen();
  });
});

describe('a rendering error', () => {
  afterEach(() => jest.restoreAllMocks());

  it('shows an error screen whose retry returns to the app', async () => {
    jest.spyOn(console, 'error').mockImplementation();
    const services = createFakeServices();
    const resolveUriSpy = jest
      .spyOn(services.documentFiles, 'resolveUri')
      .mockImplementation(() => {
        throw new Error('Injected rendering error');
      });
    await renderApp({ data: DATA, services });
    resolveUriSpy.mockRestore();
    await pressControl('Try again');

    expect(listCardTitles()).toEqual(['Camera']);
  });
});
