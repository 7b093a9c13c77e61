import { createEmitter } from './emitter';
import {
  type PushFailureReason,
  type PushGateway,
  type PushMessage,
  type PushNotification,
  PushRegistrationError,
  type PushToken,
  type RecordChange,
} from './push';

export const REGISTRATION_TIMEOUT_MS = 15_000;
/** The server sends a message at least every 25 seconds. */
export const HEARTBEAT_TIMEOUT_MS = 40_000;

const REASONS_BY_CLOSE_CODE: Record<number, PushFailureReason> = {
  4401: 'unauthenticated',
  4403: 'forbidden',
};

/** The server's `LiveMessage`. OpenAPI cannot describe a WebSocket, so this type is not generated. */
export interface LiveMessage {
  changes: RecordChange[];
  notifications: PushNotification[];
  requiresResync: boolean;
}

export function createWebSocketPushGateway(
  apiBaseUrl: string,
  openSocket = (url: string) => new WebSocket(url),
): PushGateway {
  const messages = createEmitter<PushMessage>();
  let closeCurrentSocket: (() => void) | undefined;

  function emitMessages({
    changes,
    notifications,
    requiresResync,
  }: LiveMessage): void {
    if (requiresResync) {
      messages.emit({ kind: 'resync' });
    }
    if (changes.length > 0) {
      messages.emit({ kind: 'changes', changes });
    }
    notifications.forEach(notification =>
      messages.emit({ kind: 'notification', notification }),
    );
  }

  function register(token: PushToken): Promise<void> {
    closeCurrentSocket?.();
    return new Promise((resolve, reject) => {
      const socket = openSocket(`${apiBaseUrl.replace(/^http/, 'ws')}/events`);
      let isRegistered = false;
      let timeoutTimer = setTimeout(
        () => handleFailure(),
        REGISTRATION_TIMEOUT_MS,
      );

      function closeSocket(reason: PushFailureReason = 'unreachable'): void {
        clearTimeout(timeoutTimer);
        socket.onopen = socket.onmessage = socket.onclose = null;
        socket.close();
        reject(new PushRegistrationError(reason));
      }

      function handleFailure(closeCode = 0): void {
        closeSocket(REASONS_BY_CLOSE_CODE[closeCode]);
        if (isRegistered) {
          messages.emit({ kind: 'disconnection' });
        }
      }

      socket.onopen = () => socket.send(JSON.stringify(token));
      // A `close` event follows every `error` event.
      socket.onclose = event => handleFailure(event.code);
      socket.onmessage = event => {
        clearTimeout(timeoutTimer);
        timeoutTimer = setTimeout(() => handleFailure(), HEARTBEAT_TIMEOUT_MS);
        isRegistered = true;
        resolve();
        emitMessages(JSON.parse(event.data));
      };
      closeCurrentSocket = closeSocket;
    });
  }

  return {
    register,
    onMessage: messages.subscribe,
    unregister: () => closeCurrentSocket?.(),
  };
}
