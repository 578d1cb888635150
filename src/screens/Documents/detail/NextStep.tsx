import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { purchasesOfDocumentSource } from '../../../api/books';
import { Button } from '../../../components';
import { useCompany } from '../../../context/CompanyContext';
import {
  type CompanyDocument,
  type Filing,
  isPurchasePaper,
} from '../../../domain/documents/document';
import { purchaseOf } from '../../../domain/efactura/received';
import { LEI } from '../../../domain/money/bani';
import { useCall } from '../../../hooks/useCall';
import { useLiveList } from '../../../hooks/useLiveList';
import { useStoredFile } from '../../../hooks/useStoredFile';
import { useAppNavigation } from '../../../navigation/useAppNavigation';

interface NextStepProps {
  document: CompanyDocument;
  /** The category and type that wait for the user's word. */
  proposal: Filing | null;
}

/** What the document needs next: restoring, confirming or booking. Otherwise it can be shared. */
export function NextStep({ document, proposal }: NextStepProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const stored = useStoredFile();
  const restore = useCall('documents', 'restore');
  const documentId = document.id;
  const [purchase] = useLiveList(purchasesOfDocumentSource(useCompany().id, documentId)).items;
  const { type } = proposal ?? document;
  const canBook = isPurchasePaper(type) && !purchase;

  function book(): void {
    const efactura = document.suggestion?.efactura;
    if (efactura && efactura.currency !== LEI) {
      navigation.navigate('ExchangeRate', { documentId, summary: efactura });
      return;
    }
    const known = efactura ? purchaseOf(efactura) : document.suggestion?.purchase;
    const prefill = { ...known, isTillReceipt: type === 'tillReceipt' };
    navigation.navigate('PurchaseForm', { documentId, prefill });
  }

  if (document.archived) {
    return (
      <Button
        icon="archive-arrow-up-outline"
        label={t('documents.detail.restore')}
        busy={restore.busy}
        onPress={() => restore.run({ documentId })}
      />
    );
  }
  if (proposal) {
    return <Confirming documentId={documentId} filing={proposal} onBook={canBook ? book : null} />;
  }
  if (canBook) {
    return <Button label={t('documents.detail.book')} onPress={book} />;
  }
  return purchase ? (
    <Button
      variant="tonal"
      icon="check-circle-outline"
      label={t('documents.detail.seePurchase')}
      onPress={() => navigation.navigate('Purchase', { id: purchase.id })}
    />
  ) : (
    <Button
      icon="share-variant"
      label={t('common.share')}
      busy={stored.busy}
      onPress={() => stored.share(document)}
    />
  );
}

interface ConfirmingProps {
  documentId: string;
  filing: Filing;
  onBook: (() => void) | null;
}

function Confirming({ documentId, filing, onBook }: ConfirmingProps): ReactElement {
  const { t } = useTranslation();
  const confirm = useCall('documents', 'confirm');
  const save = (): Promise<void> => confirm.run({ documentId, ...filing });

  function saveAndBook(): void {
    save();
    onBook?.();
  }

  return onBook ? (
    <>
      <Button label={t('documents.suggestion.confirmAndBook')} onPress={saveAndBook} />
      <Button
        variant="text"
        label={t('documents.suggestion.onlyConfirm')}
        busy={confirm.busy}
        onPress={save}
      />
    </>
  ) : (
    <Button label={t('common.confirm')} busy={confirm.busy} onPress={save} />
  );
}
