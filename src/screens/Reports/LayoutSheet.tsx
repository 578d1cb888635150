import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Chips,
  Section,
  SegmentsField,
  Sheet,
  SwitchField,
  Text,
  useField,
} from '../../components';
import { layoutSchema, type ReportLayout } from '../../domain/reports/layout';
import { type Metric, METRICS } from '../../domain/reports/metrics';
import { useCall } from '../../hooks/useCall';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { periodOptions } from './periodOptions';

interface LayoutSheetProps {
  layout: ReportLayout;
  onClose(): void;
}

export function LayoutSheet({ layout, onClose }: LayoutSheetProps): ReactElement {
  const { t } = useTranslation();
  const save = useCall('reports', 'saveLayout');
  const { control, handleSubmit, formState, watch } = useSchemaForm(layoutSchema, layout);
  const { error, onChange } = useField({ control, name: 'metrics' });
  const chosen = watch('metrics');
  const submit = handleSubmit(edited => save.run({ layout: edited }, onClose));
  const toggle = (metric: Metric): void =>
    onChange(
      chosen.includes(metric) ? chosen.filter(other => other !== metric) : [...chosen, metric],
    );

  return (
    <Sheet
      visible
      title={t('reports.customise')}
      dirty={formState.isDirty}
      onClose={onClose}
      footer={<Button label={t('common.save')} busy={save.busy} onPress={submit} />}
    >
      <Section title={t('reports.metrics')}>
        <Chips
          wrap
          options={METRICS.map(value => ({ value, label: t(`reports.figures.${value}`) }))}
          value={chosen}
          onChange={toggle}
        />
        {!!error && (
          <Text variant="caption" tone="negative">
            {error}
          </Text>
        )}
      </Section>
      <Section title={t('reports.period')}>
        <SegmentsField control={control} name="period" options={periodOptions(t)} />
        <SwitchField control={control} name="compare" label={t('reports.compare')} />
      </Section>
    </Sheet>
  );
}
