import { type Context, useContext } from 'react';

export function useRequired<T>(context: Context<T | null>, what: string): T {
  const value = useContext(context);
  if (value === null) {
    throw new Error(`This screen needs ${what}.`);
  }
  return value;
}
