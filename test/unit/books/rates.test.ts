import { typedEventSchema } from '../../../src/domain/books/event';
import { blankEvent, purchaseAsTyped } from '../../../src/domain/books/prefill';
import { typedPurchaseSchema } from '../../../src/domain/books/purchaseSchemas';

const RATES = [
  { rate: 21, gross: 121_00, vat: 21_00 },
  { rate: 11, gross: 111_00, vat: 11_00 },
];

function aTypedZReport(standardPart) {
  return {
    ...blankEvent('tillSales', '2026-03-10', true),
    amount: '232',
    vat: '32',
    rates: [
      { rate: 21, gross: '121', vat: '21', ...standardPart },
      { rate: 11, gross: '111,00', vat: '11' },
      { rate: 0, gross: '', vat: '' },
    ],
  };
}

test('a Z report keeps the amounts of each rate, without the rates left blank', () => {
  expect(typedEventSchema.parse(aTypedZReport()).rates).toEqual(RATES);
});

test.each([
  [{ gross: '120' }, 'amount'],
  [{ vat: '20' }, 'vat'],
  [{ gross: 'o sută' }, 'rates.0.gross'],
  [{ vat: '122' }, 'rates.0.vat'],
])('a rate typed with %j is refused under the field %s', (part, field) => {
  const [issue] = typedEventSchema.safeParse(aTypedZReport(part)).error.issues;

  expect(issue.path.join('.')).toBe(field);
});

test('a purchase that is booked again keeps its rates', () => {
  const purchase = {
    supplierName: 'Alfa',
    date: '2026-03-10',
    gross: 232_00,
    vat: 32_00,
    rates: RATES,
  };

  expect(typedPurchaseSchema.parse(purchaseAsTyped(purchase, true)).rates).toEqual(RATES);
});
