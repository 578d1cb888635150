import { parseOrRefuse } from '../../../src/domain/errors/validation';
import { CODE_ALPHABET, codeSchema, formatCode } from '../../../src/domain/firms/code';

test.each([
  '7K2M-9QXD-01TB',
  '7k2m9qxd01tb',
  ' 7K2M 9QXD 01TB\n',
  '7K2M–9QXD–OlTB',
  '7K2M-9QXD-oITB.',
  'Te invit în firma AGRO-TOUR-VEST SRL. Scrie codul: 7K2M-9QXD-01TB. Valabil o singură dată.',
])('%j is read as the same code', typed =>
  expect(parseOrRefuse(codeSchema, typed)).toBe('7K2M9QXD01TB'),
);

test.each(['7K2M-9QXD', '7K2M-9QXD-01TBB', '---'])('%j is refused for its length', typed =>
  expect(() => parseOrRefuse(codeSchema, typed)).toThrow('firms.malformedCode'),
);

test.each([0, 10, 20].map(start => CODE_ALPHABET.slice(start, start + 12)))(
  '%s is read back as it was shown',
  code => expect(parseOrRefuse(codeSchema, formatCode(code))).toBe(code),
);
