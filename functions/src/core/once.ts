import { createHash } from 'node:crypto';
import type { CollectionReference, Transaction } from 'firebase-admin/firestore';
import type { Company } from '../../../src/domain/companies/company';
import type { Instant } from '../../../src/domain/dates/days';
import { AppError } from '../../../src/domain/errors/AppError';
import type { AuditLine } from '../../../src/domain/records/audit';
import type { CompanyContext } from './context';
import { companies, companyCollection, db, found } from './firestore';
import { readBoth } from './readBoth';

/** One transaction on one company's records. */
export interface Change {
  tx: Transaction;
  /** As the transaction read it, so that a lock set meanwhile holds. */
  company: Company;
  userId: string;
  now: Instant;
}

/** What a change tells its caller, and what the audit trail says of it. */
export interface Outcome<Reply> extends Pick<AuditLine, 'subject' | 'label'> {
  reply?: Reply;
}

interface StoredAuditLine extends AuditLine {
  inputHash?: string;
  reply?: unknown;
}

export function auditOf(companyId: string): CollectionReference<StoredAuditLine> {
  return companyCollection(companyId, 'audit');
}

/**
 * Makes a change in a transaction, with its line in the audit trail. That line is named by the
 * request's id, so a repeat finds it and gets the first reply.
 */
export function once<Reply = void>(
  input: { requestId: string },
  { company: { id: companyId }, userId, now, action }: CompanyContext,
  makeChange: (change: Change) => Promise<Outcome<Reply>>,
): Promise<Reply> {
  const line = auditOf(companyId).doc(input.requestId);
  const inputHash = createHash('sha256')
    .update(JSON.stringify([action, input]))
    .digest('base64');

  return db.runTransaction(async tx => {
    const [lineDocument, companyDocument] = await readBoth(tx, line, companies.doc(companyId));
    const earlier = lineDocument.data();
    if (earlier && earlier.inputHash !== inputHash) {
      throw new AppError('common.alreadySaved');
    }
    if (earlier) {
      return earlier.reply as Reply;
    }
    const {
      subject,
      label,
      reply = null,
    } = await makeChange({ tx, company: found(companyDocument), userId, now });
    tx.create(line, { id: line.id, userId, action, subject, label, at: now, inputHash, reply });
    return reply as Reply;
  });
}
