import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { MEDIA_TIMEOUT_MS } from '../../src/device/mediaProtocol';
import { createMediaStore } from '../../src/device/mediaStore';
import { contentAt, namesOnDisk, temporaryFile } from './phoneDisk';

const KEY = 'company/file';
let server;

afterEach(() => {
  jest.useRealTimers();
  server.closeAllConnections();
  server.close();
});

async function storeWhoseServer(answer) {
  const requests = [];
  server = createServer(async (request, response) => {
    const { method, url, headers } = request;
    requests.push({ method, url, authorization: headers.authorization, body: await text(request) });
    answer(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${server.address().port}/media`;
  return { store: createMediaStore({ url, getToken: async () => 'token' }), requests };
}

const answers = (status, body) => response => response.writeHead(status).end(body);
const hangsUp = response => response.destroy();
const breaksOff = response =>
  response.writeHead(200, { 'Content-Length': 8 }).write('half', () => response.destroy());

const operations = Object.entries({
  'an upload': store => store.put(KEY, temporaryFile()),
  'a download': store => store.getUrl(KEY, 'bon.pdf'),
  'a removal': store => store.remove(KEY),
});

test('an upload sends the raw bytes with the user’s token, and reports its progress', async () => {
  const { store, requests } = await storeWhoseServer(answers(204));
  const onProgress = jest.fn();

  await store.put(KEY, temporaryFile({ content: '%PDF' }), onProgress);

  expect(requests).toEqual([
    { method: 'PUT', url: '/media/company/file', authorization: 'Bearer token', body: '%PDF' },
  ]);
  expect(onProgress).toHaveBeenLastCalledWith(1);
});

test('a file that is no longer on the phone is not uploaded empty', async () => {
  const { store, requests } = await storeWhoseServer(answers(204));
  const file = temporaryFile();

  const upload = store.put(KEY, { ...file, uri: `${file.uri}-gone` });

  await expect(upload).rejects.toMatchObject({ code: 'common.notFound' });
  expect(requests).toEqual([]);
});

test('a file is downloaded once, whether it is asked for at the same time or later', async () => {
  const { store, requests } = await storeWhoseServer(answers(200, '%PDF'));
  const open = () => store.getUrl(KEY, 'Factură 1/2027.pdf');

  const uris = [...(await Promise.all([open(), open()])), await open()];

  expect(uris.map(contentAt)).toEqual(['%PDF', '%PDF', '%PDF']);
  expect(requests).toHaveLength(1);
});

test('half a download is thrown away, and the next try gets the whole file', async () => {
  const answer = jest.fn(answers(200, 'complete')).mockImplementationOnce(breaksOff);
  const { store } = await storeWhoseServer(answer);

  await expect(store.getUrl(KEY, 'bon.pdf')).rejects.toMatchObject({ code: 'common.unreachable' });

  expect(namesOnDisk()).toEqual([]);
  expect(contentAt(await store.getUrl(KEY, 'bon.pdf'))).toBe('complete');
});

test('a download that stops moving is given up', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  const { store } = await storeWhoseServer(() => jest.advanceTimersByTime(MEDIA_TIMEOUT_MS));

  await expect(store.getUrl(KEY, 'bon.pdf')).rejects.toMatchObject({ code: 'common.unreachable' });
});

test('removing a file removes its local copy too', async () => {
  const { store, requests } = await storeWhoseServer(answers(200, '%PDF'));
  await store.getUrl(KEY, 'bon.pdf');

  await store.remove(KEY);

  expect(requests[1]).toMatchObject({ method: 'DELETE', authorization: 'Bearer token' });
  expect(namesOnDisk()).toEqual([]);
});

describe.each(operations)('%s', (_name, operate) => {
  test('passes on the problem that the server names', async () => {
    const problem = { code: 'common.tooLarge', params: { name: 'Situație' } };
    const { store } = await storeWhoseServer(answers(400, JSON.stringify(problem)));

    await expect(operate(store)).rejects.toMatchObject({ name: 'AppError', ...problem });
  });

  test.each([
    ['no answer', 'common.unreachable', hangsUp],
    ['a gateway’s error page', 'common.unreachable', answers(503, '<h1>Unavailable</h1>')],
    ['a rate limit', 'common.busy', answers(429, 'Rate exceeded.')],
    ['a crash', 'common.unexpected', answers(500, 'null')],
  ])('reports %s as %s', async (_case, code, answer) => {
    const { store } = await storeWhoseServer(answer);

    await expect(operate(store)).rejects.toMatchObject({ code });
  });
});
