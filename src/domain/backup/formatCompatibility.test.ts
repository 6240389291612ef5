import { buildContext, buildData } from '@test/builders';
import { exportJson, parseValidFile, readImportFixture } from '@test/import/importHelpers';

import { replaceWithImport } from './importChanges';
import { serializeCsv } from './serializeCsv';

// Users keep files like these fixtures. Add a fixture for a new format; never regenerate one.
function restoreFixture(fileName) {
  return replaceWithImport(
    buildData(),
    parseValidFile(readImportFixture(fileName)),
    buildContext(),
  );
}

describe.each(['backup-v1.json', 'backup-v1-optional-fields.json'])('%s', (fileName) => {
  const backup = JSON.parse(readImportFixture(fileName));

  it.each(['wishes', 'deposits', 'categories', 'settings'])('opens with unchanged %s', (key) => {
    expect(parseValidFile(readImportFixture(fileName))[key]).toStrictEqual(backup[key]);
  });

  it('is exported again with the same content', () => {
    expect(JSON.parse(exportJson(restoreFixture(fileName)))).toEqual({
      ...backup,
      appVersion: '1.0.0',
    });
  });
});

describe('exported.csv', () => {
  const expectedText = readImportFixture('exported.csv').toString();

  it('is the CSV export of the JSON backup', () => {
    expect(serializeCsv(restoreFixture('backup-v1-optional-fields.json'))).toBe(expectedText);
  });

  it('is exported again with the same bytes', () => {
    expect(serializeCsv(restoreFixture('exported.csv'))).toBe(expectedText);
  });
});
