import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { receiptsSource } from '../../api/receipts';
import { Chips, ListCard, PagedList } from '../../components';
import { useCompany } from '../../context/CompanyContext';
import { formatShortDay } from '../../domain/dates/format';
import { type Method, METHODS } from '../../domain/receipts/receipt';
import { dotted } from '../../domain/text/dotted';
import { useLanguage } from '../../hooks/useLanguage';
import { useLiveList } from '../../hooks/useLiveList';
import { useToday } from '../../hooks/useToday';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { ReceiptsSummary } from './ReceiptsSummary';
import { badgeOf, describeMethod } from './wording';

/** The receipts' part of the invoicing tab. */
export function ReceiptList(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = useToday();
  const language = useLanguage();
  const [method, setMethod] = useState<Method | null>(null);
  const receipts = useLiveList(receiptsSource(useCompany().id, method));
  const methods = METHODS.map(value => ({ value, label: t(`receipts.methods.${value}`) }));

  return (
    <PagedList
      list={receipts}
      header={
        <>
          <ReceiptsSummary />
          <Chips<Method | null>
            options={[{ value: null, label: t('common.all') }, ...methods]}
            value={method}
            onChange={setMethod}
          />
        </>
      }
      renderItem={receipt => (
        <ListCard
          title={receipt.customerName}
          subtitle={dotted(
            receipt.invoiceNumber,
            formatShortDay(receipt.date, today, language),
            describeMethod(t, receipt),
          )}
          amount={receipt.amount}
          badge={badgeOf(t, receipt)}
          onPress={() => navigation.navigate('Invoice', { id: receipt.invoiceId })}
        />
      )}
      empty={{ icon: 'cash-check', title: t('receipts.empty'), message: t('receipts.emptyHint') }}
    />
  );
}
