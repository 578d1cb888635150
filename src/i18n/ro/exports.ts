import type { ExportsError } from '../../domain/exports/errors';

export const exports = {
  title: 'Export',
  about: 'Jurnalele lunii și fișiere SAGA',
  share: 'Distribuie sau salvează',
  month: {
    title: 'Luna, pentru contabil',
    contents:
      'O arhivă ZIP cu jurnalele de vânzări și de cumpărări (Excel), fișierele e-Factura și fișierele de import pentru SAGA.',
    prepare: 'Pregătește luna',
    sales: 'Vânzări fără TVA',
    salesVat: 'TVA colectată',
    purchases: 'Cumpărări fără TVA',
    purchasesVat: 'TVA la cumpărări',
    byHand_one: 'Un document se introduce manual în SAGA. Este marcat în jurnal, la Observații.',
    byHand_few:
      '{{count}} documente se introduc manual în SAGA. Sunt marcate în jurnale, la Observații.',
    byHand_other:
      '{{count}} de documente se introduc manual în SAGA. Sunt marcate în jurnale, la Observații.',
  },
  all: {
    title: 'Toate datele firmei',
    contents:
      'Toate înregistrările (JSON) și toate fișierele păstrate, în una sau mai multe arhive ZIP. Conțin salarii și CNP-uri, așa că ține-le într-un loc sigur.',
    prepare: 'Pregătește toate datele',
    resume: 'Continuă cu partea {{number}}',
    working: 'Se pregătește partea {{number}}. Rămâi pe acest ecran.',
    part: 'Partea {{number}}',
    done: 'Exportul este complet. Salvează fiecare parte înainte să închizi ecranul.',
  },
};

export const exportsErrors: Record<ExportsError, string> = {
  emptyMonth: 'În această lună nu sunt vânzări, cumpărări, încasări sau plăți.',
  monthTooLarge:
    'Exportul unei luni cuprinde cel mult {{max}} de documente de un fel și {{megabytes}} MB. Exportă toate datele firmei.',
};
