import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Amount,
  AS_IF_TYPED,
  Button,
  Column,
  IconButton,
  Row,
  SelectField,
  Text,
  TextField,
} from '../../../components';
import { useCompany } from '../../../context/CompanyContext';
import type { Day } from '../../../domain/dates/days';
import { formatDay } from '../../../domain/dates/format';
import type { Item } from '../../../domain/invoices/item';
import { lineFromItem, readableLines } from '../../../domain/invoices/typedLine';
import { UNITS } from '../../../domain/invoices/units';
import { isRateInForce, VAT_RATES, ZERO_VAT_REASONS } from '../../../domain/invoices/vat';
import { ItemSuggestions } from './ItemSuggestions';
import type { InvoiceForm } from './types';

const RATE_OPTIONS = VAT_RATES.map(value => ({ value, label: `${value}%` }));

interface LineEditorProps {
  form: InvoiceForm;
  index: number;
  suppliedOn: Day;
  onClose(): void;
  onRemove(): void;
}

export function LineEditor({
  form: { control, setValue },
  index,
  suppliedOn,
  onClose,
  onRemove,
}: LineEditorProps): ReactElement {
  const { t } = useTranslation();
  const { vatPayer } = useCompany();
  const name = `lines.${index}` as const;
  const typed = useWatch({ control, name });
  const [hasDiscount, setHasDiscount] = useState(typed.discountPercent !== '');
  const [isSuggesting, setSuggesting] = useState(typed.unitPrice === '');
  const [line] = readableLines([typed], vatPayer);

  function takeItem(item: Item): void {
    setSuggesting(false);
    setValue(name, lineFromItem(typed, item, suppliedOn), AS_IF_TYPED);
  }

  return (
    <Column padding="md">
      <TextField
        control={control}
        name={`${name}.description`}
        label={t('invoices.form.description')}
      />
      {isSuggesting && <ItemSuggestions typed={typed.description} onPick={takeItem} />}
      <Row gap="xs" weights={[12, 10, 14, 11]}>
        <TextField
          control={control}
          name={`${name}.qty`}
          kind="decimal"
          label={t('invoices.form.qty')}
        />
        <SelectField
          control={control}
          name={`${name}.unit`}
          label={t('invoices.form.unit')}
          options={UNITS.map(value => ({ value, label: t(`invoices.units.${value}`) }))}
        />
        <TextField
          control={control}
          name={`${name}.unitPrice`}
          kind="decimal"
          label={t('invoices.form.unitPrice')}
        />
        {vatPayer && (
          <SelectField
            control={control}
            name={`${name}.vatRate`}
            label={t('invoices.form.vat')}
            options={RATE_OPTIONS}
          />
        )}
      </Row>
      {vatPayer && !isRateInForce(typed.vatRate, suppliedOn) && (
        <Text variant="caption" tone="warning">
          {t('invoices.form.rateNotInForce', { rate: typed.vatRate, date: formatDay(suppliedOn) })}
        </Text>
      )}
      {vatPayer && typed.vatRate === 0 && (
        <SelectField
          control={control}
          name={`${name}.zeroVatReason`}
          label={t('invoices.form.zeroVatReason')}
          options={ZERO_VAT_REASONS.map(value => ({
            value,
            label: t(`invoices.form.zeroVatChoices.${value}`),
          }))}
        />
      )}
      {hasDiscount && (
        <TextField
          control={control}
          name={`${name}.discountPercent`}
          kind="decimal"
          suffix="%"
          label={t('invoices.form.discount')}
        />
      )}
      <Row justify="between" gap="none">
        <Row gap="none">
          <IconButton
            plain
            tone="negative"
            icon="trash-can-outline"
            label={t('invoices.form.removeLine')}
            onPress={onRemove}
          />
          {!hasDiscount && (
            <Button
              variant="text"
              icon="sale-outline"
              label={t('invoices.form.discount')}
              onPress={() => setHasDiscount(true)}
            />
          )}
        </Row>
        <Row gap="none">
          <Amount value={line?.net ?? 0} fitTo={10} />
          <IconButton
            plain
            icon="chevron-up"
            label={t('invoices.form.closeLine')}
            onPress={onClose}
          />
        </Row>
      </Row>
    </Column>
  );
}
