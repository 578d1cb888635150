import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useConfirmDiscard } from '../feedback/useConfirmDiscard';

/**
 * Asks before the screen is left with unsaved edits. Returns `leave`, which navigates without the
 * question, for after a save: `leave(() => navigation.goBack())`.
 */
export function useLeaveGuard(isDirty: boolean): (go: () => void) => void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isLeaving = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    if (isLeaving.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  return useCallback(go => {
    isLeaving.current = true;
    go();
    isLeaving.current = false;
  }, []);
}
