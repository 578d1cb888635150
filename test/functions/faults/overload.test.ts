import { GrpcStatus } from 'firebase-admin/firestore';
import { doc } from 'firebase/firestore';
import { problemForCaller } from '../../../functions/src/core/callable';
import { db, recordsOf } from '../../../functions/src/core/firestore';
import { readings } from '../../../functions/src/documents/readings';
import { runReading } from '../../../functions/src/documents/runReading';
import { transact } from '../../../src/api/transact';
import { aClientOf } from '../../support/clients';
import { LEASE_PDF, onceRead, uploadPdf } from '../../support/documents';
import { moveToOwnProject } from '../../support/ownProject';
import { anOwner } from '../../support/people';

jest.mock('firebase-functions/logger');

const projectId = moveToOwnProject();

const aFailure = (status, text) => Object.assign(new Error(text), { code: GrpcStatus[status] });

test.each([
  ['ABORTED', 'Too much contention on these documents.'],
  ['UNAVAILABLE', 'The service is temporarily unavailable.'],
  ['INVALID_ARGUMENT', 'The referenced transaction has expired or is no longer valid.'],
  ['INVALID_ARGUMENT', 'Transaction is invalid or closed.'],
])('the caller is told to try again after %s: %s', (status, text) => {
  expect(problemForCaller(aFailure(status, text))).toEqual({ code: 'common.busy' });
});

test('a reading that meets an overloaded Firestore is left for its trigger to retry', async () => {
  const owner = await anOwner();
  const { documentId } = await uploadPdf(owner, LEASE_PDF);
  const [{ id }] = recordsOf(await readings.get());

  jest.spyOn(db, 'runTransaction').mockRejectedValueOnce(aFailure('ABORTED', 'Contention'));
  await expect(runReading(id)).rejects.toThrow('Contention');
  await runReading(id);

  expect(await onceRead(owner, documentId)).toMatchObject({ status: 'ready' });
});

test('a phone whose transaction is overtaken every time is told to try again', async () => {
  const owner = await anOwner();
  const phone = await aClientOf(owner, undefined, projectId);
  const path = `companies/${owner.companyId}`;
  const overtaken = transact(phone.db, async tx => {
    const company = await tx.get(doc(phone.db, path));
    await db.doc(path).update({ paymentTermDays: company.get('paymentTermDays') + 1 });
  });
  await expect(overtaken).rejects.toThrow('common.busy');
});
