import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { profileSource } from '../api/account';
import { FailedState } from '../components';
import { ProfileContext } from '../context/ProfileContext';
import { useLiveRecord } from '../hooks/useLiveRecord';
import { FinishSignUpScreen } from '../screens/Account/FinishSignUpScreen';
import { SignOutButton } from '../screens/Account/SignOutButton';
import { Splash } from './Splash';

/** Shows its children once the user has a profile, in the language that it names. */
export function ProfileGate({
  userId,
  children,
}: {
  userId: string;
  children: ReactNode;
}): ReactElement {
  const { i18n } = useTranslation();
  const profile = useLiveRecord(profileSource(userId));
  const language = profile.value?.language;

  useEffect(() => {
    if (language && language !== i18n.language) {
      i18n.changeLanguage(language);
    }
  }, [language, i18n]);

  if (profile.value) {
    return <ProfileContext value={profile.value}>{children}</ProfileContext>;
  }
  if (profile.status === 'failed') {
    return (
      <Splash>
        <FailedState problem={profile.problem} onRetry={profile.retry} />
        <SignOutButton />
      </Splash>
    );
  }
  return profile.status === 'loading' ? <Splash /> : <FinishSignUpScreen />;
}
