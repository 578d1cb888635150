import type { ReactElement } from 'react';
import { Amount, Card, Row, Text } from '../../../components';
import { formatDay } from '../../../domain/dates/format';
import type { BankRow } from '../../../domain/statements/statement';
import { formatMoney } from '../wording';

/** The row as the bank wrote it. */
export function RowFacts({ row }: { row: BankRow }): ReactElement {
  return (
    <Card>
      <Row justify="between" wrap>
        {row.state === 'foreign' ? (
          <Text variant="strong">{formatMoney(row)}</Text>
        ) : (
          <Amount
            signed
            size="large"
            value={row.amount}
            tone={row.amount > 0 ? 'positive' : undefined}
          />
        )}
        <Text muted>{formatDay(row.date)}</Text>
      </Row>
      {row.text !== '' && <Text selectable>{row.text}</Text>}
    </Card>
  );
}
