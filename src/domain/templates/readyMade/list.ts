import type { TemplateType } from '../docTypes';
import type { Template } from '../template';
import { EMPLOYMENT, FOR_THE_DOCTOR, INCOME, SENIORITY } from './certificates';
import { CONTRACT_END, SALARY_CHANGE } from './decisions';
import { HANDOVER, POWER_OF_ATTORNEY, TRAVEL_ORDER } from './errands';
import { LEAVE_REQUEST, RESIGNATION } from './letters';

function readyMade(id: string, docType: TemplateType, title: string, parts: string[]): Template {
  const bodyHtml = parts.join('').replace(/\s+/g, ' ');
  return { id, ownerId: null, title, docType, bodyHtml, shared: false, checked: true };
}

export const CERTIFICATES = [
  readyMade('employment', 'certificate', 'Adeverință de salariat', EMPLOYMENT),
  readyMade('income', 'certificate', 'Adeverință de venit', INCOME),
  readyMade('seniority', 'certificate', 'Adeverință de vechime', SENIORITY),
  readyMade('doctor', 'certificate', 'Adeverință pentru medic', FOR_THE_DOCTOR),
];

/** They ship in the app, so a new project has them with no step, and so does an offline phone. */
export const READY_MADE = [
  ...CERTIFICATES,
  readyMade('leave', 'request', 'Cerere de concediu de odihnă', LEAVE_REQUEST),
  readyMade('salaryChange', 'decision', 'Decizie de modificare a salariului', SALARY_CHANGE),
  readyMade('contractEnd', 'decision', 'Decizie de încetare a contractului', CONTRACT_END),
  readyMade('resignation', 'notice', 'Demisie', RESIGNATION),
  readyMade('travel', 'travelOrder', 'Ordin de deplasare', TRAVEL_ORDER),
  readyMade('mandate', 'powerOfAttorney', 'Împuternicire', POWER_OF_ATTORNEY),
  readyMade('handover', 'report', 'Proces-verbal de predare-primire', HANDOVER),
];
