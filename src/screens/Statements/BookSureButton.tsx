import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, ProgressBar, Text } from '../../components';
import type { SureBooking } from './useBookSure';

export function BookSureButton({
  count,
  progress,
  start,
}: SureBooking & { count: number }): ReactElement {
  const { t } = useTranslation();
  if (!progress) {
    return <Button icon="check-all" label={t('statements.bookSure', { count })} onPress={start} />;
  }
  const label = t('statements.booking', progress);
  return (
    <Column padding="xs">
      <Text align="center">{label}</Text>
      <ProgressBar fraction={progress.done / progress.total} label={label} />
    </Column>
  );
}
