import { readFileSync } from 'node:fs';

import * as fc from 'fast-check';
import { strFromU8, zipSync } from 'fflate';
import mapKeys from 'lodash/mapKeys';
import omit from 'lodash/omit';

import { MAX_IMPORT_BYTE_COUNT } from '@/domain/backup/importResult';
import {
  createServicesWithPhotos,
  exportBytes,
  PHOTO_DATA,
  readImportBytes,
  readImportFile,
  readValidContent,
  rezipEntries,
} from '@test/backup/backupFixtures';
import { createReadableFile, toBytes } from '@test/fakes/createFakeFileStore';

import {
  MAX_ARCHIVE_BYTE_COUNT,
  MAX_ARCHIVE_ENTRY_COUNT,
  MAX_PHOTO_BYTE_COUNT,
} from './archive/archiveFormat';
import { CENTRAL_HEADER, END_RECORD } from './archive/zipRecords';
import type { ImportContent } from './readImport';

const PHOTO_TEXTS = [
  'camera: pixels of images/front.jpg',
  'camera: pixels of images/back.jpg',
  'bike: pixels of images/side.jpg',
];

function listPhotoTexts({ photos }: ImportContent) {
  return Promise.all(
    photos.map(async (photo) => `${photo.wishId}: ${strFromU8(await photo.readBytes())}`),
  );
}

async function exportZip() {
  return Buffer.from(await exportBytes(PHOTO_DATA, 'zip'));
}

/** Returns a view of zip that starts at the central directory header of entryName. */
function findCentralHeader(zip: Buffer, entryName: string) {
  return zip.subarray(zip.lastIndexOf(entryName) - CENTRAL_HEADER.length);
}

async function exportWithDeclaredSize(entryName: string, byteCount: number) {
  const zip = await exportZip();
  findCentralHeader(zip, entryName).writeUInt32LE(byteCount, CENTRAL_HEADER.offsets.byteCount);
  return zip;
}

function rezipWithPhotoIndex(photoIndex: unknown) {
  return rezipEntries((entries) => ({
    ...entries,
    'photos.json': toBytes(JSON.stringify(photoIndex)),
  }));
}

async function expectRefusal(content: string | Uint8Array, errorCode: string) {
  expect(await readImportBytes(content)).toEqual({ isValid: false, errorCode });
}

describe('readImport', () => {
  it.each(['json', 'csv', 'zip'] as const)('recognizes %s by its content', async (format) => {
    const content = await readValidContent(await exportBytes(PHOTO_DATA, format));

    expect(content).toMatchObject({
      format,
      parsed: { wishes: [{ title: 'Camera' }, { title: 'Bike' }] },
    });
  });

  it.each(['', 'PK', 'Dear diary'])('refuses the text "%s"', (text) =>
    expectRefusal(text, 'invalidFile'),
  );

  it.each([
    ['{"fo', MAX_IMPORT_BYTE_COUNT, 'fileTooLarge'],
    ['PK\x03\x04', MAX_ARCHIVE_BYTE_COUNT, 'archiveTooLarge'],
  ])('reads only the signature %j of a file over %i bytes', async (signature, limit, errorCode) => {
    const readBytes = jest.fn(async () => toBytes(signature));
    const result = await readImportFile({ name: 'large', byteCount: limit + 1, readBytes });

    expect(result).toEqual({ isValid: false, errorCode });
    expect(readBytes.mock.calls).toEqual([[0, 4]]);
  });

  it('reports an I/O error in a photo as a read failure, not as a lost photo', async () => {
    const zip = await exportZip();
    const file = createReadableFile('backup.zip', zip);
    const readBytes = (offset: number, length: number) =>
      offset === zip.indexOf('pixels')
        ? Promise.reject(new Error('I/O error'))
        : file.readBytes(offset, length);

    expect(await readImportFile({ ...file, readBytes })).toEqual({
      isValid: false,
      errorCode: 'readFailed',
    });
  });
});

describe('readImport of an intact ZIP', () => {
  it('returns a photo that contains ZIP signatures unchanged', async () => {
    const services = createServicesWithPhotos(PHOTO_DATA);
    const photoBytes = toBytes(
      ['PK\x07\x08', 'PK\x03\x04', 'PK\x01\x02', 'PK\x05\x06', ''].join('x'.repeat(50)),
    );
    services.documentFiles.files.set('images/front.jpg', photoBytes);
    const { photos } = await readValidContent(await exportBytes(PHOTO_DATA, 'zip', services));

    expect(await photos[0].readBytes()).toEqual(photoBytes);
  });

  it('accepts a ZIP from Info-ZIP with a parent directory, data descriptors and macOS metadata', async () => {
    const content = await readValidContent(readFileSync('test/fixtures/archive/rezipped.zip'));

    expect(await listPhotoTexts(content)).toEqual(PHOTO_TEXTS);
  });

  it('accepts backslashes and a parent directory that is not ASCII', async () => {
    const zip = await rezipEntries((entries) =>
      mapKeys(entries, (_bytes, name) => `バックアップ/${name}`.replaceAll('/', '\\')),
    );

    expect(await listPhotoTexts(await readValidContent(zip))).toEqual(PHOTO_TEXTS);
  });

  it('ignores the photos of a wish that is not in the backup', async () => {
    const zip = await rezipWithPhotoIndex([{ wishId: 'other', entryNames: ['photos/1-1.jpg'] }]);

    expect(await readValidContent(zip)).toMatchObject({ photos: [], photoErrors: [] });
  });

  it('reports a newer version of the JSON backup', async () => {
    const backupBytes = toBytes('{"format":"wishlist-backup","version":2}');

    await expectRefusal(
      await rezipEntries((entries) => ({ ...entries, 'backup.json': backupBytes })),
      'newerVersion',
    );
  });

  it('refuses a workbook', () =>
    expectRefusal(zipSync({ 'xl/workbook.xml': toBytes('<workbook/>') }), 'unrelatedArchive'));

  it.each([
    ['is encrypted', CENTRAL_HEADER.offsets.flags, 1],
    ['uses LZMA', CENTRAL_HEADER.offsets.compressionMethod, 14],
  ])('refuses a JSON backup that %s', async (_description, fieldOffset, value) => {
    const zip = await exportZip();
    findCentralHeader(zip, 'backup.json').writeUInt16LE(value, fieldOffset);

    await expectRefusal(zip, 'unsupportedArchive');
  });
});

describe('readImport of a damaged ZIP', () => {
  it('refuses the file truncated at any length', async () => {
    const zip = await exportZip();
    for (let length = 4; length < zip.length; length += 1) {
      await expectRefusal(zip.subarray(0, length), 'damagedArchive');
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

  it('refuses a ZIP without the photo index', async () => {
    await expectRefusal(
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
  ])('refuses a photo index that %s', async (_description, photoIndex) => {
    await expectRefusal(await rezipWithPhotoIndex(photoIndex), 'damagedArchive');
  });

  it('never changes or loses a record or a photo in silence when any byte changes', async () => {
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
  it('refuses too many entries', async () => {
    const zip = await exportZip();
    zip
      .subarray(-END_RECORD.length)
      .writeUInt16LE(MAX_ARCHIVE_ENTRY_COUNT + 1, END_RECORD.offsets.entryCount);

    await expectRefusal(zip, 'archiveTooLarge');
  });

  it('refuses a JSON backup that declares too large an inflated size', async () => {
    await expectRefusal(
      await exportWithDeclaredSize('backup.json', MAX_IMPORT_BYTE_COUNT + 1),
      'archiveTooLarge',
    );
  });

  it('refuses a JSON backup that inflates past its declared size', async () => {
    await expectRefusal(await exportWithDeclaredSize('backup.json', 100), 'damagedArchive');
  });

  it('refuses photos whose inflated sizes sum to more than the limit', async () => {
    await expectRefusal(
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
