import type { ReactElement } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Card, Notice, Section } from '../../../components';
import { useCompany } from '../../../context/CompanyContext';
import { MAX_LINES } from '../../../domain/invoices/lines';
import { blankLine } from '../../../domain/invoices/typedLine';
import { standardVatRate } from '../../../domain/invoices/vat';
import { LineEditor } from './LineEditor';
import { LineSummary } from './LineSummary';
import type { InvoiceForm } from './types';

interface LinesSectionProps {
  form: InvoiceForm;
  /** The position of the one line that shows its fields. */
  openLine: number | null;
  onOpen(index: number | null): void;
}

export function LinesSection({ form, openLine, onOpen }: LinesSectionProps): ReactElement {
  const { t } = useTranslation();
  const { vatPayer } = useCompany();
  const { control } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'lines' });
  const [issueDate, supplyDate] = useWatch({ control, name: ['issueDate', 'supplyDate'] });
  const suppliedOn = supplyDate ?? issueDate;

  function addLine(): void {
    append(blankLine(standardVatRate(suppliedOn)));
    onOpen(fields.length);
  }

  function removeLine(index: number): void {
    remove(index);
    onOpen(null);
  }

  return (
    <Section title={t('invoices.lines')} note={vatPayer ? t('invoices.withoutVat') : undefined}>
      {fields.length === 0 && <Notice tone="warning" message={t('errors.invoices.noLines')} />}
      <Card divided>
        {fields.map(({ id }, index) =>
          index === openLine ? (
            <LineEditor
              key={id}
              form={form}
              index={index}
              suppliedOn={suppliedOn}
              onClose={() => onOpen(null)}
              onRemove={() => removeLine(index)}
            />
          ) : (
            <LineSummary key={id} control={control} index={index} onOpen={onOpen} />
          ),
        )}
        <Button
          variant="text"
          icon="plus"
          label={t(fields.length < MAX_LINES ? 'invoices.form.addLine' : 'invoices.form.full', {
            max: MAX_LINES,
          })}
          disabled={fields.length >= MAX_LINES}
          onPress={addLine}
        />
      </Card>
    </Section>
  );
}
