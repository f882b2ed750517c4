/** The subscribers of one event source. */
export class ListenerSet<Event = void, Result = void> {
  private readonly listeners = new Set<(event: Event) => Result>();

  /** Returns the function that unsubscribes. It is bound, so it can be exposed as it is. */
  readonly addListener = (listener: (event: Event) => Result): (() => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  /** Returns the listeners' results, so that a caller can await asynchronous ones. */
  emitEvent(event: Event): Result[] {
    return Array.from(this.listeners, listener => listener(event));
  }
}
