import { readReceived } from '../../../functions/src/efactura/readReceived';
import { readBankFile } from '../../../functions/src/statements/reading/readBankFile';
import { resultOrRefusal } from '../../support/damage';
import { zipOf } from '../../support/efactura';
import { invoice, suggestFor } from '../documents/papers';
import { PARSERS } from './parsers';
import { unfitValuesIn } from './unfitValues';

/** Work that grows with the square of this length outlasts a test's time limit. */
const RUN_LENGTH = 100_000;

const RUNS = [' ', '1', '.000', 'A ', '<b>', '{', '"', '@', '\nTotal 1,00'];

/** With a long run at its start, after its first word, and in its middle. */
function stretched(text, piece) {
  const run = ''.padEnd(RUN_LENGTH, piece);
  const middle = text.length / 2;
  return run + text.slice(0, middle).replace(' ', ` ${run}`) + run + text.slice(middle);
}

describe.each(PARSERS)('%s', (_, [validText], parse) => {
  test.each(RUNS)('is read or refused with endless runs of %j', async piece => {
    const { result } = await resultOrRefusal(() => parse(stretched(validText, piece)));
    // The time limit is a timer, which cannot fire until the parser lets go.
    await new Promise(resolve => setTimeout(resolve));
    expect(unfitValuesIn(result)).toEqual([]);
  });
});

test('the totals of an invoice are found under thousands of subtotals', () => {
  const calls = Array(20_000).fill('Total apel 0,05');
  const { purchase } = suggestFor(invoice({ buyer: ['Client: Atelier Verde SRL', ...calls] }));
  expect(purchase).toMatchObject({ gross: 1210_00, vat: 210_00 });
});

test.each([
  ['millions of elements', `<a>${'<b/>'.repeat(2_000_000)}</a>`, 'imports.xmlTooLarge'],
  ['endless nesting', '<a xmlns:b="c">'.repeat(100_000), 'imports.xmlTooLarge'],
  ['millions of stray quotes', '"a" '.repeat(2_000_000), 'imports.tableTooLarge'],
])('a file with %s is refused before it fills the memory', async (_, text, code) => {
  await expect(readBankFile(Buffer.from(text))).rejects.toThrow(code);
});

test('the XML files in one ZIP share the limit on elements', () => {
  const xml = `<a>${'<b/>'.repeat(300_000)}</a>`;
  expect(() => readReceived(zipOf({ '1.xml': xml, '2.xml': xml }))).toThrow('imports.xmlTooLarge');
});
