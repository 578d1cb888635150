import {
  finishMention,
  mentionedIn,
  suggestedFor,
  withIds,
  withNames,
} from '../../../src/domain/feed/mentions';

const people = [
  { id: 'ana', displayName: 'Ana Pop' },
  { id: 'other', displayName: 'Ana Popescu' },
  { id: 'stefan', displayName: 'Ștefan Ilie' },
];

test.each([
  ['@Ana Pop, vezi?', '<@ana>, vezi?'],
  ['@Ana Popescu și @Ana Pop', '<@other> și <@ana>'],
  ['mersi @STEFAN ilie!', 'mersi <@stefan>!'],
  ['@Ştefan, vezi?', '<@stefan>, vezi?'],
  ['@S\u0326tefan, vezi?', '<@stefan>, vezi?'],
  ['@Ana, care din voi?', '@Ana, care din voi?'],
  ['@Ștefania', '@Ștefania'],
  ['scrie la office@stefan.ro', 'scrie la office@stefan.ro'],
])('%s is stored as %s', (typed, stored) => {
  expect(withIds(typed, people)).toBe(stored);
});

test('a stored mention is shown under the name that its user has now', () => {
  expect(withNames('<@ana>, vezi?', () => 'Ana $& Marin')).toBe('@Ana $& Marin, vezi?');
});

test('only what can be a user id counts as a mention', () => {
  expect(mentionedIn('<@ana> <@a/b> <@__x__> <@>')).toEqual(['ana']);
});

test.each([
  ['Bună @', ['ana', 'other', 'stefan']],
  ['Bună @ste', ['stefan']],
  ['Bună @popes', ['other']],
  ['Bună @Ana Pop ', []],
  ['office@', []],
])('typing "%s" suggests %j', (typed, ids) => {
  expect(suggestedFor(typed, people).map(({ id }) => id)).toEqual(ids);
});

test('choosing a suggestion finishes the last mention only', () => {
  expect(finishMention('@Ana Pop și @st', people[2])).toBe('@Ana Pop și @Ștefan Ilie ');
});
