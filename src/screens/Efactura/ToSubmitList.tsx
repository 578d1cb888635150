import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { toSubmitSource } from '../../api/efactura';
import { Button, ListCard, Notice, PagedList } from '../../components';
import { useCompany } from '../../context/CompanyContext';
import { MAX_MARKED_AT_ONCE } from '../../domain/efactura/calls';
import { deadlineOf } from '../../domain/efactura/submission';
import { useLiveList } from '../../hooks/useLiveList';
import { useToday } from '../../hooks/useToday';
import { useOpenRecord } from '../../navigation/useOpenRecord';
import { useMarkSubmitted } from './useMarkSubmitted';
import { urgencyOf } from './wording';

export function ToSubmitList(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const openRecord = useOpenRecord();
  const invoices = useLiveList(toSubmitSource(useCompany().id));
  const mark = useMarkSubmitted();
  const ids = invoices.items.slice(0, MAX_MARKED_AT_ONCE).map(invoice => invoice.id);

  return (
    <PagedList
      list={invoices}
      header={ids.length > 0 && <Notice message={t('efactura.out.how')} />}
      renderItem={invoice => (
        <ListCard
          title={invoice.buyer.name}
          subtitle={invoice.fullNumber}
          amount={invoice.grossTotal}
          badge={urgencyOf(t, deadlineOf(invoice), today)}
          onPress={() => openRecord({ type: 'invoice', id: invoice.id })}
        />
      )}
      footer={
        ids.length > 0 && (
          <Button
            variant="tonal"
            icon="check-all"
            label={t('efactura.out.mark', { count: ids.length })}
            busy={mark.busy}
            onPress={() => mark.ask(ids)}
          />
        )
      }
      empty={{ icon: 'cloud-check-outline', tone: 'positive', message: t('efactura.out.none') }}
    />
  );
}
