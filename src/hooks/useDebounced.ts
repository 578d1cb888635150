import { useEffect, useState } from 'react';

const PAUSE_MS = 250;

/** The value once typing pauses, so that a search does not query on every key. */
export function useDebounced<T>(value: T): T {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return settled;
}
