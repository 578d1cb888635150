import type { Bani } from '../money/bani';
import type { RecordRef } from '../records/RecordRef';

/** Something that happened in a company, stored as facts so that each reader gets their language. */
export interface FeedEvent {
  name:
    | 'attendanceClosed'
    | 'attendanceReopened'
    | 'documentUploaded'
    | 'invoiceCancelled'
    | 'invoiceIssued'
    | 'payrollClosed'
    | 'payrollReopened'
    | 'proformaIssued'
    | 'receiptRecorded'
    | 'receiptReversed'
    | 'statementBooked'
    | 'stornoIssued';
  subject: RecordRef;
  /** Names the subject, such as `GOR 0148 · Clinica Arnica SRL`. Empty when it is a month. */
  label: string;
  /** Never anyone's pay. */
  amount: Bani | null;
}
