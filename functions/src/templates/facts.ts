import { companyFacts } from '../../../src/domain/templates/companyFacts';
import { employeeFacts } from '../../../src/domain/templates/employeeFacts';
import { incomeFacts, monthsOf } from '../../../src/domain/templates/incomeFacts';
import type { Handler } from '../core/context';
import { readEmployee } from '../hr/staff';
import { incomeOf } from '../payroll/income';
import { representativeOf } from './collections';

export const facts: Handler<'templates', 'facts'> = async (
  { companyId, employeeId, incomePeriod },
  { company, today },
) => {
  const [representative, records, income] = await Promise.all([
    representativeOf(companyId).get(),
    employeeId ? readEmployee(companyId, employeeId) : null,
    employeeId && incomePeriod
      ? incomeOf(companyId, employeeId, ...monthsOf(incomePeriod, today))
      : [],
  ]);
  return {
    ...companyFacts(company, representative.data()?.name ?? ''),
    ...(records && employeeFacts(records, today)),
    ...incomeFacts(income),
  };
};
