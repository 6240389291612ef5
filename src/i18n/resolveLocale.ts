import { type CurrencyCode, isCurrencyCode } from '@/domain/money/currency';
import type { DecimalSeparator } from '@/domain/money/parseAmount';
import { type Language, LANGUAGES, type Settings } from '@/domain/settings';

/** The fields of an expo-localization Locale that the app reads. */
export interface DeviceLocale {
  languageCode: string | null;
  languageScriptCode: string | null;
  regionCode: string | null;
  currencyCode: string | null;
  decimalSeparator: string | null;
}

export interface AppLocale {
  language: Language;
  /** The BCP 47 tag for number and date formats. */
  formatLocale: string;
}

const TRADITIONAL_CHINESE_REGIONS = ['TW', 'HK', 'MO'];

function findLanguage(locale: DeviceLocale): Language | undefined {
  if (locale.languageCode !== 'zh') {
    return LANGUAGES.find((language) => language === locale.languageCode);
  }
  // Android can report a null script code.
  const isTraditional = locale.languageScriptCode
    ? locale.languageScriptCode === 'Hant'
    : TRADITIONAL_CHINESE_REGIONS.includes(locale.regionCode ?? '');
  return isTraditional ? 'zh-Hant' : 'zh-Hans';
}

/** Formats keep the region of the first device locale that has the resolved language. */
export function resolveLocale(
  languageSetting: Settings['language'],
  deviceLocales: DeviceLocale[],
): AppLocale {
  const language =
    languageSetting === 'system'
      ? (deviceLocales.map(findLanguage).find(Boolean) ?? 'en')
      : languageSetting;
  const regionCode = deviceLocales.find((locale) => findLanguage(locale) === language)?.regionCode;
  return { language, formatLocale: regionCode ? `${language}-${regionCode}` : language };
}

/** Returns the separator on the decimal pad, which follows the device and not the app language. */
export function getDecimalSeparator(deviceLocales: DeviceLocale[]): DecimalSeparator {
  return deviceLocales[0]?.decimalSeparator === ',' ? ',' : '.';
}

/** Returns the first supported currency of deviceLocales, or USD. */
export function getDeviceCurrency(deviceLocales: DeviceLocale[]): CurrencyCode {
  return deviceLocales.map((locale) => locale.currencyCode).find(isCurrencyCode) ?? 'USD';
}
