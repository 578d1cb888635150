import { inventedCnp } from '../../../dev/demo/inventedCnp';
import { workingDaysOf } from '../../../src/domain/dates/workingDays';
import { aPayslip, leiOf } from '../../support/payslips';

// November 2026 has 20 working days, and a minimum wage of 4,325 of which 200 is untaxed.
const minimum = { grossSalary: 4325_00 };
const bornOn = day => ({ nationalId: inventedCnp('female', day) });

test.each([
  [
    'a salary over the deduction’s ceiling',
    { grossSalary: 8000_00 },
    { cas: 2000, cass: 800, deduction: 0, tax: 520, net: 4680, cam: 180, cost: 8180 },
  ],
  ['a started step of 50 lei', { grossSalary: 4376_00 }, { deduction: 822 }],
  [
    'five dependants, counted as four',
    { grossSalary: 6325_00, dependants: 5 },
    { deduction: 1081 },
  ],
  [
    'a school child past the ceiling',
    { grossSalary: 6326_00, dependants: 5, schoolChildren: 1 },
    { deduction: 100 },
  ],
  ['a second job', { ...minimum, mainJob: false, schoolChildren: 1 }, { untaxed: 0, deduction: 0 }],
  ['the month of the 26th birthday', { ...minimum, ...bornOn('2000-11-02') }, { deduction: 1514 }],
  ['the month after it', { ...minimum, ...bornOn('2000-10-31') }, { deduction: 865 }],
  [
    'a bonus up to the untaxed ceiling',
    { ...minimum, entry: { bonus: 275_00 } },
    { untaxed: 200, cas: 1100 },
  ],
  ['a bonus past it', { ...minimum, entry: { bonus: 276_00 } }, { untaxed: 0, cas: 1150 }],
  [
    'a salary lowered to the minimum',
    { change: { ...minimum, from: '2026-09-01' } },
    { gross: 4325, untaxed: 0 },
  ],
  [
    'a raise from the minimum in mid-month',
    { ...minimum, change: { grossSalary: 4725_00, from: '2026-11-16' } },
    { gross: 4525, untaxed: 100 },
  ],
  [
    'an unpaid week on the minimum',
    { ...minimum, marks: [['A', 2, 6]] },
    { gross: 3244, untaxed: 150, casTopUp: 0 },
  ],
  ['a joiner', { grossSalary: 6000_00, hireDate: '2026-11-23' }, { gross: 1500, casTopUp: 0 }],
  [
    'a leaver with three days of vacation left',
    { grossSalary: 6600_00, lastDay: '2026-11-13', entry: { unusedVacationDays: 3 } },
    { salary: 3300, vacationCompensation: 990 },
  ],
  [
    'someone who stays after all',
    { entry: { unusedVacationDays: 3 } },
    { vacationCompensation: 0 },
  ],
  ['a month of childcare leave', { marks: [['CL', 1, 30]] }, { gross: 0, net: 0, cost: 0 }],
  [
    'part time',
    { grossSalary: 3300_00, hoursPerDay: 6 },
    { cas: 825, casTopUp: 206, cassTopUp: 83, cost: 3663 },
  ],
  [
    'part time for half a month',
    { grossSalary: 3300_00, hoursPerDay: 6, hireDate: '2026-11-16' },
    { cas: 413, casTopUp: 103, cassTopUp: 41 },
  ],
  [
    'part time from a day that splits a leu of the minimum base',
    { month: '2026-08', grossSalary: 2163_00, hoursPerDay: 4, hireDate: '2026-08-13' },
    { gross: 1339, casTopUp: 304 },
  ],
  [
    'part time with tickets, which count towards the least CASS',
    { grossSalary: 3300_00, hoursPerDay: 6, mealTicket: 30_00 },
    { cass: 390, cassTopUp: 23, casTopUp: 206 },
  ],
  [
    'part time with tickets that reach the least CASS',
    { grossSalary: 3300_00, hoursPerDay: 6, mealTicket: 45_00 },
    { cass: 420, cassTopUp: 0, casTopUp: 206 },
  ],
  [
    'a minor, whose full time is six hours',
    { ...minimum, hoursPerDay: 6, ...bornOn('2009-03-02') },
    { untaxed: 200 },
  ],
  [
    'an exempt part-timer',
    { grossSalary: 3300_00, hoursPerDay: 6, minimumBaseExempt: true },
    { casTopUp: 0, cassTopUp: 0 },
  ],
  [
    'ten hours of overtime',
    { grossSalary: 8000_00, entry: { overtimeHours: 10 } },
    { overtime: 875, gross: 8875 },
  ],
  [
    'a Saturday worked in place of a Monday',
    {
      grossSalary: 8000_00,
      mealTicket: 30_00,
      marks: [
        [null, 9],
        ['W', 7],
      ],
    },
    { gross: 8000, mealTickets: 600 },
  ],
  [
    'a tax base that ends in 50 bani',
    { grossSalary: 8000_00, mealTicket: 30_10, marks: [['V', 2, 6]] },
    { mealTickets: 451.5, cass: 845, taxBase: 5606 },
  ],
  [
    'vacation in a short month',
    { grossSalary: 6000_00, marks: [['V', 2, 6]] },
    { vacationPay: 1500, gross: 6000 },
  ],
  [
    'vacation in a long month',
    { month: '2026-07', grossSalary: 6100_00, marks: [['V', 6, 17]] },
    { salary: 3448, vacationPay: 3000 },
  ],
  [
    'vacation with permanent extras',
    { grossSalary: 6000_00, marks: [['V', 2, 6]], entry: { permanentExtras: 400_00 } },
    { permanentExtras: 300, vacationPay: 1600 },
  ],
  [
    'an advance and a garnishment',
    { grossSalary: 8000_00, entry: { advance: 1500_00, withheld: 250_50 } },
    { net: 4680, toPay: 2929.5 },
  ],
])('the payslip is right for %s', (_, facts, expected) => {
  const payslip = aPayslip(facts);
  expect(leiOf(payslip)).toMatchObject(expected);
  expect(payslip.gaps).toEqual([]);
});

test('the minimum wage needs no top-up, on whichever day the contract starts', () => {
  const toppedUp = workingDaysOf('2026-10').filter(hireDate => {
    const { figures } = aPayslip({ ...minimum, month: '2026-10', hireDate });
    return figures.casTopUp + figures.cassTopUp > 0;
  });
  expect(toppedUp).toEqual([]);
});

test.each([
  ['extraDays', { marks: [['W', 7]] }],
  ['unusedVacation', { lastDay: '2026-11-30' }],
  ['ticketOverCeiling', { mealTicket: 45_01 }],
  ['overWithheld', { entry: { advance: 4000_00 } }],
])('the gap %s is named, not guessed at', (gap, facts) => {
  expect(aPayslip(facts).gaps).toEqual([gap]);
});

test.each([
  ['belowMinimumWage', { grossSalary: 4050_00 }],
  ['turns26', bornOn('2000-11-30')],
  ['withheldOverHalf', { entry: { withheld: 2000_00 } }],
])('the remark %s does not keep a run from closing', (remark, facts) => {
  expect(aPayslip(facts)).toMatchObject({ remarks: [remark], hasGaps: false });
});

describe('with figures entered by hand', () => {
  const manual = {
    gross: 5000_00,
    fundSickPay: 2000_00,
    untaxed: 100_00,
    cas: 1250_00,
    cass: 300_00,
    deduction: 0,
    taxBase: 1950_00,
    tax: 195_00,
    camBase: 3000_00,
    casTopUp: 0,
    cassTopUp: 0,
  };
  const facts = { marks: [['ML', 16, 30]], entry: { manual } };

  test('they replace the calculation and settle its gaps', () => {
    const payslip = aPayslip(facts);
    expect(leiOf(payslip)).toMatchObject({ salary: 2300, adjustment: 700, net: 3255, cost: 3068 });
    expect(payslip.gaps).toEqual([]);
  });

  test('the payslip still shows the untaxed part', () => {
    expect(leiOf(aPayslip(facts)).untaxed).toBe(100);
  });

  test('a later change to the attendance asks for them to be checked', () => {
    const later = aPayslip({ ...facts, marks: [['ML', 9, 30]], kept: aPayslip(facts) });
    expect(later.gaps).toEqual(['manualOutdated']);
  });
});
