import type { EfacturaError } from '../../domain/efactura/errors';

export const efactura = {
  title: 'e-Factura',
  about: 'Facturi de transmis și facturi primite',
  views: { toSubmit: 'De transmis', received: 'Primite' },
  deadline: {
    left_one: 'Încă o zi lucrătoare',
    left_few: 'Încă {{count}} zile lucrătoare',
    left_other: 'Încă {{count}} de zile lucrătoare',
    today: 'Azi e ultima zi',
    passed: 'Termen depășit',
  },
  attention: {
    count_one: 'O factură de transmis în e-Factura',
    count_few: '{{count}} facturi de transmis în e-Factura',
    count_other: '{{count}} de facturi de transmis în e-Factura',
    atLeast: 'Cel puțin {{counted}}',
  },
  out: {
    how: 'Deschide factura, salvează XML-ul și încarcă-l în Spațiul Privat Virtual (SPV), în 5 zile lucrătoare de la emitere.',
    none: 'Toate facturile sunt transmise.',
    waiting: 'De transmis în e-Factura',
    submitted: 'Transmisă în e-Factura',
    markedOn: 'Marcată pe {{date}}',
    share: 'Distribuie XML-ul',
    shareHint: 'Pentru încărcare în SPV',
    mark_one: 'Marchează ca transmisă',
    mark_few: 'Marchează {{count}} ca transmise',
    mark_other: 'Marchează {{count}} ca transmise',
    question_one: 'Ai încărcat factura în SPV?',
    question_few: 'Ai încărcat cele {{count}} facturi în SPV?',
    question_other: 'Ai încărcat cele {{count}} de facturi în SPV?',
    effect: 'O factură transmisă nu se mai anulează, ci se corectează prin storno.',
    yes: 'Da, marchează',
    unmark: 'Marchează ca netransmisă',
    unmarkHint: 'Dacă ANAF a respins-o sau ai marcat-o din greșeală',
  },
  in: {
    import: 'Importă XML sau ZIP',
    emptyTitle: 'Nicio e-Factură primită',
    empty:
      'Descarcă facturile furnizorilor din SPV și alege aici fișierele XML sau ZIP, oricâte deodată, de cel mult {{megabytes}} MB fiecare.',
    results: 'Import e-Factura',
    progress: 'Se citesc fișierele: {{done}} din {{total}}',
    outcomes: {
      added: 'Adăugată. Deschide-o ca să confirmi achiziția.',
      duplicate: 'Duplicat: a mai fost importată.',
      booked: 'Achiziția era deja înregistrată. Am păstrat fișierul.',
    },
  },
  view: {
    invoice: 'Factura {{number}}',
    creditNote: 'Storno {{number}}',
    supplier: 'Furnizor',
    buyer: 'Cumpărător',
    date: 'Data emiterii',
    dueDate: 'Scadența',
    net: 'Total fără TVA',
    vat: 'TVA {{percent}}%',
    vatInLei: 'TVA în lei',
    payable: 'Rămas de plată',
    adjustment: 'Reducere sau cost pe întreaga factură',
    notes: 'Mențiuni',
  },
  rate: {
    title: 'Curs valutar',
    why: 'Factura este în {{currency}}, iar evidența se ține în lei. Scrie cursul BNR valabil pe {{date}}.',
    label: 'Cursul pentru 1 {{currency}}',
    total: 'Total în valută',
    inLei: 'Total în lei',
  },
  audit: {
    markSubmitted: 'A marcat transmiterea în e-Factura',
    unmarkSubmitted: 'A marcat ca netransmisă factura',
    receive: 'A importat o e-Factură',
  },
};

export const efacturaErrors: Record<EfacturaError, string> = {
  notAnInvoice:
    'Fișierul nu conține o e-Factură în format UBL. Alege XML-ul facturii sau arhiva ZIP descărcată din SPV.',
  notForEfactura:
    '{{number}} nu se transmite în e-Factura: este anulată, proformă ori sold inițial.',
  otherBuyer: 'Factura este adresată altei firme: {{buyer}}.',
  ownInvoice: 'Factura este emisă de firma ta către {{buyer}}, deci nu este o achiziție.',
  rejection: 'Acesta este un mesaj de respingere de la ANAF, nu o factură. {{reason}}',
  severalInvoices: 'Arhiva conține mai multe facturi. Dezarhiveaz-o și alege toate fișierele.',
  unreadableField:
    'Câmpul {{field}} lipsește ori nu poate fi citit („{{text}}”). Descarcă factura din nou din SPV.',
  vatDrift:
    'Rotunjirile de TVA ale liniilor însumează un leu, iar e-Factura ar respinge factura. Împarte liniile pe două facturi.',
};
