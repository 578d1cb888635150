import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Amount, Badge, Card, DetailRow, Divider, Row } from '../../components';
import {
  costOf,
  deductibleVatOf,
  isCreditNote,
  leftToSettle,
  type Purchase,
} from '../../domain/books/purchase';
import { formatDay } from '../../domain/dates/format';
import { formatLei } from '../../domain/money/bani';
import { useToday } from '../../hooks/useToday';
import { RateRows } from './RateRows';
import { badgeOf } from './wording';

export function PurchaseSummary({ purchase }: { purchase: Purchase }): ReactElement {
  const { t } = useTranslation();
  const { kind, isTillReceipt, number, fiscalCode, description, date, dueDate, gross, vat } =
    purchase;
  return (
    <Card>
      <Row justify="between" wrap>
        <Amount value={gross} size="large" />
        <Badge {...badgeOf(t, purchase, useToday())} />
      </Row>
      <DetailRow
        label={t(isTillReceipt ? 'books.purchase.tillReceipt' : 'books.purchase.invoice')}
        value={number}
      />
      <DetailRow label={t('books.purchase.supplierName')} value={purchase.supplierName} />
      <DetailRow label={t('books.purchase.fiscalCode')} value={fiscalCode} />
      <DetailRow label={t('books.date')} value={formatDay(date)} />
      {dueDate !== null && (
        <DetailRow label={t('books.purchase.dueDate')} value={formatDay(dueDate)} />
      )}
      {description !== '' && <DetailRow label={t('books.purchase.bought')} value={description} />}
      <Divider />
      <RateRows rates={purchase.rates} />
      <DetailRow label={t(`books.purchase.kinds.${kind}`)} value={formatLei(costOf(purchase))} />
      {vat !== 0 && (
        <DetailRow
          label={t('books.purchase.deductibleVat')}
          value={formatLei(deductibleVatOf(purchase))}
        />
      )}
      {purchase.status === 'open' && (
        <DetailRow
          strong
          label={t(isCreditNote(purchase) ? 'books.purchase.leftToGetBack' : 'books.purchase.left')}
          value={formatLei(leftToSettle(purchase))}
        />
      )}
    </Card>
  );
}
