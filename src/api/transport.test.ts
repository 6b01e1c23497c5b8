import axios from 'axios';

import {
  createFakeServer,
  failNetwork,
  refuse,
  respondAsProxy,
  respondWithFile,
} from '@test/fakeServer';
import { createFakeServices, TEST_PHOTO } from '@test/fakeServices';

import { sendRequest } from './transport';

async function sendToHandler(handler, request = {}, services = {}) {
  const server = createFakeServer().on('.*', handler);
  const result = await sendRequest(
    createFakeServices({ server, services }),
    { url: '/homes', ...request },
    'token',
  );
  return { ...result, request: server.getRequests()[0] };
}

test('a refusal has its status, code, fields, request id and Retry-After', async () => {
  const details = { fields: { areaM2: 'too_small' }, retryAfterSeconds: 7 };

  const { error } = await sendToHandler(refuse(429, 'too_many_requests', details));

  expect(error).toEqual({
    status: 429,
    code: 'too_many_requests',
    requestId: 'a1b2c3d4e5f6',
    ...details,
  });
});

test.each([200, 401, 404])('a %i without our request id is a network error', async (status) => {
  const { error } = await sendToHandler(respondAsProxy(status));

  expect(error).toMatchObject({ status: null, code: 'network_error' });
});

test('a timeout has its own code', async () => {
  const { error } = await sendToHandler(failNetwork('ETIMEDOUT'));

  expect(error.code).toBe('timeout');
});

test.each([
  ['a request', {}, 30_000],
  ['an upload', { method: 'PUT', file: TEST_PHOTO }, 120_000],
])('%s has a timeout', async (_name, options, expectedTimeout) => {
  const { request } = await sendToHandler({}, options);

  expect(request.config.timeout).toBe(expectedTimeout);
});

test('an upload sends the file with the text fields', async () => {
  const options = { method: 'PUT', file: TEST_PHOTO, body: { title: 'Deed' } };

  const { request } = await sendToHandler({}, options);

  expect(request.body).toEqual({ title: 'Deed', file: TEST_PHOTO });
});

test('a failed upload releases its temporary file', async () => {
  const releaseFile = jest.fn();
  const uploadEncoder = { appendFile: () => releaseFile };

  await sendToHandler(failNetwork(), { method: 'PUT', file: TEST_PHOTO }, { uploadEncoder });

  expect(releaseFile).toHaveBeenCalledTimes(1);
});

test('a download returns the bytes and their type', async () => {
  const { data } = await sendToHandler(respondWithFile(TEST_PHOTO), { responseType: 'file' });

  expect(data).toEqual(TEST_PHOTO);
});

test("a download asks the system's HTTP cache not to store it", async () => {
  const { request } = await sendToHandler(respondWithFile(TEST_PHOTO), { responseType: 'file' });

  expect(request.config.headers.get('Cache-Control')).toBe('no-store');
});

test('a refused download has the code of the server', async () => {
  const { error } = await sendToHandler(refuse(404, 'not_found'), { responseType: 'file' });

  expect(error.code).toBe('not_found');
});

test('an absolute URL does not change the host', async () => {
  const { request } = await sendToHandler({}, { url: 'https://other.test/photo' });

  expect(new URL(axios.getUri(request.config)).host).toBe('api.soglia.test');
});
