import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Notice, Sheet, Text, TextField, useToast } from '../../components';
import { useCompany } from '../../context/CompanyContext';
import { reasonSchema } from '../../domain/books/trail';
import type { Day } from '../../domain/dates/days';
import { formatDay } from '../../domain/dates/format';
import { correctionDay } from '../../domain/ledger/lock';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useToday } from '../../hooks/useToday';

interface ReverseSheetProps {
  title: string;
  /** That of the record to reverse. */
  date: Day;
  warning?: string | false;
  busy: boolean;
  onReverse(reason: string, onDone: () => void): void;
  onClose(): void;
}

export function ReverseSheet({
  title,
  date,
  warning,
  busy,
  onReverse,
  onClose,
}: ReverseSheetProps): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const bookedOn = correctionDay(useCompany(), date, useToday());
  const { control, handleSubmit, formState } = useSchemaForm(reasonSchema, { reason: '' });
  const submit = handleSubmit(({ reason }) =>
    onReverse(reason, () => {
      toast.success(t('books.trail.done'));
      onClose();
    }),
  );

  return (
    <Sheet
      visible
      title={title}
      dirty={formState.isDirty}
      onClose={onClose}
      footer={<Button variant="danger" label={title} busy={busy} onPress={submit} />}
    >
      <Text muted>{t('books.trail.explanation', { date: formatDay(bookedOn) })}</Text>
      {!!warning && <Notice tone="warning" message={warning} />}
      <Card>
        <TextField control={control} name="reason" label={t('books.trail.reason')} />
      </Card>
    </Sheet>
  );
}
