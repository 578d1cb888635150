import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { withdrawDeletion } from '../../api/settings';
import { Button, Column, Notice, useToast } from '../../components';
import { useFirebase } from '../../context/ServicesContext';
import { formatDay } from '../../domain/dates/format';
import { type DeletionRequest, lastDayToWithdraw } from '../../domain/settings/deletion';
import { useTask } from '../../hooks/useTask';

export function PendingDeletion({ request }: { request: DeletionRequest }): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const firebase = useFirebase();
  const task = useTask();
  const date = formatDay(lastDayToWithdraw(request.createdAt));

  async function withdraw(): Promise<void> {
    await withdrawDeletion(firebase, request.userId);
    toast.success(t('settings.deletion.withdrawn'));
  }

  return (
    <Column>
      <Notice
        tone="negative"
        icon="delete-clock-outline"
        title={t('settings.deletion.pending')}
        message={t('settings.deletion.pendingUntil', { date })}
      />
      <Button
        variant="tonal"
        icon="undo"
        label={t('settings.deletion.withdraw')}
        busy={task.busy}
        onPress={() => task.run(withdraw)}
      />
    </Column>
  );
}
