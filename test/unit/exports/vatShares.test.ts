import { vatSharesOf } from '../../../src/domain/exports/vatShares';

test.each([
  ['2026-03-05', 121_00, 21_00, 21],
  ['2026-03-05', 111_02, 11_02, 11],
  ['2025-03-05', 119_00, 19_00, 19],
  ['2026-03-05', 119_00, 19_00, 'mixed'],
  ['2026-03-05', -121_00, -21_00, 21],
  ['2026-03-05', 100_00, 0, 'none'],
])('on %s a total of %i with VAT of %i goes under %s', (date, gross, vat, heading) => {
  expect(vatSharesOf({ date, gross, vat, rates: [] })).toEqual([
    { heading, net: gross - vat, vat },
  ]);
});

test('an e-Factura’s rates are not used once the purchase was booked with other amounts', () => {
  const efactura = { currency: 'RON', rates: [{ percent: 11, net: 100_00, vat: 11_00 }] };
  const paper = { date: '2026-03-05', gross: 111_00, vat: 0, rates: [] };
  expect(vatSharesOf(paper, efactura)).toEqual([{ heading: 'none', net: 111_00, vat: 0 }]);
});
