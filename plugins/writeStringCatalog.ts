import { writeFileSync } from 'node:fs';
import path from 'node:path';

import mapValues from 'lodash/mapValues';

import type { Catalog } from '../src/i18n/Catalog';
import { CATALOGS } from '../src/i18n/catalogs';

export const STRING_CATALOG_FILE_NAME = 'Localizable.xcstrings';

/** Maps each key that the Swift code uses to the function that selects its translation. */
export type StringSelectors = Record<string, (catalog: Catalog) => string>;

/** Writes an Xcode string catalog that has every language of CATALOGS. */
export function writeStringCatalog(outputDirectory: string, selectors: StringSelectors): void {
  const strings = mapValues(selectors, (selectString) => ({
    extractionState: 'manual',
    localizations: mapValues(CATALOGS, (catalog) => ({
      stringUnit: { state: 'translated', value: selectString(catalog) },
    })),
  }));
  writeFileSync(
    path.join(outputDirectory, STRING_CATALOG_FILE_NAME),
    JSON.stringify({ sourceLanguage: 'en', strings, version: '1.0' }, null, 2),
  );
}
