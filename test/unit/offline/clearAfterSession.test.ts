import { createCache } from '../../../src/services/cache';
import { clearAfterSession } from '../../../src/services/clearAfterSession';
import { createOutboxStore } from '../../../src/store/outboxStore';
import { aStorage } from '../../support/storage';

test('only a user who asked to be deleted loses their unsent work, with its files', async () => {
  const device = { storage: aStorage(), files: { discard: jest.fn(), clearDownloads() {} } };
  const queueUpload = (userId, file) =>
    createOutboxStore(device.storage, userId).getState().add('upload', 'ours', { file });
  await queueUpload('ana', 'ana.jpg');
  await queueUpload('dan', 'dan.jpg');
  await createCache(device, 'ana').write('deletionRequests/ana', { status: 'pending' });
  await createCache(device, 'dan').write('deletionRequests/dan', null);

  await clearAfterSession(device);
  expect(await device.storage.getAllKeys()).toEqual([expect.stringMatching('^outbox/dan/')]);
  expect(device.files.discard.mock.calls).toEqual([['ana.jpg']]);
});
