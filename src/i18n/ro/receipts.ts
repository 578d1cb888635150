import type { ReceiptsError } from '../../domain/receipts/errors';

export const receipts = {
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
