import { bullets, LABOUR_CODE, LETTERHEAD, paragraph, signature, title } from './parts';

const WE_CERTIFY = `Prin prezenta se adeverește că {{employee.salutation}}
  <b>{{employee.name}}</b>, CNP {{employee.nationalId}}`;

const IDENTIFIED = `act de identitate {{employee.idCard}}, cu domiciliul în {{employee.address}}`;

const EMPLOYED = `{{employee.standing}} în cadrul {{company.name}} {{employee.period}},
  în funcția de {{employee.jobTitle}}`;

const UNDER_CONTRACT = 'în baza contractului individual de muncă nr. {{employee.contractNumber}}';

const PURPOSE = paragraph(
  'Adeverința se eliberează la cerere, pentru a-i servi la {{document.purpose}}.',
);

// The signer writes their own name, so that a company's first certificate asks for nothing.
const SIGNED = signature('right', 'Reprezentant legal,', '(numele și semnătura)');

export const EMPLOYMENT = [
  LETTERHEAD,
  title('ADEVERINȚĂ DE SALARIAT'),
  paragraph(`${WE_CERTIFY}, ${EMPLOYED}, ${UNDER_CONTRACT}.`),
  bullets(
    'Timpul de muncă, în ore pe zi: {{employee.hoursPerDay}}',
    'Salariul de bază lunar brut: {{employee.grossSalary}} lei',
    'Vechimea în unitate: {{employee.seniority}}',
  ),
  PURPOSE,
  SIGNED,
];

export const INCOME = [
  LETTERHEAD,
  title('ADEVERINȚĂ DE VENIT'),
  paragraph(`${WE_CERTIFY}, ${EMPLOYED}.`),
  paragraph('Pentru perioada <b>{{income.period}}</b>, statele de plată arată în total:'),
  bullets(
    'Venit brut din salarii: <b>{{income.gross}} lei</b>',
    'Tichete de masă, acordate separat: {{income.mealTickets}} lei',
    'Contribuții sociale reținute (CAS și CASS): {{income.contributions}} lei',
    'Deduceri personale acordate: {{income.deductions}} lei',
    'Impozit pe venit reținut: {{income.tax}} lei',
    'Venit net: <b>{{income.net}} lei</b>',
  ),
  '<h2>Venitul pe luni</h2><p>{{income.months}}</p>',
  PURPOSE,
  SIGNED,
];

export const SENIORITY = [
  LETTERHEAD,
  title('ADEVERINȚĂ DE VECHIME'),
  paragraph(`${WE_CERTIFY}, ${IDENTIFIED}, ${EMPLOYED}, ${UNDER_CONTRACT}.`),
  paragraph(`Vechimea în muncă, în meserie și în specialitate dobândită în unitate este de
    <b>{{employee.seniority}}</b>, din care se scad absențele nemotivate și concediile fără plată.
    Numărul acestor zile: <b>{{employee.absences}}</b>.`),
  '<h2>Evoluția contractului</h2><p>{{employee.history}}</p>',
  paragraph(`Datele provin din evidențele de personal ale angajatorului și sunt atestate potrivit
    art. 34 alin. (5) din ${LABOUR_CODE}.`),
  PURPOSE,
  SIGNED,
];

export const FOR_THE_DOCTOR = [
  LETTERHEAD,
  title('ADEVERINȚĂ PENTRU MEDIC'),
  paragraph(`${WE_CERTIFY}, ${IDENTIFIED}, ${EMPLOYED}.`),
  paragraph(`Pe durata contractului de muncă, persoana are calitatea de asigurat pentru concedii și
    indemnizații de asigurări sociale de sănătate, potrivit Ordonanței de urgență a Guvernului
    nr. 158/2005. Stagiul de asigurare realizat în unitate este de {{employee.seniority}}.`),
  '<h2>Zile calendaristice de concediu medical</h2>',
  bullets(
    'În ultimele 12 luni: <b>{{employee.sickDays12}}</b>',
    'În ultimele 24 de luni: <b>{{employee.sickDays24}}</b>',
  ),
  '<h2>Certificate de concediu medical</h2>',
  '<p><i>Seria și numărul, codul de indemnizație, numărul de zile</i><br>{{employee.sickNotes}}</p>',
  paragraph(`Declarăm pe propria răspundere, cunoscând dispozițiile Codului penal privind falsul în
    declarații, că datele de mai sus sunt corecte și complete.`),
  paragraph('Adeverința este valabilă 30 de zile de la data emiterii.'),
  SIGNED,
];
