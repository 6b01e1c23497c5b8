import { AxiosError } from 'axios';

export const TEST_USER = {
  id: '7b0f6f0e-5c53-4b56-9a43-3f6d1c1f0a01',
  email: 'giulia@example.com',
  phone: null,
  role: 'user',
  passportStatus: 'none',
};

const SERVER_HEADERS = { 'soglia-request-id': 'a1b2c3d4e5f6' };

class FakeResponse {
  constructor(status, data, headers) {
    Object.assign(this, { status, data, headers });
  }
}

/** An error response of our server. */
export function refuse(status, code, { fields = {}, retryAfterSeconds } = {}) {
  const headers = { ...SERVER_HEADERS, 'retry-after': retryAfterSeconds?.toString() };
  return new FakeResponse(status, JSON.stringify({ code, message: code, fields }), headers);
}

export function respondWithFile({ base64, mimeType }) {
  const headers = { ...SERVER_HEADERS, 'content-type': mimeType };
  return new FakeResponse(200, Buffer.from(base64, 'base64'), headers);
}

/** The response of a proxy or a captive portal, which lacks our server's request id. */
export function respondAsProxy(status) {
  return new FakeResponse(status, '<html></html>', {});
}

export function failNetwork(code = AxiosError.ERR_NETWORK) {
  return new AxiosError('The fake network failed.', code);
}

/** A promise for a handler to return, which delays the response until `resolve` is called. */
export function createDeferred() {
  let resolve;
  const promise = new Promise((resolvePromise) => (resolve = resolvePromise));
  return { promise, resolve };
}

/** Returns the path parameters if `route`, such as `PATCH /homes/:id`, matches; otherwise null. */
function matchRoute(route, { method, path }) {
  const pattern = new RegExp(`^${route.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);
  const match = pattern.exec(`${method} ${path}`);
  return match && { ...match.groups };
}

function parseRequest(config) {
  const [path, queryString] = config.url.split('?');
  const parameters = [...new URLSearchParams(queryString), ...Object.entries(config.params ?? {})];
  return {
    method: config.method.toUpperCase(),
    path,
    query: Object.fromEntries(parameters.filter(([, value]) => value != null)),
    body: parseBody(config.data),
    token: config.headers.get('Authorization')?.replace('Bearer ', '') ?? null,
    config,
  };
}

function parseBody(data) {
  if (!(data instanceof FormData)) return data && JSON.parse(data);
  return { ...Object.fromEntries(data), file: JSON.parse(data.get('file')) };
}

function buildResponse(result, config) {
  if (result instanceof AxiosError) throw result;
  const { status, data, headers } =
    result instanceof FakeResponse
      ? result
      : new FakeResponse(result == null ? 204 : 200, JSON.stringify(result), SERVER_HEADERS);
  const isBinary = config.responseType === 'arraybuffer';
  const body = isBinary ? Uint8Array.from(Buffer.from(data)).buffer : data;
  return { status, headers, config, data: body };
}

/**
 * An HTTP server behind an axios adapter. A handler is a value, or a function of the request
 * (`params`, `query`, `body`, `token`) that returns or resolves to one. The value is a JSON body,
 * null for a 204, or the result of one of the functions above. The latest handler of a route wins.
 */
export function createFakeServer() {
  const handlers = [];
  const requests = [];

  const server = {
    on(route, handler) {
      handlers.unshift({ route, handler });
      return server;
    },

    getRequests(route) {
      return requests.filter((request) => !route || matchRoute(route, request));
    },

    getBodies(route) {
      return this.getRequests(route).map(({ body }) => body);
    },

    async handleRequest(config) {
      const request = parseRequest(config);
      requests.push(request);
      const { route, handler } = handlers.find((entry) => matchRoute(entry.route, request));
      request.params = matchRoute(route, request);
      return buildResponse(
        await (typeof handler === 'function' ? handler(request) : handler),
        config,
      );
    },
  };

  return server
    .on('.*', refuse(404, 'not_found'))
    .on('GET /me', TEST_USER)
    .on('POST /auth/sign-out', null);
}
