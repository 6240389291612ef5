import * as fc from 'fast-check';
import pick from 'lodash/pick';
import sortBy from 'lodash/sortBy';

import { buildContext, buildData, createIdGenerator } from '@test/builders';
import { dataArbitrary } from '@test/import/dataArbitrary';
import {
  exportJson,
  parseFile,
  parseValidFile,
  readImportFixture,
} from '@test/import/importHelpers';
import { listModelViolations } from '@test/import/listModelViolations';

import { mergeImport, replaceWithImport } from './importChanges';
import { serializeCsv } from './serializeCsv';
import { getCategoryName } from '../categories/categoryNames';
import { getSavedMinor } from '../deposits/savedTotals';
import { sortInHomeOrder } from '../wishes/sortWishes';
import { deleteWishes } from '../wishes/wishChanges';

const BACKUP_BYTES = readImportFixture('backup-v1-optional-fields.json');
const BACKUP_DATA = replaceWithImport(buildData(), parseValidFile(BACKUP_BYTES), buildContext());

function normalizeText(text) {
  return text?.trim().replace(/\r\n?/g, '\n');
}

function listCsvValues(data) {
  return sortInHomeOrder(data.wishes).map((wish) => ({
    ...pick(wish, 'id', 'state', 'priority', 'pinned', 'currency', 'targetMinor', 'link'),
    ...pick(wish, 'reminderAt', 'createdAt'),
    title: normalizeText(wish.title),
    notes: normalizeText(wish.notes),
    category: normalizeText(getCategoryName(data.categories, wish.categoryId)),
    savedMinor: getSavedMinor(data.deposits, wish.id),
  }));
}

/** Returns the model violations of both import modes, applied to BACKUP_DATA. */
function listImportViolations(content) {
  const result = parseFile(content);
  if (!result.isValid) return [];
  const changes = result.wishes.length > 0 ? [mergeImport, replaceWithImport] : [mergeImport];
  return changes.flatMap((change) =>
    listModelViolations(change(BACKUP_DATA, result, buildContext())),
  );
}

describe('export followed by import', () => {
  it('returns equal data from JSON, apart from images and notificationId', () => {
    fc.assert(
      fc.property(dataArbitrary, (data) => {
        const { wishes, deposits, categories, settings } = parseValidFile(exportJson(data));

        expect({ wishes, deposits, categories, settings }).toEqual({
          ...data,
          wishes: data.wishes.map((wish) => ({ ...wish, images: [], notificationId: null })),
        });
      }),
    );
  });

  it('returns each CSV column, apart from outer padding and the kind of line end', () => {
    fc.assert(
      fc.property(dataArbitrary, fc.constantFrom('.', ','), (data, decimalSeparator) => {
        const parsed = parseValidFile(serializeCsv(data), { decimalSeparator });

        expect(listCsvValues(parsed)).toEqual(listCsvValues(data));
      }),
    );
  });

  it('reports no row error and no notice', () => {
    fc.assert(
      fc.property(
        dataArbitrary,
        fc.constantFrom(exportJson, serializeCsv),
        (data, serializeData) => {
          expect(parseFile(serializeData(data))).toMatchObject({ rowErrors: [], notices: [] });
        },
      ),
    );
  });
});

describe('mergeImport', () => {
  const serializeCsvWithoutIds = (data) => serializeCsv(data).replace('id,', 'reference,');
  const fileArbitrary = fc
    .tuple(dataArbitrary, fc.constantFrom(exportJson, serializeCsv, serializeCsvWithoutIds))
    .map(([data, serializeData]) => serializeData(data));

  function mergeFile(data, text, idPrefix) {
    const createId = createIdGenerator(idPrefix);
    return mergeImport(data, parseValidFile(text, { createId }), buildContext({ createId }));
  }

  it('changes nothing when the same file is merged a second time', () => {
    fc.assert(
      fc.property(dataArbitrary, fileArbitrary, (data, text) => {
        const mergedData = mergeFile(data, text, 'first');

        expect(mergeFile(mergedData, text, 'second')).toBe(mergedData);
      }),
    );
  });

  it('breaks no rule of the data model', () => {
    fc.assert(
      fc.property(dataArbitrary, fileArbitrary, (data, text) => {
        expect(listModelViolations(mergeFile(data, text, 'first'))).toEqual([]);
      }),
    );
  });

  it('restores exactly the deposits of deleted wishes', () => {
    fc.assert(
      fc.property(dataArbitrary, fc.nat(5), (data, deletedCount) => {
        const deletedIds = data.wishes.slice(0, deletedCount).map(({ id }) => id);

        const mergedData = mergeFile(deleteWishes(data, deletedIds), exportJson(data), 'first');

        expect(sortBy(mergedData.deposits, 'id')).toEqual(sortBy(data.deposits, 'id'));
      }),
    );
  });
});

describe('an import neither throws nor breaks a rule of the data model', () => {
  it('for arbitrary bytes', () => {
    fc.assert(
      fc.property(fc.uint8Array({ size: 'medium' }), (bytes) => {
        expect(listImportViolations(bytes)).toEqual([]);
      }),
    );
  });

  it('for arbitrary text below a CSV header', () => {
    const unit = fc.constantFrom(...',,,\n\n"-.$€ 0159a', '999999999999', 'JPY', '1/2/2027');
    fc.assert(
      fc.property(fc.string({ unit, size: 'medium' }), (text) => {
        expect(listImportViolations(`title,target,saved,id,category,createdAt\n${text}`)).toEqual(
          [],
        );
      }),
    );
  });

  it.each(['backup-v1-optional-fields.json', 'exported.csv', 'german-spreadsheet.csv'])(
    'for %s with mutated bytes',
    (fileName) => {
      const originalBytes = readImportFixture(fileName);
      const mutationArbitrary = fc.tuple(
        fc.noBias(fc.nat(originalBytes.length)),
        fc.nat(3),
        fc.array(fc.oneof(fc.nat(255), fc.constantFrom(...Buffer.from('",;\n-.09'))), {
          maxLength: 3,
        }),
      );
      fc.assert(
        fc.property(fc.array(mutationArbitrary, { minLength: 1, maxLength: 3 }), (mutations) => {
          const bytes = [...originalBytes];
          for (const [index, deleteCount, insertedBytes] of mutations) {
            bytes.splice(index, deleteCount, ...insertedBytes);
          }

          expect(listImportViolations(Uint8Array.from(bytes))).toEqual([]);
        }),
        { numRuns: 300 },
      );
    },
  );

  it('for a JSON backup with mutated fields', () => {
    const listRecords = (backup) => [...backup.wishes, ...backup.deposits, ...backup.categories];
    const records = listRecords(JSON.parse(BACKUP_BYTES));
    const fields = records.flatMap((record, index) =>
      Object.keys(record).map((key) => ({ index, key })),
    );
    const mutationArbitrary = fc
      .noBias(fc.constantFrom(...fields))
      .chain((field) =>
        fc
          .oneof(
            fc.constantFrom(
              ...records.filter((record) => field.key in record).map((record) => record[field.key]),
            ),
            fc.constantFrom(
              undefined,
              '',
              '__proto__',
              'x'.repeat(2001),
              0,
              0.5,
              99_999_999_999,
              -99_999,
            ),
            fc.jsonValue({ maxDepth: 1 }),
          )
          .map((value) => ({ ...field, value })),
      );
    fc.assert(
      fc.property(fc.array(mutationArbitrary, { minLength: 1, maxLength: 5 }), (mutations) => {
        const backup = JSON.parse(BACKUP_BYTES);
        for (const { index, key, value } of mutations) listRecords(backup)[index][key] = value;

        expect(listImportViolations(JSON.stringify(backup))).toEqual([]);
      }),
      { numRuns: 500 },
    );
  });
});
