import { createEmitter } from '../../src/services/emitter';
import type {
  PushGateway,
  PushMessage,
  PushToken,
} from '../../src/services/push';

/** Emits test messages. With a `delegate`, it passes on the real server's messages too. */
export class FakePush implements PushGateway {
  private readonly messages = createEmitter<PushMessage>();

  constructor(private readonly delegate?: PushGateway) {
    delegate?.onMessage(this.messages.emit);
  }

  async register(token: PushToken): Promise<void> {
    await this.delegate?.register(token);
  }

  onMessage(listener: (message: PushMessage) => void): () => void {
    return this.messages.subscribe(listener);
  }

  unregister(): void {
    this.delegate?.unregister();
  }

  emitMessage(message: PushMessage): void {
    this.messages.emit(message);
  }
}
