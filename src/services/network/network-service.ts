export interface NetworkService {
  /** Calls listener now and on every change. Returns a function that unsubscribes. */
  onChange(listener: (isConnected: boolean) => void): () => void;
}
