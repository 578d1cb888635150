import type { Person } from '../companies/calls';
import { fold } from '../text/fold';

// A stored text mentions someone as `<@userId>`, so that it follows a change of name, and keeps
// nothing of a deleted account.
const MENTION = /<@([A-Za-z0-9]{1,128})>/g;
/** Not the `@` of an e-mail address. */
const TYPED_MENTION = /(?<![\p{L}\d<])@([^@\n]*)/gu;
const UNFINISHED_MENTION = /(?<![\p{L}\d])@([^@\n]*)$/u;
const NAME_GOES_ON = /^[\p{L}\d-]/u;

type Named = Pick<Person, 'id' | 'displayName'>;

type Passage = { text: string } | { userId: string };

export function passagesOf(stored: string): Passage[] {
  return stored
    .split(MENTION)
    .map((part, index) => (index % 2 ? { userId: part } : { text: part }));
}

export function mentionedIn(stored: string): string[] {
  return Array.from(stored.matchAll(MENTION), ([, userId]) => userId);
}

export function withNames(stored: string, nameOf: (userId: string) => string): string {
  return stored.replace(MENTION, (_, userId: string) => `@${nameOf(userId)}`);
}

/** Each full name, and each first name that only one person has; the longest first. */
function spellingsOf(people: Named[]): { name: string; userId: string }[] {
  const fullNames = people.map(({ id, displayName }) => ({ name: fold(displayName), userId: id }));
  const firstNames = fullNames.map(({ name, userId }) => ({ name: name.split(' ')[0], userId }));
  const unique = firstNames.filter(
    ({ name }) => firstNames.filter(other => other.name === name).length === 1,
  );
  return [...fullNames, ...unique].sort((a, b) => b.name.length - a.name.length);
}

/** Turns each `@Ana Pop` or `@ana` into a stored mention, whatever its case and diacritics. */
export function withIds(typed: string, people: Named[]): string {
  const spellings = spellingsOf(people);
  return typed.normalize().replace(TYPED_MENTION, (whole, rest: string) => {
    const match = spellings.find(
      ({ name }) =>
        fold(rest.slice(0, name.length)) === name && !NAME_GOES_ON.test(rest.slice(name.length)),
    );
    return match ? `<@${match.userId}>${rest.slice(match.name.length)}` : whole;
  });
}

/** Those whom the mention that is being typed at the end of the text could name. */
export function suggestedFor(typed: string, people: Person[]): Person[] {
  const begun = UNFINISHED_MENTION.exec(typed)?.[1];
  return begun === undefined
    ? []
    : people.filter(({ displayName }) => fold(` ${displayName}`).includes(fold(` ${begun}`)));
}

export function finishMention(typed: string, { displayName }: Person): string {
  return typed.replace(UNFINISHED_MENTION, () => `@${displayName} `);
}
