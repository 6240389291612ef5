import { act, fireEvent, screen } from '@testing-library/react-native';

import { createServicesWithPhotos, PHOTO_DATA } from '@test/backup/backupFixtures';
import { advanceTimers, getControl, pressControl } from '@test/interactions';
import { renderApp } from '@test/renderApp';

function openSettings() {
  return renderApp({
    data: PHOTO_DATA,
    services: createServicesWithPhotos(PHOTO_DATA),
    url: '/settings',
  });
}

/** Starts an export with photos that waits at its first photo until resumeExport is called. */
async function startPausedExport() {
  const { services } = await openSettings();
  const { openFile } = services.documentFiles;
  let resumeRead = () => {};
  jest.spyOn(services.documentFiles, 'openFile').mockImplementationOnce(async (path) => {
    await new Promise<void>((resolve) => (resumeRead = resolve));
    return openFile(path);
  });
  await pressControl('Export with photos');
  async function resumeExport() {
    await act(async () => resumeRead());
    await advanceTimers();
  }
  return { services, resumeExport };
}

describe('BackupSection', () => {
  it.each([
    ['Export JSON', 'json'],
    ['Export CSV', 'csv'],
    ['Export with photos', 'zip'],
  ])('shares one file on a double tap of %s', async (label, format) => {
    const { services } = await openSettings();
    const row = getControl(label);
    act(() => {
      fireEvent.press(row);
      fireEvent.press(row);
    });
    await advanceTimers();

    expect(services.sharing.sharedFiles).toMatchObject([{ format }]);
  });

  it('exports no empty file', async () => {
    const { services } = await renderApp({ url: '/settings' });
    await pressControl('Export JSON');

    expect(screen.getByText('There are no wishes to export.')).toBeOnTheScreen();
    expect(services.sharing.sharedFiles).toEqual([]);
  });

  it('reports a failed export', async () => {
    const { services } = await openSettings();
    services.cacheFiles.failures.failOnce('writeFile');
    await pressControl('Export CSV');

    expect(screen.getByText(/^The file couldn't be exported/)).toBeOnTheScreen();
  });

  it('reports the photos that an export left out', async () => {
    const { services } = await openSettings();
    services.documentFiles.files.delete('images/back.jpg');
    await pressControl('Export with photos');

    expect(screen.getByText("1 photo wasn't found and is not in the file.")).toBeOnTheScreen();
  });

  it('shows the progress of an export', async () => {
    await startPausedExport();

    expect(screen.getByRole('progressbar', { name: 'Preparing the file' })).toBeOnTheScreen();
  });

  it.each(['Cancel export', 'Delete all data'])('leaves no export file after %s', async (label) => {
    const { services, resumeExport } = await startPausedExport();
    await pressControl(label);
    await resumeExport();

    expect(services.cacheFiles.listPaths()).toEqual([]);
    expect(getControl('Export with photos')).toBeEnabled();
  });

  it('stays in Settings when the picker is cancelled', async () => {
    const { getPathname } = await openSettings();
    await pressControl(/^Import/);

    expect(getPathname()).toBe('/settings');
  });

  it('reports a picker failure', async () => {
    const { services } = await openSettings();
    services.sharing.failures.failOnce('pickFile');
    await pressControl(/^Import/);

    expect(screen.getByText(/^The file couldn't be opened/)).toBeOnTheScreen();
  });
});
