export const settings = {
  title: 'Setări',
  editName: 'Modifică numele',
  nameHint: 'Așa te văd colegii și clienții.',
  together: 'Colaborare',
  joinHint: 'Intră într-o firmă sau într-un cabinet',
  language: 'Limba',
  notifications: 'Notificări',
  account: 'Cont',
  noAudit: 'Aici apare fiecare modificare din evidența firmei.',
  rows: {
    CompanySettings: { title: 'Datele firmei', hint: 'Adresă, conturi bancare și serii' },
    Members: { title: 'Membri și acces', hint: 'Cine lucrează în firmă și invitațiile trimise' },
    BooksLock: {
      title: 'Blocarea evidenței',
      hint: 'Oprește înregistrările în lunile trecute',
    },
    Export: { title: 'Export', hint: 'Jurnalele lunii, fișiere SAGA sau toate datele' },
    Audit: { title: 'Jurnalul modificărilor', hint: 'Cine, ce și când a modificat' },
    CompanyCheck: { title: 'Verifică o firmă', hint: 'Datele unui partener, după codul fiscal' },
  },
  kinds: {
    issue_fiscal: { title: 'Proforme de facturat', hint: 'La 3 zile după o proformă fără factură' },
    receipt: { title: 'Încasări', hint: 'Când se încasează o factură' },
    overdue: { title: 'Facturi restante', hint: 'Când o factură trece de scadență' },
    mention: { title: 'Mențiuni', hint: 'Când cineva te menționează în flux' },
  },
  signOut: {
    question: 'Ieși din cont?',
    means: 'Copiile salvate pe acest telefon se șterg. Datele rămân în contul tău.',
    unsent_one:
      'Un mesaj, o ciornă sau un document nu s-a trimis încă. Rămâne doar pe acest telefon și pleacă atunci când intri din nou în cont.',
    unsent_few:
      '{{count}} mesaje, ciorne sau documente nu s-au trimis încă. Rămân doar pe acest telefon și pleacă atunci când intri din nou în cont.',
    unsent_other:
      '{{count}} de mesaje, ciorne sau documente nu s-au trimis încă. Rămân doar pe acest telefon și pleacă atunci când intri din nou în cont.',
  },
  deletion: {
    title: 'Ștergerea contului',
    intro:
      'După ce trimiți cererea, ai {{days}} zile în care o poți retrage. Apoi contul și datele tale personale se șterg definitiv.',
    goes: 'Ce se șterge',
    stays: 'Ce se păstrează, potrivit legii',
    items: {
      account: {
        title: 'Contul și profilul',
        hint: 'Numele, e-mailul, notificările, invitațiile trimise și accesul la firme',
      },
      messages: { title: 'Ce ai scris în flux', hint: 'Mesajele, comentariile și reacțiile tale' },
      drafts: {
        title: 'Ciornele și șabloanele tale',
        hint: 'Inclusiv șabloanele oferite comunității',
      },
      books: {
        title: 'Evidența firmelor',
        hint: 'Facturile, încasările, documentele și actele de personal rămân neschimbate, cu tot ce scrie în ele',
      },
      trail: { title: 'Jurnalul modificărilor', hint: 'Apari în el ca utilizator anonimizat' },
    },
    fates: {
      companyStays: 'Firma rămâne în grija cabinetului, care poate numi alt titular.',
      companyPasses:
        '{{heirName}} devine titularul firmei. Poți numi pe altcineva din Membri și acces.',
      companyCloses:
        'Nimeni nu va mai putea deschide firma. Salvează-ți actele sau invită pe cineva înainte de ștergere.',
      firmPasses:
        '{{heirName}} devine administratorul cabinetului. Poți numi pe altcineva din Cabinetul meu.',
      firmCloses:
        'Cabinetul se închide. Fiecare firmă rămâne la titular sau la cel mai vechi membru; pe cele fără membri nu le va mai putea deschide nimeni.',
    },
    request: 'Cere ștergerea contului',
    confirmTitle: 'Confirmă că ești tu',
    confirmIntro: 'Scrie parola contului {{email}}.',
    send: 'Trimite cererea',
    pending: 'Contul urmează să fie șters',
    pendingUntil:
      'Poți retrage cererea până la {{date}} inclusiv. În noaptea următoare, contul se șterge definitiv.',
    withdraw: 'Retrage cererea',
    withdrawn: 'Cererea a fost retrasă. Contul tău rămâne.',
  },
};
