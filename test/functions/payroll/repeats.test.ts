import fc from 'fast-check';
import { draftPayslips } from '../../../functions/src/payroll/drafts';
import { AppError } from '../../../src/domain/errors/AppError';
import { legalValuesOf } from '../../../src/domain/payroll/law';
import { anEmployee, editEmployee, manyEmployees, markDays } from '../../support/hr';
import {
  aClosedRun,
  anOpenRun,
  closeRun,
  saveEntry,
  storedPayslips,
  storedRun,
} from '../../support/payroll';
import { anOwner } from '../../support/people';

const month = '2026-03';

jest.mock('../../../functions/src/payroll/drafts', () => {
  const real = jest.requireActual('../../../functions/src/payroll/drafts');
  return { ...real, draftPayslips: jest.fn(real.draftPayslips) };
});

jest.mock('../../../src/domain/payroll/law', () => {
  const real = jest.requireActual('../../../src/domain/payroll/law');
  return { ...real, legalValuesOf: jest.fn(real.legalValuesOf) };
});

test('a run that was interrupted between two pages is repeated with nothing doubled', async () => {
  const owner = await anOwner();
  await manyEmployees(owner, 301, { grossSalary: 8000_00 });
  draftPayslips
    .mockImplementationOnce(draftPayslips.getMockImplementation())
    .mockRejectedValueOnce(new Error('interrupted'));
  await expect(anOpenRun(owner, month)).rejects.toThrow('interrupted');
  expect(await storedRun(owner, month)).toMatchObject({ status: 'calculating' });

  await owner.call('payroll', 'calculate', { month });

  expect(await storedPayslips(owner, month)).toHaveLength(301);
  expect(await storedRun(owner, month)).toMatchObject({
    status: 'open',
    tally: { headcount: 301, figures: { gross: 301 * 8000_00 } },
  });
});

const LATER_CHANGES = {
  raise: (owner, employee, { day, amount }) =>
    editEmployee(owner, employee, { terms: { from: day, grossSalary: amount } }),
  rename: (owner, employee, { amount }) =>
    editEmployee(owner, employee, { details: { ...employee, name: `Nume ${amount}` } }),
  dismiss: (owner, employee, { day }) =>
    editEmployee(owner, employee, { details: { ...employee, lastDay: day } }),
  fallIll: (owner, employee, { day }) => markDays(owner, employee, 'ML', day),
  hire: (owner, _, { day }) => anEmployee(owner, { hireDate: day }),
  addBonus: (owner, employee, { amount }) => saveEntry(owner, month, employee, { bonus: amount }),
  reopenAttendance: owner => owner.call('hr', 'reopenMonth', { month }),
  recalculate: owner => owner.call('payroll', 'calculate', { month }),
  closeAgain: owner => closeRun(owner, month),
  confirmLaw: (owner, _, { amount }) =>
    owner.call('payroll', 'confirmLaw', { month, law: withMinimumWage(amount) }),
  changeTable: async (_owner, _employee, { amount }) => {
    legalValuesOf.mockReturnValue(withMinimumWage(amount));
  },
};

function withMinimumWage(minimumWage) {
  return { ...legalValuesOf(month), minimumWage };
}

const anyChange = fc.record({
  kind: fc.constantFrom(...Object.keys(LATER_CHANGES)),
  day: fc.constantFrom('2026-01-12', '2026-03-16', '2026-04-01', '2026-06-15'),
  amount: fc.integer({ min: 3000_00, max: 9000_00 }),
});

test('no later change to an employee or a legal table alters a closed run', async () => {
  const owner = await anOwner();
  const leave = { status: 'vacation', from: '2026-03-02', to: '2026-03-06' };
  const employee = await anEmployee(owner, { leave });
  await aClosedRun(owner, month);
  const read = () =>
    Promise.all([storedRun(owner, month), owner.call('payroll', 'payslips', { month, after: '' })]);
  const closed = await read();

  const property = fc.asyncProperty(
    fc.array(anyChange, { minLength: 4, maxLength: 6 }),
    async changes => {
      for (const { kind, ...values } of changes) {
        await LATER_CHANGES[kind](owner, employee, values).catch(error =>
          expect(error).toBeInstanceOf(AppError),
        );
      }
      expect(await read()).toEqual(closed);
    },
  );
  await fc.assert(property, { seed: 2027, numRuns: 12, endOnFailure: true });
});
