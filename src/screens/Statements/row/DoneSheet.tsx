import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionRow, Button, Card, Notice, Section, Sheet, Text } from '../../../components';
import { formatDay } from '../../../domain/dates/format';
import { formatLei } from '../../../domain/money/bani';
import { movesTheBooks } from '../../../domain/statements/match';
import { dotted } from '../../../domain/text/dotted';
import { useCall } from '../../../hooks/useCall';
import { useOpenRecord } from '../../../navigation/useOpenRecord';
import { hintOfMatch, nameOfMatch } from '../wording';
import { RowFacts } from './RowFacts';
import type { RowSheetProps } from './RowSheetProps';

/** A row that asks for no decision: it was confirmed, or it is not in lei. */
export function DoneSheet({ statement, row, onClose }: RowSheetProps): ReactElement {
  const { t } = useTranslation();
  const openRecord = useOpenRecord();
  const reopen = useCall('statements', 'reopenRow');
  const { match, claims, currency } = row;

  return (
    <Sheet
      visible
      title={t('statements.row.title')}
      onClose={onClose}
      footer={
        match && (
          <Button
            variant="tonal"
            label={t('statements.row.reopen')}
            busy={reopen.busy}
            onPress={() => reopen.run({ statementId: statement.id, rowIndex: row.index })}
          />
        )
      }
    >
      <RowFacts row={row} />
      {match ? (
        <Section title={nameOfMatch(t, match)}>
          {claims.length > 0 && (
            <Card divided>
              {claims.map(({ entryId, label, date, amount, source }) => (
                <ActionRow
                  key={entryId}
                  title={label || t('books.event.title')}
                  subtitle={dotted(formatDay(date), formatLei(amount))}
                  onPress={() => {
                    onClose();
                    openRecord(source);
                  }}
                />
              ))}
            </Card>
          )}
          <Text variant="caption" muted>
            {movesTheBooks(match) ? t('statements.row.reopenHint') : hintOfMatch(t, match)}
          </Text>
        </Section>
      ) : (
        <Notice tone="info" message={t('errors.statements.foreignCurrency', { currency })} />
      )}
    </Sheet>
  );
}
