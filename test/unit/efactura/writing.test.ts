import { readReceived } from '../../../functions/src/efactura/readReceived';
import { writeInvoice } from '../../../functions/src/efactura/ubl/writeInvoice';
import { parseXml, textsAt } from '../../../functions/src/files/xml';
import { numbered } from '../../../src/domain/invoices/compose';
import { composeStorno } from '../../../src/domain/invoices/storno';
import { aLine, anInvoiceRecord } from '../../support/invoiceRecords';

const SELLER = 'AccountingSupplierParty/Party';
const BUYER = 'AccountingCustomerParty/Party';
const CATEGORY = 'TaxTotal/TaxSubtotal/TaxCategory';

function xmlOf(invoice) {
  const root = parseXml(writeInvoice(invoice).bytes);
  return path => textsAt(root, path);
}

const times = (count, unitPrice, vatRate) =>
  Array(count).fill(aLine({ qty: '1', unitPrice, vatRate }));

test('three lines of 10.03 at 19% carry their stored totals', () => {
  const { bytes } = writeInvoice(anInvoiceRecord({ lines: times(3, '10.03', 19) }));
  expect(readReceived(bytes).summary).toMatchObject({
    gross: 35_82,
    rates: [{ percent: 19, net: 30_09, vat: 5_73 }],
  });
});

test.each([
  [{ city: 'Sector 3', county: 'B' }, 'SECTOR3', 'RO-B'],
  [{ city: 'Câmpia Turzii', county: 'CJ' }, 'Câmpia Turzii', 'RO-CJ'],
])('a buyer in %j is in %s, %s', (place, city, county) => {
  const at = xmlOf(anInvoiceRecord({ buyer: { address: { street: 'Str. Lungă 1', ...place } } }));
  expect(at(`${BUYER}/PostalAddress/CityName`)).toEqual([city]);
  expect(at(`${BUYER}/PostalAddress/CountrySubentity`)).toEqual([county]);
});

test.each(['Pop & Fiii <Vest> SRL', 'Euro$$ $& SRL', '=1+1', 'R&D; &amp; &#65; "Est" SRL'])(
  'the name %s stays as typed',
  name => {
    const at = xmlOf(anInvoiceRecord({ buyer: { name } }));
    expect(at(`${BUYER}/PartyLegalEntity/RegistrationName`)).toEqual([name]);
  },
);

test('a pasted character that XML cannot hold becomes a space', () => {
  expect(xmlOf(anInvoiceRecord({ notes: 'unu\vdoi' }))('Note')).toEqual(['unu doi']);
});

test('a seller who is not a VAT payer declares no VAT id, nor its buyer’s', () => {
  const invoice = anInvoiceRecord({ seller: { vatPayer: false } });
  const at = xmlOf(invoice);
  expect(at(`${SELLER}/PartyTaxScheme/CompanyID`)).toEqual([invoice.seller.fiscalCode]);
  expect(at(`${SELLER}/PartyTaxScheme/TaxScheme/ID`)).not.toContain('VAT');
  expect(at(`${BUYER}/PartyTaxScheme`)).toEqual([]);
  expect([at(`${CATEGORY}/ID`), at(`${CATEGORY}/Percent`)]).toEqual([['O'], []]);
});

test.each([
  ['a private buyer', null, '0000000000000'],
  ['a buyer who is not a VAT payer', '18547290', '18547290'],
])('%s is named only as a legal entity', (_, fiscalCode, id) => {
  const at = xmlOf(anInvoiceRecord({ buyer: { fiscalCode, vatPayer: false } }));
  expect(at(`${BUYER}/PartyTaxScheme`)).toEqual([]);
  expect(at(`${BUYER}/PartyLegalEntity/CompanyID`)).toEqual([id]);
});

test('each rate, and each reason for no VAT, has its own subtotal', () => {
  const lines = [
    aLine({ vatRate: 21 }),
    aLine({ vatRate: 11 }),
    aLine({ vatRate: 0, zeroVatReason: 'exempt' }),
    aLine({ vatRate: 0, zeroVatReason: 'reverse_charge' }),
  ];
  const at = xmlOf(anInvoiceRecord({ lines, exemptionGround: 'Art. 292' }));
  expect(at(`${CATEGORY}/ID`)).toEqual(['S', 'S', 'E', 'AE']);
  expect(at(`${CATEGORY}/Percent`)).toEqual(['21', '11', '0', '0']);
  expect(at(`${CATEGORY}/TaxExemptionReason`)).toEqual(['Art. 292', 'Taxare inversă']);
});

test('a discount is an allowance on its line', () => {
  const at = xmlOf(anInvoiceRecord({ lines: [aLine({ discountPercent: '12.5' })] }));
  expect(at('InvoiceLine/AllowanceCharge/Amount')).toEqual(['25.00']);
  expect(at('InvoiceLine/LineExtensionAmount')).toEqual(['175.00']);
});

test('an item name of 101 characters is kept whole in the description', () => {
  const description = 'ș'.repeat(101);
  const at = xmlOf(anInvoiceRecord({ lines: [aLine({ description })] }));
  expect(at('InvoiceLine/Item/Name')).toEqual([description.slice(1)]);
  expect(at('InvoiceLine/Item/Description')).toEqual([description]);
});

test('a storno names its original, and has negative quantities at positive prices', () => {
  const storno = composeStorno(anInvoiceRecord(), { quantities: ['1'], notes: '' }, '2027-01-20');
  const at = xmlOf(numbered(storno, { number: 149, issuedBy: 'owner', issuedAt: 0 }));
  expect(at('BillingReference/InvoiceDocumentReference/ID')).toEqual(['GOR 0148']);
  expect(at('InvoiceLine/InvoicedQuantity')).toEqual(['-1']);
  expect(at('InvoiceLine/Price/PriceAmount')).toEqual(['100']);
  expect(at('LegalMonetaryTotal/PayableAmount')).toEqual(['-119.00']);
});

test('an invoice is refused once its lines’ VAT roundings reach a leu', () => {
  expect(anInvoiceRecord({ lines: times(199, '0.5', 21) }).vatTotal).toBe(21_89);
  expect(() => anInvoiceRecord({ lines: times(200, '0.5', 21) })).toThrow('efactura.vatDrift');
});
