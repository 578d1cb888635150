import { type ReactElement, useEffect } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../context/ServicesContext';
import { UserProvider } from '../context/UserContext';
import { clearAfterSession } from '../services/clearAfterSession';
import { AuthNavigator } from './AuthNavigator';
import { CompanyGate } from './CompanyGate';
import { Housekeeping } from './Housekeeping';
import { ProfileGate } from './ProfileGate';
import { Splash } from './Splash';

export function Root(): ReactElement {
  const { device, session } = useServices();
  const user = useStore(session, state => state.user);

  // Here, because by now the last user's screens are gone and can save nothing more.
  useEffect(() => {
    if (user === null) {
      clearAfterSession(device);
    }
  }, [user, device]);

  if (user === undefined) {
    return <Splash />;
  }
  if (user === null) {
    return <AuthNavigator />;
  }
  return (
    <UserProvider key={user.id} userId={user.id}>
      <ProfileGate userId={user.id}>
        <Housekeeping />
        <CompanyGate />
      </ProfileGate>
    </UserProvider>
  );
}
