import type { CommonError } from '../../domain/errors/common';

export const commonErrors: Record<CommonError, string> = {
  accessDenied:
    'Răboj may not use the camera or your photos. You can allow it in the phone’s settings.',
  accountantOnly: 'Only the company’s accountant can do this.',
  alreadySaved:
    'Your earlier attempt was saved after all, as it stood then. Check it before you save again.',
  ambiguousNumber: 'This number can be read in two ways. Type {{whole}} or {{fraction}}.',
  booksLocked: 'The books are locked up to and including {{date}}. Choose a later date.',
  busy: 'The server is busy. Try again in a moment.',
  forbidden: 'You do not have access to this.',
  futureDate: 'The date cannot be in the future.',
  invalidDate: 'This date is not valid.',
  invalidEmail: 'This e-mail address is not valid.',
  invalidFiscalCode: 'This fiscal code is not valid. Check its digits.',
  invalidIban: 'This IBAN is not valid. Check each character.',
  invalidValue: 'This value is not valid.',
  negative: 'This cannot be negative.',
  notANumber: 'Type a number, such as 1234,56.',
  notFound: 'This record was not found.',
  notPositive: 'This must be more than zero.',
  offline: 'This needs a connection. Reconnect and try again.',
  required: 'Fill in this field.',
  signedOut: 'Your session has ended. Sign in again.',
  tooLarge: 'This value is too large.',
  tooLong: 'Use at most {{max}} characters.',
  tooMany: 'The list can hold at most {{max}} items.',
  tooManyDecimals: 'Use at most {{max}} decimals.',
  unexpected: 'Something went wrong. Try again.',
  unreachable: 'The server is not answering. Check your connection and try again.',
};
