export interface EventBuffer<Event> {
  emitEvent: (event: Event) => void;
  /** Replaces the listener, and returns the function that removes it. */
  setListener: (listener: (event: Event) => void) => () => void;
}

/** Holds the events that an adapter receives before the app has started listening. */
export function createEventBuffer<Event>(): EventBuffer<Event> {
  const heldEvents: Event[] = [];
  const holdEvent = (event: Event): void => void heldEvents.push(event);
  let activeListener = holdEvent;
  return {
    emitEvent: event => activeListener(event),
    setListener(listener) {
      activeListener = listener;
      heldEvents.splice(0).forEach(event => listener(event));
      return () => {
        activeListener = holdEvent;
      };
    },
  };
}
