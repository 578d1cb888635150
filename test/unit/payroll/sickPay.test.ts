import { monthsBefore } from '../../../src/domain/payroll/calculation/earnings';
import { carriedInto, proposedCertificates } from '../../../src/domain/payroll/entry';
import { aPayslip, leiOf } from '../../support/payslips';

/** Ill between two days, after six months that make a daily base of 300 lei. */
function ill(from, to, { gross = 6000_00, days = 20, certificate, ...facts } = {}) {
  const month = from.slice(0, 7);
  return aPayslip({
    month,
    grossSalary: 6000_00,
    leave: { status: 'medical_leave', from, to },
    entry: {
      certificates: [{ from, to, isOrdinaryIllness: true, ...certificate }],
      priorIncome: monthsBefore(month, 6).map(each => ({ month: each, gross, days })),
    },
    ...facts,
  });
}

test.each([
  ['2026-11-02', '2026-11-08', 55, 660, 0],
  ['2026-11-02', '2026-11-09', 65, 780, 195],
  ['2026-11-02', '2026-11-15', 65, 780, 975],
  ['2026-11-02', '2026-11-16', 75, 900, 1350],
  ['2026-11-05', '2026-11-11', 55, 495, 165],
  ['2026-11-07', '2026-11-11', 55, 330, 0],
  ['2025-10-06', '2025-10-13', 65, 975, 195],
])(
  'an illness from %s to %s pays %i%%: %i from the employer, %i from the fund',
  (from, to, percent, employerSickPay, fundSickPay) => {
    const payslip = ill(from, to);
    expect(payslip.sickPay).toMatchObject([{ percent, dailyBase: 300_00 }]);
    expect(leiOf(payslip)).toMatchObject({ employerSickPay, fundSickPay });
  },
);

test('the fund’s part is taxed like pay, but bears no CAM and costs the employer nothing', () => {
  expect(leiOf(ill('2026-11-02', '2026-11-13'))).toMatchObject({
    salary: 3000,
    gross: 4755,
    cas: 1189,
    cass: 476,
    cam: 85,
    cost: 3865,
  });
});

test('a month counts in the base for at most twelve minimum wages', () => {
  const { sickPay } = ill('2026-03-02', '2026-03-06', { gross: 90_000_00 });
  expect(sickPay[0].dailyBase).toBe(2430_00);
});

test('a continuation raises the rate, and last month’s difference is paid in this one', () => {
  const october = ill('2026-10-26', '2026-10-31');
  const november = ill('2026-10-26', '2026-11-04', { month: '2026-11', history: [october] });
  expect(leiOf(november)).toMatchObject({ employerSickPay: 120, fundSickPay: 585 });
  expect(november.sickPay).toMatchObject([{ arrears: 120_00 }]);
});

test('only the month in which an illness begins has its unpaid day', () => {
  const inMonth = month => ill('2026-10-26', '2026-11-04', { month }).sickPay[0].hasUnpaidDay;
  expect(['2026-10', '2026-11'].map(inMonth)).toEqual([true, false]);
});

test('an illness cut short after last month was paid at a higher rate is named', () => {
  const october = ill('2026-10-26', '2026-11-13');
  const november = ill('2026-10-26', '2026-11-04', { month: '2026-11', history: [october] });
  expect(november.gaps).toEqual(['otherSickLeave']);
});

test('an illness that began in a month with no closed run is pointed out', () => {
  const { remarks } = ill('2026-10-26', '2026-11-04', { month: '2026-11' });
  expect(remarks).toEqual(['illnessBeganEarlier']);
});

test('closed runs give the base, and only the other months are asked for', () => {
  const history = monthsBefore('2026-11', 4).map(month => aPayslip({ month }));
  expect(aPayslip({ marks: [['ML', 2, 6]], history })).toMatchObject({
    gaps: ['certificateMissing'],
    uncertified: [{ from: '2026-11-02', to: '2026-11-06' }],
    missingIncome: ['2026-05', '2026-06'],
  });
});

const firstWeek = { from: '2026-11-02', to: '2026-11-06', isOrdinaryIllness: true };

test.each([
  ['otherSickLeave', { certificate: { isOrdinaryIllness: false } }],
  ['certificateMissing', { certificate: { to: '2026-11-04' } }],
  ['certificateUnmarked', { certificate: { to: '2026-11-10' } }],
  ['incomeMissing', { entry: { certificates: [firstWeek] } }],
  ['shortHistory', { gross: 0, days: 0 }],
])('medical leave can have the gap %s', (gap, facts) => {
  expect(ill(firstWeek.from, firstWeek.to, facts).gaps).toEqual([gap]);
});

test('an illness that goes on is carried into the next month, and one that ended is not', () => {
  const { entry } = ill('2026-10-26', '2026-11-04');
  expect(carriedInto('2026-11', entry).certificates).toHaveLength(1);
  expect(carriedInto('2026-12', entry).certificates).toEqual([]);
});

test('an illness that ends before the month’s first working day is not carried into it', () => {
  const { entry } = ill('2026-10-26', '2026-11-01');
  expect(carriedInto('2026-11', entry).certificates).toEqual([]);
});

test('of two illnesses in one leave, only the later is lengthened', () => {
  const second = { ...firstWeek, from: '2026-11-09', to: '2026-11-11' };
  const leave = { from: '2026-11-02', to: '2026-11-13' };
  expect(proposedCertificates([firstWeek, second], [leave])).toEqual([
    firstWeek,
    { ...second, to: leave.to },
  ]);
});

test('a leave that outlasts its certificate is proposed as the same illness', () => {
  const proposed = proposedCertificates([firstWeek], [{ from: '2026-11-02', to: '2026-11-10' }]);
  expect(proposed).toEqual([{ ...firstWeek, to: '2026-11-10' }]);
});
