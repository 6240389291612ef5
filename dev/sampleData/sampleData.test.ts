import { getSavedMinor } from '@/domain/deposits/savedTotals';
import { calculateSavingsPlan } from '@/domain/plans/savingsPlan';
import { NOW } from '@test/builders';
import { exportJson, parseFile } from '@test/import/importHelpers';
import * as fc from 'fast-check';
import uniqBy from 'lodash/uniqBy';

import { createSampleData } from './createSampleData';
import { generateData } from './generateData';

const OPTIONS = { wishCount: 200, depositCount: 2_000, seed: 1, now: NOW };

/** An import checks every rule of the data model. */
function expectValidData(data) {
  expect(parseFile(exportJson(data))).toMatchObject({ isValid: true, rowErrors: [], notices: [] });
}

describe('createSampleData', () => {
  it('returns valid data', () => {
    expectValidData(createSampleData(NOW));
  });

  it.each([NOW, new Date(2031, 6, 31)])('gives the camera a plan of $35 a week on %s', (now) => {
    const { wishes, deposits } = createSampleData(now);
    const [camera] = wishes;

    const plan = calculateSavingsPlan(camera, getSavedMinor(deposits, camera.id), now);

    expect(plan).toMatchObject({ amountMinor: 3_500, period: 'week' });
  });
});

describe('generateData', () => {
  it('returns valid data for any seed and counts', () => {
    const optionsArbitrary = fc.record({
      wishCount: fc.integer({ min: 1, max: 30 }),
      depositCount: fc.nat(100),
      seed: fc.integer(),
      now: fc.constant(NOW),
    });

    fc.assert(fc.property(optionsArbitrary, (options) => expectValidData(generateData(options))));
  });

  it('returns wishCount wishes and depositCount deposits', () => {
    const { wishes, deposits } = generateData(OPTIONS);

    expect([wishes.length, deposits.length]).toEqual([200, 2_000]);
  });

  it('returns equal data for an equal seed', () => {
    expect(generateData(OPTIONS)).toEqual(generateData(OPTIONS));
  });

  it('returns different data for a different seed', () => {
    expect(generateData({ ...OPTIONS, seed: 2 })).not.toEqual(generateData(OPTIONS));
  });

  it.each([
    ['state', 3],
    ['priority', 3],
    ['pinned', 2],
    ['currency', 10],
  ])('uses every value of %s', (fieldName, expectedCount) => {
    expect(uniqBy(generateData(OPTIONS).wishes, fieldName)).toHaveLength(expectedCount);
  });

  it('rejects deposits without wishes', () => {
    expect(() => generateData({ ...OPTIONS, wishCount: 0 })).toThrow('depositCount must be');
  });
});
