import { createEmitter } from './emitter';
import type { PushGateway, PushMessage } from './push';

export function createWebSocketPushGateway(apiBaseUrl: string): PushGateway {
  const messages = createEmitter<PushMessage>();
  let socket: WebSocket | undefined;

  return {
    register: token =>
      new Promise((resolve, reject) => {
        socket?.close();
        const newSocket = new WebSocket(
          `${apiBaseUrl.replace(/^http/, 'ws')}/events`,
        );
        newSocket.onopen = () => {
          newSocket.send(JSON.stringify(token));
          resolve();
        };
        newSocket.onerror = () =>
          reject(new Error('WebSocket connection failed'));
        newSocket.onmessage = event => messages.emit(JSON.parse(event.data));
        socket = newSocket;
      }),
    onMessage: messages.subscribe,
    unregister: () => socket?.close(),
  };
}
