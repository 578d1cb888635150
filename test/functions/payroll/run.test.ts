import { readSheet } from 'read-excel-file/node';
import { recordsOf } from '../../../functions/src/core/firestore';
import { auditOf } from '../../../functions/src/core/once';
import { postsOf } from '../../../functions/src/feed/records';
import { incomeOf } from '../../../functions/src/payroll/income';
import { MANUAL_FIGURES } from '../../../src/domain/payroll/entry';
import { legalValuesOf } from '../../../src/domain/payroll/law';
import { leaversOf } from '../../../src/domain/payroll/run';
import { objectOf } from '../../../src/domain/records/objectOf';
import { aBookEvent, figuresOf } from '../../support/books';
import { aClosedMonth, anEmployee, editEmployee, markDays } from '../../support/hr';
import {
  aClosedRun,
  anOpenRun,
  closeRun,
  saveEntry,
  storedPayslips,
  storedRun,
} from '../../support/payroll';
import { anAccountantAndClient, anOwner } from '../../support/people';

const month = '2026-11';
const IBAN = 'RO49AAAA1B31007593840000';

/** At 8,000 lei, the net is 4,680 and the employer's cost 8,180. */
async function anEmployer(facts = {}) {
  const owner = (await anOwner()).on('2026-12-10');
  return { owner, employee: await anEmployee(owner, { grossSalary: 8000_00, ...facts }) };
}

test('closing posts the employer’s cost once, however often it is sent', async () => {
  const { owner } = await anEmployer();
  await anOpenRun(owner, month);
  const request = {
    month,
    revision: (await storedRun(owner, month)).revision,
    requestId: 'closing',
  };

  await owner.call('payroll', 'close', request);
  await owner.call('payroll', 'close', request);
  await expect(closeRun(owner, month)).rejects.toThrow('payroll.closed');
  expect(await figuresOf(owner, month)).toMatchObject({ expenses: 8180_00, payable: 8180_00 });
});

test('reopening takes the employer’s cost back', async () => {
  const { owner } = await anEmployer();
  await aClosedRun(owner, month);
  await owner.call('payroll', 'reopen', { month });
  expect(await figuresOf(owner, month)).toMatchObject({ expenses: 0, payable: 0 });
});

test('an advance paid before the run and the payments after it move money, and add no cost', async () => {
  const { owner, employee } = await anEmployer();
  await aBookEvent(owner.on('2026-11-20'), 'wagesPaid', 1000_00, {
    wageMonth: month,
    account: 'cash',
  });
  await anOpenRun(owner, month);
  await saveEntry(owner, month, employee, { advance: 1000_00 });
  await closeRun(owner, month);
  await aBookEvent(owner, 'wagesPaid', 3680_00, { wageMonth: month });
  await aBookEvent(owner, 'wageTaxesPaid', 3500_00, { wageMonth: month });

  expect(await figuresOf(owner, month)).toMatchObject({ expenses: 8180_00 });
  expect(await figuresOf(owner)).toMatchObject({
    expenses: 0,
    cash: -1000_00,
    bank: -7180_00,
    payable: 0,
  });
});

test('the feed and the audit trail name the month, and nobody’s pay', async () => {
  const { owner, employee } = await anEmployer();
  await anOpenRun(owner, month);
  await saveEntry(owner, month, employee, { bonus: 500_00 });
  await closeRun(owner, month);

  const events = recordsOf(await postsOf(owner.companyId).get()).map(({ event }) => event);
  const lines = recordsOf(await auditOf(owner.companyId).get()).filter(({ action }) =>
    action.startsWith('payroll.'),
  );
  const subject = { type: 'payroll', id: month };
  expect(events).toContainEqual({ name: 'payrollClosed', subject, label: '', amount: null });
  expect(lines).toMatchObject(Array(3).fill({ subject, label: '11.2026', reply: null }));
});

test('a run needs closed attendance', async () => {
  const { owner } = await anEmployer();
  await expect(owner.call('payroll', 'calculate', { month })).rejects.toThrow(
    'payroll.attendanceOpen',
  );
});

test('a closed run keeps its attendance closed', async () => {
  const { owner } = await anEmployer();
  await aClosedRun(owner, month);
  await expect(owner.call('hr', 'reopenMonth', { month })).rejects.toThrow(
    'payroll.holdsAttendance',
  );
});

test('a run does not close on attendance that changed, and its recalculation keeps the entries', async () => {
  const { owner, employee } = await anEmployer();
  const mistaken = await anEmployee(owner, { name: 'Din Greșeală' });
  await anOpenRun(owner, month);
  await saveEntry(owner, month, employee, { bonus: 500_00 });
  await owner.call('hr', 'reopenMonth', { month });
  await markDays(owner, employee, 'A', '2026-11-02');
  await owner.call('hr', 'removeEmployee', { employeeId: mistaken.id });
  await aClosedMonth(owner, month);

  await expect(closeRun(owner, month)).rejects.toThrow('payroll.stale');

  await closeRun(owner, month);
  expect(await storedPayslips(owner, month)).toMatchObject([{ figures: { gross: 8100_00 } }]);
});

test('a run does not close on an IBAN that has changed since it was seen', async () => {
  const { owner, employee } = await anEmployer();
  await anOpenRun(owner, month);
  await editEmployee(owner, employee, { details: { ...employee, iban: IBAN } });
  await expect(closeRun(owner, month)).rejects.toThrow('payroll.stale');
});

test('medical leave holds the run until its certificate and the missing income are entered', async () => {
  const certificate = { from: '2026-11-02', to: '2026-11-06', isOrdinaryIllness: true };
  const { owner, employee } = await anEmployer({
    leave: { ...certificate, status: 'medical_leave' },
  });
  await aClosedRun(owner, '2026-10');
  await anOpenRun(owner, month);
  await expect(closeRun(owner, month)).rejects.toThrow('payroll.unresolved');

  const [{ missingIncome }] = await storedPayslips(owner, month);
  const priorIncome = missingIncome.map(each => ({ month: each, gross: 5720_00, days: 20 }));
  await saveEntry(owner, month, employee, { certificates: [certificate], priorIncome });
  await closeRun(owner, month);

  expect((await storedRun(owner, month)).tally.figures.employerSickPay).toBe(660_00);
});

test('a bonus added under unchanged manual figures holds the run until they are saved again', async () => {
  const { owner, employee } = await anEmployer();
  await anOpenRun(owner, month);
  const [{ figures }] = await storedPayslips(owner, month);
  const manual = objectOf(MANUAL_FIGURES, figure => figures[figure]);
  await saveEntry(owner, month, employee, { manual });

  await saveEntry(owner, month, employee, { manual, bonus: 500_00 });
  expect(await storedPayslips(owner, month)).toMatchObject([{ gaps: ['manualOutdated'] }]);

  await saveEntry(owner, month, employee, { manual, bonus: 500_00 });
  expect(await storedPayslips(owner, month)).toMatchObject([{ gaps: [] }]);
});

test('a month past the legal tables is calculated with the values that the accountant confirms', async () => {
  const july = { month: '2027-07' };
  const owner = (await anEmployer({ grossSalary: 4600_00 })).owner.on('2027-08-02');
  await expect(anOpenRun(owner, july.month)).rejects.toThrow('payroll.lawUnconfirmed');

  const law = { ...legalValuesOf(july.month), minimumWage: 4600_00 };
  await owner.call('payroll', 'confirmLaw', { ...july, law });
  await closeRun(owner, july.month);

  expect((await storedRun(owner, july.month)).tally.figures).toMatchObject({
    untaxed: 100_00,
    deduction: 920_00,
  });
});

test('a run counts who joined, who left and whose pay changed since last month', async () => {
  const { owner, employee } = await anEmployer();
  await anEmployee(owner, { lastDay: '2026-10-31' });
  await anEmployee(owner, { hireDate: '2026-11-02' });
  await anOpenRun(owner, '2026-10');
  await anOpenRun(owner, month);
  await saveEntry(owner, month, employee, { bonus: 100_00 });

  const run = await storedRun(owner, month);
  expect({ ...run.tally, left: leaversOf(run) }).toMatchObject({ joined: 1, left: 1, changed: 1 });
});

test('only closed runs reach income certificates and the HR report', async () => {
  const { owner, employee } = await anEmployer();
  await aClosedRun(owner, '2026-10');
  await anOpenRun(owner, month);

  const income = await incomeOf(owner.companyId, employee.id, '2026-09', month);
  const report = await owner.call('hr', 'report', { kind: 'quarter', month, status: null });
  expect(income).toMatchObject([{ month: '2026-10', paidDays: 22, gross: 8000_00, net: 4680_00 }]);
  expect(report.fullCosts).toEqual({ '2026-10': 8180_00 });
});

test('the list for the bank keeps names, CNPs and IBANs as text', async () => {
  const { owner, employee } = await anEmployer({ name: '=1+1', iban: IBAN });
  await aClosedRun(owner, month);

  const { base64 } = await owner.call('payroll', 'netPaySpreadsheet', { month });

  const [, ...rows] = await readSheet(Buffer.from(base64, 'base64'));
  expect(rows).toEqual([['=1+1', employee.nationalId, IBAN, 4680, 'Salariu 11.2026']]);
});

test('a firm’s client can calculate a run, but only the accountant closes it', async () => {
  const { client } = await anAccountantAndClient();
  await anEmployee(client);
  await anOpenRun(client, '2026-03');
  await expect(closeRun(client, '2026-03')).rejects.toThrow('common.accountantOnly');
});
