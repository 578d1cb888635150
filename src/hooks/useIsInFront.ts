import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function onAppStateChange(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** False while the app runs in the background. */
export function useIsInFront(): boolean {
  return useSyncExternalStore(onAppStateChange, () => AppState.currentState !== 'background');
}
