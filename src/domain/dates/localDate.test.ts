import { describeInTimeZones } from '@test/describeInTimeZones';

import { isLocalDate, parseLocalDate, toLocalDate, toLocalDateTime } from './localDate';

describeInTimeZones('local dates', () => {
  it.each([0, 23])('keeps the calendar date at %d:30', (hours) => {
    expect(toLocalDate(new Date(2027, 5, 30, hours, 30))).toBe('2027-06-30');
  });

  it('formats wall-clock time to the minute', () => {
    expect(toLocalDateTime(new Date(2027, 0, 31, 21, 5, 59))).toBe('2027-01-31T21:05');
  });

  it('parses a date as local midnight', () => {
    expect(parseLocalDate('2027-06-30')).toEqual(new Date(2027, 5, 30));
  });
});

describe('isLocalDate', () => {
  it.each(['2027-01-09', '2028-02-29'])('accepts %j', (text) => {
    expect(isLocalDate(text)).toBe(true);
  });

  it.each(['', '2027-02-29', '2027-13-01', '2027-1-9', '2027-01-09T00:00'])(
    'rejects %j',
    (text) => {
      expect(isLocalDate(text)).toBe(false);
    },
  );
});
