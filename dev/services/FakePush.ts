import { v4 as createUuid } from 'uuid';
import { createEmitter } from '../../src/services/emitter';
import {
  type PushGateway,
  type PushMessage,
  type PushNotification,
  PushRegistrationError,
  type PushToken,
} from '../../src/services/push';

/** Emits test messages. With a `delegate`, it passes on the real server's messages too. */
export class FakePush implements PushGateway {
  private readonly messages = createEmitter<PushMessage>();
  private isConnected = true;

  constructor(private readonly delegate?: PushGateway) {
    delegate?.onMessage(this.messages.emit);
  }

  async register(token: PushToken): Promise<void> {
    if (!this.isConnected) {
      throw new PushRegistrationError('unreachable');
    }
    await this.delegate?.register(token);
  }

  onMessage(listener: (message: PushMessage) => void): () => void {
    return this.messages.subscribe(listener);
  }

  unregister(): void {
    this.delegate?.unregister();
  }

  /** Simulates airplane mode: `false` ends the registration and refuses new ones. */
  setConnected(isConnected: boolean): void {
    this.isConnected = isConnected;
    if (!isConnected) {
      this.unregister();
      this.emitMessage({ kind: 'disconnection' });
    }
  }

  emitMessage(message: PushMessage): void {
    this.messages.emit(message);
  }

  /** The server does not store this notification, so its banner opens the Alerts screen. */
  emitTestNotification(type: PushNotification['type']): void {
    this.emitMessage({
      kind: 'notification',
      notification: { id: createUuid(), type, subjectId: createUuid() },
    });
  }
}
