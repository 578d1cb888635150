import Big from 'big.js';
import type { Day } from '../dates/days';
import { refuseVatDrift } from '../efactura/vatDrift';
import { AppError } from '../errors/AppError';
import { type Decimal, formatDecimal } from '../money/decimals';
import type { Unnumbered } from './compose';
import { hasExemptLine } from './content';
import type { Invoice } from './invoice';
import type { InvoiceLine, LineShare } from './lines';
import { canBeCredited } from './state';
import { priceLine, totalOf } from './totals';

const NOTHING: LineShare = { qty: '0', net: 0, vat: 0 };

function less(share: LineShare, taken: LineShare = NOTHING): LineShare {
  return {
    qty: new Big(share.qty).minus(taken.qty).toFixed(),
    net: share.net - taken.net,
    vat: share.vat - taken.vat,
  };
}

function opposite(share?: LineShare): LineShare {
  return less(NOTHING, share);
}

/** What no storno has yet taken from each line. */
export function uncreditedShares({ lines, creditedLines }: Invoice): LineShare[] {
  return lines.map((line, index) => less(line, creditedLines[index]));
}

/** The last part of a line takes what rounding left over, so that the parts add up to the whole. */
function partOf(line: InvoiceLine, qty: Decimal, left: LineShare): LineShare {
  if (new Big(qty).gt(left.qty)) {
    throw new AppError('invoices.stornoTooLarge', { max: formatDecimal(left.qty) });
  }
  if (new Big(qty).eq(left.qty)) {
    return left;
  }
  const { net, vat } = priceLine({ ...line, qty }, true);
  return { qty, net: Math.min(net, left.net), vat: Math.min(vat, left.vat) };
}

/** `quantities` says how much to take back of each of the original's lines. */
export function stornoLines(original: Invoice, quantities: Decimal[]): InvoiceLine[] {
  const left = uncreditedShares(original);
  return original.lines.flatMap((line, index) =>
    Number(quantities[index]) > 0
      ? { ...line, ...opposite(partOf(line, quantities[index], left[index])), originalLine: index }
      : [],
  );
}

export interface StornoRequest {
  quantities: Decimal[];
  notes: string;
}

export function composeStorno(original: Invoice, request: StornoRequest, today: Day): Unnumbered {
  if (!canBeCredited(original)) {
    throw new AppError('invoices.notCreditable');
  }
  const lines = stornoLines(original, request.quantities);
  const totals = totalOf(lines);
  if (totals.grossTotal === 0) {
    throw new AppError('invoices.emptyStorno');
  }
  refuseVatDrift(lines);
  const { id, fullNumber, issueDate, series, customerId, seller, buyer } = original;
  return {
    ...totals,
    type: 'fiscal',
    series,
    customerId,
    seller,
    buyer,
    issueDate: today,
    dueDate: today,
    supplyDate: null,
    lines,
    exemptionGround: hasExemptLine(lines) ? original.exemptionGround : '',
    notes: request.notes,
    stornoOf: { id, fullNumber, issueDate },
  };
}

/** The original's `creditedLines` once a storno has been issued, or has been cancelled. */
export function creditedLinesAfter(original: Invoice, storno: Invoice): LineShare[] {
  return original.lines.map((_, index) => {
    const negative = storno.lines.find(line => line.originalLine === index);
    const credited = original.creditedLines[index] ?? NOTHING;
    return less(credited, storno.status === 'cancelled' ? opposite(negative) : negative);
  });
}
