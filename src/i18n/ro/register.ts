import type { RegisterError } from '../../domain/register/errors';

export const register = {
  title: 'Verificare firmă',
  open: 'Verifică o firmă',
  check: 'Verifică',
  checkThis: 'Verifică în registru',
  lookUp: 'Caută în registru',
  codeHint: 'Cu sau fără RO.',
  intro: 'Află cine este un client, un furnizor sau un partener înainte să lucrezi cu el.',
  unknown: 'Necunoscut',
  status: { active: 'Activă', inactive: 'Inactivă', unknown: 'Stare necunoscută' },
  remarks: {
    struckOff: 'Radiată',
    bankrupt: 'În faliment',
    liquidation: 'În lichidare',
    dissolution: 'În dizolvare',
    suspended: 'Activitate suspendată',
    insolvent: 'În insolvență',
  },
  provenance: 'Date din {{date}}. Sursa: {{source}}.',
  notFound: 'Firma nu a fost găsită',
  notFoundHint: 'Codul este valid, dar lipsește din datele noastre. Poți completa tu detaliile.',
  filled: 'Am completat din registru (date din {{date}}).',
  vatUnknown: 'Nu știm dacă este plătitoare de TVA: alege mai jos.',
  addressIncomplete: 'Registrul nu are adresa întreagă.',
  saveAsCustomer: 'Salvează la clienți',
  typeIn: 'Adaugă manual clientul',
  openCustomer: 'Deschide fișa clientului',
};

export const registerErrors: Record<RegisterError, string> = {
  unavailable: 'Registrul firmelor nu poate fi consultat acum. Încearcă din nou.',
};
