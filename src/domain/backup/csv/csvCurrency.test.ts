import { parseValidFile } from '@test/import/importHelpers';

describe('the currency of a CSV row', () => {
  it.each([
    ['title,target\nTent,10 EUR', 'USD', 'EUR'],
    ['title,target,saved\nTent,10.00,£5', 'USD', 'GBP'],
    ['title,Price (EUR)\nTent,10', 'USD', 'EUR'],
    ['title,Price (EUR)\nTent,', 'USD', 'EUR'],
    ['title,Price (EUR)\nTent,£10', 'USD', 'GBP'],
    ['title,Price (EUR incl. VAT)\nTent,10', 'USD', 'EUR'],
    ['title,Preis in €\nTent,10', 'USD', 'EUR'],
    ['title,price_gbp\nTent,10', 'USD', 'GBP'],
    ['title,価格（円）\nTent,10', 'USD', 'JPY'],
    ['title,target\nTent,$10', 'CAD', 'CAD'],
    ['title,target\nTent,¥10', 'CNY', 'CNY'],
    ['title,target,currency\nTent,$10,aud', 'USD', 'AUD'],
  ])('in %j with the default %s is %s', (text, defaultCurrency, currency) => {
    expect(parseValidFile(text, { defaultCurrency })).toMatchObject({
      wishes: [{ currency }],
      notices: [],
    });
  });

  it('is the default currency, with a notice, when the row names none', () => {
    expect(
      parseValidFile('title,target\nTent,10\nPan,£5', { defaultCurrency: 'KRW' }),
    ).toMatchObject({
      wishes: [{ currency: 'KRW' }, { currency: 'GBP' }],
      notices: [{ noticeCode: 'defaultCurrency', count: 1, currency: 'KRW' }],
    });
  });

  it('is named in a notice when the default currency does not decide a shared symbol', () => {
    expect(parseValidFile('title,target\nTent,¥300').notices).toEqual([
      { noticeCode: 'ambiguousCurrency', text: '¥300', currency: 'JPY' },
    ]);
  });

  it.each([
    ['title,target,currency\nTent,10,CHF', 'CHF'],
    ['title,target,currency\nTent,10,francs', 'francs'],
    ['title,target\nTent,S$10.50', 'S$'],
    ['title,Price (CHF)\nTent,10', 'CHF'],
  ])('in %j is the unsupported %s', (text, value) => {
    expect(parseValidFile(text).rowErrors).toMatchObject([
      { errorCode: 'unsupportedCurrency', value },
    ]);
  });

  it.each(['title,currency,target\nTent,USD,€5', 'title,target,saved\nTent,£10,€5'])(
    'is a mismatch in %j',
    (text) => {
      expect(parseValidFile(text).rowErrors).toMatchObject([
        { errorCode: 'currencyMismatch', value: '€5' },
      ]);
    },
  );
});
