import { createI18n } from '../../../src/i18n/createI18n';
import { MAX_REMINDED, reminderText } from '../../../src/screens/Customers/reminderText';

const LATE = {
  fullNumber: 'GOR 0001',
  issueDate: '2027-01-04',
  dueDate: '2027-01-19',
  balance: 13_800,
  isOpen: true,
};
const DUE_TODAY = {
  fullNumber: 'GOR 0002',
  issueDate: '2027-01-05',
  dueDate: '2027-01-20',
  balance: 100_000,
  isOpen: true,
};

function reminderOf(invoices) {
  const bankAccounts = [{ iban: 'RO49AAAA1B31007593840000', bank: 'Banca' }];
  const company = { name: 'Gorun SRL', bankAccounts };
  return reminderText(createI18n('ro').t, {
    company,
    customerName: 'Tâmpa SRL',
    invoices,
    today: '2027-01-20',
  });
}

test('a reminder lists the oldest invoice first, marks the overdue, and says where to pay', () => {
  expect(reminderOf([DUE_TODAY, LATE])).toContain(
    `• factura GOR 0001 din 04.01.2027: 138,00\u00a0lei, restantă (scadența: 19.01.2027)
• factura GOR 0002 din 05.01.2027: 1.000,00\u00a0lei, scadentă la 20.01.2027

Total de plată: 1.138,00\u00a0lei

Plata se poate face în contul:
RO49 AAAA 1B31 0075 9384 0000 · Banca`,
  );
});

test('a reminder says so when it cannot list every invoice', () => {
  expect(reminderOf(Array(MAX_REMINDED + 1).fill(LATE))).toContain('facturi mai vechi');
});
