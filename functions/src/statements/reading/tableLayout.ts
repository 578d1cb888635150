import type { Layout, Table, TableRow } from '../../files/table/readTable';

/** As BCR, BT, ING, Raiffeisen and Revolut head their columns, and the plain words for each. */
const headings = {
  date: [
    'Data înregistrare',
    'Data înregistrării',
    'Data finalizării tranzacției',
    'Data contabilă',
    'Data procesării',
    'Data',
    'Data tranzacție',
    'Data tranzacției',
    'Data operațiunii',
    'Data operațiune',
    'Data operației',
    'Date completed',
    'Completed date',
    'Booking date',
    'Date',
    'Transaction date',
    'Data valută',
    'Data valutei',
  ],
  startedOn: ['Date started', 'Started date'],
  debit: ['Debit', 'Sumă debit', 'Debit amount', 'Plăți', 'Ieșiri', 'Money out', 'Paid out'],
  credit: ['Credit', 'Sumă credit', 'Credit amount', 'Încasări', 'Intrări', 'Money in', 'Paid in'],
  amount: ['Sumă', 'Sumă tranzacție', 'Suma tranzacției', 'Valoare', 'Amount'],
  side: ['Debit/Credit', 'D/C', 'Sens'],
  fee: ['Fee', 'Fees', 'Comision', 'Comisioane'],
  amountWithFee: ['Total amount'],
  currency: ['Payment currency', 'Monedă', 'Valută', 'Currency'],
  balance: ['Sold contabil', 'Sold', 'Balanță', 'Sold după tranzacție', 'Balance'],
  opening: ['Sold contabil inițial'],
  state: ['State', 'Status', 'Stare'],
  account: ['Contul pentru care s-a generat extrasul', 'International account number'],
  details: [
    'Descriere',
    'Descrierea tranzacției',
    'Descriere tranzacție',
    'Detalii tranzacție',
    'Detalii',
    'Tranzacții finalizate',
    'Explicații',
    'Explicație',
    'Description',
    'Transaction details',
    'Details',
  ],
  kind: ['Tip tranzacție', 'Tip', 'Type'],
  reference: ['Referința tranzacției', 'Referința Oper. Document', 'Referință', 'Reference'],
  party: [
    'Nume/Denumire ordonator/beneficiar',
    'Denumire ordonator/beneficiar',
    'Nume ordonator/beneficiar',
    'Ordonator/Beneficiar',
    'Beneficiar/Ordonator',
    'Partener',
    'Nume partener',
    'Counterparty',
  ],
  payer: ['Ordonator', 'Plătitor', 'Ordonator final', 'Sender name', 'Payer'],
  payee: ['Beneficiar', 'Beneficiar final', 'Beneficiary name'],
  partyIban: [
    'Nr. cont în/din care se efectuează tranzacțiile',
    'Cont ordonator/beneficiar',
    'Cont partener',
    'IBAN partener',
    'Cont beneficiar',
    'Beneficiary IBAN',
  ],
  payerIban: ['Sender account', 'Cont ordonator'],
  payeeCode: ['Cod fiscal beneficiar'],
};

type BankColumn = keyof typeof headings;
export type BankTable = Table<BankColumn>;
export type BankLine = TableRow<BankColumn>;

export const BANK_LAYOUT: Layout<BankColumn> = {
  headings,
  needs: [['date'], ['debit', 'amount'], ['credit', 'amount']],
};
