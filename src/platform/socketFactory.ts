import { io } from 'socket.io-client';

interface SocketConnection {
  /** Besides the server's events, `eventName` can be `connect` or `connect_error`. */
  addListener(eventName: string, listener: (payload: unknown) => void): void;
  close(): void;
}

export interface SocketFactory {
  /** Connects, and reconnects until closed. `getAuth` supplies the payload of each handshake. */
  connect(options: { getAuth: () => Promise<object> }): SocketConnection;
}

const REFUSAL_RETRY_DELAY_MS = 10_000;

export function createSocketFactory(apiUrl: string): SocketFactory {
  return {
    connect({ getAuth }) {
      let retryTimer: ReturnType<typeof setTimeout> | undefined;
      const socket = io(apiUrl, {
        forceNew: true,
        transports: ['websocket'],
        // The server refuses an empty payload, which schedules another attempt.
        auth: (sendAuth) => void getAuth().then(sendAuth, () => sendAuth({})),
      });

      /** Socket.IO retries after a network failure, but not after a refusal by the server. */
      function scheduleRetry(): void {
        if (socket.active) return;
        clearTimeout(retryTimer);
        retryTimer = setTimeout(() => socket.connect(), REFUSAL_RETRY_DELAY_MS);
      }
      socket.on('connect_error', scheduleRetry).on('disconnect', scheduleRetry);

      return {
        addListener: (eventName, listener) => void socket.on(eventName, listener),
        close() {
          clearTimeout(retryTimer);
          socket.off().disconnect();
        },
      };
    },
  };
}
