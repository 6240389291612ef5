import { buildDeviceLocale } from '@test/fakes/createFakeSystem';

import { getDecimalSeparator, getDeviceCurrency, resolveLocale } from './resolveLocale';

describe('resolveLocale', () => {
  it.each([
    [null, 'TW', 'zh-Hant'],
    [null, 'HK', 'zh-Hant'],
    [null, 'MO', 'zh-Hant'],
    [null, 'CN', 'zh-Hans'],
    [null, null, 'zh-Hans'],
    ['Hans', 'HK', 'zh-Hans'],
    ['Hant', 'US', 'zh-Hant'],
  ])(
    'resolves Chinese with script %s and region %s to %s',
    (languageScriptCode, regionCode, expected) => {
      const locale = buildDeviceLocale({ languageCode: 'zh', languageScriptCode, regionCode });

      expect(resolveLocale('system', [locale]).language).toBe(expected);
    },
  );

  it('skips an unsupported first language', () => {
    const locales = [
      buildDeviceLocale({ languageCode: 'nl' }),
      buildDeviceLocale({ languageCode: 'fr' }),
    ];

    expect(resolveLocale('system', locales).language).toBe('fr');
  });

  it('falls back to English when no device language is supported', () => {
    expect(
      resolveLocale('system', [buildDeviceLocale({ languageCode: 'nl', regionCode: 'NL' })]),
    ).toEqual({ language: 'en', formatLocale: 'en' });
  });

  it('keeps the device region when its language matches', () => {
    expect(resolveLocale('en', [buildDeviceLocale({ regionCode: 'GB' })]).formatLocale).toBe(
      'en-GB',
    );
  });

  it('drops the device region when its language differs', () => {
    expect(resolveLocale('de', [buildDeviceLocale({ regionCode: 'GB' })]).formatLocale).toBe('de');
  });
});

describe('getDecimalSeparator', () => {
  it('returns the separator of the first device locale', () => {
    expect(
      getDecimalSeparator([buildDeviceLocale({ decimalSeparator: ',' }), buildDeviceLocale()]),
    ).toBe(',');
  });
});

describe('getDeviceCurrency', () => {
  it.each([
    ['JPY', 'JPY'],
    ['CHF', 'USD'],
  ])('maps the device currency %s to %s', (currencyCode, expected) => {
    expect(getDeviceCurrency([buildDeviceLocale({ currencyCode })])).toBe(expected);
  });
});
