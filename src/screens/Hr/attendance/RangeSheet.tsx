import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Chips, Section, Sheet, Text, useField } from '../../../components';
import type { Day } from '../../../domain/dates/days';
import { spanOfMonths } from '../../../domain/dates/spans';
import { type Attendance, ATTENDANCE_CODES, type Mark } from '../../../domain/hr/attendance';
import { markSchema } from '../../../domain/hr/schemas';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { SpanFields } from '../SpanFields';

export interface RangeStart {
  attendance: Attendance;
  day: Day;
}

interface RangeSheetProps extends RangeStart {
  onMark(mark: Mark): void;
  onClose(): void;
}

export function RangeSheet({ attendance, day, onMark, onClose }: RangeSheetProps): ReactElement {
  const { t } = useTranslation();
  const { employee, month } = attendance;
  const bounds = spanOfMonths(month);
  const { control, handleSubmit } = useSchemaForm(markSchema, {
    employeeId: employee.id,
    from: day,
    to: day,
    code: 'V',
  });
  const chosen = useField({ control, name: 'code' });
  const options = [...ATTENDANCE_CODES, null].map(value => ({
    value,
    label: t(value ? `hr.attendance.meanings.${value}` : 'hr.attendance.unmarked'),
  }));
  const apply = handleSubmit(mark => {
    onMark(mark);
    onClose();
  });

  return (
    <Sheet
      visible
      title={employee.name}
      footer={<Button label={t('common.apply')} onPress={apply} />}
      onClose={onClose}
    >
      <Section title={t('hr.attendance.range')}>
        <Card>
          <Chips wrap options={options} value={chosen.value} onChange={chosen.onChange} />
          <SpanFields control={control} from="from" to="to" min={bounds.from} max={bounds.to} />
          <Text variant="caption" muted>
            {t('hr.attendance.rangeHint')}
          </Text>
        </Card>
      </Section>
    </Sheet>
  );
}
