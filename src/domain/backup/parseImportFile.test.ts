import { describeInTimeZones } from '@test/describeInTimeZones';
import { parseFile, parseValidFile, readImportFixture } from '@test/import/importHelpers';

import { MAX_IMPORT_BYTE_COUNT } from './importResult';
import { getCategoryName } from '../categories/categoryNames';
import { toLocalDate } from '../dates/localDate';
import { getSavedMinor } from '../deposits/savedTotals';

const SAMPLE_CASES = Object.entries(JSON.parse(readImportFixture('expected.json'))).filter(
  ([, expected]) => expected.isValid !== false,
);

/** Returns the result in the shape of expected.json. */
function summarizeFile(content) {
  const { wishes, deposits, categories, rowErrors } = parseValidFile(content);
  return {
    wishes: wishes.map((wish) => ({
      ...wish,
      savedMinor: getSavedMinor(deposits, wish.id),
      category: getCategoryName(categories, wish.categoryId),
      createdDate: toLocalDate(new Date(wish.createdAt)),
    })),
    errorRowNumbers: rowErrors.map(({ rowNumber }) => rowNumber),
  };
}

describeInTimeZones('parseImportFile', () => {
  it.each(SAMPLE_CASES)('gives the expected result for %s', (fileName, expected) => {
    expect(summarizeFile(readImportFixture(fileName))).toMatchObject({
      errorRowNumbers: [],
      ...expected,
    });
  });
});

describe.each([
  ['Windows line ends', (text) => text.replace(/\r?\n/g, '\r\n')],
  ['classic Mac line ends', (text) => text.replace(/\r?\n/g, '\r')],
  ['mixed line ends', (text) => text.replace(/\r?\n/g, '\n').replace('\n', '\r\n')],
  ['no final line end', (text) => text.trimEnd()],
  ['a byte-order mark', (text) => `\ufeff${text.trimStart()}`],
])('a sample file saved with %s', (_description, resaveText) => {
  it.each(SAMPLE_CASES)('gives the expected result for %s', (fileName, expected) => {
    const text = resaveText(readImportFixture(fileName).toString());

    expect(summarizeFile(text)).toMatchObject({ errorRowNumbers: [], ...expected });
  });
});

describe('a rejected file', () => {
  const CSV_TEXT = 'title,target\nTent,10\n';

  it.each([
    ['prose', readImportFixture('not-a-backup.txt')],
    ['an empty file', ''],
    ['a table without a title column', 'date,description,amount\n2027-01-01,Rent,900'],
    ['a table with only a title column', 'name,email\nAda,ada@example.com'],
    ['JSON of another app', '{"name":"x","price":1}'],
    ['a truncated backup', readImportFixture('backup-v1.json').subarray(0, 900)],
  ])('gives invalidFile for %s', (_description, content) => {
    expect(parseFile(content)).toEqual({ isValid: false, errorCode: 'invalidFile' });
  });

  it.each([
    ['Windows-1252', Buffer.from('title,target\nKüche,10\n', 'latin1')],
    ['UTF-16 with a byte-order mark', Buffer.from(`\ufeff${CSV_TEXT}`, 'utf16le')],
    ['UTF-16LE without a byte-order mark', Buffer.from(CSV_TEXT, 'utf16le')],
    ['UTF-16BE without a byte-order mark', Buffer.from(CSV_TEXT, 'utf16le').swap16()],
  ])('gives invalidEncoding for %s', (_description, bytes) => {
    expect(parseFile(bytes)).toEqual({ isValid: false, errorCode: 'invalidEncoding' });
  });

  it('gives fileTooLarge above MAX_IMPORT_BYTE_COUNT', () => {
    expect(parseFile(new Uint8Array(MAX_IMPORT_BYTE_COUNT + 1))).toEqual({
      isValid: false,
      errorCode: 'fileTooLarge',
    });
  });
});
