import Big from 'big.js';
import type { Invoice } from '../../../../src/domain/invoices/invoice';
import type { InvoiceLine } from '../../../../src/domain/invoices/lines';
import { type VatGroup, vatGroupsOf } from '../../../../src/domain/invoices/totals';
import { type Bani, baniToLei, LEI, leiToBani } from '../../../../src/domain/money/bani';
import { writeXml, type XmlTree } from '../../files/writeXml';
import { namespaceOf } from './namespaces';
import { buyerOf, sellerOf } from './writeParties';

const CIUS_RO = 'urn:cen.eu:en16931:2017#compliant#urn:efactura.mfinante.ro:CIUS-RO:1.0.1';
const NAMESPACES = {
  xmlns: namespaceOf('Invoice'),
  'xmlns:cac': namespaceOf('CommonAggregateComponents'),
  'xmlns:cbc': namespaceOf('CommonBasicComponents'),
};

/** From the UN/EDIFACT lists 1001, 4461 and 5189. */
const CODES = { commercialInvoice: 380, bankTransfer: 42, discount: 95 };

const MAX_ITEM_NAME_LENGTH = 100;

interface Category {
  id: 'S' | 'E' | 'AE' | 'O';
  percent: number | null;
  reasonCode?: string;
  reason?: string;
}

function money(amount: Bani): XmlTree {
  return { '@currencyID': LEI, '#': baniToLei(amount) };
}

function categoryOf({ vatRate, zeroVatReason }: VatGroup, invoice: Invoice): Category {
  if (!invoice.seller.vatPayer) {
    return { id: 'O', percent: null, reasonCode: 'VATEX-EU-O' };
  }
  if (zeroVatReason === 'reverse_charge') {
    return { id: 'AE', percent: 0, reasonCode: 'VATEX-EU-AE', reason: 'Taxare inversă' };
  }
  return zeroVatReason === 'exempt'
    ? { id: 'E', percent: 0, reason: invoice.exemptionGround }
    : { id: 'S', percent: vatRate };
}

function categoryTree({ id, percent, reasonCode, reason }: Category): XmlTree {
  return {
    'cbc:ID': id,
    'cbc:Percent': percent,
    'cbc:TaxExemptionReasonCode': reasonCode,
    'cbc:TaxExemptionReason': reason,
    'cac:TaxScheme': { 'cbc:ID': 'VAT' },
  };
}

/** Worked out backwards from the stored net, so that the line adds up to the ban. */
function discountOf({ qty, unitPrice, discountPercent, net }: InvoiceLine): XmlTree {
  const undiscounted = leiToBani(new Big(qty).times(unitPrice));
  return {
    'cbc:ChargeIndicator': 'false',
    'cbc:AllowanceChargeReasonCode': CODES.discount,
    'cbc:AllowanceChargeReason': 'Reducere',
    'cbc:MultiplierFactorNumeric': discountPercent,
    'cbc:Amount': money(undiscounted - net),
    'cbc:BaseAmount': money(undiscounted),
  };
}

function lineOf(line: InvoiceLine, position: number, invoice: Invoice): XmlTree {
  const { id, percent } = categoryOf(line, invoice);
  const name = Array.from(line.description).slice(0, MAX_ITEM_NAME_LENGTH).join('');
  return {
    'cbc:ID': position,
    'cbc:InvoicedQuantity': { '@unitCode': line.unit, '#': line.qty },
    'cbc:LineExtensionAmount': money(line.net),
    'cac:AllowanceCharge': Number(line.discountPercent) > 0 && discountOf(line),
    'cac:Item': {
      'cbc:Description': name !== line.description && line.description,
      'cbc:Name': name,
      'cac:ClassifiedTaxCategory': categoryTree({ id, percent }),
    },
    'cac:Price': { 'cbc:PriceAmount': { '@currencyID': LEI, '#': line.unitPrice } },
  };
}

function headOf(invoice: Invoice): XmlTree {
  const { seller, stornoOf, supplyDate } = invoice;
  return {
    'cbc:CustomizationID': CIUS_RO,
    'cbc:ID': invoice.fullNumber,
    'cbc:IssueDate': invoice.issueDate,
    'cbc:DueDate': invoice.dueDate,
    'cbc:InvoiceTypeCode': CODES.commercialInvoice,
    'cbc:Note': invoice.notes,
    'cbc:DocumentCurrencyCode': LEI,
    'cac:BillingReference': stornoOf && {
      'cac:InvoiceDocumentReference': {
        'cbc:ID': stornoOf.fullNumber,
        'cbc:IssueDate': stornoOf.issueDate,
      },
    },
    'cac:AccountingSupplierParty': { 'cac:Party': sellerOf(seller) },
    'cac:AccountingCustomerParty': { 'cac:Party': buyerOf(invoice) },
    'cac:Delivery': supplyDate && { 'cbc:ActualDeliveryDate': supplyDate },
    'cac:PaymentMeans': (stornoOf ? [] : seller.bankAccounts).map(({ iban }) => ({
      'cbc:PaymentMeansCode': CODES.bankTransfer,
      'cac:PayeeFinancialAccount': { 'cbc:ID': iban },
    })),
  };
}

function totalsOf(invoice: Invoice): XmlTree {
  return {
    'cac:TaxTotal': {
      'cbc:TaxAmount': money(invoice.vatTotal),
      'cac:TaxSubtotal': vatGroupsOf(invoice.lines).map(group => ({
        'cbc:TaxableAmount': money(group.net),
        'cbc:TaxAmount': money(group.vat),
        'cac:TaxCategory': categoryTree(categoryOf(group, invoice)),
      })),
    },
    'cac:LegalMonetaryTotal': {
      'cbc:LineExtensionAmount': money(invoice.netTotal),
      'cbc:TaxExclusiveAmount': money(invoice.netTotal),
      'cbc:TaxInclusiveAmount': money(invoice.grossTotal),
      'cbc:PayableAmount': money(invoice.grossTotal),
    },
  };
}

/** UBL 2.1 as CIUS-RO narrows it. A storno is an invoice with negative quantities. */
export function writeInvoice(invoice: Invoice): { name: string; bytes: Buffer } {
  const lines = invoice.lines.map((line, index) => lineOf(line, index + 1, invoice));
  const tree = { ...headOf(invoice), ...totalsOf(invoice), 'cac:InvoiceLine': lines };
  return {
    name: `${invoice.fullNumber.replace(' ', '-')}.xml`,
    bytes: writeXml('Invoice', tree, NAMESPACES),
  };
}
