import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Row, SegmentsField, Sheet, Text, TextField } from '../../components';
import { seriesFormSchema } from '../../domain/companies/forms';
import { type Series, SERIES_KINDS } from '../../domain/companies/series';
import { useCall } from '../../hooks/useCall';
import { useSchemaForm } from '../../hooks/useSchemaForm';

interface SeriesSheetProps {
  /** An unused series to change, or null to add one. */
  series: Series | null;
  onClose(): void;
}

export function SeriesSheet({ series, onClose }: SeriesSheetProps): ReactElement {
  const { t } = useTranslation();
  const saving = useCall('companies', 'saveSeries');
  const removal = useCall('companies', 'removeSeries');
  const { control, handleSubmit, formState } = useSchemaForm(seriesFormSchema, {
    name: series?.id ?? '',
    kind: series?.kind ?? 'fiscal',
    nextNumber: String(series?.nextNumber ?? 1),
  });
  const submit = handleSubmit(settings =>
    saving.run({ ...settings, replaces: series?.id ?? null }, onClose),
  );
  const kinds = SERIES_KINDS.map(value => ({ value, label: t(`companies.series.kinds.${value}`) }));

  return (
    <Sheet
      visible
      title={series ? t('companies.series.edit', { name: series.id }) : t('companies.series.add')}
      dirty={formState.isDirty}
      footer={<Button label={t('companies.series.save')} busy={saving.busy} onPress={submit} />}
      onClose={onClose}
    >
      {!series && <SegmentsField control={control} name="kind" options={kinds} />}
      <Card>
        <Row weights={[1, 1]}>
          <TextField control={control} name="name" kind="code" label={t('companies.series.name')} />
          <TextField
            control={control}
            name="nextNumber"
            kind="integer"
            label={t('companies.series.firstNumber')}
          />
        </Row>
        <Text variant="detail" muted>
          {t('companies.series.hint')}
        </Text>
      </Card>
      {series && (
        <Button
          variant="text"
          tone="negative"
          icon="trash-can-outline"
          label={t('companies.series.remove')}
          busy={removal.busy}
          onPress={() => removal.run({ name: series.id }, onClose)}
        />
      )}
    </Sheet>
  );
}
