import { useUserScope } from '../context/UserContext';
import type { RecordRef } from '../domain/records/RecordRef';

/** Switches to a company, and optionally shows one of its records. */
export function useOpenCompany(): (companyId: string, record?: RecordRef) => void {
  const { choice } = useUserScope();
  return (companyId, record) => choice.setState({ companyId, opening: record ?? null });
}
