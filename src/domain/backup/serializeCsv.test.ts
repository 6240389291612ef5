import Papa from 'papaparse';

import { buildData, buildWish } from '@test/builders';

import { serializeCsv } from './serializeCsv';

function exportRows(...wishes) {
  return Papa.parse(serializeCsv(buildData({ wishes })), { header: true, skipEmptyLines: true })
    .data;
}

describe('serializeCsv', () => {
  it('writes a byte-order mark and the 13 column names for empty data', () => {
    expect(serializeCsv(buildData())).toBe(
      '\ufeffid,title,category,state,priority,pinned,currency,target,saved,link,notes,reminderAt,createdAt\r\n',
    );
  });

  it.each([
    ['USD', 120_005, '1200.05'],
    ['JPY', 50_000, '50000'],
    ['USD', 0, '0.00'],
    ['USD', null, ''],
  ])('writes the %s target %s as "%s"', (currency, targetMinor, target) => {
    expect(exportRows(buildWish({ currency, targetMinor }))).toMatchObject([{ target }]);
  });

  it('writes rows in home order', () => {
    const rows = exportRows(
      buildWish({ id: 'third', sortIndex: 2 }),
      buildWish({ id: 'second', sortIndex: 1 }),
      buildWish({ id: 'first', sortIndex: 3, pinned: true }),
    );

    expect(rows.map(({ id }) => id)).toEqual(['first', 'second', 'third']);
  });

  it.each(['=1+1', '+1', '- red\n- blue', '@SUM(A1)', '＝1', "'=1", '  =1'])(
    'escapes the formula %j',
    (notes) => {
      expect(exportRows(buildWish({ notes }))).toMatchObject([{ notes: `'${notes.trim()}` }]);
    },
  );

  it('quotes a cell with a semicolon', () => {
    expect(serializeCsv(buildData({ wishes: [buildWish({ title: 'a;=1' })] }))).toContain(
      ',"a;=1",',
    );
  });
});
