import { parseOrRefuse } from '../../src/domain/errors/validation';
import { linesOf } from '../../src/domain/invoices/lines';
import { priceLine, totalOf } from '../../src/domain/invoices/totals';
import { blankLine, typedLineSchema } from '../../src/domain/invoices/typedLine';
import { baniToLei } from '../../src/domain/money/bani';

const UNSTATED = { ...blankLine(0), description: 'Item' };

/** The totals of `{ lines: [{ qty, unitPrice, vatRate }] }`, with the figures as typed in the form. */
export function inspect(bytes: Buffer): object {
  const { lines = [] }: { lines?: object[] } = JSON.parse(new TextDecoder().decode(bytes));
  const read = parseOrRefuse(
    linesOf(typedLineSchema),
    lines.map(line => ({ ...UNSTATED, ...line })),
  );
  const { netTotal, vatTotal, grossTotal } = totalOf(read.map(line => priceLine(line, true)));
  return { net: baniToLei(netTotal), vat: baniToLei(vatTotal), gross: baniToLei(grossTotal) };
}
