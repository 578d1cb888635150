import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Amount, Card, DetailRow, Section, Text } from '../../../components';
import { formatDay } from '../../../domain/dates/format';
import type { SuggestedPurchase } from '../../../domain/documents/suggestion/types';
import type { Bani } from '../../../domain/money/bani';

function amountIfRead(value: Bani | null): ReactNode {
  return value === null ? null : <Amount value={value} />;
}

export function ReadFigures({ figures }: { figures: SuggestedPurchase }): ReactElement {
  const { t } = useTranslation();
  const { supplierName, fiscalCode, number, date, vat, gross } = figures;
  return (
    <Section title={t('documents.figures.title')}>
      <Card>
        <DetailRow label={t('documents.figures.supplier')} value={supplierName} />
        <DetailRow label={t('documents.figures.fiscalCode')} value={fiscalCode} />
        <DetailRow label={t('documents.figures.number')} value={number} />
        <DetailRow label={t('documents.figures.date')} value={date && formatDay(date)} />
        <DetailRow label={t('documents.figures.vat')} value={amountIfRead(vat)} />
        <DetailRow strong label={t('common.total')} value={amountIfRead(gross)} />
        {Object.values(figures).includes(null) && (
          <Text variant="caption" muted>
            {t('documents.figures.gaps')}
          </Text>
        )}
      </Card>
    </Section>
  );
}
