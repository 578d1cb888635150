import { useTranslation } from 'react-i18next';
import { type SheetAction, useConfirm } from '../../components';
import type { IconName } from '../../theme';

const ACTIONS = {
  makeAdmin: { icon: 'shield-account-outline', destructive: false },
  unmakeAdmin: { icon: 'shield-off-outline', destructive: false },
  removeAccountant: { icon: 'account-remove-outline', destructive: true },
  leaveFirm: { icon: 'exit-run', destructive: true },
  nameOwner: { icon: 'key-outline', destructive: false },
  removeMember: { icon: 'account-remove-outline', destructive: true },
  leaveCompany: { icon: 'exit-run', destructive: true },
  partWays: { icon: 'link-variant-off', destructive: true },
  revoke: { icon: 'close-circle-outline', destructive: true },
} as const;

type Asked = (
  action: keyof typeof ACTIONS,
  name: string,
  run: () => void,
) => SheetAction & { icon: IconName };

/** Words a change of access about `name`. It runs once the user has agreed to what it means. */
export function useAskedAction(): Asked {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return (action, name, run) => {
    const { icon, destructive } = ACTIONS[action];
    const label = t(`firms.actions.${action}.label`);
    const question = {
      title: t(`firms.actions.${action}.question`),
      message: t(`firms.actions.${action}.means`, { name }),
      confirmLabel: label,
      destructive,
    };
    async function askThenRun(): Promise<void> {
      if (await confirm(question)) {
        run();
      }
    }
    return { label, icon, destructive, onPress: askThenRun };
  };
}
