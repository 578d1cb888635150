import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ListCard, Row, Text } from '../../../components';
import { dayInBucharest } from '../../../domain/dates/bucharest';
import { formatShortDay } from '../../../domain/dates/format';
import type { Draft } from '../../../domain/invoices/draft';
import { dotted } from '../../../domain/text/dotted';
import { useLanguage } from '../../../hooks/useLanguage';
import { useOutbox } from '../../../hooks/useOutbox';
import { useToday } from '../../../hooks/useToday';
import { describeProblem } from '../../../i18n/describeProblem';
import { useAppNavigation } from '../../../navigation/useAppNavigation';

export function DraftCard({ draft }: { draft: Draft }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = useToday();
  const language = useLanguage();
  const outbox = useOutbox('draft');
  const waiting = outbox.items.find(({ payload }) => payload.id === draft.id);
  const savedOn = dayInBucharest(draft.savedAt);

  return (
    <>
      <ListCard
        title={draft.customerName || t('invoices.list.noCustomer')}
        subtitle={dotted(
          t('invoices.list.noNumber'),
          savedOn === today ? t('common.today') : formatShortDay(savedOn, today, language),
        )}
        amount={draft.grossTotal}
        badge={
          waiting
            ? { label: t('common.pending'), tone: 'warning' }
            : { label: t('invoices.status.draft'), tone: 'neutral' }
        }
        onPress={() => navigation.navigate('InvoiceForm', { draft })}
      />
      {waiting?.problem && (
        <Row justify="between" wrap>
          <Text variant="caption" tone="negative">
            {describeProblem(t, waiting.problem)}
          </Text>
          <Button variant="text" label={t('common.retry')} onPress={() => outbox.retry(waiting)} />
          <Button
            variant="text"
            tone="negative"
            label={t('common.delete')}
            onPress={() => outbox.discard(waiting)}
          />
        </Row>
      )}
    </>
  );
}
