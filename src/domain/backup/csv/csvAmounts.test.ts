import { parseValidFile } from '@test/import/importHelpers';

function parseTargets(texts, { delimiter = '\t', currency = 'EUR', ...options } = {}) {
  const rows = [['title', 'currency', 'target'], ...texts.map((text) => ['Tent', currency, text])];
  return parseValidFile(rows.map((cells) => cells.join(delimiter)).join('\n'), options);
}

function listTargets({ wishes }) {
  return wishes.map(({ targetMinor }) => targetMinor);
}

describe('a CSV amount', () => {
  it.each([
    ['1 234,5', 123_450],
    ['49,- €', 4900],
    ['€ -', 0],
    ['1.20E+03', 120_000],
    ['2,4999E+03', 249_990],
    ['5.0E-01', 50],
    ['0E+00', 0],
    ['-', null],
    ['n/a', null],
    ['TBD', null],
  ])('%j is %s minor units', (text, expectedMinor) => {
    expect(listTargets(parseTargets([text]))).toEqual([expectedMinor]);
  });

  it.each(['10-20', '#REF!', 'Dez 50', '1e5', '-5', '1.2345E+01'])('%j is invalid', (value) => {
    expect(parseTargets([value]).rowErrors).toMatchObject([{ errorCode: 'invalidAmount', value }]);
  });

  it('above the limit gives amountLimit', () => {
    expect(parseTargets(['1000000000.00']).rowErrors).toMatchObject([{ errorCode: 'amountLimit' }]);
  });
});

describe('the decimal separator', () => {
  it.each([
    [['3.000', '12,5'], '.', [300_000, 1250]],
    [['3.000', '1.000.000'], '.', [300_000, 100_000_000]],
    [['3,000', '12.50'], ',', [300_000, 1250]],
  ])('follows the file %j on a device with "%s"', (texts, decimalSeparator, expectedTargets) => {
    expect(parseTargets(texts, { decimalSeparator })).toMatchObject({
      wishes: expectedTargets.map((targetMinor) => ({ targetMinor })),
      notices: [],
    });
  });

  it('makes 3.000 an error in a file with decimal points', () => {
    expect(parseTargets(['3.000', '12.50'], { decimalSeparator: ',' }).rowErrors).toMatchObject([
      { rowNumber: 2, errorCode: 'invalidAmount' },
    ]);
  });

  it.each([
    [['3,000'], { decimalSeparator: ',' }],
    [['3.000'], { decimalSeparator: ',' }],
    [['3.000'], { delimiter: ';' }],
    [['3,000', '1.5', '1,5'], {}],
  ])('is named when %j does not decide it, with options %j', (texts, options) => {
    expect(parseTargets(texts, options).notices).toEqual([
      { noticeCode: 'ambiguousAmount', text: texts[0], amountMinor: 300_000, currency: 'EUR' },
    ]);
  });

  it('needs no notice for a currency without decimals', () => {
    expect(parseTargets(['12,500'], { currency: 'JPY' })).toMatchObject({
      wishes: [{ targetMinor: 12_500 }],
      notices: [],
    });
  });
});
