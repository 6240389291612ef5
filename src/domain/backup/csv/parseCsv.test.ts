import { NOW } from '@test/builders';
import { parseFile, parseValidFile, readImportFixture } from '@test/import/importHelpers';

import { MAX_WISH_COUNT } from '../../limits';

function parseCell(column, text) {
  return parseValidFile(`title,${column}\nTent,${text}`);
}

describe('a CSV row', () => {
  it('has default values for the missing columns', () => {
    expect(parseCell('target', '').wishes).toMatchObject([
      {
        targetMinor: null,
        state: 'want',
        priority: 'medium',
        pinned: false,
        createdAt: NOW.toISOString(),
      },
    ]);
  });

  it('turns the saved amount into one opening deposit', () => {
    const { wishes, deposits } = parseCell('saved', '12.50');

    expect(deposits).toMatchObject([
      { wishId: wishes[0].id, amountMinor: 1250, depositType: 'opening' },
    ]);
  });

  it('has no deposit when the saved amount is 0', () => {
    expect(parseCell('saved', '0.00').deposits).toEqual([]);
  });

  it.each([
    ['state', 'Let go', 'letGo'],
    ['state', 'ＯＷＮＥＤ', 'owned'],
    ['state', '已购买', 'owned'],
    ['priority', 'Hoch', 'high'],
    ['pinned', 'TRUE', true],
    ['pinned', 'yes', true],
    ['pinned', 'WAHR', true],
    ['pinned', 'FAUX', false],
    ['link', 'shop.example.com/a', 'https://shop.example.com/a'],
    ['link', '-', null],
    ['notes', '-', '-'],
    ['notes', "'tis", "'tis"],
    ['notes', "''=1", "'=1"],
    ['notes', '=1', '=1'],
  ])('reads the %s %j as %j', (column, text, expected) => {
    expect(parseCell(column, text).wishes).toMatchObject([{ [column]: expected }]);
  });

  it.each([
    ['Status', 'maybe', { errorCode: 'invalidField', fieldName: 'Status' }],
    ['priority', 'whenever', { errorCode: 'invalidField', fieldName: 'priority' }],
    ['pinned', '2', { errorCode: 'invalidField', fieldName: 'pinned' }],
    ['reminderAt', 'soon', { errorCode: 'invalidField', fieldName: 'reminderAt' }],
    ['link', 'bike shop', { errorCode: 'invalidLink', value: 'bike shop' }],
    ['saved', '-5', { errorCode: 'savedBelowZero' }],
  ])('is skipped for the %s %j', (column, text, expectedError) => {
    expect(parseCell(column, text)).toMatchObject({
      wishes: [],
      rowErrors: [{ rowNumber: 2, ...expectedError }],
    });
  });

  it.each([
    ['notes', 2000],
    ['category', 30],
  ])('is skipped when %s exceeds %d characters', (fieldName, maxLength) => {
    expect(parseCell(fieldName, 'a'.repeat(maxLength + 1)).rowErrors).toMatchObject([
      { errorCode: 'textTooLong', fieldName, maxLength },
    ]);
  });

  it('has its rejected value shortened for display', () => {
    expect(parseCell('link', '🎁'.repeat(50)).rowErrors).toMatchObject([
      { value: `${'🎁'.repeat(40)}…` },
    ]);
  });

  it('is skipped when an earlier row has its id', () => {
    expect(parseValidFile('id,title\na,Tent\na,Pan')).toMatchObject({
      wishes: [{ id: 'a', title: 'Tent' }],
      rowErrors: [{ rowNumber: 3, errorCode: 'duplicateId' }],
    });
  });

  it.each(['', '#1', '../a', 'a'.repeat(101)])('gets a generated id in place of %j', (id) => {
    expect(parseCell('id', id)).toMatchObject({
      wishes: [{ id: 'parsed-1' }],
      generatedWishIds: ['parsed-1'],
    });
  });
});

describe('a long title', () => {
  it('is kept at 80 characters, counted as code points', () => {
    const title = '🎁'.repeat(80);

    expect(parseValidFile(`title,notes\n${title},`).wishes).toMatchObject([{ title, notes: '' }]);
  });

  it('is shortened above 80 characters, and kept whole in the notes', () => {
    const title = '🎁'.repeat(81);

    expect(parseValidFile(`title,currency,notes\n${title},USD,Blue`)).toMatchObject({
      wishes: [{ title: '🎁'.repeat(80), notes: `${title}\n\nBlue` }],
      notices: [{ noticeCode: 'titlesShortened', count: 1 }],
    });
  });
});

describe('a CSV file', () => {
  it('has one category for names that differ in letter case', () => {
    expect(parseValidFile('title,category\nTent,Gear\nPan,GEAR')).toMatchObject({
      categories: [{ id: 'parsed-1', name: 'Gear' }],
      wishes: [{ categoryId: 'parsed-1' }, { categoryId: 'parsed-1' }],
    });
  });

  it('has no category for a skipped row', () => {
    expect(parseValidFile('title,category,target\nTent,Gear,abc').categories).toEqual([]);
  });

  it('reads the same after a German spreadsheet saved the export again', () => {
    const resavedText = [
      'id;title;category;state;priority;pinned;currency;target;saved;link;notes;reminderAt;createdAt',
      '7b1d4e90-52c3-4f6a-8e27-c4a9d3f0b101;Camera;Tech;want;high;WAHR;USD;1.200;350,5;https://shop.example.com/camera;"Body only, ""black""\nNo lens";2027-01-31T09:00:00.000Z;2027-01-01T12:00:00.000Z',
      '7b1d4e90-52c3-4f6a-8e27-c4a9d3f0b102;京都;旅行;owned;medium;FALSCH;JPY;5,00E+04;12500;;;;2027-01-01T12:00:00.000Z',
      "7b1d4e90-52c3-4f6a-8e27-c4a9d3f0b103;'=Reading chair;;letGo;low;FALSCH;USD;;30;;;;2027-01-01T12:00:00.000Z",
      ';;;;;;;;;;;;',
    ].join('\r\n');

    expect(parseValidFile(resavedText)).toEqual(parseValidFile(readImportFixture('exported.csv')));
  });

  it('may hold MAX_WISH_COUNT wishes and a total row', () => {
    const text = `title,target\n${'Tent,\n'.repeat(MAX_WISH_COUNT)}Total,0`;

    expect(parseValidFile(text).wishes).toHaveLength(MAX_WISH_COUNT);
  });

  it.each([MAX_WISH_COUNT + 1, 2 * MAX_WISH_COUNT])('is rejected with %d rows', (rowCount) => {
    expect(parseFile(`title,target\n${'Tent,1\n'.repeat(rowCount)}`)).toEqual({
      isValid: false,
      errorCode: 'wishLimit',
    });
  });
});
