import { snippetOf } from '../../../functions/src/documents/search/words';

const marked = (text, typed) =>
  snippetOf(text, typed)
    .map(piece => (piece.matches ? `[${piece.text}]` : piece.text))
    .join('');

test.each([
  ['Contract de\nînchiriere, Braşov', 'BRASOV inchir', 'Contract de [închiriere], [Braşov]'],
  ['CIF: RO31415920', '3141', 'CIF: [RO31415920]'],
  ['CIF: RO 31415920', 'RO31415920', 'CIF: [RO 31415920]'],
  ['Total 1.210,50 lei', '1210,50', 'Total [1.210],[50] lei'],
  ['Pop & Fiii <Vest> SRL', 'vest', 'Pop & Fiii <[Vest]> SRL'],
  ['Contract de comodat', 'scanare', ''],
])('in %j, "%s" is shown as %j', (text, typed, snippet) => {
  expect(marked(text, typed)).toBe(snippet);
});

test('a long text is cut between words, around the match', () => {
  const filler = 'scândură '.repeat(50);
  expect(marked(`${filler}stejar ${filler}`, 'stejar')).toMatch(
    /^… (scândură ){3}\[stejar\] (scândură ){12}…$/,
  );
});
