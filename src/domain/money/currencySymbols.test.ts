import { findCurrencyMarker } from './currencySymbols';

describe('findCurrencyMarker', () => {
  it.each([
    ['£35', 'GBP'],
    ['1.200,00 eur', 'EUR'],
    ['３２０００円', 'JPY'],
    ['15,000원', 'KRW'],
    ['NT$300', 'TWD'],
    ['C $12.00', 'CAD'],
    ['12,00 $ AU', 'AUD'],
    ['$5 HKD', 'HKD'],
    ['¥100元', 'CNY'],
    ['Price (GBP)', 'GBP'],
    ['Preis in €', 'EUR'],
    ['价格（元）', 'CNY'],
  ])('resolves %j to %s', (text, currency) => {
    expect(findCurrencyMarker(text, 'USD')).toEqual({ currency });
  });

  it.each([
    ['$5', 'CAD'],
    ['¥5', 'CNY'],
    ['5元', 'TWD'],
  ] as const)('resolves the shared marker in %j to the default currency %s', (text, currency) => {
    expect(findCurrencyMarker(text, currency)).toEqual({ currency });
  });

  it.each([
    ['$5', 'USD'],
    ['¥5', 'JPY'],
    ['5元', 'CNY'],
  ])('resolves %j to %s when the default currency does not use the marker', (text, currency) => {
    expect(findCurrencyMarker(text, 'EUR')).toEqual({ currency });
  });

  it.each([
    ['CHF 200', 'CHF'],
    ['S$10.50', 'S$'],
    ['NZ $5', 'NZ$'],
    ['$5 MXN', 'MXN'],
    ['₹500', '₹'],
    ['49,99 zł', 'zł'],
    ['€5 USD', '€ USD'],
  ])('reports %j as the unsupported marker %j', (text, unsupportedMarker) => {
    expect(findCurrencyMarker(text, 'USD')).toEqual({ unsupportedMarker });
  });

  it.each(['', '1,200.00', '-5', '12abc', '5万', 'Price'])('finds no marker in %j', (text) => {
    expect(findCurrencyMarker(text, 'USD')).toBeNull();
  });
});
