export interface EventBuffer<Event> {
  emitEvent: (event: Event) => void;
  /** Replaces the listener, and returns the function that removes it. */
  setListener: (listener: (event: Event) => void) => () => void;
}

/** Holds the events that an adapter receives before the app has started listening. */
export function createEventBuffer<Event>(): EventBuffer<Event> {
  const bufferedEvents: Event[] = [];
  const bufferEvent = (event: Event): void => void bufferedEvents.push(event);
  let activeListener = bufferEvent;
  return {
    emitEvent: event => activeListener(event),
    setListener(listener) {
      activeListener = listener;
      bufferedEvents.splice(0).forEach(event => listener(event));
      return () => {
        activeListener = bufferEvent;
      };
    },
  };
}
