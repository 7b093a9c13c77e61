export interface PushToken {
  accessToken: string;
  orgId: string;
}

export interface PushMessage {
  entity: string;
  entityId: string;
}

export interface PushGateway {
  /** Rejects if the server cannot be reached. */
  register(token: PushToken): Promise<void>;
  /** Returns a function that removes `listener`. */
  onMessage(listener: (message: PushMessage) => void): () => void;
  unregister(): void;
}
