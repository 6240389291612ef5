import * as fc from 'fast-check';
import sortBy from 'lodash/sortBy';

import { calculateMovedRecords } from './ordering';
import { replaceRecords } from './records';

function buildRecords(...sortIndexes) {
  return sortIndexes.map((sortIndex, index) => ({ id: 'abcde'[index], sortIndex }));
}

function applyMove(records, move) {
  return sortBy(replaceRecords(records, calculateMovedRecords(records, move)), 'sortIndex');
}

function listIds(records) {
  return records.map((record) => record.id);
}

describe('calculateMovedRecords', () => {
  it.each([
    ['c', 'before', 'b', 0.5],
    ['c', 'before', 'a', -1],
    ['a', 'after', 'c', 3],
  ] as const)('rewrites only %s when it moves %s %s', (id, side, neighborId, sortIndex) => {
    expect(calculateMovedRecords(buildRecords(0, 1, 2), { id, side, neighborId })).toEqual([
      { id, sortIndex },
    ]);
  });

  it.each([
    ['after', 'a'],
    ['before', 'c'],
    ['after', 'b'],
  ] as const)('rewrites nothing when b moves %s %s', (side, neighborId) => {
    expect(calculateMovedRecords(buildRecords(0, 1, 2), { id: 'b', side, neighborId })).toEqual([]);
  });

  it('keeps the order correct after midpoints exhaust floating-point precision', () => {
    let records = buildRecords(1, 2, 3);
    for (let moveCount = 0; moveCount < 120; moveCount += 1) {
      const [firstId, secondId, lastId] = listIds(records);
      records = applyMove(records, { id: lastId, side: 'after', neighborId: firstId });
      expect(listIds(records)).toEqual([firstId, lastId, secondId]);
    }
  });

  it('equals removing and inserting the record, also with tied and huge sort indexes', () => {
    fc.assert(
      fc.property(
        fc.array(fc.constantFrom(-1e308, 0, 1, 1e308), { minLength: 5, maxLength: 5 }),
        fc.shuffledSubarray([...'abcde'], { minLength: 2, maxLength: 2 }),
        fc.constantFrom('before', 'after'),
        (sortIndexes, [id, neighborId], side) => {
          const records = sortBy(buildRecords(...sortIndexes), 'sortIndex');
          const expectedIds = listIds(records).filter((otherId) => otherId !== id);
          expectedIds.splice(expectedIds.indexOf(neighborId) + (side === 'after' ? 1 : 0), 0, id);
          expect(listIds(applyMove(records, { id, neighborId, side }))).toEqual(expectedIds);
        },
      ),
    );
  });
});
