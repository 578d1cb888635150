import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Amount, Column, ListCard, Text } from '../../components';
import type { BalancedLine } from '../../domain/customers/statement';
import { formatDay } from '../../domain/dates/format';
import { formatLei } from '../../domain/money/bani';
import { dotted } from '../../domain/text/dotted';
import { describePosting } from '../../i18n/describePosting';
import { useOpenRecord } from '../../navigation/useOpenRecord';

export function StatementRow({ line }: { line: BalancedLine }): ReactElement {
  const { t } = useTranslation();
  const openRecord = useOpenRecord();
  // The rest of the label is the customer's own name.
  const [invoiceNumber] = line.label.split(' · ');
  return (
    <ListCard
      title={dotted(describePosting(t, line.kind), line.isReversal && t('reports.reversal'))}
      subtitle={dotted(invoiceNumber, formatDay(line.date))}
      trailing={
        <Column gap="xs" align="end">
          <Amount signed value={line.amount} tone={line.amount < 0 ? 'positive' : undefined} />
          <Text variant="caption" muted>
            {t('customers.statement.balance', { amount: formatLei(line.balanceAfter) })}
          </Text>
        </Column>
      }
      onPress={() => openRecord(line.source)}
    />
  );
}
