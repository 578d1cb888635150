import { UNIT_SYMBOLS } from '../../domain/invoices/units';
import { invoicesForm } from './invoicesForm';
import { invoicesList } from './invoicesList';

export { invoicesErrors } from './invoicesErrors';

export const invoices = {
"parts": {
    "customers": "Clienți",
    "invoices": "Facturi",
    "receipts": "Încasări"
  },
  "kinds": {
    "fiscal": "Factură fiscală",
    "proforma": "Proformă",
    "storno": "Factură storno",
    "opening": "Factură veche"
  },
  "status": {
    "draft": "Ciornă",
    "issued": "Emisă",
    "open": "Neîncasată",
    "overdue": "Restantă",
    "partially_paid": "Încasată parțial",
    "paid": "Încasată",
    "credited": "Stornată",
    "converted": "Facturată",
    "cancelled": "Anulată",
    "proforma": "Proformă",
    "storno": "Storno"
  },
  "type": "Tipul documentului",
  "series": "Serie",
  "issueDate": "Data emiterii",
  "dueDate": "Scadență",
  "supplyDate": "Data livrării",
  "sentOn": "Trimisă pe",
  "verifiedOn": "Verificată pe",
  "lines": "Produse și servicii",
  "withoutVat": "valori fără TVA",
  "discountOf": "reducere {{percent}}%",
  "vatAt": "TVA {{rate}}%",
  "zeroVat": {
    "exempt": "scutit de TVA",
    "reverse_charge": "taxare inversă"
  },
  "exemptionGround": "Temeiul scutirii de TVA",
  "notes": "Mențiuni",
  "netTotal": "Total fără TVA",
  "vatTotal": "Total TVA",
  "grossTotal": "Total de plată",
  "paid": "Încasat",
  "credited": "Stornat",
  "balance": "Rest de încasat",
  "refundDue": "De restituit clientului",
  "issued": "Ai emis {{number}}.",
  "pdf": "PDF",
  "duplicate": "Duplică",
  "duplicateHint": "Un document nou, cu același client și aceleași linii",
  "steps": {
    "convert": "Emite factura",
    "payment": "Încasează",
    "refund": "Restituie banii"
  },
  "links": {
    "proforma": "Proforma din care provine",
    "invoice": "Factura emisă din această proformă",
    "original": "Stornează factura {{number}}",
    "storno": "Storno {{number}}"
  },
  "convert": {
    "title": "Factură pentru {{number}}",
    "isPaid": "Am primit deja banii"
  },
  "markSent": {
    "label": "Marchează ca trimisă",
    "question": "Ai trimis {{number}} clientului?",
    "effect": "O factură fiscală trimisă se mai poate corecta doar prin stornare."
  },
  "cancel": {
    "label": "Anulează documentul",
    "question": "Anulezi {{number}}?",
    "effect": "Rămâne în listă, cu numărul său, dar nu mai intră în niciun total. Anularea este definitivă."
  },
  "storno": {
    "label": "Stornează",
    "hint": "Corectează toată factura sau o parte din ea",
    "title": "Stornare {{number}}",
    "intro": "Factura storno poartă data de azi și scade mai întâi din restul de încasat. Ce a fost plătit în plus rămâne de restituit clientului.",
    "lines": "Ce stornezi",
    "clear": "Golește cantitățile",
    "reason": "Motivul (opțional)",
    "total": "Total stornat",
    "issue": "Emite factura storno",
    "question": "Emiți factura storno?"
  },
  "opening": {
    "add": "Adaugă o factură veche, neîncasată",
    "intro": "Pentru o factură emisă înainte să folosești Răboj. Intră la creanțe și se încasează ca oricare alta, dar nu se adaugă la venituri sau la TVA.",
    "number": "Număr",
    "amountHint": "Cu TVA, după ce scazi ce ai încasat deja.",
    "added": "Ai adăugat {{number}}."
  },
  "verify": {
    "label": "Verifică",
    "hint": "Clientul, totalurile și numărul",
    "passed": "Nu am găsit greșeli",
    "flagged": "Am găsit probleme",
    "checks": {
      "customer": "Clientul",
      "totals": "Totalurile",
      "number": "Numărul"
    },
    "findings": {
      "active": "Codul fiscal este valid, iar firma este activă în registru.",
      "inactive": "Firma figurează în registru ca inactivă.",
      "unknown": "Codul fiscal este valid, dar starea firmei nu a putut fi verificată: lipsește din datele noastre.",
      "private": "Persoană fizică, fără cod fiscal de verificat.",
      "invalidCode": "Codul fiscal are cifra de control greșită.",
      "right": "Se potrivesc cu liniile facturii.",
      "wrong": "Diferă de cele recalculate din linii.",
      "unique": "Nu mai apare pe alt document.",
      "duplicate": "Apare și pe alt document."
    }
  },
  "attention": {
    "overdue_one": "Factură restantă de o zi",
    "overdue_few": "Factură restantă de {{count}} zile",
    "overdue_other": "Factură restantă de {{count}} de zile",
    "manyOverdue_one": "O factură restantă",
    "manyOverdue_few": "{{count}} facturi restante",
    "manyOverdue_other": "{{count}} de facturi restante",
    "toCollect": "{{amount}} de încasat",
    "proforma": "Emite factura pentru {{number}}",
    "manyProformas": "Mai multe proforme așteaptă factura"
  },
 units: UNIT_SYMBOLS,
 list: invoicesList,
 form: invoicesForm,
  audit: {
    addOpening: 'A adăugat o factură veche, neîncasată',
    cancel: 'A anulat factura',
    convert: 'A transformat o proformă în factură',
    issue: 'A emis factura',
    markSent: 'A marcat factura ca trimisă',
    storno: 'A emis factura storno',
    verify: 'A verificat factura',
  },
};
