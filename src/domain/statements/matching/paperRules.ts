import { type Bani, sumOf } from '../../money/bani';
import { leftToShare, type Part, type Proposal } from '../match';
import type { Clues, Rule } from './clues';
import { type OpenPaper, partOf } from './openPaper';
import { indexPapers } from './paperIndex';
import { isNumeric, termsOf } from './phrases';

/** Every combination of this many papers is tried. */
const MAX_COMBINED = 8;

type PaperRules = Record<
  'byNumber' | 'byPartyAndAmount' | 'byNumberInPart' | 'byParty' | 'asOverpaid' | 'byAmount',
  Rule
>;

function totalOf(papers: OpenPaper[]): Bani {
  return sumOf(papers, paper => paper.open);
}

function oldestAddingUpTo(sum: Bani, papers: OpenPaper[]): OpenPaper[] | null {
  let total = 0;
  const last = papers.findIndex(paper => (total += paper.open) === sum);
  return last < 0 ? null : papers.slice(0, last + 1);
}

function anyAddingUpTo(sum: Bani, papers: OpenPaper[], start = 0): OpenPaper[] | null {
  if (sum <= 0 || start === Math.min(papers.length, MAX_COMBINED)) {
    return sum === 0 ? [] : null;
  }
  const others = anyAddingUpTo(sum - papers[start].open, papers, start + 1);
  return others ? [papers[start], ...others] : anyAddingUpTo(sum, papers, start + 1);
}

/** Whether the text has the papers' series with some other number, such as one already paid. */
function citesAnother({ terms }: Clues, papers: OpenPaper[]): boolean {
  const own = papers.flatMap(paper => termsOf(paper.number));
  return terms.some((term, at) => {
    const before = terms[at - 1];
    return isNumeric(term) && !own.includes(term) && own.includes(before) && !isNumeric(before);
  });
}

/** Each paper in turn takes what it can of the row's money, and is open for that much less. */
function spread(row: Clues, papers: OpenPaper[]): Part[] {
  const parts: Part[] = [];
  for (const paper of papers) {
    const part = partOf(paper, leftToShare(row, parts));
    paper.open -= part.amount;
    parts.push(part);
  }
  return parts.filter(part => part.amount > 0);
}

export function paperRules(kind: 'invoices' | 'purchases', open: OpenPaper[]): PaperRules {
  const index = indexPapers(open.map(paper => ({ ...paper })));

  /** Null unless the papers can take all of the row's money. */
  function settle(row: Clues, papers: OpenPaper[], isSure: boolean): Proposal | null {
    if (totalOf(papers) < row.sum) {
      return null;
    }
    const isOneParty = papers.every(({ partyId }) => partyId === papers[0].partyId);
    return {
      match: { kind, parts: spread(row, papers) },
      isSure: isSure && isOneParty && !citesAnother(row, papers),
    };
  }

  return {
    byNumber(row) {
      const inFull = index.citedInFull(row);
      const cited = [...new Set([...index.citedBySerial(row), ...inFull])];
      const papers = [inFull, cited, ...cited.map(paper => [paper])].find(
        some => totalOf(some) === row.sum,
      );
      if (!papers) {
        return null;
      }
      const parties = index.partiesIn(row);
      return settle(row, papers, parties.length === 0 || parties.includes(papers[0].partyId));
    },

    byPartyAndAmount(row) {
      const same = index.ofPartyAndAmount(row);
      // A name can also be that of the shop where cash was drawn, or of an employee.
      const isSure = !row.purpose?.isPlain;
      if (same.length > 0) {
        return settle(row, [same[0]], isSure && same.length === 1);
      }
      const papers = index.ofParty(row);
      const oldest = oldestAddingUpTo(row.sum, papers);
      return settle(row, oldest ?? anyAddingUpTo(row.sum, papers) ?? [], isSure && oldest !== null);
    },

    byNumberInPart(row) {
      const cited = index.citedInFull(row);
      return settle(
        row,
        cited,
        cited.length === 1 && index.partiesIn(row).includes(cited[0].partyId),
      );
    },

    byParty: row =>
      settle(row, index.citedBySerial(row), false) ?? settle(row, index.ofParty(row), false),

    asOverpaid(row) {
      const cited = kind === 'invoices' ? index.citedInFull(row) : [];
      const match = { kind, parts: spread(row, cited), isOverpaid: true };
      return cited.length > 0 ? { match, isSure: false } : null;
    },

    byAmount(row) {
      const same = index.ofAmount(row);
      return same.length === 1 ? settle(row, same, false) : null;
    },
  };
}
