import type { InvoicesError } from '../../domain/invoices/errors';

export const invoicesErrors: Record<InvoicesError, string> = {
  alreadySent: 'O factură trimisă nu se mai anulează; se corectează prin stornare.',
  cancelled: 'Documentul a fost anulat.',
  cancelLocked: 'Factura este dintr-o perioadă blocată; se corectează prin stornare.',
  converted: 'Pentru această proformă s-a emis deja factura.',
  draftIssued: 'Această ciornă a fost deja emisă, cu numărul {{number}}.',
  dueBeforeIssue: 'Scadența nu poate fi înaintea emiterii.',
  duplicateNumber: 'Există deja o factură cu numărul {{number}}.',
  emptyStorno: 'Alege cel puțin o cantitate de stornat.',
  hasReceipts: 'O factură cu încasări sau stornări nu se mai anulează.',
  incompleteAddress:
    'Adresa pentru {{name}} este incompletă. Pe factură trebuie să apară strada, localitatea (în București, sectorul) și județul.',
  noExemptionGround: 'Scrie articolul de lege care dă scutirea.',
  noLines: 'Adaugă cel puțin un produs sau serviciu.',
  notCreditable: 'Din acest document nu mai este nimic de stornat.',
  notProforma: 'Doar o proformă neanulată poate deveni factură.',
  noZeroVatReason: 'Alege de ce nu se aplică TVA.',
  numberAhead:
    'Seria {{series}} continuă în aplicație de la numărul {{next}}, deci numărul s-ar repeta. Schimbă mai întâi numărul de început, din setările firmei.',
  reverseChargeBuyer:
    'Taxarea inversă se aplică doar între plătitori de TVA, iar {{name}} nu figurează ca plătitor.',
  reversedRange: 'Sfârșitul intervalului este înaintea începutului.',
  stornoTooLarge: 'Poți storna cel mult {{max}}.',
  suppliedAfterIssue: 'Data livrării nu poate fi după emitere.',
  totalTooLarge: 'Totalul unei facturi trebuie să fie sub 10 miliarde de lei.',
  zeroQuantity: 'Cantitatea trebuie să fie peste zero.',
  zeroTotal: 'Totalul facturii este zero. Verifică prețurile și reducerile.',
};
