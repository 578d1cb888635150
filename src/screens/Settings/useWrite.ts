import { useToast } from '../../components';
import { problemOf } from '../../domain/errors/AppError';
import { useOnline } from '../../hooks/useOnline';

/**
 * Starts a Firestore write without waiting for it: the live record shows it at once. Offline it
 * says so and returns false, since Firestore's own queue would not outlast the app.
 */
export function useWrite(): (write: () => Promise<void>) => boolean {
  const toast = useToast();
  const online = useOnline();
  return write => {
    if (online) {
      write().catch(error => toast.failure(problemOf(error)));
    } else {
      toast.failure({ code: 'common.offline' });
    }
    return online;
  };
}
