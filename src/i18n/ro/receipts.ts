import type { ReceiptsError } from '../../domain/receipts/errors';

export const receipts = {
  methods: {
    bank: 'Prin bancă',
    cash: 'Numerar',
  },
  method: 'Modul de plată',
  amount: 'Sumă',
  date: 'Data',
  kinds: {
    refund: 'Restituire',
    reversal: 'Corecție',
  },
  reversed: 'Anulată',
  cashReceipt: 'Chitanța {{number}}',
  showCashReceipt: 'Vezi chitanța',
  payment: {
    title: 'Încasare pentru {{number}}',
    save: 'Înregistrează încasarea',
    saved: 'Încasarea a fost înregistrată.',
    reverse: 'Anulează încasarea',
  },
  refund: {
    title: 'Restituire pentru {{number}}',
    save: 'Înregistrează restituirea',
    saved: 'Restituirea a fost înregistrată.',
    reverse: 'Anulează restituirea',
  },
  reverseQuestion: 'Anulezi suma de {{amount}}?',
  reverseEffect: 'Rămâne în istoric, urmată de o corecție cu suma opusă.',
  ceiling: {
    title: 'Peste plafonul legal de numerar',
    day: 'Cu acest client ajungi la {{total}} în numerar într-o zi, iar Legea 70/2015 permite {{ceiling}}. Diferența se plătește prin bancă.',
    invoice:
      'Pe această factură ajungi la {{total}} în numerar, iar Legea 70/2015 permite {{ceiling}}, chiar și în tranșe. Diferența se plătește prin bancă.',
  },
  empty: 'Nicio încasare',
  emptyHint: 'Când primești bani, deschide factura și apasă „Încasează”.',
  thisMonth: 'Luna aceasta',
  overdue: 'Restant',
  report: {
    title: 'Raport de încasări',
    hint: 'Pe perioade și restanțe după vechime',
    toCollect: 'Rămas de încasat',
    showOverdue: 'Vezi restantele',
    ages: {
      notDue: 'În termen',
      upTo30: '1–30 de zile',
      upTo60: '31–60 de zile',
      upTo90: '61–90 de zile',
      over90: 'Peste 90 de zile',
    },
    invoices_one: 'o factură',
    invoices_few: '{{count}} facturi',
    invoices_other: '{{count}} de facturi',
  },
  audit: {
    record: 'A înregistrat o încasare',
    refund: 'A restituit bani clientului',
    reverse: 'A anulat o încasare sau o restituire',
  },
};

export const receiptsErrors: Record<ReceiptsError, string> = {
  beforeInvoice: 'Factura a fost emisă pe {{date}}. Alege acea dată sau una ulterioară.',
  beforeStorno: 'Factura a fost stornată pe {{date}}. Alege acea dată sau una ulterioară.',
  nothingOpen: 'Pentru {{number}} nu mai este nimic de încasat.',
  notReversible: 'Operațiunea a fost deja anulată sau încă se înregistrează.',
  overpayment: 'Suma depășește restul de încasat, de {{max}}.',
  refundTooLarge: 'Suma depășește ce ai de restituit: {{max}}.',
};
