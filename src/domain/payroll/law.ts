import { addMonths, type Month } from '../dates/months';
import { AppError } from '../errors/AppError';
import type { Bani } from '../money/bani';
import { objectOf } from '../records/objectOf';

/** In hundredths of a percent: `2_25` is 2.25%. */
export type Rate = number;

export const LEGAL_AMOUNTS = [
  'minimumWage',
  'untaxedPart',
  'untaxedCeiling',
  'mealTicketCeiling',
] as const;
export const LEGAL_RATES = ['casRate', 'cassRate', 'taxRate', 'camRate'] as const;
export const LEGAL_VALUES = [...LEGAL_AMOUNTS, ...LEGAL_RATES];

/** The values that one month is calculated with. Its run keeps a copy. */
export type LegalValues = Record<(typeof LEGAL_AMOUNTS)[number], Bani> &
  Record<(typeof LEGAL_RATES)[number], Rate>;

export const FIRST_TABLED_MONTH: Month = '2025-01';

/** Later months wait for the accountant to confirm their values. */
const CONFIRMED_THROUGH: Month = '2027-06';

const MINIMUM_WAGES = [
  { from: '2025-01', minimumWage: 4050_00, source: 'HG 1506/2024' },
  { from: '2026-07', minimumWage: 4325_00, source: 'HG 146/2026' },
];

const UNTAXED_PARTS = [
  { from: '2025-01', amount: 300_00, ceiling: 4300_00, source: 'OUG 156/2024 art. LXVI' },
  { from: '2026-01', amount: 300_00, ceiling: 4300_00, source: 'OUG 89/2025 art. III' },
  { from: '2026-07', amount: 200_00, ceiling: 4600_00, source: 'OUG 89/2025 art. III' },
  { from: '2027-01', amount: 200_00, ceiling: 4600_00, source: 'OUG 54/2026 art. 60' },
  { from: '2027-07', amount: 100_00, ceiling: 4800_00, source: 'OUG 54/2026 art. 60' },
  { from: '2028-01', amount: 0, ceiling: 0, source: 'OUG 54/2026 art. 60 ends with 2027' },
];

const MEAL_TICKETS = [
  { from: '2025-01', ceiling: 40_04, source: 'Law 165/2018, as indexed' },
  { from: '2025-04', ceiling: 40_18, source: 'Law 165/2018, as indexed' },
  { from: '2025-11', ceiling: 45_00, source: 'Law 201/2025; Order 1254/1188/2026' },
];

const RATES = [
  {
    from: '2025-01',
    rates: { casRate: 25_00, cassRate: 10_00, taxRate: 10_00, camRate: 2_25 },
    source: 'Fiscal Code art. 138, 156, 78 and 220^3',
  },
];

function rowFor<Row extends { from: Month }>(table: Row[], month: Month): Row {
  const row = table.filter(({ from }) => from <= month).pop();
  if (!row) {
    throw new AppError('payroll.beforeTables');
  }
  return row;
}

export function isLawConfirmed(month: Month): boolean {
  return month <= CONFIRMED_THROUGH;
}

/** For a month that is not confirmed, these are only a proposal. */
export function legalValuesOf(month: Month): LegalValues {
  const untaxed = rowFor(UNTAXED_PARTS, month);
  return {
    minimumWage: rowFor(MINIMUM_WAGES, month).minimumWage,
    untaxedPart: untaxed.amount,
    untaxedCeiling: untaxed.ceiling,
    mealTicketCeiling: rowFor(MEAL_TICKETS, month).ceiling,
    ...rowFor(RATES, month).rates,
  };
}

/** The tables' values, except those that the accountant corrected in last month's run. */
export function proposedValuesOf(month: Month, lastMonths?: LegalValues): LegalValues {
  const tabled = legalValuesOf(month);
  if (!lastMonths) {
    return tabled;
  }
  const tabledBefore = legalValuesOf(addMonths(month, -1));
  return objectOf(
    LEGAL_VALUES,
    name => (lastMonths[name] === tabledBefore[name] ? tabled : lastMonths)[name],
  );
}
