import type { WageMonth } from '../../books/wages';
import type { Day } from '../../dates/days';
import { isLocked } from '../../ledger/lock';
import { LEI } from '../../money/bani';
import { movesTheBooks, type Proposal } from '../match';
import type { BankRow, RowState } from '../statement';
import { cluesOf, type Rule } from './clues';
import { entryRules } from './entryRules';
import type { OpenEntry } from './openEntries';
import type { OpenPaper } from './openPaper';
import { paperRules } from './paperRules';
import { eventRule, transferRule } from './purposeRules';

/** All that a statement's rows are matched against. */
export interface OpenBooks {
  invoices: OpenPaper[];
  purchases: OpenPaper[];
  entries: OpenEntry[];
  wageMonths: WageMonth[];
  ownIbans: string[];
  lockedThrough: Day | null;
  today: Day;
}

/** From the strongest evidence to the weakest. */
function rulesOf(books: OpenBooks, recorded: ReturnType<typeof entryRules>): Rule[] {
  const papers = [paperRules('invoices', books.invoices), paperRules('purchases', books.purchases)];
  // A fee's text often repeats that of the payment which it was charged for.
  const onPapers = (name: keyof (typeof papers)[number]): Rule[] =>
    papers.map(
      rules => row =>
        row.purpose?.kind === 'feePaid' && row.purpose.isPlain ? null : rules[name](row),
    );
  return [
    recorded.byNumber,
    ...onPapers('byNumber'),
    recorded.byPartyOrPurpose,
    ...onPapers('byNumberInPart'),
    ...onPapers('byPartyAndAmount'),
    recorded.asPartOfTotal,
    recorded.byAmount,
    eventRule(books.wageMonths),
    ...onPapers('byParty'),
    ...onPapers('asOverpaid'),
    transferRule(books.ownIbans),
    ...onPapers('byAmount'),
  ];
}

function stateOf(row: BankRow, proposal: Proposal | null, books: OpenBooks): RowState {
  const needsPosting = !proposal || movesTheBooks(proposal.match);
  if (row.currency !== LEI) {
    return 'foreign';
  }
  if (needsPosting && isLocked(books, row.date)) {
    return 'locked';
  }
  return proposal?.isSure && !row.mayRepeat && row.date <= books.today ? 'sure' : 'unsure';
}

/** Each rule sees all the rows before the next does, so a guess never takes what another row names. */
export function withProposals(rows: BankRow[], books: OpenBooks): BankRow[] {
  const recorded = entryRules(books.entries);
  const clues = rows.map(cluesOf);
  const proposals: (Proposal | null)[] = rows.map(() => null);
  for (const rule of rulesOf(books, recorded)) {
    clues.forEach((row, at) => {
      proposals[at] ??= row.currency === LEI ? rule(row) : null;
    });
  }

  return rows.map((row, at) => {
    const found = proposals[at];
    const mayBeRecorded =
      found?.isSure && movesTheBooks(found.match) && recorded.hasLookalike(clues[at]);
    const proposal = mayBeRecorded ? { ...found, isSure: false } : found;
    return { ...row, match: proposal?.match ?? null, state: stateOf(row, proposal, books) };
  });
}
