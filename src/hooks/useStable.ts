import { useMemo } from 'react';

/** The same object for as long as the plain data given stays equal. */
export function useStable<T>(data: T): T {
  const json = JSON.stringify(data);
  return useMemo(() => JSON.parse(json), [json]);
}
