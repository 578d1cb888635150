import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components';
import { formatShortDay } from '../../domain/dates/format';
import type { LedgerEntry } from '../../domain/ledger/posting';
import { effectOn, type Figure } from '../../domain/reports/metrics';
import { dotted } from '../../domain/text/dotted';
import { useLanguage } from '../../hooks/useLanguage';
import { useToday } from '../../hooks/useToday';
import { describePosting } from '../../i18n/describePosting';
import { useOpenRecord } from '../../navigation/useOpenRecord';

/** An entry, with the sign that it has in the figure shown. */
export function EntryCard({ entry, figure }: { entry: LedgerEntry; figure: Figure }): ReactElement {
  const { t } = useTranslation();
  const openRecord = useOpenRecord();
  const { kind, label, account, amount } = entry;
  const what = describePosting(t, kind);
  const where =
    figure === 'funds' && t(account === 'cash' ? 'books.accounts.cash' : 'books.accounts.bank');
  return (
    <ListCard
      title={label || what}
      subtitle={dotted(formatShortDay(entry.date, useToday(), useLanguage()), label && what, where)}
      amount={effectOn(figure, { [account]: amount })}
      badge={entry.isReversal ? { label: t('reports.reversal') } : undefined}
      onPress={() => openRecord(entry.source)}
    />
  );
}
