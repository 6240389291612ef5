import { readFileSync } from 'node:fs';

import { zipSync } from 'fflate';
import mapKeys from 'lodash/mapKeys';

import { MAX_IMPORT_BYTE_COUNT } from '@/domain/backup/importResult';
import {
  createServicesWithPhotos,
  exportBytes,
  PHOTO_DATA,
  readImportFile,
  readValidContent,
  rezipEntries,
} from '@test/backup/backupFixtures';
import {
  PHOTO_TEXTS,
  listPhotoTexts,
  exportZip,
  findCentralHeader,
  rezipWithPhotoIndex,
  expectReadError,
} from '@test/backup/zipFixtures';
import { createReadableFile, toBytes } from '@test/fakes/createFakeFileStore';

import { MAX_ARCHIVE_BYTE_COUNT } from './archive/archiveFormat';
import { CENTRAL_HEADER } from './archive/zipRecords';

describe('readImport', () => {
  it.each(['json', 'csv', 'zip'] as const)('recognizes %s by its content', async (format) => {
    const content = await readValidContent(await exportBytes(PHOTO_DATA, format));

    expect(content).toMatchObject({
      format,
      parsed: { wishes: [{ title: 'Camera' }, { title: 'Bike' }] },
    });
  });

  it.each(['', 'PK', 'Dear diary'])('rejects the text "%s"', (text) =>
    expectReadError(text, 'invalidFile'),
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

    await expectReadError(
      await rezipEntries((entries) => ({ ...entries, 'backup.json': backupBytes })),
      'newerVersion',
    );
  });

  it('rejects a workbook', () =>
    expectReadError(zipSync({ 'xl/workbook.xml': toBytes('<workbook/>') }), 'unrelatedArchive'));

  it.each([
    ['is encrypted', CENTRAL_HEADER.offsets.flags, 1],
    ['uses LZMA', CENTRAL_HEADER.offsets.compressionMethod, 14],
  ])('rejects a JSON backup that %s', async (_description, fieldOffset, value) => {
    const zip = await exportZip();
    findCentralHeader(zip, 'backup.json').writeUInt16LE(value, fieldOffset);

    await expectReadError(zip, 'unsupportedArchive');
  });
});
