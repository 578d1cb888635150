import { wordsOf } from '../text/fold';
import { type BankFile, type Movement, type NewMovement } from './movement';
import { nearestFinder } from './nearInTime';
import type { BankPage } from './statement';

/** One format dates a card payment when it was made, and another when it was settled. */
export const MAX_DAYS_BETWEEN_FORMATS = 4;

type Known = Movement & Pick<BankPage, 'statementId' | 'format'>;

interface Sifted {
  fresh: NewMovement[];
  /** A statement that holds some of the other rows. */
  earlierId: string | null;
}

const byAmount = ({ currency, amount }: Movement): string => `${currency} ${amount}`;
const byWords = (row: Movement): string => `${byAmount(row)} ${wordsOf(row.text).join('')}`;

function mayShareAccount(one: Movement, other: Movement): boolean {
  return one.account === null || other.account === null || one.account === other.account;
}

export function haveRowInCommon(some: Movement[], others: Movement[]): boolean {
  const find = nearestFinder(some, byWords);
  return others.some(row => find(byWords(row), row, 0, twin => mayShareAccount(row, twin)));
}

/** Each stored row stands for one row of the file, so two identical payments stay two. */
export function withoutRepeats({ format, movements }: BankFile, pages: BankPage[]): Sifted {
  const unpaired = new Set<Known>(
    pages.flatMap(page =>
      page.rows.map(row => ({ ...row, statementId: page.statementId, format: page.format })),
    ),
  );
  const twins = new Map<Movement, Known>();

  function pair(
    keyOf: (row: Movement) => string,
    mostDays: number,
    accepts: (row: Movement, known: Known) => boolean = () => true,
  ): void {
    const find = nearestFinder([...unpaired], keyOf);
    for (const row of movements.filter(each => !twins.has(each))) {
      const twin = find(
        keyOf(row),
        row,
        mostDays,
        known => unpaired.has(known) && mayShareAccount(row, known) && accepts(row, known),
      );
      if (twin) {
        twins.set(row, twin);
        unpaired.delete(twin);
      }
    }
  }

  pair(byWords, 0);
  // Formats word a row differently, so there the account has to vouch for it.
  pair(byAmount, 0, (row, known) => known.format !== format && !!row.account && !!known.account);
  const [firstTwin] = twins.values();
  const fresh = movements.filter(row => !twins.has(row));

  pair(byAmount, 0);
  pair(byAmount, MAX_DAYS_BETWEEN_FORMATS, (_, known) => known.format !== format);
  return {
    fresh: fresh.map(row => ({ ...row, mayRepeat: twins.has(row) })),
    earlierId: firstTwin?.statementId ?? null,
  };
}
