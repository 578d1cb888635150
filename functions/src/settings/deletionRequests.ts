import type { Timestamp } from 'firebase-admin/firestore';
import type { DeletionRequest } from '../../../src/domain/settings/deletion';
import { collection } from '../core/firestore';

type StoredRequest = Omit<DeletionRequest, 'createdAt'> & { createdAt: Timestamp };

export const deletionRequests = collection<StoredRequest>('deletionRequests');
