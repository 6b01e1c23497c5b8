import noop from 'lodash/noop';

import type { Services } from '@/platform';

import { createClientError, isTransientError, type ApiError } from './errors';
import { sendRequest, type ApiRequest, type ApiResult } from './transport';

interface Tokens {
  accessToken: string;
  refreshToken: string;
}

interface Session {
  userId: string;
  tokens: Tokens;
  pendingRefresh?: Promise<ApiError | undefined>;
}

export const SESSION_KEY = 'session';
/** The sessions that have ended on this phone and that the server has not revoked yet. */
const ENDED_SESSIONS_KEY = 'endedSessions';

/** Sends requests as the signed-in user. Only this class and the secure store hold tokens. */
export class ApiClient {
  private session: Session | null = null;
  private lastRevocation: Promise<void> = Promise.resolve();

  constructor(private readonly services: Services) {}

  /** Returns the user id of the stored session, or null. Rejects if the secure store fails. */
  async restoreSession(): Promise<string | null> {
    const storedSession = await this.services.secureStore.getItem(SESSION_KEY);
    this.session = storedSession === null ? null : (JSON.parse(storedSession) as Session);
    return this.session?.userId ?? null;
  }

  async startSession(userId: string, tokens: Tokens): Promise<void> {
    const session = { userId, tokens };
    await this.saveSession(session);
    this.session = session;
  }

  /** Ends the session on this phone at once, and asks the server to revoke it in the background. */
  async endSession(): Promise<void> {
    const { session } = this;
    if (!session) return;
    // Cleared first, so that a refresh in flight does not store its tokens after the removal.
    this.session = null;
    try {
      await this.services.secureStore.removeItem(SESSION_KEY);
    } catch (error) {
      this.session = session;
      throw error;
    }
    this.revokeEndedSessions(session);
  }

  /** Revokes `newlyEnded`, and each session whose revocation failed earlier, in the background. */
  revokeEndedSessions(newlyEnded?: Session): void {
    this.lastRevocation = this.lastRevocation
      .then(() => this.sendRevocations(newlyEnded))
      .catch(noop);
  }

  getAccessToken(): string | null {
    return this.session?.tokens.accessToken ?? null;
  }

  async send(request: ApiRequest): Promise<ApiResult> {
    const { session } = this;
    if (!session) return sendRequest(this.services, request, null);

    const result = await this.sendInSession(session, request);
    if (session !== this.session) return { error: createClientError('session_changed') };
    if (result.error?.code === 'refresh_refused') {
      this.session = null;
      // If the removal fails, the server refuses the same tokens again at the next launch.
      this.services.secureStore.removeItem(SESSION_KEY).catch(noop);
    }
    return result;
  }

  /**
   * Unlike `send`, returns the response even if the session ends meanwhile: a concurrent request
   * can find the tokens revoked before the server has confirmed the deletion.
   */
  async deleteAccount(): Promise<ApiResult> {
    if (!this.session) return { error: createClientError('session_changed') };
    return this.sendInSession(this.session, { url: '/me', method: 'DELETE' });
  }

  private async sendInSession(session: Session, request: ApiRequest): Promise<ApiResult> {
    const sentTokens = session.tokens;
    const result = await sendRequest(this.services, request, sentTokens.accessToken);
    if (result.error?.status !== 401) return result;

    if (session.tokens === sentTokens) {
      session.pendingRefresh ??= this.refreshTokens(session).finally(() => {
        session.pendingRefresh = undefined;
      });
      const refreshError = await session.pendingRefresh;
      if (refreshError?.status === 401) return { error: createClientError('refresh_refused') };
      if (refreshError) return isTransientError(refreshError) ? { error: refreshError } : result;
    }
    return sendRequest(this.services, request, session.tokens.accessToken);
  }

  private async sendRevocations(newlyEnded: Session | undefined): Promise<void> {
    const storedSessions = await this.services.secureStore.getItem(ENDED_SESSIONS_KEY);
    const sessions = new Set(JSON.parse(storedSessions ?? '[]') as Session[]);
    if (newlyEnded) await this.saveEndedSessions(sessions.add(newlyEnded)).catch(noop);
    for (const session of sessions) {
      const { error } = await this.sendInSession(session, {
        url: '/auth/sign-out',
        method: 'POST',
      });
      const canRetry = error && error.code !== 'refresh_refused' && isTransientError(error);
      if (!canRetry) sessions.delete(session);
      // A session that stays may have new tokens.
      await this.saveEndedSessions(sessions);
    }
  }

  private saveEndedSessions(sessions: Set<Session>): Promise<void> {
    const storedSessions = [...sessions].map(({ userId, tokens }) => ({ userId, tokens }));
    const { secureStore } = this.services;
    if (sessions.size === 0) return secureStore.removeItem(ENDED_SESSIONS_KEY);
    return secureStore.setItem(ENDED_SESSIONS_KEY, JSON.stringify(storedSessions));
  }

  private async refreshTokens(session: Session): Promise<ApiError | undefined> {
    const request = { url: '/auth/refresh', method: 'POST' };
    const { data, error } = await sendRequest(this.services, request, session.tokens.refreshToken);
    if (error) return error;
    session.tokens = data as Tokens;
    // If the write fails, the new tokens work from memory and the next refresh writes again.
    if (session === this.session) await this.saveSession(session).catch(noop);
    return undefined;
  }

  private saveSession({ userId, tokens }: Session): Promise<void> {
    return this.services.secureStore.setItem(SESSION_KEY, JSON.stringify({ userId, tokens }));
  }
}
