import { filterXSS } from 'xss';
import { recordsOf } from '../../functions/src/core/firestore';
import { employeesOf } from '../../functions/src/hr/records';
import { addDays } from '../../src/domain/dates/days';
import { addWorkingDays } from '../../src/domain/dates/workingDays';
import { isEmployedOn } from '../../src/domain/hr/employee';
import { newId } from '../../src/domain/identifiers/ids';
import { printedValues } from '../../src/domain/templates/answers';
import { placeholdersIn } from '../../src/domain/templates/body';
import { printedPage } from '../../src/domain/templates/pages';
import type { Facts } from '../../src/domain/templates/placeholders';
import { READY_MADE } from '../../src/domain/templates/readyMade/list';
import type { Actor } from '../actors';
import { addTemplate, uploadPaper } from '../templates';
import type { Demo, Trade } from './cast';
import { DEMO_LOGINS } from './logins';
import { textPdf } from './textPdf';
import {
  BANK_ACCOUNT,
  MISSING_PAPERS,
  PROTECTIVE_GEAR,
  STOCKTAKING,
  UNPAID_LEAVE,
} from './writtenTemplates';

interface DemoPaper {
  workingDaysAgo: number;
  templateId: string;
  answers?: Facts;
}

function papersOf({ today }: Demo, trade: Trade): DemoPaper[] {
  const departure = addWorkingDays(today, -28);
  const trip: Facts = {
    'company.representative': DEMO_LOGINS[trade].name,
    'details.destination': 'Cluj-Napoca',
    'details.travelPurpose': 'întâlniri cu furnizorii',
    'details.transport': 'autoturismul firmei',
    'details.advance': '600',
    'period.from': departure,
    'period.to': addDays(departure, 1),
  };
  return [
    { workingDaysAgo: 60, templateId: 'seniority', answers: { 'employee.absences': '0' } },
    { workingDaysAgo: 30, templateId: 'travel', answers: trip },
    { workingDaysAgo: 12, templateId: 'income', answers: { 'document.purpose': 'bancă' } },
    { workingDaysAgo: 0, templateId: 'employment', answers: { 'document.purpose': 'grădiniță' } },
  ];
}

/** The page's words in lines that fit A4, so that loading the demo takes no browser. */
function linesOf(page: string): string[] {
  const broken = page.replace(/<br>|<\/(p|h1|h2|title)>/g, '\n');
  const text = filterXSS(broken, {
    allowList: {},
    stripIgnoreTag: true,
    stripIgnoreTagBody: ['style'],
  });
  return text.replace(/–/g, '-').match(/\S.{0,84}(?=\s|$)/g) ?? [];
}

async function issue(user: Actor, employeeId: string, paper: DemoPaper): Promise<void> {
  const [template] = READY_MADE.filter(({ id }) => id === paper.templateId);
  const facts = await user.call('templates', 'facts', {
    employeeId,
    incomePeriod: 'months6',
    withAbsences: false,
  });
  const typed = new Map(Object.entries({ ...facts, ...paper.answers }));
  const values = printedValues(placeholdersIn(template.bodyHtml), typed);
  const { entry } = await user.call('templates', 'nextEntry', { paperId: newId() });
  const page = printedPage({ template, values, labelOf: key => key }, entry);
  await user.call('templates', 'archive', {
    entry,
    fileId: await uploadPaper(user, textPdf(linesOf(page))),
    title: template.title,
    docType: template.docType,
    templateId: template.id,
    employeeId,
    values: [...values].map(([key, text]) => ({ key, text })),
  });
}

async function addArchive(demo: Demo, trade: Trade): Promise<void> {
  const { accountant } = demo[trade];
  const everyone = recordsOf(await employeesOf(accountant.companyId).orderBy('sortKey').get());
  const staff = everyone.filter(
    employee => isEmployedOn(employee, demo.firstDay) && isEmployedOn(employee, demo.today),
  );
  for (const [index, paper] of papersOf(demo, trade).entries()) {
    const day = addWorkingDays(demo.today, -paper.workingDaysAgo);
    await issue(accountant.on(day), staff[index % staff.length].id, paper);
  }
}

export async function addTemplates(demo: Demo): Promise<void> {
  const { workshop, shop, studio } = demo;
  await Promise.all([
    addTemplate(workshop.accountant, { ...STOCKTAKING, shared: true }),
    addTemplate(workshop.accountant, { ...MISSING_PAPERS, shared: false }),
    addTemplate(workshop.owner, { ...PROTECTIVE_GEAR, shared: true }),
    addTemplate(shop.owner, { ...UNPAID_LEAVE, shared: true }),
    addTemplate(studio.owner, { ...BANK_ACCOUNT, shared: true }),
    addArchive(demo, 'workshop'),
    addArchive(demo, 'shop'),
  ]);
}
