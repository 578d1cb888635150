import { useCallback } from 'react';
import { Keyboard } from 'react-native';
import { type ConfirmOptions, useFeedbackStore } from './feedbackStore';

export function useConfirm(): (options: ConfirmOptions) => Promise<boolean> {
  const store = useFeedbackStore();
  return useCallback(
    options =>
      new Promise(resolve => {
        function answer(confirmed: boolean): void {
          store.setState({ question: null });
          resolve(confirmed);
        }
        Keyboard.dismiss();
        // After a double tap, only the second question can be answered with yes.
        store.getState().question?.answer(false);
        store.setState({ question: { ...options, answer } });
      }),
    [store],
  );
}
