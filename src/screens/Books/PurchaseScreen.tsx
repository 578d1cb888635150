import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { purchaseSource } from '../../api/books';
import { Button, HeaderMenu, Loaded, Screen, type SheetAction } from '../../components';
import { useCompany } from '../../context/CompanyContext';
import { isCreditNote, type Purchase, standingPayments } from '../../domain/books/purchase';
import { peopleOn } from '../../domain/books/trail';
import { useCall } from '../../hooks/useCall';
import { useLiveRecord } from '../../hooks/useLiveRecord';
import { usePeople } from '../../hooks/usePeople';
import { useToday } from '../../hooks/useToday';
import type { ScreenProps } from '../../navigation/types';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { DocumentPicture } from '../Documents/DocumentPicture';
import { PurchasePayments } from './PurchasePayments';
import { PurchasePaymentSheet } from './PurchasePaymentSheet';
import { PurchaseSummary } from './PurchaseSummary';
import { ReverseSheet } from './ReverseSheet';
import { TrailSection } from './TrailSection';

export function PurchaseScreen({ route }: ScreenProps<'Purchase'>): ReactElement {
  const { t } = useTranslation();
  const live = useLiveRecord(purchaseSource(useCompany().id, route.params.id));
  return (
    <Loaded live={live} screenTitle={t('books.purchase.title')}>
      {purchase => <PurchaseDetail purchase={purchase} />}
    </Loaded>
  );
}

function PurchaseDetail({ purchase }: { purchase: Purchase }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = useToday();
  const { nameOf } = usePeople(peopleOn([purchase, ...purchase.payments]));
  const reverse = useCall('books', 'reversePurchase');
  const [sheet, setSheet] = useState<'payment' | 'reversal' | null>(null);
  const close = (): void => setSheet(null);
  const payLabel = t(isCreditNote(purchase) ? 'books.payments.addRefund' : 'books.payments.add');

  const copy = (): void =>
    navigation.navigate('PurchaseForm', {
      prefill: { ...purchase, number: '', date: today, dueDate: null },
    });
  const bookAgain = (): void =>
    navigation.replace('PurchaseForm', { prefill: purchase, documentId: purchase.documentId });
  const menu: (SheetAction | false)[] = [
    { label: t('books.purchase.repeat'), icon: 'content-copy', onPress: copy },
    !purchase.reversal && {
      label: t('books.purchase.reverse'),
      icon: 'undo-variant',
      destructive: true,
      onPress: () => setSheet('reversal'),
    },
  ];
  const footers = {
    open: <Button label={payLabel} onPress={() => setSheet('payment')} />,
    paid: null,
    reversed: <Button variant="tonal" label={t('books.purchase.bookAgain')} onPress={bookAgain} />,
  };

  return (
    <Screen
      title={purchase.supplierName}
      subtitle={t('books.purchase.title')}
      actions={<HeaderMenu title={t('books.purchase.title')} actions={menu} />}
      footer={footers[purchase.status]}
    >
      <PurchaseSummary purchase={purchase} />
      {purchase.documentId && <DocumentPicture id={purchase.documentId} />}
      {purchase.payments.length > 0 && <PurchasePayments purchase={purchase} nameOf={nameOf} />}
      <TrailSection trail={purchase} nameOf={nameOf} />

      {sheet === 'payment' && (
        <PurchasePaymentSheet title={payLabel} purchase={purchase} onClose={close} />
      )}
      {sheet === 'reversal' && (
        <ReverseSheet
          title={t('books.purchase.reverse')}
          date={purchase.date}
          warning={standingPayments(purchase).length > 0 && t('books.purchase.reverseHint')}
          busy={reverse.busy}
          onReverse={(reason, onDone) => reverse.run({ purchaseId: purchase.id, reason }, onDone)}
          onClose={close}
        />
      )}
    </Screen>
  );
}
