import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Amount, Column, DetailRow } from '../../components';
import type { InvoiceLine } from '../../domain/invoices/lines';
import { totalOf, vatGroupsOf } from '../../domain/invoices/totals';

interface TotalRowsProps {
  lines: InvoiceLine[];
  /** Puts the net and the VAT above the total. */
  showsVat: boolean;
  isStorno?: boolean;
}

export function TotalRows({ lines, showsVat, isStorno }: TotalRowsProps): ReactElement {
  const { t } = useTranslation();
  const { netTotal, vatTotal, grossTotal } = totalOf(lines);
  const groups = vatGroupsOf(lines);
  const vatLabel =
    groups.length === 1 ? t('invoices.vatAt', { rate: groups[0].vatRate }) : t('invoices.vatTotal');
  return (
    <Column gap="xs">
      {showsVat && (
        <>
          <DetailRow
            label={t('invoices.netTotal')}
            value={<Amount size="small" value={netTotal} />}
          />
          <DetailRow label={vatLabel} value={<Amount size="small" value={vatTotal} />} />
        </>
      )}
      <DetailRow
        strong
        label={t(isStorno ? 'invoices.storno.total' : 'invoices.grossTotal')}
        value={<Amount size="large" fitTo={12} value={grossTotal} />}
      />
    </Column>
  );
}
