import { createContext, type ReactElement, type ReactNode, useEffect, useMemo } from 'react';
import type { Firebase } from '../api/firebase';
import type { Device } from '../device/Device';
import type { Services } from '../services/Services';
import { followSession } from '../services/session';
import { createSessionStore, type SessionStore } from '../store/sessionStore';
import { useRequired } from './useRequired';

interface AppServices extends Services {
  session: SessionStore;
}

const ServicesContext = createContext<AppServices | null>(null);

export function ServicesProvider({
  firebase,
  device,
  children,
}: Services & { children: ReactNode }): ReactElement {
  const services = useMemo(
    () => ({ firebase, device, session: createSessionStore() }),
    [firebase, device],
  );
  useEffect(() => followSession(services, services.session), [services]);
  return <ServicesContext value={services}>{children}</ServicesContext>;
}

export function useServices(): AppServices {
  return useRequired(ServicesContext, 'a ServicesProvider');
}

export function useFirebase(): Firebase {
  return useServices().firebase;
}

export function useDevice(): Device {
  return useServices().device;
}
