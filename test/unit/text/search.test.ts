import { searchKeysOf, searchTermsOf } from '../../../src/domain/text/searchKeys';

const isFound = (typed, text) =>
  searchTermsOf(typed).every(term => searchKeysOf(text)[term] === true);

test.each([
  ['Brașov', 'Braşov', true],
  ['BRASOV', 'Braşov', true],
  ['tam caf', 'Cafeneaua Tâmpa SRL', true],
  ['electromagnetica', 'Electromagnetica SA', true],
  ['neaua', 'Cafeneaua Tâmpa SRL', false],
  ['cafeneaua veche', 'Cafeneaua Tâmpa SRL', false],
])('searching for %j in %j finds it: %s', (typed, text, found) => {
  expect(isFound(typed, text)).toBe(found);
});
