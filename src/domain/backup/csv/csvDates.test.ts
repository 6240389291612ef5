import { describeInTimeZones } from '@test/describeInTimeZones';
import { parseValidFile } from '@test/import/importHelpers';

import { parseDateCell } from './csvDates';

function parseDates(texts, options) {
  const lines = texts.map((text) => `Tent,USD,${text}`);
  return parseValidFile(['title,currency,createdAt', ...lines].join('\n'), options);
}

describeInTimeZones('parseDateCell', () => {
  it.each([
    '2026-04-25T15:30:00.000Z',
    '2026-04-25 15:30:00 UTC',
    '2026-04-25T21:00+05:30',
    '2026-04-25 16:30:00 +0100',
  ])('reads the instant %s', (text) => {
    expect(parseDateCell(text, 'dayFirst')).toBe('2026-04-25T15:30:00.000Z');
  });

  it.each([
    '2026-04-25 15:30',
    '25.04.2026 15:30',
    '25/04/2026 15:30:00',
    '4/25/26 3:30 PM',
    '4/25/2026, 3:30\u202fPM',
    'April 25, 2026 at 3:30 pm',
    '2026/4/25 15:30',
    '2026/4/25 下午 03:30',
    '2026年4月25日 15:30',
    '2026. 4. 25. 오후 3:30:00',
    '46137.6458333',
  ])('reads %s as local time', (text) => {
    expect(parseDateCell(text, 'dayFirst')).toBe(new Date(2026, 3, 25, 15, 30).toISOString());
  });

  it.each([
    '2026-04-25',
    '25-Apr-26',
    '25. April 2026',
    '25 avr. 2026',
    'Saturday, April 25, 2026',
    '4/25/2026 12:00 AM',
    '46137',
  ])('reads %s as local midnight', (text) => {
    expect(parseDateCell(text, 'dayFirst')).toBe(new Date(2026, 3, 25).toISOString());
  });

  it.each([
    '2026-02-30',
    '2026-02-30T10:00:00.000Z',
    '31.04.2026',
    '13/13/2026',
    '4/25/2026 25:00',
    '4/25/2026 13:00 PM',
    '25 Foo 2026',
    '2026',
    '########',
    'soon',
  ])('rejects %s', (text) => {
    expect(parseDateCell(text, 'dayFirst')).toBeNull();
  });
});

describe('the day and month order', () => {
  it.each([
    ['25/04/2026', 3, 3],
    ['04/25/2026', 2, 4],
  ])('follows the unambiguous date %s', (text, monthIndex, day) => {
    expect(parseDates(['03/04/2026', text])).toMatchObject({
      wishes: [{ createdAt: new Date(2026, monthIndex, day).toISOString() }, {}],
      notices: [],
    });
  });

  it.each([
    [['03/04/2026'], 'USD', 2, 4],
    [['03/04/2026'], 'GBP', 3, 3],
    [['03.04.2026'], 'USD', 3, 3],
    [['03/04/2026', '25/04/2026', '04/25/2026'], 'GBP', 3, 3],
    [['25/04/26'], 'JPY', 3, 25],
  ])(
    'is named when %j does not decide it, with the default %s',
    (texts, defaultCurrency, monthIndex, day) => {
      expect(parseDates(texts, { defaultCurrency }).notices).toEqual([
        {
          noticeCode: 'ambiguousDate',
          text: texts[0],
          date: new Date(2026, monthIndex, day).toISOString(),
        },
      ]);
    },
  );

  it('needs no notice when the day equals the month', () => {
    expect(parseDates(['04/04/2026']).notices).toEqual([]);
  });
});
