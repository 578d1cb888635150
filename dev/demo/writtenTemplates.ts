import {
  articles,
  bullets,
  LETTERHEAD,
  paragraph,
  REPRESENTATIVE,
  signature,
  title,
} from '../../src/domain/templates/readyMade/parts';
import type { TemplateContent } from '../../src/domain/templates/template';

const UNDERSIGNED =
  'Subsemnatul(a) <b>{{employee.name}}</b>, {{employee.jobTitle}} la {{company.name}}';
const SIGNED = signature('right', 'Semnătura,', '{{employee.name}}');

export const UNPAID_LEAVE: TemplateContent = {
  title: 'Cerere de concediu fără plată',
  docType: 'request',
  bodyHtml: [
    title('CERERE'),
    paragraph(`${UNDERSIGNED}, vă rog să îmi aprobați un concediu fără plată, pentru rezolvarea unor
      situații personale, de la {{period.from}} până la {{period.to}}.`),
    SIGNED,
  ].join(''),
};

export const BANK_ACCOUNT: TemplateContent = {
  title: 'Cerere de virare a salariului în cont',
  docType: 'request',
  bodyHtml: [
    title('CERERE'),
    paragraph(`${UNDERSIGNED}, vă rog să îmi virați drepturile salariale în contul
      <b>{{employee.iban}}</b>, deschis la {{Banca}}.`),
    SIGNED,
  ].join(''),
};

export const STOCKTAKING: TemplateContent = {
  title: 'Decizie de inventariere anuală',
  docType: 'decision',
  bodyHtml: [
    LETTERHEAD,
    title('DECIZIE DE INVENTARIERE'),
    articles(
      'Inventarierea anuală se desfășoară de la {{period.from}} până la {{period.to}}.',
      'Comisia este condusă de {{Președintele comisiei}} și îi are ca membri pe {{Membrii comisiei}}.',
      'Rezultatele se consemnează într-un proces-verbal, care se predă contabilității.',
    ),
    REPRESENTATIVE,
  ].join(''),
};

export const PROTECTIVE_GEAR: TemplateContent = {
  title: 'Predarea echipamentului de protecție',
  docType: 'report',
  bodyHtml: [
    title('PROCES-VERBAL'),
    paragraph(`${UNDERSIGNED}, am primit astăzi, împreună cu instrucțiunile de folosire:`),
    bullets('Salopetă, mărimea {{Mărimea}}', 'Ochelari și antifoane', 'Mască pentru praf'),
    SIGNED,
  ].join(''),
};

export const MISSING_PAPERS: TemplateContent = {
  title: 'Notificare pentru acte lipsă',
  docType: 'notice',
  bodyHtml: [
    '<p>Către <b>{{company.name}}</b></p>',
    title('NOTIFICARE'),
    paragraph(`Pentru a închide luna la timp, vă rugăm să ne trimiteți până la {{period.to}}
      următoarele acte: {{Actele lipsă}}.`),
  ].join(''),
};
