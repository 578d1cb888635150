import {
  articles,
  LABOUR_CODE,
  LETTERHEAD,
  paragraph,
  REPRESENTATIVE,
  signature,
  title,
} from './parts';

const EMPLOYER_DECIDES = `${paragraph(`{{company.name}}, în calitate de angajator, prin
  reprezentantul său legal, {{company.representative}},`)}
  <h2 style="text-align: center">DECIDE:</h2>`;

const CONTRACT = `individual de muncă nr. {{employee.contractNumber}}, încheiat cu
  {{employee.salutation}} <b>{{employee.name}}</b>, CNP {{employee.nationalId}}, pentru funcția de
  {{employee.jobTitle}}`;

const REGISTER = 'registrul general de evidență a salariaților';

const RECEIVED = signature(
  'left',
  'Am primit un exemplar,',
  '{{employee.name}} (data și semnătura)',
);

export const SALARY_CHANGE = [
  LETTERHEAD,
  title('DECIZIE<br>privind modificarea salariului'),
  paragraph('Având în vedere {{details.reason}},'),
  paragraph(`în temeiul art. 17 alin. (5) și al art. 41 din ${LABOUR_CODE},`),
  EMPLOYER_DECIDES,
  articles(
    `Începând cu data de <b>{{details.effectiveDate}}</b>, salariul de bază lunar brut prevăzut în
      contractul ${CONTRACT}, se stabilește la <b>{{details.newSalary}} lei</b>.`,
    `Modificarea se face cu acordul părților, printr-un act adițional semnat înainte de această
      dată. Celelalte clauze ale contractului rămân neschimbate.`,
    `Persoana care ține evidența personalului comunică prezenta decizie și transmite modificarea,
      în termenul legal, în ${REGISTER}.`,
  ),
  REPRESENTATIVE,
  RECEIVED,
];

export const CONTRACT_END = [
  LETTERHEAD,
  title('DECIZIE<br>privind încetarea contractului individual de muncă'),
  paragraph('Având în vedere {{details.reason}},'),
  paragraph(`în temeiul {{details.legalBasis}} din ${LABOUR_CODE},`),
  EMPLOYER_DECIDES,
  articles(
    `Se constată încetarea contractului ${CONTRACT}. Ultima zi de contract este
      <b>{{employee.lastDay}}</b>.`,
    `Până la această dată se predau bunurile și documentele primite de la angajator. Drepturile
      salariale datorate se achită, iar concediul de odihnă neefectuat se compensează în bani.`,
    `Persoana care ține evidența personalului comunică prezenta decizie, transmite încetarea în
      ${REGISTER} și eliberează adeverința de vechime și extrasul din registru.`,
    `Decizia poate fi contestată la tribunalul competent, în termenul prevăzut de art. 268 din
      Codul muncii.`,
  ),
  REPRESENTATIVE,
  RECEIVED,
];
