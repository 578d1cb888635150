import { byDate } from '../../dates/days';
import { groupBy } from '../../lists/groups';
import { MAX_PARTS } from '../match';
import type { Clues } from './clues';
import { goesWith, type OpenPaper } from './openPaper';
import { isNumeric, phraseFinder, termsOf } from './phrases';

/** A shorter run of digits turns up in a bank's text by chance. */
const MIN_TELLING_DIGITS = 5;

type Lookup = (row: Clues) => OpenPaper[];

/** Each lookup gives papers that the row could settle. */
interface PaperIndex {
  /** The ids of the parties whose name, fiscal code or IBAN is in the row's text. */
  partiesIn(row: Clues): string[];
  citedInFull: Lookup;
  /** Those of the row's party whose number is there without its series. */
  citedBySerial: Lookup;
  /** Oldest first, as are the next two. */
  ofParty: Lookup;
  ofPartyAndAmount: Lookup;
  ofAmount: Lookup;
}

function isTelling(code: string): boolean {
  const terms = termsOf(code);
  const hasSeries = !terms.every(isNumeric);
  return terms.some(term => isNumeric(term) && (hasSeries || term.length >= MIN_TELLING_DIGITS));
}

/** Banks put a person's family name first or last. */
function spellingsOf({ partyName, partyCodes }: OpenPaper): string[] {
  const turned = partyName.split(' ').reverse().join(' ');
  return [partyName, turned, ...partyCodes.filter(isTelling)];
}

function payable(row: Clues, groups: (OpenPaper[] | undefined)[]): OpenPaper[] {
  const found = new Set<OpenPaper>();
  for (const group of groups) {
    for (const paper of group ?? []) {
      if (found.size === MAX_PARTS) {
        break;
      }
      if (paper.open > 0 && paper.date <= row.date && goesWith(paper, row)) {
        found.add(paper);
      }
    }
  }
  return [...found];
}

export function indexPapers(unsorted: OpenPaper[]): PaperIndex {
  // They come latest first, so reversing puts a day's papers in the order of their numbers.
  const papers = [...unsorted].reverse().sort(byDate);
  const byParty = groupBy(papers, paper => paper.partyId);
  const byAmount = groupBy(papers, paper => paper.open);
  const byPartyAndAmount = groupBy(papers, paper => `${paper.partyId} ${paper.open}`);
  const bySerial = groupBy(
    papers,
    paper => `${paper.partyId} ${termsOf(paper.number).filter(isNumeric).pop() ?? ''}`,
  );
  const findNumbers = phraseFinder(papers, ({ number }) => [number].filter(isTelling));
  const findParties = phraseFinder([...byParty], ([, own]) => spellingsOf(own[own.length - 1]));

  const partiesIn = (row: Clues): string[] => findParties(row.terms).map(([id]) => id);
  const exact = (row: Clues, groups: (OpenPaper[] | undefined)[]): OpenPaper[] =>
    payable(row, groups).filter(paper => paper.open === row.sum);

  return {
    partiesIn,
    citedInFull: row => payable(row, [findNumbers(row.terms)]),
    citedBySerial: row =>
      payable(
        row,
        partiesIn(row).flatMap(id => row.terms.map(term => bySerial.get(`${id} ${term}`))),
      ),
    ofParty: row =>
      payable(
        row,
        partiesIn(row).map(id => byParty.get(id)),
      ),
    ofPartyAndAmount: row =>
      exact(
        row,
        partiesIn(row).map(id => byPartyAndAmount.get(`${id} ${row.sum}`)),
      ),
    ofAmount: row => exact(row, [byAmount.get(row.sum)]),
  };
}
