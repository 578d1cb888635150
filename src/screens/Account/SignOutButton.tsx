import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { signOut } from '../../api/account';
import { Button } from '../../components';
import { useFirebase } from '../../context/ServicesContext';

export function SignOutButton(): ReactElement {
  const { t } = useTranslation();
  const firebase = useFirebase();
  return <Button variant="text" label={t('account.signOut')} onPress={() => signOut(firebase)} />;
}
