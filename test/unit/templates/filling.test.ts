import { defaultMessage, readMessage } from '../../../src/domain/errors/validation';
import { answersSchema, printedValues, questionsFor } from '../../../src/domain/templates/answers';
import { bodyToStore, placeholdersIn } from '../../../src/domain/templates/body';
import { printedPage } from '../../../src/domain/templates/pages';

function print(bodyHtml, typed = {}) {
  const values = printedValues(placeholdersIn(bodyHtml), new Map(Object.entries(typed)));
  const filling = { template: { title: 'Act', bodyHtml }, values, labelOf: key => key };
  return printedPage(filling, { number: 7, date: '2027-01-08' });
}

test.each([
  ['{{employee.name}}', 'Pop Ana'],
  ['{{employee.<b>name</b>}}', '<b>Pop Ana</b>'],
  ['<em>{{employee</em>.name}}', '<em>Pop Ana</em>'],
  ['{<u>{employee.name}</u>}', '<u>Pop Ana</u>'],
  ['{{<span lang="ro">employee</span>.name}}', 'Pop Ana'],
  ['{{&nbsp;Employee. Name }}', 'Pop Ana'],
])('%s is filled in', (placeholder, filled) => {
  expect(print(`<p>${placeholder}</p>`, { 'employee.name': 'Pop Ana' })).toContain(
    `<p>${filled}</p>`,
  );
});

test.each([
  ['Pop & Fiii <Vest> SRL', 'Pop &#38; Fiii &#60;Vest&#62; SRL'],
  ['Euro$$ $& SRL', 'Euro$$ $&#38; SRL'],
  ['{{document.date}}', '{{document.date}}'],
  ['un laptop\nun telefon', 'un laptop<br>un telefon'],
])('the value %j is printed as it was typed', (name, printed) => {
  expect(print('<p>{{company.name}}</p>', { 'company.name': name })).toContain(`<p>${printed}</p>`);
});

test.each(['employee.idCard', 'Banca', 'constructor', '__proto__'])(
  '{{%s}} with no value stays highlighted',
  key => {
    expect(print(`<p>{{${key}}}</p>`)).toContain(`<mark class="missing">[${key}]</mark>`);
  },
);

test('a value of spaces alone counts as missing', () => {
  expect(printedValues(['Banca'], new Map([['Banca', '  ']])).size).toBe(0);
});

test.each(['<p>Text</p>', '<p>Nr. {{document.number}} din {{document.date}}</p>'])(
  'the paper of %s carries its register number once',
  bodyHtml => {
    expect(print(bodyHtml).match(/Nr\. 7 din 08\.01\.2027/g)).toHaveLength(1);
  },
);

test.each(['5200,5', '5.200,50', '5200.50'])(
  'an amount typed as %s is printed as 5.200,50',
  typed => {
    expect(print('{{details.newSalary}} lei', { 'details.newSalary': typed })).toContain(
      '5.200,50 lei',
    );
  },
);

test('working days are counted from the period, without weekends and holidays', () => {
  const period = { 'period.from': '2027-01-04', 'period.to': '2027-01-11' };
  expect(print('<p>{{period.workingDays}}</p>', period)).toContain('<p>4</p>');
});

test('the user is asked for the period’s dates, and never for the number', () => {
  expect(questionsFor(['document.number', 'period.workingDays', 'period.to'])).toEqual([
    'period.from',
    'period.to',
  ]);
});

test.each([
  [{ Banca: '' }, 'common.required'],
  [{ 'period.to': '' }, 'common.required'],
  [{ 'details.advance': '1.250' }, 'common.ambiguousNumber'],
  [{ 'details.noticeDays': '2,5' }, 'templates.notWhole'],
  [{ 'period.from': '2027-02-02', 'period.to': '2027-02-01' }, 'hr.endsBeforeStart'],
])('the answers %j are refused with %s', (typed, code) => {
  const schema = answersSchema(Object.keys(typed));
  const { error } = schema.safeParse({ answers: Object.values(typed) }, { error: defaultMessage });
  expect(error.issues.map(issue => readMessage(issue.message).code)).toEqual([code]);
});

test.each([
  ['no words', '<p>&nbsp;</p><p></p>', 'templates.emptyBody'],
  ['over 30,000 characters', 'a'.repeat(30_001), 'templates.bodyTooLong'],
  [
    '101 placeholders',
    Array.from({ length: 101 }, (_, n) => `{{${n}}}`).join(),
    'templates.tooManyPlaceholders',
  ],
])('a text with %s is not stored', (_, text, code) => {
  expect(() => bodyToStore(text)).toThrow(code);
});
