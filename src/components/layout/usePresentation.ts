import { useEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';

/** Well over the time that a modal takes to fade in. */
const PATIENCE_MS = 1000;

/**
 * iOS refuses to show a modal while another, or the photo picker, is still leaving, and React
 * Native does not ask twice. A modal that has not shown in time gets a new `key`, which asks again.
 */
export function usePresentation(visible: boolean): { key: number; onShow(): void } {
  const [key, setKey] = useState(0);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => {
    if (visible && Platform.OS === 'ios') {
      timer.current = setTimeout(() => setKey(key + 1), PATIENCE_MS);
    }
    return () => clearTimeout(timer.current);
  }, [visible, key]);

  return { key, onShow: () => clearTimeout(timer.current) };
}
