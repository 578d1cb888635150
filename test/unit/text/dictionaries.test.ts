import { en } from '../../../src/i18n/en';
import { ro } from '../../../src/i18n/ro';

function flatten(dictionary, prefix = '') {
  return Object.entries(dictionary).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );
}

const romanian = new Map(flatten(ro));
const english = new Map(flatten(en));
const keysWhere = (dictionary, isWrong) => [...dictionary].filter(isWrong).map(([key]) => key);

// A singular may spell its count out.
const blanksOf = text => [...new Set(text.match(/{{(?!count)\w+/g))].sort().join();

test('a translation fills in the same values as the Romanian', () => {
  expect(
    keysWhere(english, ([key, text]) => blanksOf(text) !== blanksOf(romanian.get(key))),
  ).toEqual([]);
});

test('every Romanian plural has its three forms', () => {
  const lacksAForm = ([key]) =>
    key.endsWith('_one') &&
    !['_few', '_other'].every(form => romanian.has(key.replace(/_one$/, form)));
  expect(keysWhere(romanian, lacksAForm)).toEqual([]);
});

test('Romanian is written with commas under ș and ț, not cedillas', () => {
  expect(keysWhere(romanian, ([, text]) => /[şţŞŢ]/.test(text))).toEqual([]);
});
