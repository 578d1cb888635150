import type { ReportsError } from '../../domain/reports/errors';

export const reports = {
  title: 'Rapoarte',
  about: 'Grafice, comparații și export PDF',
  figures: {
    profit: 'Profit',
    income: 'Venituri',
    expenses: 'Cheltuieli',
    receivables: 'Creanțe',
    funds: 'Disponibil',
    cash: 'Casă',
    bank: 'Bancă',
    vat: 'TVA de recuperat',
    vatOwed: 'TVA de plată',
    stock: 'Stoc de mărfuri',
  },
  attention: 'Necesită atenție',
  belowZero: {
    cash: 'Soldul casei este negativ',
    stock: 'Stocul este negativ',
    hint: 'Lipsește o intrare sau soldul inițial.',
  },
  firstSteps: {
    title: 'Primii pași',
    invoice: 'Emite prima factură',
    invoiceHint: 'Veniturile și creanțele apar aici imediat.',
    opening: 'Trece soldurile inițiale',
    openingHint: 'Banii din bancă și din casă, marfa din stoc.',
  },
  period: 'Perioadă',
  periods: { month: 'Lună', quarter: 'Trimestru', year: 'An' },
  running: 'în curs',
  balanceOn: 'sold la {{date}}',
  against: 'față de {{period}}: {{amount}}',
  unchanged: 'Neschimbat',
  entries: 'Înregistrări',
  noEntries: 'Nicio înregistrare în această perioadă.',
  reversal: 'Anulare',
  sources: {
    invoice: 'Factură',
    storno: 'Factură storno',
    receipt: 'Încasare',
    refund: 'Restituire către client',
    purchase: 'Achiziție',
    purchasePayment: 'Plată furnizor',
    payroll: 'Stat de plată',
  },
  customise: 'Personalizează',
  metrics: 'Indicatori',
  compare: 'Compară cu perioada anterioară',
  exportPdf: 'Exportă PDF',
  paper: {
    title: 'Raport financiar {{period}}',
    metric: 'Indicator',
    change: 'Diferență',
    note: 'Întocmit la {{date}}. Profitul, veniturile și cheltuielile sunt totaluri ale perioadei; celelalte sunt solduri la sfârșitul ei.',
  },
  audit: { saveLayout: 'A personalizat raportul' },
};

export const reportsErrors: Record<ReportsError, string> = {
  noMetric: 'Alege cel puțin un indicator.',
};
