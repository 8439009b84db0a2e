import { flattenObject, isString, pickBy, uniq } from 'es-toolkit';

import { en } from './en';
import { pl } from './pl';

const PLURAL_SUFFIX = /_(zero|one|few|many|other)$/;

const english = pickBy(flattenObject(en), isString);
const polish = pickBy(flattenObject(pl), isString);

const getStem = (key) => key.replace(PLURAL_SUFFIX, '');
const listStems = (keys) => uniq(keys.map(getStem)).sort();

/** `count` is left out because a plural form may spell the number as a word. */
function listPlaceholders(texts) {
  const placeholders = Object.entries(texts).flatMap(([key, text]) =>
    Array.from(text.matchAll(/{{\s*(\w+)/g), ([, name]) => name)
      .filter((name) => name !== 'count')
      .map((name) => `${getStem(key)}: ${name}`),
  );
  return uniq(placeholders).sort();
}

describe('translations', () => {
  it('have the same keys in both languages', () => {
    expect(listStems(Object.keys(polish))).toEqual(listStems(Object.keys(english)));
  });

  it('have the same placeholders in both languages', () => {
    expect(listPlaceholders(polish)).toEqual(listPlaceholders(english));
  });

  it.each([
    ['en', english],
    ['pl', polish],
  ])('have every plural form of %s', (language, texts) => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const pluralStems = listStems(Object.keys(texts).filter((key) => PLURAL_SUFFIX.test(key)));
    const missingKeys = pluralStems
      .flatMap((stem) => pluralCategories.map((category) => `${stem}_${category}`))
      .filter((key) => !(key in texts));
    expect(missingKeys).toEqual([]);
  });
});
