import type { ImportsError } from '../../domain/imports/errors';

export const imports = {
  title: 'Import de date',
  formats: 'Din CSV sau XLSX',
  intro:
    'Alege un fișier CSV sau XLSX, exportat din alt program sau scris de tine. Vezi fiecare rând înainte să se salveze ceva.',
  needed: 'Coloane necesare',
  optional: 'Coloane opționale',
  limits: 'Coloanele pot fi în orice ordine. Cel mult {{rows}} de rânduri și {{megabytes}} MB.',
  pick: 'Alege fișierul',
  pickAnother: 'Alege alt fișier',
  line: 'Rândul {{line}}',
  unnamed: 'Fără nume',
  refused_one:
    'Un rând este respins. Corectează-l și importă fișierul din nou: nimic nu se dublează.',
  refused_few:
    '{{count}} rânduri sunt respinse. Corectează-le și importă fișierul din nou: nimic nu se dublează.',
  refused_other:
    '{{count}} de rânduri sunt respinse. Corectează-le și importă fișierul din nou: nimic nu se dublează.',
  filters: { new: 'Noi', refused: 'Respinse', known: 'Existente' },
  verdicts: { new: 'Nou', refused: 'Respins', known: 'Există deja' },
  customers: {
    title: 'Importă clienți',
    needed: 'Denumire, CUI',
    neededHint: 'Un rând fără CUI este o persoană fizică.',
    optional: 'Nr. Reg. Com., Adresă, Localitate, Județ, Plătitor de TVA, IBAN, E-mail',
    optionalHint: 'Fără coloana de TVA, sunt plătitori cei cu RO înaintea codului.',
    add_one: 'Adaugă un client',
    add_few: 'Adaugă {{count}} clienți',
    add_other: 'Adaugă {{count}} de clienți',
    added_one: 'Un client a fost adăugat.',
    added_few: '{{count}} clienți au fost adăugați.',
    added_other: '{{count}} de clienți au fost adăugați.',
  },
  employees: {
    title: 'Importă angajați',
    needed: 'Nume, CNP, Funcție, Data angajării, Salariu brut',
    neededHint: 'Prenumele poate avea coloana lui.',
    optional:
      'Ore pe zi, Zile de concediu, Funcție de bază, Persoane în întreținere, Copii la școală, Tichet de masă, Nr. contract, Ultima zi, Act de identitate, Adresă, IBAN',
    optionalHint: 'Fără ele: normă întreagă, funcție de bază și 20 de zile de concediu.',
    add_one: 'Adaugă un angajat',
    add_few: 'Adaugă {{count}} angajați',
    add_other: 'Adaugă {{count}} de angajați',
    added_one: 'Un angajat a fost adăugat.',
    added_few: '{{count}} angajați au fost adăugați.',
    added_other: '{{count}} de angajați au fost adăugați.',
  },
  audit: { customers: 'A importat clienți', employees: 'A importat angajați' },
};

export const importsErrors: Record<ImportsError, string> = {
  ambiguousAmount:
    'Suma „{{value}}” de pe rândul {{line}} poate fi citită în două feluri. Scrie-o cu două zecimale.',
  ambiguousDate:
    'În data „{{value}}” de pe rândul {{line}} nu se știe care este ziua și care este luna. Scrie datele ca 2027-03-31.',
  badAmount: 'Valoarea „{{value}}” de pe rândul {{line}} nu este o sumă cu cel mult două zecimale.',
  badDate: 'Valoarea „{{value}}” de pe rândul {{line}} nu este o dată.',
  badWorkload: 'În loc de norma „{{value}}”, scrie numărul de ore pe zi.',
  brokenXml: 'Fișierul XML este incomplet sau deteriorat. Descarcă-l din nou.',
  brokenZip: 'Fișierul este incomplet, deteriorat sau protejat cu parolă. Descarcă-l din nou.',
  emptyFile: 'Fișierul este gol.',
  fileTooLarge: 'Fișierul depășește {{max}} MB.',
  missingColumns: 'Din capul de tabel lipsesc coloanele: {{columns}}.',
  noDate: 'Pe rândul {{line}} lipsește data.',
  noRows: 'Fișierul nu are niciun rând sub capul de tabel.',
  notATable:
    'Fișierul nu poate fi citit ca tabel. În loc de PDF sau XLS, folosește CSV sau XLSX fără parolă.',
  notUtf8:
    'Fișierul nu este text UTF-8. Salvează-l cu această codificare; în Excel, alege „CSV UTF-8” sau XLSX.',
  notYesOrNo: 'În loc de „{{value}}”, scrie da sau nu.',
  repeatedRow: 'Apare deja în fișier, pe rândul {{line}}.',
  rowTooWide:
    'Rândul {{line}} are mai multe valori decât capul de tabel. Pune între ghilimele valorile care conțin separatorul.',
  tableTooLarge: 'Fișierul depășește {{lines}} de rânduri sau {{columns}} de coloane.',
  tooManyRows: 'Lista are peste {{max}} de rânduri. Împarte-o în mai multe fișiere.',
  unclosedQuote: 'Ghilimelele deschise pe rândul {{line}} nu sunt închise.',
  unknownCounty: '„{{value}}” nu este un județ.',
  unpacksTooLarge: 'Dezarhivat, fișierul depășește {{max}} MB sau {{files}} de fișiere.',
  xmlDoctype: 'Fișierul conține o declarație DOCTYPE, care nu este acceptată.',
  xmlTooLarge: 'Fișierul XML are prea multe elemente pentru a putea fi citit.',
};
