import type { ReactElement } from 'react';
import { type Control, type FieldPath, type FieldValues, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField, Row } from '../../components';
import type { Day } from '../../domain/dates/days';

interface SpanFieldsProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  from: FieldPath<Values>;
  to: FieldPath<Values>;
  min?: Day;
  max?: Day;
}

/** A first and a last day, side by side. */
export function SpanFields<Values extends FieldValues, Output>({
  control,
  from,
  to,
  min,
  max,
}: SpanFieldsProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const start: Day | undefined = useWatch({ control, name: from });
  return (
    <Row weights={[1, 1]}>
      <DateField control={control} name={from} label={t('common.from')} min={min} max={max} />
      <DateField control={control} name={to} label={t('common.to')} min={start || min} max={max} />
    </Row>
  );
}
