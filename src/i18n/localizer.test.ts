import { getLocalizer } from './localizer';

describe('getLocalizer', () => {
  it('formats a count for the region of formatLocale', () => {
    const { t } = getLocalizer({ language: 'de', formatLocale: 'de-CH' });

    expect(t('categories.wishCount', { count: 2_000 })).toMatch(/^2['’]000 Wünsche$/);
  });

  it('translates for a formatLocale with a script and a region', () => {
    expect(
      getLocalizer({ language: 'zh-Hant', formatLocale: 'zh-Hant-HK' }).t('tabs.settings'),
    ).toBe('設定');
  });

  it.each(['Tom & <Jerry>', '{{amount}}', '$t(common.save)', "$& $'"])(
    'inserts the title %s unchanged',
    (title) => {
      const { t } = getLocalizer({ language: 'en', formatLocale: 'en' });

      expect(t('transfer.moved', { title, amount: '$5' })).toBe(`$5 moved to “${title}”.`);
    },
  );
});

describe('without a built-in Intl.PluralRules, as on Hermes', () => {
  const { PluralRules } = Intl;
  afterEach(() => Object.assign(Intl, { PluralRules }));

  it('uses the French singular for 0', () => {
    Object.assign(Intl, { PluralRules: undefined });
    jest.resetModules();
    const { t } = jest
      .requireActual('./localizer')
      .getLocalizer({ language: 'fr', formatLocale: 'fr-FR' });

    expect(t('backup.import.photoCount', { count: 0 })).toMatch(/^0\sphoto$/);
  });
});
