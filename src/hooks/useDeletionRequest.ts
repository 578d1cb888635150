import { deletionRequestSource } from '../api/settings';
import { useProfile } from '../context/ProfileContext';
import type { DeletionRequest } from '../domain/settings/deletion';
import { useLiveRecord } from './useLiveRecord';

export function useDeletionRequest(): DeletionRequest | null {
  return useLiveRecord(deletionRequestSource(useProfile().id)).value;
}
