import type { PushMessage } from './push';
import {
  createWebSocketPushGateway,
  HEARTBEAT_TIMEOUT_MS,
  type LiveMessage,
  REGISTRATION_TIMEOUT_MS,
} from './webSocketPushGateway';

const TOKEN = { accessToken: 'access-token', orgId: 'org-1' };

class FakeSocket {
  onopen?: () => void;
  onclose?: (event: { code: number }) => void;
  onmessage?: (event: { data: string }) => void;
  send = jest.fn();
  close = () => this.onclose?.({ code: 1000 });

  receiveMessage(fields: Partial<LiveMessage> = {}) {
    const heartbeat = { changes: [], notifications: [], requiresResync: false };
    this.onmessage?.({ data: JSON.stringify({ ...heartbeat, ...fields }) });
  }
}

function startRegistration() {
  const socket = new FakeSocket();
  const openSocket = jest.fn(() => socket as unknown as WebSocket);
  const gateway = createWebSocketPushGateway('https://example.com', openSocket);
  const messages: PushMessage[] = [];
  gateway.onMessage(message => messages.push(message));
  const registration = gateway.register(TOKEN);
  return { gateway, socket, openSocket, messages, registration };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('sends the token in the first message and not in the URL', () => {
  const { socket, openSocket } = startRegistration();

  socket.onopen?.();

  expect(openSocket).toHaveBeenCalledWith('wss://example.com/events');
  expect(socket.send).toHaveBeenCalledWith(JSON.stringify(TOKEN));
});

test.each([
  [4401, 'unauthenticated'],
  [4403, 'forbidden'],
  [1006, 'unreachable'],
])('close code %i rejects the registration as %s', async (code, reason) => {
  const { socket, registration } = startRegistration();

  socket.onclose?.({ code });

  await expect(registration).rejects.toMatchObject({ reason });
});

test('rejects a registration that gets no answer', async () => {
  const { registration } = startRegistration();

  jest.advanceTimersByTime(REGISTRATION_TIMEOUT_MS);

  await expect(registration).rejects.toMatchObject({ reason: 'unreachable' });
});

test('reports a disconnection when heartbeats stop', () => {
  const { socket, messages } = startRegistration();
  socket.receiveMessage();

  jest.advanceTimersByTime(HEARTBEAT_TIMEOUT_MS);

  expect(messages).toEqual([{ kind: 'disconnection' }]);
});

test('emits nothing after unregister', () => {
  const { gateway, socket, messages } = startRegistration();
  socket.receiveMessage();

  gateway.unregister();
  socket.receiveMessage({ requiresResync: true });
  jest.runAllTimers();

  expect(messages).toEqual([]);
});
