import { z } from 'zod';
import { firstDayOf } from '../../src/domain/dates/months';
import { daySchema, monthSchema } from '../../src/domain/dates/schemas';
import { AppError } from '../../src/domain/errors/AppError';
import { parseOrRefuse } from '../../src/domain/errors/validation';
import { attendanceOf, filled } from '../../src/domain/hr/attendance';
import { newEmployeeRecords } from '../../src/domain/hr/records';
import { newEmployeeSchema, USUAL_TERMS } from '../../src/domain/hr/schemas';
import { typedAmount, unsignedAmountSchema } from '../../src/domain/money/schemas';
import { payslipOf } from '../../src/domain/payroll/calculation/payslipOf';
import { BLANK_ENTRY } from '../../src/domain/payroll/entry';
import { legalValuesOf } from '../../src/domain/payroll/law';
import { objectOf } from '../../src/domain/records/objectOf';
import { inventedCnp } from '../demo/inventedCnp';

const SHOWN = ['gross', 'cas', 'cass', 'deduction', 'tax', 'net', 'cam'] as const;

const UNSTATED = {
  name: 'Employee',
  jobTitle: 'Worker',
  idCard: '',
  address: '',
  iban: null,
  contractNumber: '',
  hireDate: '2020-01-01',
  lastDay: null,
  carriedVacationDays: 0,
};

const lei = z.coerce.string().pipe(typedAmount(unsignedAmountSchema));

const fileSchema = z.looseObject({
  month: monthSchema,
  gross: lei,
  mealTicket: lei.default(0),
  birthDate: daySchema.default('1980-01-01'),
});

/** The payslip, in lei, of `{ month, gross }` and any other terms, with every working day worked. */
export function inspect(bytes: Buffer): object {
  const stated = parseOrRefuse(fileSchema, JSON.parse(new TextDecoder().decode(bytes)));
  const { month } = stated;
  const hired = parseOrRefuse(newEmployeeSchema, {
    details: { ...UNSTATED, ...stated, nationalId: inventedCnp('female', stated.birthDate) },
    terms: { ...USUAL_TERMS, ...stated, grossSalary: stated.gross },
    leave: null,
  });
  const { employee, file } = newEmployeeRecords('inspected', hired, firstDayOf(month));
  const { figures, hasGaps } = payslipOf({
    ...filled(attendanceOf(employee, month)),
    file,
    law: legalValuesOf(month),
    entry: { ...BLANK_ENTRY, unusedVacationDays: 0 },
    history: [],
  });
  if (hasGaps) {
    throw new AppError('payroll.unresolved');
  }
  return objectOf(SHOWN, figure => figures[figure] / 100);
}
