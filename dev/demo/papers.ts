import type { Company } from '../../src/domain/companies/company';
import type { Day } from '../../src/domain/dates/days';
import { formatDay } from '../../src/domain/dates/format';
import { type Bani, formatAmount, shareOf } from '../../src/domain/money/bani';
import { inventedFiscalCode } from './invented';

export interface Supply {
  supplier: string;
  series: string;
  goods: string;
  net: Bani;
}

const VAT_PERCENT = 21;

const seatOf = ({ address }: Company): string => `${address.street}, ${address.city}`;

export function registrationCertificate(company: Company): string[] {
  return [
    'CERTIFICAT DE ÎNREGISTRARE',
    'Oficiul Național al Registrului Comerțului (exemplar demonstrativ)',
    '',
    `Firma: ${company.name}`,
    `Sediul social: ${seatOf(company)}`,
    `Cod unic de înregistrare: ${company.fiscalCode}`,
    `Nr. de ordine în registrul comerțului: ${company.regNumber}`,
  ];
}

export function lease(company: Company, day: Day): string[] {
  return [
    'CONTRACT DE ÎNCHIRIERE',
    `Nr. 14 din ${formatDay(day)}`,
    '',
    'Locator: Imobiliara Turnul Alb SRL',
    `Locatar: ${company.name}, cod fiscal ${company.fiscalCode}`,
    '',
    `Art. 1. Locatorul dă în folosință spațiul din ${seatOf(company)}.`,
    'Art. 2. Contractul se încheie pe trei ani și se prelungește prin act adițional.',
    'Art. 3. Chiria se plătește lunar, până în ziua a zecea, prin virament bancar.',
    'Art. 4. Locatarul suportă energia, apa și reparațiile curente.',
    'Art. 5. Garanția, egală cu o chirie, se restituie la predarea spațiului.',
    'Art. 6. Oricare parte poate denunța contractul cu un preaviz de 60 de zile.',
  ];
}

export function jobDescription(company: Company): string[] {
  return [
    'FIȘA POSTULUI',
    `Angajator: ${company.name}`,
    'Denumirea postului: tâmplar universal',
    '',
    'Atribuții și responsabilități:',
    '1. Debitează și rindeluiește lemnul după desenele de execuție.',
    '2. Asamblează, finisează și montează mobilierul la client.',
    '3. Întreține utilajele și poartă echipamentul de protecție.',
  ];
}

export function supplierInvoice(company: Company, day: Day, supply: Supply): string[] {
  const vat = shareOf(supply.net, VAT_PERCENT, 100);
  return [
    'FACTURĂ',
    `Seria ${supply.series} nr. 2041 din ${formatDay(day)}`,
    '',
    `Furnizor: ${supply.supplier}`,
    `CIF: RO${inventedFiscalCode(900)}`,
    '',
    `Client: ${company.name}`,
    `CIF: ${company.fiscalCode}`,
    '',
    `${supply.goods}   ${formatAmount(supply.net)}`,
    '',
    `Total fără TVA   ${formatAmount(supply.net)}`,
    `TVA ${VAT_PERCENT}%   ${formatAmount(vat)}`,
    `Total de plată   ${formatAmount(supply.net + vat)} lei`,
  ];
}

export function tillReceipt(day: Day): string[] {
  return [
    'FERONERIA BUCEGI SRL',
    `CIF: RO${inventedFiscalCode(901)}`,
    '4,000 BUC X 30,25',
    'CLEI TAMPLARIE D3        121,00 A',
    '2,000 BUC X 30,25',
    'SURUBURI 4X40              60,50 A',
    'TOTAL                               181,50',
    'TOTAL TVA 21%               31,50',
    'NUMERAR                        181,50',
    `BF: 0031 DATA: ${formatDay(day)}`,
    'BON FISCAL',
  ];
}
