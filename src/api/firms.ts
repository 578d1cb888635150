import type { Firm } from '../domain/firms/firm';
import type { RecordSource } from './sources';

export function firmSource(firmId: string): RecordSource<Firm> {
  return { path: `firms/${firmId}`, saved: true };
}
