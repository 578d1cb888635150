/** How a value is typed and printed. An `automatic` one is never typed. */
export type PlaceholderKind =
  'text' | 'name' | 'multiline' | 'day' | 'amount' | 'count' | 'automatic';

/** The placeholders that the app knows. Any other is a question of the template's author. */
const KINDS = {
  'employee.name': 'name',
  'employee.salutation': 'text',
  'employee.nationalId': 'text',
  'employee.idCard': 'text',
  'employee.address': 'text',
  'employee.birthDate': 'day',
  'employee.iban': 'text',
  'employee.jobTitle': 'text',
  'employee.standing': 'text',
  'employee.period': 'text',
  'employee.contractNumber': 'text',
  'employee.hireDate': 'day',
  'employee.lastDay': 'day',
  'employee.grossSalary': 'amount',
  'employee.hoursPerDay': 'count',
  'employee.seniority': 'text',
  'employee.absences': 'count',
  'employee.history': 'multiline',
  'employee.vacationDaysLeft': 'count',
  'employee.sickDays12': 'count',
  'employee.sickDays24': 'count',
  'employee.sickNotes': 'multiline',
  'company.name': 'name',
  'company.fiscalCode': 'text',
  'company.regNumber': 'text',
  'company.address': 'text',
  'company.representative': 'name',
  'document.number': 'automatic',
  'document.date': 'automatic',
  'document.purpose': 'text',
  'period.from': 'day',
  'period.to': 'day',
  'period.workingDays': 'automatic',
  'income.period': 'text',
  'income.months': 'multiline',
  'income.gross': 'amount',
  'income.mealTickets': 'amount',
  'income.contributions': 'amount',
  'income.deductions': 'amount',
  'income.tax': 'amount',
  'income.net': 'amount',
  'details.effectiveDate': 'day',
  'details.newSalary': 'amount',
  'details.reason': 'text',
  'details.legalBasis': 'text',
  'details.noticeDays': 'count',
  'details.destination': 'text',
  'details.travelPurpose': 'text',
  'details.transport': 'text',
  'details.advance': 'amount',
  'details.institution': 'text',
  'details.powers': 'multiline',
  'details.goods': 'multiline',
} satisfies Record<string, PlaceholderKind>;

type Placeholder = keyof typeof KINDS;

export const PLACEHOLDERS = Object.keys(KINDS) as Placeholder[];

export const GROUPS = ['employee', 'company', 'document', 'period', 'income', 'details'] as const;
type Group = (typeof GROUPS)[number];

/** What the app knows, in the form in which a user would type it. */
export type Facts = Partial<Record<Placeholder, string>>;

/** Answers that fit the sentences of the ready-made papers. */
const EXAMPLES: Facts = {
  'employee.sickNotes': 'CCMAA 1234567, cod 01, 5 zile / Nu este cazul.',
  'document.purpose': 'bancă',
  'income.period': 'ianuarie 2026 – iunie 2026',
  'details.reason': 'cererea nr. 12 din 04.01.2027',
  'details.legalBasis': 'art. 55 lit. b)',
  'details.powers': 'Ridicarea certificatului de atestare fiscală.',
  'details.goods': '1 laptop, seria 4417, în stare bună',
};

export function isKnown(key: string): key is Placeholder {
  return PLACEHOLDERS.some(known => known === key);
}

export function kindOf(key: string): PlaceholderKind {
  return isKnown(key) ? KINDS[key] : 'text';
}

export function exampleOf(key: string): string | undefined {
  return isKnown(key) ? EXAMPLES[key] : undefined;
}

export function isIn(group: Group, key: string): boolean {
  return key.startsWith(`${group}.`);
}

export function isAboutEmployee(key: string): boolean {
  return isIn('employee', key) || isIn('income', key);
}

/** The key that the text between a placeholder's braces stands for. */
export function keyOf(text: string): string {
  const words = text.replace(/\s+/g, ' ').trim();
  const spelling = words.replace(/ /g, '').toLowerCase();
  return PLACEHOLDERS.find(known => known.toLowerCase() === spelling) ?? words;
}
