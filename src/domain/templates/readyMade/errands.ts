import { BLANK, bullets, LETTERHEAD, paragraph, REPRESENTATIVE, signature, title } from './parts';

// What a company entrusts to an employee: a trip, a mandate, its goods.

const EMPLOYEE = `{{employee.salutation}} <b>{{employee.name}}</b>, având funcția de
  {{employee.jobTitle}}, act de identitate {{employee.idCard}}`;

export const TRAVEL_ORDER = [
  LETTERHEAD,
  title('ORDIN DE DEPLASARE'),
  paragraph(`Prin prezentul ordin, ${EMPLOYEE}, se deplasează în interesul serviciului, după cum
    urmează:`),
  bullets(
    'Destinația: <b>{{details.destination}}</b>',
    'Scopul: {{details.travelPurpose}}',
    'Perioada: de la {{period.from}} până la {{period.to}}',
    'Mijlocul de transport: {{details.transport}}',
    'Avansul spre decontare: {{details.advance}} lei',
  ),
  REPRESENTATIVE,
  '<h2>Confirmarea unității vizitate</h2>',
  `<p>Sosire (data și ora): ${BLANK}</p>`,
  `<p>Plecare (data și ora): ${BLANK}</p>`,
  `<p>Numele și semnătura: ${BLANK}</p>`,
  '<h2>Decontul, pe baza documentelor anexate</h2>',
  '<p>Transport: __________ lei · Cazare: __________ lei · Diurnă: __________ lei</p>',
  '<p>Total cheltuieli: __________ lei · De primit / de restituit: __________ lei</p>',
  `<p>Data și semnătura titularului: ${BLANK}</p>`,
];

export const POWER_OF_ATTORNEY = [
  LETTERHEAD,
  title('ÎMPUTERNICIRE'),
  paragraph(`{{company.name}}, prin reprezentantul său legal, {{company.representative}},
    împuternicește pe ${EMPLOYEE}, CNP {{employee.nationalId}}, cu domiciliul în
    {{employee.address}}, să reprezinte societatea în relația cu <b>{{details.institution}}</b>,
    pentru:`),
  '<p>{{details.powers}}</p>',
  paragraph(`În limitele acestui mandat, persoana împuternicită poate depune și ridica documente și
    poate semna în numele societății. Mandatul nu poate fi transmis altei persoane.`),
  paragraph(`Împuternicirea este valabilă până la data de <b>{{period.to}}</b> inclusiv, dacă nu
    este revocată mai devreme.`),
  REPRESENTATIVE,
];

export const HANDOVER = [
  LETTERHEAD,
  title('PROCES-VERBAL DE PREDARE-PRIMIRE'),
  paragraph(`Astăzi, {{document.date}}, {{company.name}}, prin reprezentantul său legal,
    {{company.representative}}, a predat, iar ${EMPLOYEE}, a primit următoarele bunuri și
    documente:`),
  '<p>{{details.goods}}</p>',
  paragraph(`Părțile le-au verificat împreună la predare. Persoana care le primește se obligă să le
    folosească în interesul serviciului, să le păstreze în bună stare și să le restituie la cererea
    societății sau la încetarea contractului de muncă.`),
  paragraph('Procesul-verbal s-a încheiat în două exemplare, câte unul pentru fiecare parte.'),
  signature('left', 'Am predat,', '{{company.representative}}'),
  signature('left', 'Am primit,', '{{employee.name}}'),
];
