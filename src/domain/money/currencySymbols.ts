import { CURRENCY_CODES, type CurrencyCode } from './currency';
import { normalizeAmountText } from './normalizeAmountText';

/** Upper-case markers besides the code. A shared marker defaults to the first currency listed. */
const MARKERS_BY_CURRENCY: Record<CurrencyCode, readonly string[]> = {
  USD: ['$', 'US$', '$US', '美元', '美金', 'ドル', '달러'],
  JPY: ['¥', 'JP¥', 'YEN', '円', '日元', '日圓', '日幣', '엔'],
  CNY: ['¥', 'CN¥', 'RMB', 'YUAN', '元', '人民币', '人民幣', '위안'],
  EUR: ['€', 'EURO', 'EUROS', '欧元', '歐元', 'ユーロ', '유로'],
  GBP: ['£', '£GB', '英镑', '英鎊', 'ポンド', '파운드'],
  HKD: ['$', 'HK$', '$HK', '元', '港元', '港币', '港幣'],
  TWD: ['$', 'NT$', 'NTD', '元', '台币', '台幣', '新台币', '新台幣', '新臺幣'],
  KRW: ['₩', 'WON', '원', '韩元', '韓元', 'ウォン'],
  AUD: ['$', 'A$', 'AU$', '$AU', '澳元', '澳幣'],
  CAD: ['$', 'C$', 'CA$', '$CA', '加元', '加幣'],
};

const CURRENCIES_BY_PRECEDENCE = Object.keys(MARKERS_BY_CURRENCY) as CurrencyCode[];

const CURRENCY_SIGNS = '$\\u00a2-\\u00a5\\u0e3f\\u20a0-\\u20cf';

const TOKEN_PATTERN = new RegExp(
  [
    '(?:[A-Z]{1,2} |[A-Za-z]{1,2})[$¥]', // Region before the sign: US$, C $, CN¥
    '[$£] ?[A-Z]{2}(?![A-Za-z])', // Region after the sign, as in French: $US, £GB
    '[A-Za-z\\u00c0-\\u024f]+', // Latin word
    `[^ -~${CURRENCY_SIGNS}]+`, // Word in another script
    '[^ \\d]', // Sign or punctuation
  ].join('|'),
  'g',
);

/** Matches a token that denotes some currency: a sign, an ISO code or a common abbreviation. */
const CURRENCY_TOKEN_PATTERN = new RegExp(
  `[${CURRENCY_SIGNS}]|^(?:[A-Z]{3}|[Kk]r|S?Fr|Rs|Rp|RM|zł|Kč|Ft)$`,
);

function listTokens(text: string): string[] {
  const tokens = normalizeAmountText(text).match(TOKEN_PATTERN) ?? [];
  return tokens.map((token) => token.replace(' ', ''));
}

function isMarkerOf(token: string, currency: CurrencyCode): boolean {
  const marker = token.toUpperCase();
  return marker === currency || MARKERS_BY_CURRENCY[currency].includes(marker);
}

function isSupportedMarker(token: string): boolean {
  return CURRENCY_CODES.some((currency) => isMarkerOf(token, currency));
}

/** Returns true when text is blank or consists of distinct markers of currency, as in `$ CAD`. */
export function hasOnlyMarkersOf(text: string, currency: CurrencyCode): boolean {
  const tokens = listTokens(text);
  return (
    new Set(tokens).size === tokens.length && tokens.every((token) => isMarkerOf(token, currency))
  );
}

/**
 * Finds the currency that a symbol, code or word in text names. A shared marker such as `$` means
 * defaultCurrency if that currency uses it. Markers that contradict each other are unsupported.
 */
export function findCurrencyMarker(
  text: string,
  defaultCurrency: CurrencyCode,
): { currency: CurrencyCode } | { unsupportedMarker: string } | null {
  const markers = listTokens(text).filter(
    (token) => isSupportedMarker(token) || CURRENCY_TOKEN_PATTERN.test(token),
  );
  if (markers.length === 0) return null;

  const currency = [defaultCurrency, ...CURRENCIES_BY_PRECEDENCE].find((candidate) =>
    markers.every((marker) => isMarkerOf(marker, candidate)),
  );
  if (currency) return { currency };
  return {
    unsupportedMarker: markers.find((marker) => !isSupportedMarker(marker)) ?? markers.join(' '),
  };
}
