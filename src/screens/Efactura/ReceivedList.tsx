import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { receivedSource } from '../../api/efactura';
import { FloatingButton, ListCard, PagedList } from '../../components';
import { useCompany } from '../../context/CompanyContext';
import { formatShortDay } from '../../domain/dates/format';
import type { CompanyDocument } from '../../domain/documents/document';
import { formatIn } from '../../domain/efactura/received';
import { MAX_FILE_MEGABYTES } from '../../domain/imports/sentFile';
import { LEI } from '../../domain/money/bani';
import { dotted } from '../../domain/text/dotted';
import { useLanguage } from '../../hooks/useLanguage';
import { useLiveList } from '../../hooks/useLiveList';
import { useToday } from '../../hooks/useToday';
import { useOpenRecord } from '../../navigation/useOpenRecord';
import { badgeOf } from '../Documents/wording';
import { BatchSheet } from './BatchSheet';
import { useReceiveFiles } from './useReceiveFiles';

export function ReceivedList(): ReactElement {
  const { t } = useTranslation();
  const documents = useLiveList(receivedSource(useCompany().id));
  const { batch, pick, dismiss } = useReceiveFiles();
  const add = { label: t('efactura.in.import'), onPress: pick };
  return (
    <>
      <PagedList
        list={documents}
        renderItem={document => <ReceivedCard document={document} />}
        empty={{
          icon: 'file-xml-box',
          title: t('efactura.in.emptyTitle'),
          message: t('efactura.in.empty', { megabytes: MAX_FILE_MEGABYTES }),
          action: add,
        }}
      />
      <FloatingButton {...add} />
      {batch && <BatchSheet batch={batch} onClose={dismiss} />}
    </>
  );
}

function ReceivedCard({ document }: { document: CompanyDocument }): ReactElement | null {
  const { t } = useTranslation();
  const today = useToday();
  const language = useLanguage();
  const openRecord = useOpenRecord();
  if (!document.suggestion?.efactura) {
    return null;
  }
  const { supplier, number, date, currency, gross } = document.suggestion.efactura;
  const isInLei = currency === LEI;
  return (
    <ListCard
      title={supplier.name}
      subtitle={dotted(
        number,
        formatShortDay(date, today, language),
        !isInLei && formatIn(currency, gross),
      )}
      amount={isInLei ? gross : undefined}
      badge={badgeOf(t, document)}
      onPress={() => openRecord({ type: 'document', id: document.id })}
    />
  );
}
