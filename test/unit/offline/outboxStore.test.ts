import { setImmediate as settle } from 'node:timers/promises';
import { createOutboxStore } from '../../../src/store/outboxStore';
import { aStorage } from '../../support/storage';

async function openOutbox(storage, userId = 'ana') {
  const store = createOutboxStore(storage, userId);
  await settle();
  return store;
}

const add = (store, ...payloads) =>
  Promise.all(payloads.map(payload => store.getState().add('feedChange', 'ours', payload)));
const payloadsOf = store => store.getState().items.map(({ payload }) => payload);

test('items outlive a restart, in order', async () => {
  const storage = aStorage();
  const payloads = Array.from({ length: 12 }, (_, index) => index);
  await add(await openOutbox(storage), ...payloads);
  expect(payloadsOf(await openOutbox(storage))).toEqual(payloads);
});

test('an item added before the disk has been read goes after the older ones', async () => {
  const storage = aStorage();
  await add(await openOutbox(storage), 'old');
  const starting = createOutboxStore(storage, 'ana');
  await add(starting, 'new');
  expect(payloadsOf(starting)).toEqual(['old', 'new']);
});

test('no item joins the queue ahead of an earlier one that is slow to save', async () => {
  const storage = aStorage();
  const store = await openOutbox(storage);
  jest.spyOn(storage, 'setItem').mockReturnValueOnce(new Promise(() => {}));
  add(store, 'slow', 'quick');
  await settle();
  expect(payloadsOf(store)).toEqual([]);
});

test('an item that cannot be saved is reported, and the next is taken', async () => {
  const storage = aStorage();
  const store = await openOutbox(storage);
  jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('disk full'));
  await expect(add(store, 'first')).rejects.toThrow('disk full');
  await add(store, 'second');
  expect(payloadsOf(store)).toEqual(['second']);
});

test('a damaged item takes no other with it', async () => {
  const storage = aStorage();
  await add(await openOutbox(storage), 'first', 'second');
  const [firstKey] = await storage.getAllKeys();
  await storage.setItem(firstKey, '{"vers');
  expect(payloadsOf(await openOutbox(storage))).toEqual(['second']);
});

test('another user of the phone has an outbox of their own', async () => {
  const storage = aStorage();
  await add(await openOutbox(storage, 'ana'), 'private');
  expect(payloadsOf(await openOutbox(storage, 'an'))).toEqual([]);
});
