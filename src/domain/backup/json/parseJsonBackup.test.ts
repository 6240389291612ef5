import { buildCategory, buildData, buildDeposit, buildWish } from '@test/builders';
import { buildBackupText, parseBackup, parseFile } from '@test/import/importHelpers';

import { MAX_AMOUNT_MINOR, MAX_DEPOSIT_COUNT, MAX_WISH_COUNT } from '../../limits';

function parseWish(overrides) {
  return parseBackup({ wishes: [buildWish(overrides)] });
}

describe('a JSON backup', () => {
  it.each([
    ['another format', 'invalidFile', { format: 'other' }],
    ['no version', 'invalidFile', { version: undefined }],
    ['no deposits array', 'invalidFile', { deposits: undefined }],
    ['a later version of any shape', 'newerVersion', { version: 2, wishes: {} }],
    ['too many wishes', 'wishLimit', { wishes: Array(MAX_WISH_COUNT + 1) }],
    ['too many deposits', 'depositLimit', { deposits: Array(MAX_DEPOSIT_COUNT + 1) }],
  ])('with %s gives %s', (_description, errorCode, overrides) => {
    expect(parseFile(buildBackupText(overrides))).toEqual({ isValid: false, errorCode });
  });

  it('may start with a byte-order mark and whitespace', () => {
    expect(parseFile(`\ufeff\n ${buildBackupText({})}`)).toMatchObject({
      isValid: true,
      format: 'json',
    });
  });

  it('numbers row errors within each collection', () => {
    const { rowErrors } = parseBackup({
      wishes: [buildWish(), null],
      deposits: [buildDeposit({ wishId: 'unknown' })],
      categories: [buildCategory(), buildCategory({ name: 'Home' })],
    });

    expect(rowErrors).toMatchObject([
      { collection: 'wishes', rowNumber: 2, errorCode: 'invalidField' },
      { collection: 'deposits', rowNumber: 1, errorCode: 'missingWish' },
      { collection: 'categories', rowNumber: 2, errorCode: 'duplicateId' },
    ]);
  });

  it('joins categories whose names differ in letter case', () => {
    const parsed = parseBackup({
      categories: [
        buildCategory({ id: 'a', name: 'Tech' }),
        buildCategory({ id: 'b', name: 'TECH' }),
      ],
      wishes: [buildWish({ categoryId: 'b' })],
    });

    expect(parsed).toMatchObject({
      categories: [{ id: 'a' }],
      wishes: [{ categoryId: 'a' }],
      notices: [],
    });
  });

  it('keeps its records when the settings are invalid', () => {
    expect(parseBackup({ settings: { theme: 'neon' }, wishes: [buildWish()] })).toMatchObject({
      wishes: [buildWish()],
      settings: null,
      notices: [{ noticeCode: 'settingsIgnored' }],
    });
  });

  it('clears a widgetJarWishId without its wish', () => {
    const settings = { ...buildData().settings, widgetJarWishId: 'unknown' };

    expect(parseBackup({ settings }).settings.widgetJarWishId).toBeNull();
  });
});

describe('a wish in a JSON backup', () => {
  it.each([
    [{ title: ' ' }, { errorCode: 'missingTitle' }],
    [{ currency: 'CHF' }, { errorCode: 'unsupportedCurrency', value: 'CHF' }],
    [{ link: 'javascript:alert(1)' }, { errorCode: 'invalidLink', value: 'javascript:alert(1)' }],
    [{ targetMinor: 12.5 }, { errorCode: 'invalidAmount', value: '12.5' }],
    [{ targetMinor: -1 }, { errorCode: 'invalidAmount', value: '-1' }],
    [{ targetMinor: MAX_AMOUNT_MINOR + 1 }, { errorCode: 'amountLimit' }],
  ])('is skipped for %j', (overrides, expectedError) => {
    expect(parseWish(overrides)).toMatchObject({ wishes: [], rowErrors: [expectedError] });
  });

  it.each([
    ['state', 'archived'],
    ['targetMinor', '100'],
    ['targetMinor', undefined],
    ['sortIndex', 1e300],
    ['createdAt', '2027-02-30T00:00:00.000Z'],
    ['targetDate', '2027-02-30'],
    ['reminderRepeat', { interval: 'weekly', localStart: '2027-01-31T25:00' }],
  ])('is skipped for the %s %j', (fieldName, value) => {
    expect(parseWish({ [fieldName]: value }).rowErrors).toMatchObject([
      { errorCode: 'invalidField', fieldName },
    ]);
  });

  it.each([
    ['id', 100],
    ['notes', 2000],
  ])('is skipped when %s exceeds %d characters', (fieldName, maxLength) => {
    expect(parseWish({ [fieldName]: 'a'.repeat(maxLength + 1) }).rowErrors).toMatchObject([
      { errorCode: 'textTooLong', fieldName, maxLength },
    ]);
  });

  it('is parsed without its images, its notificationId and unknown fields', () => {
    const { wishes } = parseWish({ images: ['../a.jpg'], notificationId: 7, color: 'red' });

    expect(wishes).toStrictEqual([buildWish()]);
  });

  it('has its timestamps normalized', () => {
    expect(parseWish({ createdAt: '2027-01-01T09:00:00+09:00' }).wishes).toMatchObject([
      { createdAt: '2027-01-01T00:00:00.000Z' },
    ]);
  });

  it('has no reminderRepeat when reminderAt is null', () => {
    const reminderRepeat = { interval: 'weekly', localStart: '2027-01-31T09:00' };

    expect(parseWish({ reminderRepeat }).wishes).toStrictEqual([buildWish()]);
  });

  it('has a long title shortened and kept whole in the notes', () => {
    expect(parseWish({ title: 'a'.repeat(81) })).toMatchObject({
      wishes: [{ title: 'a'.repeat(80), notes: 'a'.repeat(81) }],
      notices: [{ noticeCode: 'titlesShortened', count: 1 }],
    });
  });

  it('becomes uncategorized when its category is missing', () => {
    expect(parseWish({ categoryId: 'unknown' })).toMatchObject({
      wishes: [{ categoryId: null }],
      notices: [{ noticeCode: 'categoryMissing', count: 1 }],
    });
  });

  it('keeps its deposits when its id is replaced', () => {
    expect(
      parseBackup({
        wishes: [buildWish({ id: '../a' })],
        deposits: [buildDeposit({ wishId: '../a' })],
      }),
    ).toMatchObject({
      wishes: [{ id: 'parsed-1' }],
      deposits: [{ wishId: 'parsed-1' }],
      generatedWishIds: ['parsed-1'],
    });
  });
});
