import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Card, DetailRow, Row, Text } from '../../components';
import { useCompany } from '../../context/CompanyContext';
import { formatDay } from '../../domain/dates/format';
import { formatLei } from '../../domain/money/bani';
import type { BankStatement } from '../../domain/statements/statement';
import { useFetched } from '../../hooks/useFetched';
import { useTotals } from '../Reports/useTotals';

interface BalanceCardProps {
  statement: BankStatement;
  /** While rows are booked in bulk, the books change too often to follow. */
  isPaused: boolean;
}

/** The bank's closing balance against the books'. Asking for it also refreshes the proposals. */
export function BalanceCard({ statement, isPaused }: BalanceCardProps): ReactElement {
  const { t } = useTranslation();
  const { id, closing, to, counts, accounts, isWaiting } = statement;
  const { bankAccounts, lockedThrough } = useCompany();
  const totals = useTotals().value;
  const refreshOn = isPaused ? null : [totals, lockedThrough, counts.done];
  const ours = useFetched('statements', 'review', { statementId: id }, { saved: true, refreshOn })
    .value?.bookBalance;
  const difference = closing && ours !== undefined ? closing.amount - ours : null;
  const lastingCause =
    bankAccounts.length > Math.max(accounts.length, 1) ? 'otherAccounts' : 'unexplained';

  return (
    <Card>
      <Row justify="between" wrap>
        <Text variant="strong">
          {t('statements.balance.on', { date: formatDay(closing?.date ?? to) })}
        </Text>
        {difference === 0 && (
          <Badge tone="positive" icon="check" label={t('statements.balance.agrees')} />
        )}
      </Row>
      <DetailRow
        label={t('statements.balance.bank')}
        value={closing ? formatLei(closing.amount) : t('statements.balance.unstated')}
      />
      <DetailRow
        label={t('statements.balance.ours')}
        value={ours === undefined ? '' : formatLei(ours)}
      />
      {!!difference && (
        <>
          <DetailRow
            strong
            label={t('statements.balance.difference')}
            value={formatLei(difference)}
          />
          <Text variant="caption" muted>
            {t(`statements.balance.${isWaiting ? 'waiting' : lastingCause}`)}
          </Text>
        </>
      )}
    </Card>
  );
}
