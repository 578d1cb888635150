import fc from 'fast-check';
import { inventedFiscalCode } from '../../../dev/demo/invented';
import { inventedCnp } from '../../../dev/demo/inventedCnp';
import { MAX_BANI } from '../../../src/domain/money/bani';
import { csvStatement, OWN_IBAN } from '../../support/bankFiles';
import { SEED } from '../../support/damage';
import { supplierXml } from '../../support/efactura';
import { FULL_COMPANY_DAY } from '../../support/fullCompany';
import { CUSTOMERS, EMPLOYEES } from '../../support/validFiles';

// A field takes the values of the first list whose usual value, the first, it accepts.
const TEXTS = [
  ['Pop & Fiii', '', '__proto__', '../a/b', '\0', '\ud83d', '😀', '=1+1', '..', '-'],
  ['missing', 'constructor', '0', 'x'.repeat(128)],
  [FULL_COMPANY_DAY, '1900-01-01', '1999-12-31', '2024-02-29', '2026-02-10', '2099-12-31'],
  ['2026-02', '2026-03', '2026-01', '2000-01', '2099-12'],
  ['1', '0', '0.001', '100', '999999999'],
  ['09:00', '00:00', '23:59'],
  [inventedFiscalCode(7), inventedFiscalCode(100)],
  [inventedCnp('female', '1990-02-28'), inventedCnp('male', '1900-01-01')],
  [OWN_IBAN],
  ['ana@raboj.test'],
  ['7K2M-9QXD-4HTB'],
];
const NUMBERS = [1, 0, 2, 8, 20, 99, 200, 5000, 4600_00, 999_999_999, MAX_BANI, -1, -MAX_BANI];
const FILES = [csvStatement([['2026-03-04', 9, 'GOR 1']]), supplierXml(), CUSTOMERS, EMPLOYEES];

const accepted = (schema, values) => values.filter(value => schema.safeParse(value).success);

/** Mostly the usual value, or too few requests would get past a handler's first check. */
function anyOf([usual, ...others]) {
  return fc.oneof(fc.constant(usual), fc.constantFrom(usual, ...others));
}

function anyText(schema, name, known) {
  if (name === 'base64') {
    return fc.constantFrom(...FILES.map(file => Buffer.from(file).toString('base64')), '!');
  }
  const texts = TEXTS.find(([usual]) => schema.safeParse(usual).success) ?? [];
  const longest = ['ș', '語', 'a1 '].map(piece => ''.padEnd(schema.maxLength, piece));
  const real = known[name.replace(/Ids$/, 'Id')] ?? [];
  return anyOf(accepted(schema, [...real, ...texts, ...longest]));
}

function anyValue(schema, name, known) {
  const { type, shape, element, innerType, options, keyType, valueType } = schema.def;
  const any = (part, partName = name) => anyValue(part, partName, known);
  const anyRecord = fields =>
    fc.record(Object.fromEntries(fields.map(([key, part]) => [key, any(part, key)])), {
      noNullPrototype: true,
    });

  switch (type) {
    case 'object':
      return anyRecord(Object.entries(shape));
    case 'record':
      return anyRecord(keyType.options.map(key => [key, valueType]));
    case 'array':
      return fc.array(any(element), { maxLength: 2 });
    case 'union':
      return fc.oneof(...options.map(option => any(option)));
    case 'nullable':
      return fc.option(any(innerType), { freq: 2 });
    case 'optional':
    case 'default':
      return fc.option(any(innerType), { freq: 2, nil: undefined });
    case 'enum':
      return anyOf(schema.options);
    case 'literal':
      return anyOf([...schema.values]);
    case 'boolean':
      return fc.boolean();
    case 'number':
      return anyOf(accepted(schema, [...(known[name] ?? []), ...NUMBERS]));
    default:
      return anyText(schema, name, known);
  }
}

/** Different requests that pass the schema. `known` gives real values, by their field's name. */
export function validRequests(schema, known, count) {
  const tries = fc.sample(fc.noBias(anyValue(schema, '', known)), {
    seed: SEED,
    numRuns: count * 100,
  });
  const distinct = new Set(accepted(schema, tries).map(request => JSON.stringify(request)));
  if (distinct.size === 0) {
    throw new Error('No request passed the schema. Add a value that it accepts to anyRequest.ts.');
  }
  return [...distinct].slice(0, count).map(json => JSON.parse(json));
}

const WRONG_VALUES = [
  ...[undefined, null, true, '', ' ', 'a/b', '2026-02-30', -1, 0.5, 1e308, [], [null], {}],
  { length: 1e9, toString: 1, valueOf: 1 },
  '9'.repeat(1_000_000),
  Array(2000).fill('a'),
];

/** The request with one field, at any depth, missing, of another type or huge. */
export function* spoiled(request) {
  yield* WRONG_VALUES;
  for (const [key, value] of Object.entries(typeof request === 'object' ? (request ?? {}) : {})) {
    for (const wrong of spoiled(value)) {
      yield Array.isArray(request) ? request.with(key, wrong) : { ...request, [key]: wrong };
    }
  }
}
