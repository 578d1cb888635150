import { createContext, type ReactElement, type ReactNode, useEffect, useMemo } from 'react';
import { type Cache, createCache } from '../services/cache';
import { deliverOutbox } from '../services/outbox/deliver';
import { type ChoiceStore, createChoiceStore } from '../store/choiceStore';
import { createOutboxStore, type OutboxStore } from '../store/outboxStore';
import { useServices } from './ServicesContext';
import { useRequired } from './useRequired';

/** What belongs to the signed-in user, and goes when they sign out. */
interface UserScope {
  cache: Cache;
  choice: ChoiceStore;
  outbox: OutboxStore;
}

const UserContext = createContext<UserScope | null>(null);

export function UserProvider({
  userId,
  children,
}: {
  userId: string;
  children: ReactNode;
}): ReactElement {
  const { firebase, device, session } = useServices();

  const scope = useMemo(() => {
    const cache = createCache(device, userId);
    return {
      cache,
      choice: createChoiceStore(cache),
      outbox: createOutboxStore(device.storage, userId),
    };
  }, [device, userId]);

  useEffect(
    () => deliverOutbox({ firebase, device }, session, scope.outbox, userId),
    [firebase, device, session, scope, userId],
  );

  return <UserContext value={scope}>{children}</UserContext>;
}

export function useUserScope(): UserScope {
  return useRequired(UserContext, 'a signed-in user');
}
