import { readdirSync, readFileSync } from 'node:fs';
import { readSample, sampledVersions } from '../support/samples';

/** The last segment of the path in `collection(…)`, `companyCollection(…)` and the like. */
const IN_CODE =
  /(?:ollection|acrossCompanies)(?:<.*?>)?\(\s*(?:[\w.]+,\s*)?['`](?:\S*\/)?(\w+)['`]/g;
const IN_RULES = /match \/(?!databases)(\w+)\//g;

const filesIn = (folder, ending) =>
  readdirSync(folder, { recursive: true })
    .filter(name => name.endsWith(ending))
    .map(name => `${folder}/${name}`);

const namesIn = (file, pattern) =>
  Array.from(readFileSync(file, 'utf8').matchAll(pattern), ([, name]) => name);

const { firestore, phone } = readSample(sampledVersions().at(-1));

test('the newest sample has every collection that the functions or the rules name', () => {
  const named = [
    ...filesIn('functions/src', '.ts').flatMap(file => namesIn(file, IN_CODE)),
    ...namesIn('firestore.rules', IN_RULES),
  ];
  const sampled = Object.keys(firestore).map(path => path.split('/').at(-2));
  expect(new Set(sampled)).toEqual(new Set(named));
});

test('the newest sample has every kind of item that an outbox can hold', () => {
  const kinds = filesIn('src/services/outbox', 'Senders.ts')
    .flatMap(file => Object.values(require(`../../${file}`)))
    .flatMap(Object.keys);
  const sampled = Object.keys(phone)
    .filter(key => key.startsWith('outbox/'))
    .map(key => phone[key].value.kind);
  expect(new Set(sampled)).toEqual(new Set(kinds));
});
