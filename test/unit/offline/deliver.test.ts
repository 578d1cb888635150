import { AppError } from '../../../src/domain/errors/AppError';
import { deliverOutbox } from '../../../src/services/outbox/deliver';
import { send } from '../../../src/services/outbox/items';
import { createOutboxStore } from '../../../src/store/outboxStore';
import { createSessionStore } from '../../../src/store/sessionStore';
import { aStorage } from '../../support/storage';

jest.mock('../../../src/services/outbox/items', () => ({ send: jest.fn() }));
jest.useFakeTimers();
beforeEach(() => send.mockReset());

const after = ms => jest.advanceTimersByTimeAsync(ms);
const attempts = () => send.mock.calls.map(([item]) => item.payload);

/** Ana's outbox, offline, with items `a` and `b` waiting. */
async function aQueue() {
  const storage = aStorage();
  const session = createSessionStore();
  session.setState({ user: { id: 'ana' }, online: false });
  const outbox = createOutboxStore(storage, 'ana');
  deliverOutbox({}, session, outbox, 'ana');
  await outbox.getState().add('feedChange', 'ours', 'a');
  await outbox.getState().add('feedChange', 'ours', 'b');
  function connect() {
    session.setState({ online: true });
    return after(0);
  }
  return { storage, session, outbox, connect };
}

test('items wait for a connection, then go once and in order', async () => {
  const { storage, connect } = await aQueue();
  expect(attempts()).toEqual([]);
  await connect();
  expect(attempts()).toEqual(['a', 'b']);
  expect(await storage.getAllKeys()).toEqual([]);
});

test('an item that gets no answer keeps its place, and waits longer each time', async () => {
  const unreachable = new AppError('common.unreachable');
  send.mockRejectedValueOnce(unreachable).mockRejectedValueOnce(unreachable);
  await (await aQueue()).connect();
  await after(2999);
  expect(attempts()).toEqual(['a', 'a']);
  await after(1);
  expect(attempts()).toEqual(['a', 'a', 'a', 'b']);
});

test('a refused item stays with its reason, lets the rest pass, and can be retried', async () => {
  send.mockRejectedValueOnce(new AppError('feed.deleted'));
  const { outbox, connect } = await aQueue();
  await connect();
  const { items, setProblem } = outbox.getState();
  expect(items).toMatchObject([{ payload: 'a', problem: { code: 'feed.deleted' } }]);
  await setProblem(items[0].sequence, null);
  expect(attempts()).toEqual(['a', 'b', 'a']);
});

test('a refusal that cannot be saved does not stop the queue', async () => {
  send.mockRejectedValueOnce(new AppError('feed.deleted'));
  const { storage, connect } = await aQueue();
  jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('disk full'));
  await connect();
  expect(attempts()).toEqual(['a', 'b']);
});

test('an expired session does not count as a refusal', async () => {
  send.mockRejectedValueOnce(new AppError('common.signedOut'));
  await (await aQueue()).connect();
  await after(1000);
  expect(attempts()).toEqual(['a', 'a', 'b']);
});

test('once another user is signed in, nothing more is sent and nothing is lost', async () => {
  const { session, outbox, connect } = await aQueue();
  send.mockImplementationOnce(async () => {
    session.setState({ user: { id: 'dan' } });
    throw new AppError('common.forbidden');
  });
  await connect();
  await after(60_000);
  expect(attempts()).toEqual(['a']);
  expect(outbox.getState().items).toMatchObject([{ problem: null }, { problem: null }]);
});
