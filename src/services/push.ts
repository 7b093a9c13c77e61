import type { Schemas } from '../types/api';

export interface PushToken {
  accessToken: string;
  orgId: string;
}

export interface RecordChange {
  /** The server's name for the kind of record, such as `Visit`. */
  entity: string;
  entityId: string;
  /** True if the change concerns this user's own work. */
  isRecipient: boolean;
}

export type PushNotification = Pick<
  Schemas['NotificationResponse'],
  'id' | 'type' | 'subjectId'
>;

/** A message carries types and ids, and never a patient's name or health details. */
export type PushMessage =
  | { kind: 'changes'; changes: RecordChange[] }
  | { kind: 'notification'; notification: PushNotification }
  /** Messages may have been lost, so everything that is shown must be fetched again. */
  | { kind: 'resync' }
  /** The registration ended without a call of `unregister`. */
  | { kind: 'disconnection' };

export type PushFailureReason = 'unauthenticated' | 'forbidden' | 'unreachable';

export class PushRegistrationError extends Error {
  readonly reason: PushFailureReason;

  constructor(reason: PushFailureReason) {
    super(`Push registration failed: reason="${reason}"`);
    this.name = 'PushRegistrationError';
    this.reason = reason;
  }
}

export interface PushGateway {
  /** Replaces any earlier registration. Rejects with a `PushRegistrationError`. */
  register(token: PushToken): Promise<void>;
  /** Returns a function that removes `listener`. */
  onMessage(listener: (message: PushMessage) => void): () => void;
  unregister(): void;
}
