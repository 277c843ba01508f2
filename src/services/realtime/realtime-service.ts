export interface RealtimeHandlers {
  onConnect(): void;
  /** Called when the connection drops, fails or is refused. */
  onDisconnect(): void;
  onEvent(name: string, payload: unknown): void;
}

export interface RealtimeService {
  /** Keeps a connection open, with backoff, until the returned function is called. */
  connect(token: string, handlers: RealtimeHandlers): () => void;
}
