import { z } from 'zod';
import { daysBetween } from '../dates/days';
import { daySchema } from '../dates/schemas';
import type { Span } from '../dates/spans';
import { message } from '../errors/validation';
import { cnpSchema } from '../identifiers/cnp';
import { ibanSchema, idSchema } from '../identifiers/schemas';
import { positiveAmountSchema, unsignedAmountSchema } from '../money/schemas';
import { blankOr, optionalText, requiredText } from '../text/schemas';
import { ATTENDANCE_CODES } from './attendance';
import { type ContractDates, LEAVE_STATUSES } from './employee';
import { wholeCharacters } from '../text/wholeCharacters';

const MAX_LEAVE_YEARS = 3;

export function wholeNumber(min: number, max: number): z.ZodNumber {
  return z
    .number()
    .refine(
      value => Number.isInteger(value) && min <= value && value <= max,
      message('hr.wholeNumberBetween', { min, max }),
    );
}

export const endsAfterStart = z.refine<Span>(({ from, to }) => from <= to, {
  path: ['to'],
  error: message('hr.endsBeforeStart'),
});

const lastDayFollowsHire = z.refine<ContractDates>(
  ({ hireDate, lastDay }) => lastDay === null || hireDate <= lastDay,
  { path: ['lastDay'], error: message('hr.beforeHire') },
);

/** What is true of an employee whatever the date. */
const detailFields = z.object({
  name: requiredText(100),
  nationalId: cnpSchema,
  idCard: optionalText(30),
  address: optionalText(200),
  iban: blankOr(ibanSchema),
  jobTitle: requiredText(100),
  contractNumber: optionalText(30),
  hireDate: daySchema,
  lastDay: daySchema.nullable(),
  carriedVacationDays: wholeNumber(0, 99),
});

export const detailsSchema = detailFields.check(lastDayFollowsHire);

export const termsSchema = z.object({
  grossSalary: positiveAmountSchema,
  hoursPerDay: wholeNumber(1, 8),
  startTime: z.iso.time({ precision: -1 }),
  vacationDaysPerYear: wholeNumber(20, 99),
  mainJob: z.boolean(),
  dependants: wholeNumber(0, 20),
  schoolChildren: wholeNumber(0, 20),
  mealTicket: unsignedAmountSchema,
  minimumBaseExempt: z.boolean(),
});

/** Full time at the main job, with the least vacation that the law allows. */
export const USUAL_TERMS = {
  hoursPerDay: 8,
  startTime: '09:00',
  vacationDaysPerYear: 20,
  mainJob: true,
  dependants: 0,
  schoolChildren: 0,
  mealTicket: 0,
  minimumBaseExempt: false,
};

export const leaveSchema = z
  .object({ status: z.enum(LEAVE_STATUSES), from: daySchema, to: daySchema })
  .check(endsAfterStart)
  .refine(({ from, to }) => daysBetween(from, to) <= MAX_LEAVE_YEARS * 366, {
    path: ['to'],
    error: message('hr.leaveTooLong', { years: MAX_LEAVE_YEARS }),
    when: ({ issues }) => issues.length === 0,
  });

/** Adds a leave, removes one, or puts one in another's place. */
const leaveChangeSchema = z.object({
  before: leaveSchema.nullable(),
  after: leaveSchema.nullable(),
});

export const newEmployeeSchema = z.object({
  details: detailsSchema,
  terms: termsSchema,
  leave: leaveSchema.nullable(),
});

/** What is null or left out stays, so that an open form does not undo a colleague's change. */
export const employeeEditSchema = z.object({
  details: detailFields.partial().nullable(),
  terms: termsSchema.partial().extend({ from: daySchema }).nullable(),
  leave: leaveChangeSchema.nullable(),
});

export const NO_EDIT: EmployeeEdit = { details: null, terms: null, leave: null };

/** Where a page of people starts. Firestore takes 1,500 bytes as a query's value. */
export const sortKeySchema = z.string().overwrite(wholeCharacters).max(400);

export const markSchema = z
  .object({
    employeeId: idSchema,
    from: daySchema,
    to: daySchema,
    code: z.enum(ATTENDANCE_CODES).nullable(),
  })
  .check(endsAfterStart);

export type EmployeeDetails = z.infer<typeof detailsSchema>;
export type LeaveChange = z.infer<typeof leaveChangeSchema>;
export type NewEmployee = z.infer<typeof newEmployeeSchema>;
export type EmployeeEdit = z.infer<typeof employeeEditSchema>;
