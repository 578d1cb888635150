import { useTranslation } from 'react-i18next';
import { signOut } from '../../api/account';
import { useConfirm } from '../../components';
import { useFirebase } from '../../context/ServicesContext';
import { useUserScope } from '../../context/UserContext';
import { useDeletionRequest } from '../../hooks/useDeletionRequest';

/** Asks first, and names what the outbox has not sent yet. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const firebase = useFirebase();
  const { outbox } = useUserScope();
  const unsent = useDeletionRequest() ? 'account.unsentIsDeleted' : 'settings.signOut.unsent';
  return async () => {
    const count = outbox.getState().items.length;
    const isConfirmed = await confirm({
      title: t('settings.signOut.question'),
      message: count > 0 ? t(unsent, { count }) : t('settings.signOut.means'),
      confirmLabel: t('account.signOut'),
    });
    if (isConfirmed) {
      await signOut(firebase);
    }
  };
}
