import { companyFacts } from '../../../src/domain/templates/companyFacts';
import { absenceFacts, employeeFacts } from '../../../src/domain/templates/employeeFacts';
import { incomeFacts, monthsOf } from '../../../src/domain/templates/incomeFacts';
import type { Handler } from '../core/context';
import { recordsOf } from '../core/firestore';
import { sheetsOf } from '../hr/records';
import { readEmployee } from '../hr/staff';
import { incomeOf } from '../payroll/income';
import { representativeOf } from './records';

export const facts: Handler<'templates', 'facts'> = async (
  { companyId, employeeId, incomePeriod, withAbsences },
  { company, today },
) => {
  const [representative, records, income, sheets] = await Promise.all([
    representativeOf(companyId).get(),
    employeeId ? readEmployee(companyId, employeeId) : null,
    employeeId && incomePeriod
      ? incomeOf(companyId, employeeId, ...monthsOf(incomePeriod, today))
      : [],
    withAbsences ? sheetsOf(companyId).where('employeeId', '==', employeeId).get() : null,
  ]);
  return {
    ...companyFacts(company, representative.data()?.name ?? ''),
    ...(records && employeeFacts(records, today)),
    ...(records && sheets && absenceFacts(records, recordsOf(sheets))),
    ...incomeFacts(income),
  };
};
