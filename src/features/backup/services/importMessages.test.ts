import type { ImportNotice, RowErrorDetails } from '@/domain/backup/importResult';
import { getLocalizer } from '@/i18n/localizer';
import { NOW } from '@test/builders';

import {
  describeReadError,
  describeRowError,
  formatApplyError,
  formatNotice,
} from './importMessages';

const localizer = getLocalizer({ language: 'en', formatLocale: 'en-US' });

describe('describeReadError', () => {
  it.each([
    ['fileTooLarge', '50 MB'],
    ['archiveTooLarge', '60,000 files'],
    ['wishLimit', '10,000 wishes'],
    ['depositLimit', '100,000 deposits'],
  ] as const)('names the limit of %s', (errorCode, limit) => {
    expect(describeReadError(localizer, errorCode, 'USD')).toEqual({
      title: 'This file is too large',
      message: expect.stringContaining(limit),
    });
  });
});

describe('formatApplyError', () => {
  it('names the limit that a merge exceeds', () => {
    expect(formatApplyError(localizer, 'wishLimit', 'USD')).toContain('10,000 wishes');
  });
});

describe('describeRowError', () => {
  it('names the collection of a JSON record', () => {
    const rowError = { collection: 'deposits', rowNumber: 7, errorCode: 'missingWish' } as const;

    expect(describeRowError(localizer, rowError, 'USD').title).toBe('Deposits, row 7');
  });

  it.each<[RowErrorDetails, string]>([
    [{ errorCode: 'textTooLong', fieldName: 'Notes', maxLength: 2000 }, '“Notes” is over 2,000'],
    [{ errorCode: 'amountLimit' }, '$999,999,999.99'],
    [{ errorCode: 'invalidAmount', value: '$& {{limit}}' }, '“$& {{limit}}”'],
  ])('inserts the parameters of %j', (details, expectedText) => {
    const rowError = { collection: null, rowNumber: 2, ...details };

    expect(describeRowError(localizer, rowError, 'USD').subtitle).toContain(expectedText);
  });
});

describe('formatNotice', () => {
  it.each<[ImportNotice, string]>([
    [{ noticeCode: 'ambiguousCurrency', text: '¥300', currency: 'JPY' }, '“¥300” is read as JPY'],
    [
      { noticeCode: 'ambiguousAmount', text: '1,200', amountMinor: 120_000, currency: 'EUR' },
      '“1,200” is read as €1,200.00',
    ],
    [
      { noticeCode: 'ambiguousDate', text: '1/2/26', date: '2026-01-02T12:00:00.000Z' },
      '“1/2/26” is read as Jan 2, 2026',
    ],
    [{ noticeCode: 'titlesShortened', count: 2 }, '2 long titles'],
    [{ noticeCode: 'totalRowSkipped', rowNumber: 9 }, 'Row 9'],
    [{ noticeCode: 'columnsIgnored', columnNames: ['Shop', 'Size'] }, 'Shop, Size'],
    [{ noticeCode: 'categoryMissing', count: 1 }, '1 wish has'],
  ])('inserts the parameters of %j', (notice, expectedText) => {
    expect(formatNotice(localizer, notice, NOW)).toContain(expectedText);
  });
});
