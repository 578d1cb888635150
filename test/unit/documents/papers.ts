import { suggest } from '../../../src/domain/documents/suggestion/suggest';

export const COMPANY = { name: 'Atelier Verde SRL', fiscalCode: '18547290' };

export const suggestFor = (lines, source = 'figures') =>
  suggest([{ text: lines.join('\n'), source }], COMPANY);

export const invoice = ({
  head = ['FACTURA', 'Seria MOL nr. 204 din 03.11.2026'],
  supplier = ['Furnizor: Molidul Alb SRL', 'CIF: RO31415920'],
  buyer = ['Client: Atelier Verde SRL', 'CIF: RO18547290'],
  totals = ['Total fara TVA 1.000,00', 'TVA 21% 210,00', 'Total de plata 1.210,00'],
} = {}) => [...head, ...supplier, ...buyer, 'Grinzi rindeluite 4 250,00 1.000,00', ...totals];

export const tillReceipt = ({
  supplier = ['S.C. MOLIDUL ALB S.R.L.', 'CIF: RO31415920'],
  totals = ['TOTAL 60,50', 'TOTAL TVA 10,50', 'NUMERAR 100,00', 'REST 39,50'],
  foot = ['BF: 0031 DATA: 03/11/2026 ORA: 09:15'],
} = {}) => [
  ...supplier,
  '2,000 BUC X 30,25',
  'CLEI TAMPLARIE 60,50 A',
  ...totals,
  ...foot,
  'BON FISCAL',
];
