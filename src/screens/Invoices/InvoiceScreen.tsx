import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { invoiceSource } from '../../api/invoices';
import { slotsSource } from '../../api/receipts';
import { Loaded, Screen } from '../../components';
import { useCompany } from '../../context/CompanyContext';
import { goesToEfactura } from '../../domain/efactura/submission';
import { useLiveList } from '../../hooks/useLiveList';
import { useLiveRecord } from '../../hooks/useLiveRecord';
import type { ScreenProps } from '../../navigation/types';
import { SubmissionCard } from '../Efactura/SubmissionCard';
import { InvoiceReceipts } from '../Receipts/InvoiceReceipts';
import { InvoiceButtons } from './detail/InvoiceButtons';
import { InvoiceLines } from './detail/InvoiceLines';
import { InvoiceLinks } from './detail/InvoiceLinks';
import { InvoiceMenu } from './detail/InvoiceMenu';
import { InvoiceSummary } from './detail/InvoiceSummary';
import { kindOf } from './wording';

export function InvoiceScreen({ route }: ScreenProps<'Invoice'>): ReactElement {
  const { t } = useTranslation();
  const { id } = route.params;
  const companyId = useCompany().id;
  const live = useLiveRecord(invoiceSource(companyId, id));
  const slots = useLiveList(slotsSource(companyId, id)).items;

  return (
    <Loaded live={live} screenTitle={t('invoices.kinds.fiscal')}>
      {invoice => (
        <Screen
          title={invoice.fullNumber}
          subtitle={t(`invoices.kinds.${kindOf(invoice)}`)}
          actions={<InvoiceMenu invoice={invoice} slots={slots} />}
          footer={
            (invoice.isOpen || !invoice.isOpening) && (
              <InvoiceButtons invoice={invoice} slots={slots} />
            )
          }
        >
          <InvoiceSummary invoice={invoice} />
          <InvoiceLinks invoice={invoice} />
          <InvoiceReceipts invoice={invoice} slots={slots} />
          {!invoice.isOpening && <InvoiceLines invoice={invoice} />}
          {goesToEfactura(invoice) && <SubmissionCard invoice={invoice} />}
        </Screen>
      )}
    </Loaded>
  );
}
