import type { TFunction } from 'i18next';
import type { Terms } from '../../../domain/hr/employee';
import { endTimeOf } from '../../../domain/hr/timesheet';
import { formatLei } from '../../../domain/money/bani';

/** Every term but the salary, in words. */
export function describeTerms(t: TFunction, terms: Terms): { label: string; value: string }[] {
  const yesOrNo = (isSo: boolean): string => t(isSo ? 'common.yes' : 'common.no');
  const values = [
    ['schedule', `${terms.startTime}–${endTimeOf(terms)} (${terms.hoursPerDay} h)`],
    ['vacationDaysPerYear', terms.vacationDaysPerYear],
    ['mealTicket', terms.mealTicket > 0 ? formatLei(terms.mealTicket) : t('common.no')],
    ['dependants', terms.dependants],
    ['schoolChildren', terms.schoolChildren],
    ['mainJob', yesOrNo(terms.mainJob)],
    ['minimumBaseExempt', yesOrNo(terms.minimumBaseExempt)],
  ] as const;
  return values.map(([field, value]) => ({ label: t(`hr.fields.${field}`), value: String(value) }));
}
