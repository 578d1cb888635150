import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HeaderButton, useConfirm } from '../../components';

export function RemoveButton({ onRemove }: { onRemove(): void }): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();

  async function ask(): Promise<void> {
    const question = {
      title: t('statements.remove.question'),
      message: t('statements.remove.hint'),
    };
    if (await confirm({ ...question, confirmLabel: t('common.delete'), destructive: true })) {
      onRemove();
    }
  }

  return <HeaderButton icon="delete-outline" label={t('statements.remove.label')} onPress={ask} />;
}
