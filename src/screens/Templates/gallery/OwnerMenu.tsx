import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { deleteTemplate, setShared } from '../../../api/templates';
import { type Action, HeaderMenu, useConfirm, useToast } from '../../../components';
import { useFirebase } from '../../../context/ServicesContext';
import type { Template } from '../../../domain/templates/template';
import { useTask } from '../../../hooks/useTask';
import { useAppNavigation } from '../../../navigation/useAppNavigation';

interface OwnerMenuProps {
  template: Template;
  copy: Action;
}

export function OwnerMenu({ template, copy }: OwnerMenuProps): ReactElement {
  const { t } = useTranslation();
  const firebase = useFirebase();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const toast = useToast();
  const task = useTask();

  function changeSharing(shared: boolean): Promise<void> {
    return task.run(
      () => setShared(firebase, template.id, shared),
      () => toast.success(t(shared ? 'templates.sharing.started' : 'templates.sharing.stopped')),
    );
  }

  async function share(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('templates.sharing.question'),
      message: t('templates.sharing.warning'),
      confirmLabel: t('templates.sharing.confirm'),
    });
    if (isConfirmed) {
      changeSharing(true);
    }
  }

  async function remove(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('templates.deleteQuestion'),
      message: t('templates.deleteWarning'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (isConfirmed) {
      task.run(() => deleteTemplate(firebase, template.id), navigation.goBack);
    }
  }

  const sharing: Action = template.shared
    ? { icon: 'earth-off', label: t('templates.sharing.stop'), onPress: () => changeSharing(false) }
    : { icon: 'earth', label: t('templates.sharing.start'), onPress: share };

  return (
    <HeaderMenu
      title={template.title}
      disabled={task.busy}
      actions={[
        sharing,
        copy,
        {
          icon: 'trash-can-outline',
          label: t('templates.delete'),
          destructive: true,
          onPress: remove,
        },
      ]}
    />
  );
}
