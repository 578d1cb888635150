import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { stornosSource } from '../../../api/invoices';
import { ActionRow, Card } from '../../../components';
import { useCompany } from '../../../context/CompanyContext';
import { formatDay } from '../../../domain/dates/format';
import type { Invoice } from '../../../domain/invoices/invoice';
import { formatLei } from '../../../domain/money/bani';
import { formatAddress } from '../../../domain/parties/address';
import { printedCodeOf } from '../../../domain/parties/party';
import { dotted } from '../../../domain/text/dotted';
import { useLiveList } from '../../../hooks/useLiveList';
import { useOpenRecord } from '../../../navigation/useOpenRecord';

/** The customer, and the papers that this one came from or led to. */
export function InvoiceLinks({ invoice }: { invoice: Invoice }): ReactElement {
  const { t } = useTranslation();
  const openRecord = useOpenRecord();
  const { buyer, customerId, stornoOf, convertedFromId, convertedToId } = invoice;
  const stornos = useLiveList(stornosSource(useCompany().id, invoice.id)).items;

  const link = (id: string, title: string, subtitle?: string): ReactElement => (
    <ActionRow
      key={id}
      icon="link-variant"
      tone="neutral"
      title={title}
      subtitle={subtitle}
      onPress={() => openRecord({ type: 'invoice', id })}
    />
  );

  return (
    <Card divided>
      <ActionRow
        icon={buyer.fiscalCode ? 'domain' : 'account-outline'}
        title={buyer.name}
        subtitle={dotted(printedCodeOf(buyer), formatAddress(buyer.address))}
        onPress={() => openRecord({ type: 'customer', id: customerId })}
      />
      {convertedFromId !== null && link(convertedFromId, t('invoices.links.proforma'))}
      {convertedToId !== null && link(convertedToId, t('invoices.links.invoice'))}
      {stornoOf &&
        link(
          stornoOf.id,
          t('invoices.links.original', { number: stornoOf.fullNumber }),
          formatDay(stornoOf.issueDate),
        )}
      {stornos.map(({ id, fullNumber, issueDate, grossTotal, status }) =>
        link(
          id,
          t('invoices.links.storno', { number: fullNumber }),
          dotted(
            formatDay(issueDate),
            formatLei(grossTotal),
            status === 'cancelled' && t('invoices.status.cancelled'),
          ),
        ),
      )}
    </Card>
  );
}
