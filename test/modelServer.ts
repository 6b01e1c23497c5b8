/** A model of the server's write contract behind an unreliable network, for property tests. */
import isEqual from 'lodash/isEqual';

import { createFakeServer, failNetwork, refuse, respondAsProxy } from './fakeServer';
import { TEST_TOKENS } from './fakeServices';

const SUBRESOURCE_PATH = /^(.*)\/(cover|mortgage|receipt)$/;
const SERVER_ERROR = refuse(500, 'internal_error');
const UNAUTHORIZED = refuse(401, 'unauthorized');
/** Enough consecutive failures for the queue to treat an edit as stalled. */
const REPEATED_ERROR_COUNT = 4;

/** Each fault answers one write. `commit` applies the write and returns the real response. */
export const FAULTS = {
  none: ({ commit }) => commit(),
  lostRequest: () => failNetwork(),
  lostResponse: commitThenRespond(failNetwork()),
  serverError: () => SERVER_ERROR,
  serverErrorAfterCommit: commitThenRespond(SERVER_ERROR),
  rateLimit: () => refuse(429, 'rate_limited', { retryAfterSeconds: 30 }),
  captivePortal: () => respondAsProxy(200),
  proxyNotFound: () => respondAsProxy(404),
  proxyTimeoutAfterCommit: commitThenRespond(respondAsProxy(504)),
  /** The request is still in flight at the next restart. */
  noResponseAfterCommit({ state, commit }) {
    commit();
    state.isLastWriteUnanswered = true;
    return new Promise(() => {});
  },
  repeatedServerError({ state, recordPath }) {
    state.remainingErrorCounts[recordPath] = REPEATED_ERROR_COUNT;
    return SERVER_ERROR;
  },
  expiredToken({ state }) {
    state.accessToken += '+';
    return UNAUTHORIZED;
  },
  expiredSession({ state }) {
    state.accessToken += '+';
    state.refreshToken += '+';
    return UNAUTHORIZED;
  },
};

function commitThenRespond(response) {
  return ({ commit }) => {
    commit();
    return response;
  };
}

function parseWrite({ method, path, body }) {
  const [, parentPath, subresource] = SUBRESOURCE_PATH.exec(path) ?? [];
  const recordPath = method === 'POST' ? `${path}/${body.id}` : (parentPath ?? path);
  return { recordPath, write: { method, subresource, body } };
}

/**
 * `histories` lists the committed writes of each record. The immediate repetition of a write is
 * idempotent and is not listed; any other repetition is. The nth write suffers `faultNames[n]`.
 */
export function createModelServer(faultNames) {
  const histories = {};
  const remainingFaults = [...faultNames];
  const state = { ...TEST_TOKENS, remainingErrorCounts: {} };
  const getTokens = () => ({ accessToken: state.accessToken, refreshToken: state.refreshToken });
  const isDeleted = (path) =>
    histories[path]?.some(({ method, subresource }) => method === 'DELETE' && !subresource);

  function commitWrite(recordPath, write) {
    const homePath = recordPath.split('/').slice(0, 3).join('/');
    if (isDeleted(homePath) || isDeleted(recordPath)) return refuse(410, 'gone');
    if (homePath !== recordPath && !histories[homePath]) return refuse(404, 'not_found');
    if (write.method !== 'POST' && !histories[recordPath]) return refuse(404, 'not_found');
    const history = (histories[recordPath] ??= []);
    if (!isEqual(history.at(-1), write)) history.push(write);
    return isDeleted(recordPath) ? null : { id: recordPath.split('/').at(-1) };
  }

  function handleWrite(request) {
    state.isLastWriteUnanswered = false;
    if (request.token !== state.accessToken) return UNAUTHORIZED;
    const { recordPath, write } = parseWrite(request);
    if (state.remainingErrorCounts[recordPath] > 0) {
      state.remainingErrorCounts[recordPath] -= 1;
      return SERVER_ERROR;
    }
    const applyFault = FAULTS[remainingFaults.shift() ?? 'none'];
    return applyFault({ state, recordPath, commit: () => commitWrite(recordPath, write) });
  }

  const server = createFakeServer()
    .on('(POST|PATCH|PUT|DELETE) /homes.*', handleWrite)
    .on('POST /auth/refresh', ({ token }) =>
      token === state.refreshToken ? getTokens() : UNAUTHORIZED,
    );
  return Object.assign(server, {
    histories,
    getTokens,
    isLastWriteUnanswered: () => state.isLastWriteUnanswered,
  });
}
