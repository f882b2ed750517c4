import { closeTopLayer, isModalOpen, useLayerStore } from '@stopfolio/mobile/src/hooks/useLayer';

/**
 * The navigator can cancel Back only between history entries that it made. When a modal opens on
 * the page's first entry, that entry is duplicated, and reaching the original closes the modal.
 * Closing a modal otherwise leaves the history alone, so it never races with a navigation.
 */
export function handleBackOnFirstEntry(): void {
  if (!('navigation' in window)) {
    return;
  }
  // eslint-disable-next-line compat/compat -- Its absence is handled.
  const getEntryIndex = (): number => navigation.currentEntry?.index ?? 0;
  let firstEntryIndex = getEntryIndex();
  let isReturning = false;
  // A question that Back opens appears before the navigator has returned to the editor's entry.
  let isLastInputTraversal = false;

  for (const type of ['pointerdown', 'keydown']) {
    addEventListener(type, () => (isLastInputTraversal = false), { capture: true });
  }

  useLayerStore.subscribe(() => {
    if (isModalOpen() && !isLastInputTraversal && getEntryIndex() <= firstEntryIndex) {
      const { state } = history;
      firstEntryIndex = getEntryIndex();
      history.replaceState({ ...state, isDuplicated: true }, '');
      history.pushState(state, '');
    }
  });

  // Registered before the navigator's listener, which sees neither of these two steps.
  addEventListener('popstate', event => {
    isLastInputTraversal = true;
    const { isDuplicated, ...state } = history.state ?? {};
    if (isDuplicated || isReturning) {
      event.stopImmediatePropagation();
    }
    isReturning = Boolean(isDuplicated) && isModalOpen();
    if (isReturning) {
      history.forward();
      closeTopLayer();
    } else if (isDuplicated) {
      // Where nothing precedes it, this entry stays current, so it takes its duplicate's address.
      history.replaceState(state, '', navigation.entries()[getEntryIndex() + 1]?.url);
      history.back();
    }
  });
}
