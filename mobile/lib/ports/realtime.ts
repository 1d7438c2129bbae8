export type Unsubscribe = () => void;

export interface Realtime {
  /** Connects with `token` and reconnects with backoff until the returned function is called. */
  openConnection(token: string, onStatusChange: (isConnected: boolean) => void): Unsubscribe;
  addListener(listener: (eventName: string, payload: unknown) => void): Unsubscribe;
  /** Resolves with the acknowledgement's data. Rejects with a `Refusal`, as `Backend` does. */
  emitEvent(eventName: string, payload: unknown): Promise<unknown>;
}
