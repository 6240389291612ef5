import { fireEvent, screen } from '@testing-library/react-native';
import omit from 'lodash/omit';

import {
  createServicesWithPhotos,
  exportBytes,
  PHOTO_DATA,
  rezipEntries,
} from '@test/backup/backupFixtures';
import {
  advanceTimers,
  enterText,
  getControl,
  listCardTitles,
  pressControl,
  selectOption,
  selectTab,
} from '@test/interactions';
import { renderApp } from '@test/renderApp';

const CSV_TEXT = 'title,target,currency,saved\nLamp,40,USD,10\nCamera,1200,USD,0';

async function openPreview(content: string | Uint8Array) {
  const services = createServicesWithPhotos(PHOTO_DATA);
  services.sharing.fileToPick = { name: 'wishlist.csv', content };
  const app = await renderApp({ data: PHOTO_DATA, services, url: '/settings' });
  await pressControl('Import JSON, CSV or ZIP');
  await advanceTimers();
  return app;
}

describe('the import preview', () => {
  it('counts the records', async () => {
    await openPreview(CSV_TEXT);

    expect(screen.getByTestId('import-count-wishes')).toHaveTextContent('2Wishes');
    expect(screen.getByTestId('import-count-deposits')).toHaveTextContent('1Deposit');
  });

  it('counts the wishes that a merge adds and skips', async () => {
    await openPreview(CSV_TEXT);
    expect(screen.getByText('Adds 1 wish. Skips 1 you already have.')).toBeOnTheScreen();
  });

  it('names a skipped row and its cause', async () => {
    await openPreview(`${CSV_TEXT}\nWatch,300,CHF,0`);

    expect(screen.getByText('Row 4')).toBeOnTheScreen();
    expect(screen.getByText("“CHF” isn't a supported currency.")).toBeOnTheScreen();
  });

  it('shows three of thousands of row errors', async () => {
    await openPreview(CSV_TEXT + '\n,1,USD,0'.repeat(3000));
    expect(screen.getByText('3,000 rows will be skipped')).toBeOnTheScreen();
    expect(screen.getAllByText('The title is missing.')).toHaveLength(3);
  });

  it('shows the other row errors in a sheet', async () => {
    await openPreview(CSV_TEXT + '\n,1,USD,0'.repeat(3000));

    await pressControl(/^Show all/);
    expect(screen.getByText('Row 10')).toBeOnTheScreen();
  });

  it('says what it assumed', async () => {
    await openPreview('Item,Price\nLamp,40');

    expect(screen.getByText('1 wish names no currency, so it uses USD.')).toBeOnTheScreen();
  });

  it('names the wish of a lost photo', async () => {
    await openPreview(await rezipEntries((entries) => omit(entries, 'photos/2-1.jpg')));

    expect(screen.getByText("1 photo can't be restored")).toBeOnTheScreen();
    expect(screen.getByText('Bike')).toBeOnTheScreen();
  });

  it('disables a merge that adds nothing', async () => {
    await openPreview(await exportBytes(PHOTO_DATA, 'json'));

    expect(getControl('Nothing new to import')).toBeDisabled();
  });

  it('offers no mode when no wish is valid', async () => {
    await openPreview('title,target\nLamp,abc');

    expect(screen.getByText('This file has no wishes that can be imported.')).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: /^Replace all/ })).toBeNull();
  });

  it.each([
    ['Dear diary', "This file isn't a valid backup", /title column/],
    [new Uint8Array([0xff, 0xfe, 0x41]), "This file isn't a valid backup", /CSV UTF-8/],
    [
      '{"format":"wishlist-backup","version":2}',
      'This backup needs a newer Brimful',
      /Update the app/,
    ],
  ])('rejects %s with "%s" and its cause', async (content, title, cause) => {
    await openPreview(content);

    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
    expect(screen.getByText(cause)).toBeOnTheScreen();
  });

  it('shows another file in the same screen', async () => {
    const { services, getPathname } = await openPreview('Dear diary');
    services.sharing.fileToPick = { name: 'second.csv', content: CSV_TEXT };
    await pressControl('Choose another file');
    expect(await screen.findByText('second.csv')).toBeOnTheScreen();

    await pressControl('Cancel');
    expect(getPathname()).toBe('/settings');
  });

  it('deletes the temporary copy of each picked file on Cancel', async () => {
    const { services } = await openPreview('Dear diary');
    services.sharing.fileToPick = { name: 'second.csv', content: CSV_TEXT };
    await pressControl('Choose another file');
    await screen.findByText('second.csv');
    await pressControl('Cancel');
    expect(services.sharing.temporaryCopyCount).toBe(0);
  });

  it('asks for a file when a link opens it', async () => {
    await renderApp({ url: '/import' });

    expect(getControl('Choose a file')).toBeOnTheScreen();
  });
});

describe('importing', () => {
  it('shows the merged wishes on the Wishes tab with a toast', async () => {
    const { getPathname } = await openPreview(CSV_TEXT);
    await pressControl('Import 1 wish');

    expect(getPathname()).toBe('/');
    expect(listCardTitles()).toEqual(['Lamp', 'Camera', 'Bike']);
    expect(screen.getByText('1 wish imported.')).toBeOnTheScreen();
  });

  it('clears a search that would hide the imported wishes', async () => {
    const { services } = await renderApp({ data: PHOTO_DATA });
    services.sharing.fileToPick = { name: 'wishlist.csv', content: CSV_TEXT };
    await enterText('Search wishes', 'bike');
    await selectTab('Settings');
    await pressControl('Import JSON, CSV or ZIP');
    await advanceTimers();
    await pressControl('Import 1 wish');

    expect(listCardTitles()).toContain('Lamp');
  });

  it('deletes the temporary copy of the file', async () => {
    const { services } = await openPreview(CSV_TEXT);
    await pressControl('Import 1 wish');

    expect(services.sharing.temporaryCopyCount).toBe(0);
  });

  it('counts what Replace all removes in its confirmation', async () => {
    const { services } = await openPreview(CSV_TEXT);
    services.dialogs.shouldConfirm = false;
    await selectOption(/^Replace all/);
    await pressControl('Import 2 wishes');

    expect(services.dialogs.requests[0].message).toContain('2 wishes, 1 deposit and 3 photos');
  });

  it('changes nothing when Replace all is declined', async () => {
    const { services, getData } = await openPreview(CSV_TEXT);
    services.dialogs.shouldConfirm = false;
    await selectOption(/^Replace all/);
    await pressControl('Import 2 wishes');
    expect(getData()).toBe(PHOTO_DATA);
  });

  it('shows a failed save', async () => {
    const { services } = await openPreview(CSV_TEXT);
    services.repository.failures.failOnce('saveData');
    await pressControl('Import 1 wish');
    expect(screen.getByRole('alert')).toHaveTextContent(/nothing was changed/);
  });

  it('succeeds on a retry after a failed save', async () => {
    const { services, getData } = await openPreview(CSV_TEXT);
    services.repository.failures.failOnce('saveData');
    await pressControl('Import 1 wish');

    await pressControl('Import 1 wish');
    expect(getData().wishes).toHaveLength(3);
  });

  it('is cancelled by leaving the screen', async () => {
    const { getData } = await openPreview(CSV_TEXT);
    fireEvent.press(getControl('Import 1 wish'));
    expect(screen.getByRole('progressbar', { name: 'Importing' })).toBeOnTheScreen();
    await pressControl('Cancel');

    expect(screen.getByText('Import cancelled. Nothing was changed.')).toBeOnTheScreen();
    expect(getData()).toBe(PHOTO_DATA);
  });
});
