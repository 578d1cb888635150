import { zipSync } from 'fflate';
import { inventedFiscalCode } from '../../dev/demo/invented';
import { sent } from './bankFiles';

const UBL = 'urn:oasis:names:specification:ubl:schema:xsd';

export const SUPPLIER_CODE = inventedFiscalCode(300);

function party(name, taxId) {
  return `<a:Party>
    <a:PostalAddress>
      <b:StreetName>Str. Gării nr. 3</b:StreetName><b:CityName>SECTOR2</b:CityName>
      <b:CountrySubentity>RO-B</b:CountrySubentity>
      <a:Country><b:IdentificationCode>RO</b:IdentificationCode></a:Country>
    </a:PostalAddress>
    <a:PartyTaxScheme><b:CompanyID>${taxId}</b:CompanyID></a:PartyTaxScheme>
    <a:PartyLegalEntity>
      <b:RegistrationName>${name}</b:RegistrationName><b:CompanyID>J40/7/2019</b:CompanyID>
    </a:PartyLegalEntity>
  </a:Party>`;
}

function subtotal(net, vat, percent) {
  return `<a:TaxSubtotal>
    <b:TaxableAmount>${net}</b:TaxableAmount><b:TaxAmount>${vat}</b:TaxAmount>
    <a:TaxCategory><b:Percent>${percent}</b:Percent></a:TaxCategory>
  </a:TaxSubtotal>`;
}

/** CHB 77 of 5 March 2026, to the tests' company: 100.00 at 21% and 100.00 at 11%, 232.00 in all. */
export function supplierXml({
  root = 'Invoice',
  number = 'CHB 77',
  currency = 'RON',
  supplierId = `RO${SUPPLIER_CODE}`,
  buyerId = `RO${inventedFiscalCode(100)}`,
  more = '',
} = {}) {
  const quantity = root === 'Invoice' ? 'InvoicedQuantity' : 'CreditedQuantity';
  return `<?xml version="1.0" encoding="UTF-8"?>
<${root} xmlns="${UBL}:${root}-2" xmlns:a="${UBL}:CommonAggregateComponents-2"
    xmlns:b="${UBL}:CommonBasicComponents-2">
  <b:ID>${number}</b:ID><b:IssueDate>2026-03-05</b:IssueDate><b:DueDate>2026-04-04</b:DueDate>
  <b:DocumentCurrencyCode>${currency}</b:DocumentCurrencyCode>
  <a:AccountingSupplierParty>${party('Cherestea Bârsa SRL', supplierId)}</a:AccountingSupplierParty>
  <a:AccountingCustomerParty>${party('Cumpărător SRL', buyerId)}</a:AccountingCustomerParty>
  ${more}
  <a:TaxTotal>
    <b:TaxAmount currencyID="${currency}">32.00</b:TaxAmount>
    ${subtotal('100.00', '21.00', '21.00')}${subtotal('100', '11', '11')}
  </a:TaxTotal>
  <a:LegalMonetaryTotal>
    <b:TaxExclusiveAmount>200.00</b:TaxExclusiveAmount>
    <b:TaxInclusiveAmount>232.00</b:TaxInclusiveAmount><b:PayableAmount>132.00</b:PayableAmount>
  </a:LegalMonetaryTotal>
  <a:${root}Line>
    <b:${quantity} unitCode="MTQ">2.000</b:${quantity}>
    <b:LineExtensionAmount>200.00</b:LineExtensionAmount>
    <a:Item><b:Name>Dulapi de frasin</b:Name></a:Item>
  </a:${root}Line>
</${root}>`;
}

export function zipOf(texts) {
  const files = Object.entries(texts).map(([name, text]) => [name, Buffer.from(text)]);
  return Buffer.from(zipSync(Object.fromEntries(files)));
}

export function agencyZip(xml) {
  return zipOf({ 'semnatura_41.xml': '<Signature/>', '41.xml': xml });
}

export function receive(actor, contents = supplierXml()) {
  const file = sent(Buffer.from(contents), 'factura');
  return actor.call('efactura', 'receive', { file });
}
