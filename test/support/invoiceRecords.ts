import { inventedFiscalCode } from '../../dev/demo/invented';
import { compose, numbered } from '../../src/domain/invoices/compose';
import { draftOf } from '../../src/domain/invoices/draft';
import { duplicateOf } from '../../src/domain/invoices/typedInvoice';

// Records made in memory, for tests that need no emulator.

/** 2 × 100.00 at 19% */
export function aLine(details = {}) {
  return {
    description: 'Scaun din stejar',
    qty: '2',
    unit: 'H87',
    unitPrice: '100',
    discountPercent: '0',
    vatRate: 19,
    zeroVatReason: null,
    ...details,
  };
}

const SELLER = {
  name: 'Gorun Mobilă SRL',
  fiscalCode: inventedFiscalCode(100),
  regNumber: 'J08/100/2020',
  address: { street: 'Str. Morii nr. 1', city: 'Brașov', county: 'BV' },
  vatPayer: true,
  shareCapital: 20_000,
  bankAccounts: [{ iban: 'RO49AAAA1B31007593840000', bank: 'Banca de Probă' }],
};

const BUYER = {
  name: 'Cafeneaua Tâmpa SRL',
  fiscalCode: inventedFiscalCode(200),
  regNumber: 'J02/200/2021',
  address: { street: 'Str. Unirii nr. 2', city: 'Arad', county: 'AR' },
  vatPayer: true,
};

/** GOR 0148 of 238.00, issued on 12 January 2027. */
export function anInvoiceRecord({ seller = {}, buyer = {}, ...details } = {}) {
  const content = {
    type: 'fiscal',
    customerId: 'customer',
    series: 'GOR',
    issueDate: '2027-01-12',
    dueDate: '2027-01-27',
    supplyDate: null,
    lines: [aLine()],
    exemptionGround: '',
    notes: '',
    ...details,
  };
  const unnumbered = compose(content, { ...SELLER, ...seller }, { ...BUYER, ...buyer });
  return numbered(unnumbered, { number: 148, issuedBy: 'owner', issuedAt: 0 });
}

/** The same sale as a draft, saved on 12 January 2027. */
export function aDraftRecord({ id = 'draft', ownerId = 'owner', ...details } = {}) {
  const typed = { ...duplicateOf(anInvoiceRecord(), '2027-01-12'), ...details };
  return draftOf(typed, true, { id, ownerId, savedAt: Date.parse('2027-01-12T10:00Z') });
}
