import type { StatementsError } from '../../domain/statements/errors';

export const statements = {
  title: 'Extrase de cont',
  about: 'Încasări și plăți, din fișierul băncii',
  one: 'Extras de cont',
  add: 'Importă un extras',
  emptyTitle: 'Niciun extras încă',
  empty:
    'Descarcă extrasul din aplicația băncii, ca CSV, XLSX, MT940 sau CAMT.053. Răboj îl potrivește cu facturile, iar tu doar confirmi.',
  nothingNew: 'Toate operațiunile din fișier erau deja importate.',
  toConfirm: '{{rows}} de confirmat',
  nothingWaits: 'Nimic de confirmat',
  waiting_one: 'O operațiune bancară de confirmat',
  waiting_few: '{{count}} operațiuni bancare de confirmat',
  waiting_other: '{{count}} de operațiuni bancare de confirmat',
  bookSure_one: 'Confirmă potrivirea sigură',
  bookSure_few: 'Confirmă {{count}} potriviri sigure',
  bookSure_other: 'Confirmă {{count}} de potriviri sigure',
  booking: 'Se înregistrează: {{done}} din {{total}}',
  booked_one: 'O operațiune a fost confirmată.',
  booked_few: '{{count}} operațiuni au fost confirmate.',
  booked_other: '{{count}} de operațiuni au fost confirmate.',
  strangeAccount: 'Contul {{iban}} nu apare în datele firmei. Verifică dacă extrasul este al ei.',
  repeated_one: 'O operațiune din fișier este deja într-un alt extras și a rămas acolo.',
  repeated_few: '{{count}} operațiuni din fișier sunt deja în alte extrase și au rămas acolo.',
  repeated_other: '{{count}} de operațiuni din fișier sunt deja în alte extrase și au rămas acolo.',
  foreign_one: 'O operațiune este în valută și nu se înregistrează: evidența se ține în lei.',
  foreign_few:
    '{{count}} operațiuni sunt în valută și nu se înregistrează: evidența se ține în lei.',
  foreign_other:
    '{{count}} de operațiuni sunt în valută și nu se înregistrează: evidența se ține în lei.',
  locked_one:
    'O operațiune cade în perioada blocată până la {{date}}. Contabilul o poate debloca din Setări.',
  locked_few:
    '{{count}} operațiuni cad în perioada blocată până la {{date}}. Contabilul o poate debloca din Setări.',
  locked_other:
    '{{count}} de operațiuni cad în perioada blocată până la {{date}}. Contabilul o poate debloca din Setări.',
  balance: {
    on: 'Sold la {{date}}',
    bank: 'În extras',
    ours: 'În evidență',
    unstated: 'Fără sold în lei',
    difference: 'Diferență',
    agrees: 'Corespunde',
    waiting: 'Evidența nu cuprinde încă operațiunile neconfirmate.',
    otherAccounts:
      'Evidența adună toate conturile bancare ale firmei, iar extrasul nu le cuprinde pe toate.',
    unexplained: 'Verifică soldul inițial, extrasele anterioare și operațiunile lăsate deoparte.',
  },
  filters: {
    sure: 'Sigure',
    unsure: 'De verificat',
    locked: 'Blocate',
    foreign: 'În valută',
    done: 'Confirmate',
  },
  states: {
    sure: 'Potrivire sigură',
    unsure: 'De verificat',
    locked: 'Perioadă blocată',
    foreign: 'În valută',
    done: 'Confirmată',
  },
  kinds: {
    invoices: { name: 'Încasare', hint: 'Plata unui client, pentru una sau mai multe facturi.' },
    purchases: { name: 'Achiziție', hint: 'O plată către un furnizor sau bani restituiți de el.' },
    recorded: {
      name: 'Deja în evidență',
      hint: 'Suma a fost trecută mai înainte, deci nu se înregistrează din nou.',
    },
    transfer: {
      name: 'Transfer între conturi',
      hint: 'Bani mutați între conturile în lei ale firmei. Evidența nu se schimbă.',
    },
    leftOut: {
      name: 'Lăsată deoparte',
      hint: 'Nu se înregistrează nimic. Pentru ce ai trecut deja în alt fel.',
    },
  },
  row: {
    title: 'Operațiune bancară',
    kind: 'Ce reprezintă',
    noProposal: 'Nu am găsit nicio potrivire.',
    possibleRepeat: 'posibilă dublură',
    mayRepeat:
      'Un alt extras are aceeași sumă în aceleași zile. Dacă este aceeași operațiune, alege „Lăsată deoparte”.',
    locked: 'Evidența este blocată la această dată. Contabilul o poate debloca din Setări.',
    leftToShare: 'De repartizat: {{amount}}',
    surplus: 'Restul de {{amount}} este plătit în plus',
    withSurplus: 'cu o sumă în plus',
    search: 'Caută după număr sau nume',
    noPapers: 'Nu am găsit alte facturi neachitate.',
    reopen: 'Redeschide operațiunea',
    reopenHint: 'Ai greșit? Deschide înregistrarea și anuleaz-o, apoi redeschide operațiunea.',
  },
  remove: {
    label: 'Șterge extrasul',
    question: 'Ștergi extrasul?',
    hint: 'Evidența nu se schimbă, iar fișierul poate fi importat din nou.',
  },
  audit: {
    add: 'A importat un extras de cont',
    bookSure: 'A confirmat potrivirile sigure din extras',
    bookRow: 'A confirmat o operațiune din extras',
    reopenRow: 'A redeschis o operațiune din extras',
    remove: 'A șters un extras de cont',
  },
};

export const statementsErrors: Record<StatementsError, string> = {
  alreadyDone: 'Operațiunea a fost deja confirmată.',
  badEntry:
    'Extrasul conține o dată sau o sumă care nu poate fi citită: „{{value}}”. Descarcă-l din nou.',
  cutShort:
    'Extrasul MT940 este incomplet: îi lipsește soldul inițial sau cel final. Descarcă-l din nou.',
  doesNotFit: 'Alegerea nu corespunde cu suma sau cu sensul operațiunii.',
  entryTaken: 'Înregistrarea este deja legată de altă operațiune bancară.',
  feeUnclear:
    'Nu reiese dacă debitul de pe rândul {{line}} include comisionul. Exportă extrasul cu coloana de sold sau ca MT940.',
  foreignCurrency:
    'Operațiunea este în {{currency}} și nu se înregistrează: evidența se ține în lei.',
  hasDoneRows: 'Un extras cu operațiuni confirmate nu poate fi șters.',
  noAmount: 'Operațiunea de pe rândul {{line}} nu are sumă.',
  noRows: 'Extrasul nu conține nicio operațiune.',
  notAStatement: 'Fișierul XML nu este un extras CAMT.053.',
  proposalsChanged:
    'Evidența s-a schimbat între timp, iar propunerile au fost refăcute. Verifică-le și confirmă din nou.',
  secondAccount:
    'Pe rândul {{line}} începe extrasul altui cont. Descarcă un fișier pentru fiecare cont.',
  sheetsOverlap:
    'Aceeași operațiune apare pe două foi ale fișierului. Șterge foaia care este o copie.',
  tooManyRows: 'Extrasul are peste {{max}} de operațiuni. Descarcă-l pe perioade mai scurte.',
  unknownCurrency:
    'Valoarea „{{value}}” de pe rândul {{line}} nu este un cod de monedă, cum este RON.',
};
