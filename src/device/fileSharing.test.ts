import { getDocumentAsync } from 'expo-document-picker';
import { Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { createFile, listFilePaths, resetFileSystem } from '@test/expoMocks/fileSystem';

import { pickFile, shareFile } from './fileSharing';

jest.mock('expo-document-picker');
jest.mock('expo-sharing');

describe('pickFile', () => {
  beforeEach(() => {
    resetFileSystem();
    // The picker gives its copy a generated name, and an Android provider may report no size.
    const { uri } = createFile(
      Paths.cache,
      'DocumentPicker/5f1c.csv',
      Uint8Array.of(0xef, 0xbb, 0xbf),
    );
    getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri, name: 'Wishes.csv' }] });
  });

  it('offers files of every type', async () => {
    await pickFile();

    expect(getDocumentAsync).toHaveBeenLastCalledWith(expect.objectContaining({ type: '*/*' }));
  });

  it('returns the original name and the size of the copy', async () => {
    expect(await pickFile()).toMatchObject({ name: 'Wishes.csv', byteCount: 3 });
  });

  it('reads the bytes without decoding them', async () => {
    const file = await pickFile();

    expect(await file.readBytes(0, 3)).toEqual(Uint8Array.of(0xef, 0xbb, 0xbf));
  });

  it('leaves no file after deleteCopy', async () => {
    const file = await pickFile();

    await file.deleteCopy();

    expect(listFilePaths(Paths.cache)).toEqual([]);
  });

  it('returns null when the user cancels', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await pickFile()).toBeNull();
  });
});

describe('shareFile', () => {
  it.each([
    ['json', 'application/json'],
    ['csv', 'text/csv'],
    ['zip', 'application/zip'],
  ])('shares a %s file of the cache as %s', async (format, mimeType) => {
    const { uri } = createFile(Paths.cache, `exports/a.${format}`);

    await shareFile(`exports/a.${format}`, format);

    expect(shareAsync).toHaveBeenLastCalledWith(uri, { mimeType });
  });
});
