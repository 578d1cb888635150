import { GrpcStatus } from 'firebase-admin/firestore';

const TRANSIENT_CODES: unknown[] = [
  GrpcStatus.ABORTED,
  GrpcStatus.DEADLINE_EXCEEDED,
  GrpcStatus.RESOURCE_EXHAUSTED,
  GrpcStatus.UNAVAILABLE,
];

/** A transaction that waited too long for its locks, as production and the emulator word it. */
const LAPSED = /transaction (has expired|is invalid or closed)/i;

/** Whether Firestore failed under load, so that the same work may succeed a little later. */
export function isTransient(error: unknown): boolean {
  const { code, message = '' } = error as { code?: unknown; message?: string };
  return (
    TRANSIENT_CODES.includes(code) || (code === GrpcStatus.INVALID_ARGUMENT && LAPSED.test(message))
  );
}
