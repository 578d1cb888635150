import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Amount, Badge, Card, DetailRow, Divider, ProgressBar, Row } from '../../../components';
import { dayInBucharest } from '../../../domain/dates/bucharest';
import type { Instant } from '../../../domain/dates/days';
import { formatDay } from '../../../domain/dates/format';
import type { Invoice } from '../../../domain/invoices/invoice';
import { isClaim } from '../../../domain/invoices/state';
import type { Bani } from '../../../domain/money/bani';
import { useToday } from '../../../hooks/useToday';
import { badgeOf } from '../wording';

function amountRow(label: string, amount: Bani): ReactElement | false {
  return amount !== 0 && <DetailRow label={label} value={<Amount size="small" value={amount} />} />;
}

function momentRow(label: string, at: Instant | null): ReactElement | false {
  return at !== null && <DetailRow label={label} value={formatDay(dayInBucharest(at))} />;
}

export function InvoiceSummary({ invoice }: { invoice: Invoice }): ReactElement {
  const { t } = useTranslation();
  const badge = badgeOf(t, invoice, useToday());
  const { grossTotal, balance, issueDate, supplyDate, dueDate, stornoOf } = invoice;
  return (
    <Card>
      <Row justify="between" wrap>
        <Amount size="large" value={grossTotal} />
        <Badge {...badge} />
      </Row>
      {isClaim(invoice) && balance !== grossTotal && (
        <>
          <ProgressBar
            fraction={Math.max(1 - balance / grossTotal, 0)}
            label={t('invoices.paid')}
          />
          {amountRow(t('invoices.paid'), invoice.paidTotal)}
          {amountRow(t('invoices.credited'), invoice.creditedTotal)}
          {amountRow(t('invoices.balance'), balance)}
          {amountRow(t('invoices.refundDue'), invoice.refundDue)}
        </>
      )}
      <Divider />
      <DetailRow label={t('invoices.issueDate')} value={formatDay(issueDate)} />
      {supplyDate !== null && (
        <DetailRow label={t('invoices.supplyDate')} value={formatDay(supplyDate)} />
      )}
      {!stornoOf && <DetailRow label={t('invoices.dueDate')} value={formatDay(dueDate)} />}
      {momentRow(t('invoices.sentOn'), invoice.sentAt)}
      {momentRow(t('invoices.verifiedOn'), invoice.verifiedAt)}
    </Card>
  );
}
