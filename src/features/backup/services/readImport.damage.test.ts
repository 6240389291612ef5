import * as fc from 'fast-check';
import omit from 'lodash/omit';

import { MAX_IMPORT_BYTE_COUNT } from '@/domain/backup/importResult';
import { readImportBytes, readValidContent, rezipEntries } from '@test/backup/backupFixtures';
import {
  PHOTO_TEXTS,
  listPhotoTexts,
  exportZip,
  exportWithDeclaredSize,
  rezipWithPhotoIndex,
  expectReadError,
} from '@test/backup/zipFixtures';

import {
  MAX_ARCHIVE_BYTE_COUNT,
  MAX_ARCHIVE_ENTRY_COUNT,
  MAX_PHOTO_BYTE_COUNT,
} from './archive/archiveFormat';
import { END_RECORD } from './archive/zipRecords';

describe('readImport of a damaged ZIP', () => {
  it('rejects the file truncated at any length', async () => {
    const zip = await exportZip();
    for (let length = 4; length < zip.length; length += 1) {
      await expectReadError(zip.subarray(0, length), 'damagedArchive');
    }
  });

  it('names the wish of a photo with a wrong checksum', async () => {
    const zip = await exportZip();
    zip.write('P', zip.indexOf('pixels of images/side.jpg'));

    expect((await readValidContent(zip)).photoErrors).toEqual([
      { wishTitle: 'Bike', photoCount: 1 },
    ]);
  });

  it('names the wish of photos that were removed', async () => {
    const zip = await rezipEntries((entries) => omit(entries, 'photos/1-1.jpg', 'photos/1-2.jpg'));

    expect((await readValidContent(zip)).photoErrors).toEqual([
      { wishTitle: 'Camera', photoCount: 2 },
    ]);
  });

  it('rejects a ZIP without the photo index', async () => {
    await expectReadError(
      await rezipEntries((entries) => omit(entries, 'photos.json')),
      'damagedArchive',
    );
  });

  it.each([
    ['is not a list', { camera: [] }],
    [
      'has ten photos for a wish',
      [{ wishId: 'bike', entryNames: Array(10).fill('photos/2-1.jpg') }],
    ],
    ['lists a wish twice', Array(2).fill({ wishId: 'bike', entryNames: ['photos/2-1.jpg'] })],
  ])('rejects a photo index that %s', async (_description, photoIndex) => {
    await expectReadError(await rezipWithPhotoIndex(photoIndex), 'damagedArchive');
  });

  it('returns intact content or reports an error, whichever byte changes', async () => {
    const zip = await exportZip();
    const { parsed } = await readValidContent(zip);
    const property = fc.asyncProperty(
      fc.nat(zip.length - 1),
      fc.integer({ min: 1, max: 255 }),
      async (offset, mask) => {
        const result = await readImportBytes(
          zip.map((byte, index) => (index === offset ? byte ^ mask : byte)),
        );
        if (!result.isValid) return expect(result.errorCode).not.toBe('readFailed');
        const photoTexts = await listPhotoTexts(result.content);

        expect(result.content.parsed).toEqual(parsed);
        expect(PHOTO_TEXTS).toEqual(expect.arrayContaining(photoTexts));
        expect(result.content.photoErrors.length > 0).toBe(photoTexts.length < PHOTO_TEXTS.length);
      },
    );

    await fc.assert(property, { numRuns: 1000 });
  });
});

describe('the limits of a ZIP', () => {
  it('rejects too many entries', async () => {
    const zip = await exportZip();
    zip
      .subarray(-END_RECORD.length)
      .writeUInt16LE(MAX_ARCHIVE_ENTRY_COUNT + 1, END_RECORD.offsets.entryCount);

    await expectReadError(zip, 'archiveTooLarge');
  });

  it('rejects a JSON backup that declares too large an inflated size', async () => {
    await expectReadError(
      await exportWithDeclaredSize('backup.json', MAX_IMPORT_BYTE_COUNT + 1),
      'archiveTooLarge',
    );
  });

  it('rejects a JSON backup that inflates past its declared size', async () => {
    await expectReadError(await exportWithDeclaredSize('backup.json', 100), 'damagedArchive');
  });

  it('rejects photos whose inflated sizes sum to more than the limit', async () => {
    await expectReadError(
      await exportWithDeclaredSize('photos/2-1.jpg', MAX_ARCHIVE_BYTE_COUNT),
      'archiveTooLarge',
    );
  });

  it('names the wish of a photo that inflates to more than the limit', async () => {
    const zip = await rezipEntries((entries) => ({
      ...entries,
      'photos/2-1.jpg': [new Uint8Array(MAX_PHOTO_BYTE_COUNT + 1), { level: 1 }],
    }));

    expect((await readValidContent(zip)).photoErrors).toEqual([
      { wishTitle: 'Bike', photoCount: 1 },
    ]);
  });
});
