import { getTopLayerHandlers } from '@stopfolio/mobile/src/hooks/useLayer';

/** Sends Escape, and the keys that it asks for, to the top sheet, viewer or editor. */
export function handleLayerKeys(): void {
  addEventListener(
    'keydown',
    event => {
      const handleKey = findKeyHandler(event);
      if (handleKey) {
        event.preventDefault();
        handleKey();
      }
    },
    // A text field stops its key events from bubbling.
    { capture: true },
  );
}

function findKeyHandler(event: KeyboardEvent): (() => void) | undefined {
  const handlers = getTopLayerHandlers();
  if (event.isComposing || event.altKey || event.ctrlKey || event.metaKey) {
    return undefined;
  }
  return event.key === 'Escape' && !event.repeat
    ? handlers?.onClose
    : handlers?.keyHandlers?.[event.key];
}
