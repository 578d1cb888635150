import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components';
import { useCompany } from '../../context/CompanyContext';
import { formatDay } from '../../domain/dates/format';
import { formatIban } from '../../domain/identifiers/iban';
import type { BankStatement } from '../../domain/statements/statement';

export function StatementNotices({ statement }: { statement: BankStatement }): ReactElement {
  const { t } = useTranslation();
  const { accounts, counts, repeatedCount, lockedThrough } = statement;
  const own = useCompany().bankAccounts.map(({ iban }) => iban);
  const stranger = own.length > 0 && accounts.find(iban => !own.includes(iban));
  return (
    <>
      {!!stranger && (
        <Notice
          tone="warning"
          message={t('statements.strangeAccount', { iban: formatIban(stranger) })}
        />
      )}
      {repeatedCount > 0 && (
        <Notice tone="info" message={t('statements.repeated', { count: repeatedCount })} />
      )}
      {counts.foreign > 0 && (
        <Notice tone="info" message={t('statements.foreign', { count: counts.foreign })} />
      )}
      {counts.locked > 0 && lockedThrough !== null && (
        <Notice
          tone="warning"
          icon="lock-outline"
          message={t('statements.locked', { count: counts.locked, date: formatDay(lockedThrough) })}
        />
      )}
    </>
  );
}
