export const entry = {
  additions: 'Sporuri și prime',
  permanentExtrasHint: 'Brut, pentru o lună întreagă. Se preiau în lunile următoare.',
  bonus: 'Prime (brut)',
  overtimeHours: 'Ore suplimentare',
  overtimePercent: 'Spor pe oră',
  vacationLeft: 'Concediu rămas, după pontaj',
  unusedVacationDays: 'Zile de concediu neefectuate',
  unusedVacationHint: 'Se plătesc la încetarea contractului. Scrie 0 dacă nu sunt.',
  certificates: 'Concediu medical',
  certificatesHint: 'Un certificat și continuările lui se trec ca o singură perioadă.',
  removeCertificate: 'Șterge certificatul',
  ordinaryIllness: 'Boală obișnuită (cod 01)',
  ordinaryIllnessHint: 'Fără spitalizare și în afara programelor naționale de sănătate.',
  priorIncome: 'Venitul brut din lunile anterioare',
  priorIncomeHint:
    'Lunile fără stat de plată închis în Răboj, inclusiv cele de la alți angajatori. Se numără zilele lucrate și cele de concediu de odihnă sau medical.',
  priorDays: 'Zile {{month}}',
  manualTitle: 'Caz neacoperit de calcul',
  manual: 'Introdu sumele manual',
  manualHint: 'Sumele tale înlocuiesc calculul pentru acest angajat, în această lună.',
};

export const gaps = {
  certificateMissing: {
    name: 'Lipsește certificatul medical',
    help: 'Pontajul are concediu medical. Confirmă perioada și tipul din certificat.',
  },
  certificateUnmarked: {
    name: 'Certificat diferit de pontaj',
    help: 'Certificatul cuprinde zile care nu sunt pontate CM. Corectează perioada sau pontajul.',
  },
  extraDays: {
    name: 'Zile lucrate peste normă',
    help: 'Scrie orele suplimentare de plătit, sau 0 dacă se compensează cu timp liber.',
  },
  incomeMissing: {
    name: 'Lipsesc veniturile anterioare',
    help: 'Indemnizația se calculează din ultimele șase luni. Completează-le pe cele care lipsesc.',
  },
  manualOutdated: {
    name: 'Sume manuale de reverificat',
    help: 'Datele lunii s-au schimbat după introducerea sumelor. Verifică-le și salvează din nou.',
  },
  otherSickLeave: {
    name: 'Concediu medical neacoperit',
    help: 'Acest concediu medical nu se calculează automat. Introdu sumele manual.',
  },
  overWithheld: {
    name: 'Rețineri peste salariul net',
    help: 'Avansul și reținerile depășesc salariul net. Micșorează-le.',
  },
  shortHistory: {
    name: 'Stagiu de asigurare incomplet',
    help: 'Una dintre ultimele șase luni nu are venit. Verifică stagiul și introdu sumele manual.',
  },
  ticketOverCeiling: {
    name: 'Tichet peste plafonul legal',
    help: 'Corectează valoarea tichetului sau plafonul din valorile legale, ori introdu sumele manual.',
  },
  unusedVacation: {
    name: 'Concediu de lichidat',
    help: 'Contractul încetează în această lună. Scrie câte zile de concediu au rămas de plătit.',
  },
};

export const remarks = {
  belowMinimumWage: 'Salariul de bază este sub minimul legal pentru norma din contract.',
  illnessBeganEarlier:
    'Boala a început într-o lună fără stat închis. Verifică dacă acele zile s-au plătit cu același procent.',
  turns26: 'Împlinește 26 de ani: este ultima lună în care poate primi deducerea pentru tineri.',
  withheldOverHalf: 'Reținerile depășesc jumătate din salariul net, limita din Codul muncii.',
};
