import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { call } from '../../api/call';
import { useToast } from '../../components';
import { useCompany } from '../../context/CompanyContext';
import { useFirebase } from '../../context/ServicesContext';
import { newId } from '../../domain/identifiers/ids';
import type { BankStatement } from '../../domain/statements/statement';
import { useTask } from '../../hooks/useTask';

export interface SureBooking {
  /** Null unless it is running. */
  progress: { done: number; total: number } | null;
  start(): void;
}

/** Books the sure rows a call at a time. If it is cut short, another tap carries on. */
export function useBookSure({ id: statementId, revision, counts }: BankStatement): SureBooking {
  const { t } = useTranslation();
  const firebase = useFirebase();
  const companyId = useCompany().id;
  const toast = useToast();
  const task = useTask();
  const [progress, setProgress] = useState<SureBooking['progress']>(null);

  async function bookAll(): Promise<void> {
    const total = counts.sure;
    let left = total;
    while (left > 0) {
      setProgress({ done: total - left, total });
      const request = { companyId, statementId, revision, requestId: newId() };
      left = (await call(firebase, 'statements', 'bookSure', request)).left;
    }
  }

  return {
    progress: task.busy ? progress : null,
    start: () =>
      task.run(bookAll, () => toast.success(t('statements.booked', { count: counts.sure }))),
  };
}
