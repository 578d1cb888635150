import { customAlphabet } from 'nanoid/non-secure';

/** Names a record or a request. It is unique, not secret. */
export const newId: () => string = customAlphabet(
  '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz',
  20,
);
