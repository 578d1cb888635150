import { memo, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionRow, Amount, Badge, Icon, Row } from '../../../components';
import { useCompany } from '../../../context/CompanyContext';
import { readableLines } from '../../../domain/invoices/typedLine';
import { describeLine } from '../wording';
import type { InvoiceControl } from './types';

interface LineSummaryProps {
  control: InvoiceControl;
  index: number;
  onOpen(index: number): void;
}

function ClosedLine({ control, index, onOpen }: LineSummaryProps): ReactElement {
  const { t } = useTranslation();
  const typed = useWatch({ control, name: `lines.${index}` });
  const [line] = readableLines([typed], useCompany().vatPayer);
  return (
    <ActionRow
      title={typed.description.trim() || t('invoices.form.line', { position: index + 1 })}
      subtitle={line && describeLine(t, line)}
      trailing={
        <Row gap="xs">
          {line ? (
            <Amount value={line.net} />
          ) : (
            <Badge tone="warning" label={t('invoices.form.unfinished')} />
          )}
          <Icon name="chevron-down" size={22} />
        </Row>
      }
      onPress={() => onOpen(index)}
    />
  );
}

/** Memoised, so that typing in the open line draws none of the closed ones again. */
export const LineSummary = memo(ClosedLine);
