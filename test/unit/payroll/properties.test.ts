import fc from 'fast-check';
import { ATTENDANCE_CODES } from '../../../src/domain/hr/attendance';
import { sumOf } from '../../../src/domain/money/bani';
import { monthsBefore } from '../../../src/domain/payroll/calculation/earnings';
import { duesOf } from '../../../src/domain/payroll/dues';
import { proposedCertificates } from '../../../src/domain/payroll/entry';
import { EARNINGS } from '../../../src/domain/payroll/payslip';
import { totalsOf } from '../../../src/domain/payroll/run';
import { STAGES, stepsTo } from '../../../src/domain/payroll/steps';
import { aPayslip, runOf } from '../../support/payslips';

const between = (min, max) => fc.integer({ min, max });
const sometimes = arbitrary => fc.oneof(fc.constant(0), arbitrary);

const anyMark = fc
  .tuple(fc.constantFrom(...ATTENDANCE_CODES), between(1, 28), between(0, 27))
  .map(([code, first, length]) => [code, first, Math.min(first + length, 28)]);

const anyFacts = fc.record({
  month: fc.constantFrom(...monthsBefore('2028-01', 36)),
  grossSalary: fc.oneof(
    fc.constantFrom(4050_00, 4325_00),
    between(500_00, 7000_00),
    between(7000_00, 90_000_00),
  ),
  hoursPerDay: fc.oneof(fc.constant(8), between(1, 7)),
  mainJob: fc.boolean(),
  minimumBaseExempt: fc.boolean(),
  dependants: between(0, 5),
  schoolChildren: between(0, 3),
  mealTicket: sometimes(between(1, 45_00)),
  marks: fc.array(anyMark, { maxLength: 3 }),
  entry: fc.record({
    permanentExtras: sometimes(between(1, 900_00)),
    bonus: sometimes(between(1, 3000_00)),
    overtimeHours: sometimes(between(1, 32)),
    advance: sometimes(between(1, 2000_00)),
    withheld: sometimes(between(1, 900_00)),
  }),
});

/** With its medical leave answered, so that sick pay takes part. */
const anyPayslip = anyFacts.map(facts => {
  const { uncertified, missingIncome } = aPayslip(facts);
  const certificates = proposedCertificates([], uncertified);
  const priorIncome = missingIncome.map(month => ({ month, gross: facts.grossSalary, days: 21 }));
  return aPayslip({ ...facts, entry: { ...facts.entry, certificates, priorIncome } });
});

const forAny = (arbitrary, check) =>
  fc.assert(fc.property(arbitrary, check), { seed: 2027, numRuns: 300 });

test('net pay, taxes and withholdings always add up to the gross, and so do the earnings', () => {
  forAny(anyPayslip, ({ figures }) => {
    const { toPay, advance, withheld, cas, cass, tax, gross } = figures;
    expect(toPay + advance + withheld + cas + cass + tax).toBe(gross);
    expect(sumOf(EARNINGS, earning => figures[earning])).toBe(gross);
  });
});

test('the steps that a payslip shows always add up to their result', () => {
  const exact = STAGES.filter(stage => stage !== 'taxBase');
  forAny(anyPayslip, ({ figures }) => {
    const sums = exact.map(stage => sumOf(stepsTo(stage, figures), ({ amount }) => amount));
    expect(sums).toEqual(exact.map(stage => figures[stage]));
  });
});

test('pay and taxes are always whole lei, and never negative', () => {
  const names = [...EARNINGS, 'cas', 'cass', 'deduction', 'taxBase', 'tax', 'cam', 'casTopUp'];
  forAny(anyPayslip, ({ figures }) => {
    expect(names.filter(name => figures[name] < 0 || figures[name] % 100 !== 0)).toEqual([]);
  });
});

test('what a run has to pay is always its cost and what the health fund gives back', () => {
  forAny(fc.array(anyPayslip, { maxLength: 3 }), payslips => {
    const run = runOf(payslips);
    const { cost, fundSickPay } = totalsOf(run);
    expect(sumOf(duesOf(run), ({ amount }) => amount)).toBe(cost + fundSickPay);
  });
});
