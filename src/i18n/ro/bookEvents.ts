export const eventKinds = {
  tillSales: {
    name: 'Vânzări (raport Z)',
    hint: 'Totalul zilei de la casa de marcat, fără vânzările facturate în Răboj.',
  },
  otherIncome: {
    name: 'Alt venit',
    hint: 'Bani încasați fără factură: dobânzi, despăgubiri, subvenții.',
  },
  stockUsed: {
    name: 'Marfă ieșită din stoc',
    hint: 'Marfa vândută sau consumată, la prețul de achiziție. Stocul scade, iar cheltuielile cresc.',
  },
  feePaid: {
    name: 'Comision sau dobândă',
    hint: 'O cheltuială plătită fără factură, cum este comisionul băncii.',
  },
  taxPaid: {
    name: 'Impozit sau taxă',
    hint: 'Impozitul pe venit sau pe profit și taxele locale. TVA și taxele pe salarii se trec separat.',
  },
  wagesPaid: {
    name: 'Salarii plătite',
    hint: 'Avansul sau lichidarea. Cheltuiala apare o singură dată, cu sau fără stat de plată în Răboj.',
  },
  wageTaxesPaid: {
    name: 'Taxe pe salarii plătite',
    hint: 'CAS, CASS, impozit și CAM. Cheltuiala apare o singură dată, cu sau fără stat de plată în Răboj.',
  },
  sickPayRefunded: {
    name: 'Concedii medicale recuperate',
    hint: 'Indemnizații primite înapoi de la casa de sănătate. Dacă nu faci statul de plată în Răboj, trece-le la „Alt venit”.',
  },
  vatPaid: { name: 'TVA plătită', hint: 'Plata decontului de TVA. Nu schimbă profitul.' },
  vatRefunded: {
    name: 'TVA rambursată',
    hint: 'TVA primită înapoi de la stat, în cont. Nu schimbă profitul.',
  },
  cashDeposited: { name: 'Depunere de numerar', hint: 'Bani mutați din casă în bancă.' },
  cashWithdrawn: { name: 'Ridicare de numerar', hint: 'Bani mutați din bancă în casă.' },
  fundingIn: {
    name: 'Aport sau împrumut primit',
    hint: 'Bani aduși de asociat sau dintr-un credit. Nu sunt venit.',
  },
  fundingOut: {
    name: 'Dividende sau împrumut restituit',
    hint: 'Bani dați asociatului sau rata unui credit, fără dobândă. Nu sunt cheltuială.',
  },
  overpaymentReceived: {
    name: 'Sumă încasată în plus',
    hint: 'Ce a plătit un client peste facturile lui. Nu este venit: i-o datorezi.',
  },
  overpaymentReturned: {
    name: 'Sumă în plus restituită',
    hint: 'Dai înapoi unui client ce a plătit peste facturi. Cu numele lui la explicație, apare în fișa lui.',
  },
  openingBalance: {
    name: 'Sold inițial',
    hint: 'Ce avea sau datora firma când a început evidența în Răboj. Fiecare cont se trece separat.',
  },
  oldDebtPaid: {
    name: 'Datorie veche plătită',
    hint: 'Plata unei datorii trecute în soldul inițial. Nu schimbă profitul.',
  },
};

export const eventGroups = {
  sales: 'Vânzări și marfă',
  costs: 'Comisioane și taxe',
  wages: 'Salarii',
  money: 'Mișcări de bani',
  opening: 'Început de evidență',
};
