import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import mapValues from 'lodash/mapValues';

import { LANGUAGES } from '@/domain/settings';

import { CATALOGS } from './catalogs';

const PLURAL_SUFFIX_PATTERN = /_(one|other)$/;

function flattenCatalog(node: object, prefix = ''): Record<string, string> {
  const entries = Object.entries(node).map(([key, value]) =>
    typeof value === 'string'
      ? { [prefix + key]: value }
      : flattenCatalog(value, `${prefix}${key}.`),
  );
  return Object.assign({}, ...entries);
}

function listPlaceholders(text: string) {
  return (text.match(/{{.*?}}|<\/?b>/g) ?? []).sort();
}

function readSourceText() {
  const filePaths = ['src', 'plugins'].flatMap((directory) =>
    readdirSync(directory, { recursive: true, encoding: 'utf8' }).map((name) =>
      path.join(directory, name),
    ),
  );
  return ['app.config.ts', ...filePaths]
    .filter((filePath) => /\.tsx?$/.test(filePath) && !/\.test\.|locales/.test(filePath))
    .map((filePath) => readFileSync(filePath, 'utf8'))
    .join('\n');
}

/** Returns the keys that sourceText names neither in full nor through a template literal. */
function findUnusedKeys(keys: string[], sourceText: string) {
  const templatePatterns = Array.from(
    sourceText.matchAll(/`(\w+\.[\w.]*)\${[^}]+}([\w.]*)`/g),
    ([, prefix, suffix]) => new RegExp(`^${prefix}\\w+${suffix}$`.replaceAll('.', '\\.')),
  );
  return keys.filter((key) => {
    // The native configuration reads these as properties.
    if (key.startsWith('native.')) return !sourceText.includes(key.replace('native.', ''));
    return (
      !sourceText.includes(`'${key}'`) && !templatePatterns.some((pattern) => pattern.test(key))
    );
  });
}

const ENGLISH_TEXTS = flattenCatalog(CATALOGS.en);

describe.each(LANGUAGES)('the %s catalog', (language) => {
  const texts = flattenCatalog(CATALOGS[language]);

  it('has exactly the English keys, in the plural forms of its language', () => {
    const hasSingular = new Intl.PluralRules(language).select(1) === 'one';
    const expectedKeys = Object.keys(ENGLISH_TEXTS).filter(
      (key) => hasSingular || !key.endsWith('_one'),
    );

    expect(Object.keys(texts).sort()).toEqual(expectedKeys.sort());
  });

  it('has the placeholders and tags of the English text', () => {
    expect(mapValues(texts, listPlaceholders)).toEqual(
      mapValues(texts, (_text, key) => listPlaceholders(ENGLISH_TEXTS[key])),
    );
  });

  it('has no empty text', () => {
    expect(Object.keys(texts).filter((key) => texts[key] === '')).toEqual([]);
  });
});

describe('the source', () => {
  it('uses every catalog key', () => {
    const keys = Object.keys(ENGLISH_TEXTS).map((key) => key.replace(PLURAL_SUFFIX_PATTERN, ''));

    expect(findUnusedKeys(keys, readSourceText())).toEqual([]);
  });
});
