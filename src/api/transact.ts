import { type Firestore, runTransaction, type Transaction } from 'firebase/firestore';
import { AppError } from '../domain/errors/AppError';
import { toAppError } from './errors';

/** How the SDK gives up when others keep writing what a transaction has read. */
const OVERTAKEN = ['failed-precondition', 'already-exists'];

export async function transact(
  db: Firestore,
  work: (tx: Transaction) => Promise<unknown>,
): Promise<void> {
  await runTransaction(db, work).catch((error: { code: string }) => {
    throw OVERTAKEN.includes(error.code) ? new AppError('common.busy') : toAppError(error);
  });
}
