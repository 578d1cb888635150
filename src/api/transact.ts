import {
  type Firestore,
  runTransaction,
  type Transaction,
  type TransactionOptions,
} from 'firebase/firestore';
import { AppError } from '../domain/errors/AppError';
import { toAppError } from './errors';

/** How the SDK gives up when others keep writing what a transaction has read. */
const OVERTAKEN = ['failed-precondition', 'already-exists'];

export function transact<Result>(
  db: Firestore,
  work: (tx: Transaction) => Promise<Result>,
  options?: TransactionOptions,
): Promise<Result> {
  return runTransaction(db, work, options).catch((error: { code: string }) => {
    throw OVERTAKEN.includes(error.code) ? new AppError('common.busy') : toAppError(error);
  });
}
