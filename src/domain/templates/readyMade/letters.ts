import { LABOUR_CODE, paragraph, signature, title } from './parts';

// What an employee writes to the employer.

const TO_THE_EMPLOYER = `<p style="text-align: right">Nr. de înregistrare {{document.number}} din
  {{document.date}}</p><p>Către conducerea <b>{{company.name}}</b></p>`;

const UNDERSIGNED = `Subsemnatul(a) <b>{{employee.name}}</b>, având funcția de
  {{employee.jobTitle}} în cadrul {{company.name}}`;

const SIGNED = signature('right', 'Semnătura,', '{{employee.name}}');

export const LEAVE_REQUEST = [
  TO_THE_EMPLOYER,
  title('CERERE DE CONCEDIU DE ODIHNĂ'),
  paragraph(`${UNDERSIGNED}, vă rog să îmi aprobați efectuarea concediului de odihnă de la
    <b>{{period.from}}</b> până la <b>{{period.to}}</b> inclusiv.`),
  paragraph('Numărul zilelor lucrătoare solicitate: <b>{{period.workingDays}}</b>.'),
  paragraph('Vă mulțumesc.'),
  SIGNED,
  signature('left', 'Se aprobă,', 'Reprezentant legal (numele și semnătura)'),
];

export const RESIGNATION = [
  TO_THE_EMPLOYER,
  title('DEMISIE'),
  paragraph(`${UNDERSIGNED}, vă notific încetarea prin demisie a contractului meu individual de
    muncă nr. {{employee.contractNumber}}, în temeiul art. 81 din ${LABOUR_CODE}.`),
  paragraph(`Numărul zilelor lucrătoare de preaviz este <b>{{details.noticeDays}}</b>, iar ultima
    zi de contract va fi <b>{{employee.lastDay}}</b>, dacă nu renunțați, în tot sau în parte, la
    preaviz.`),
  paragraph(`Vă rog să înregistrați această notificare și să îmi eliberați, la încetarea
    contractului, adeverința de vechime și extrasul din registrul general de evidență a
    salariaților.`),
  SIGNED,
  signature('left', 'Am luat la cunoștință,', 'Reprezentant legal (numele și semnătura)'),
];
