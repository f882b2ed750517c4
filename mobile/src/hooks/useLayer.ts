import { createContext, useContext, useLayoutEffect, useRef, type RefObject } from 'react';
import { create } from 'zustand';

/** Each modal's layer index is a multiple of this, which leaves room for the views nested in it. */
export const MODAL_LAYER_STEP = 100;
export const HIDDEN_LAYER_INDEX = -Infinity;

/** The stacking order of a view. The highest takes Back and Escape, and shows the snackbar. */
export const LayerIndexContext = createContext(0);

export interface LayerHandlers {
  /** Called for Escape and for Back. It may ask a question instead of closing. */
  onClose: () => void;
  /** By `KeyboardEvent.key`, in a browser. */
  keyHandlers?: Record<string, (() => void) | undefined>;
}

interface Layer {
  index: number;
  handlersRef: RefObject<LayerHandlers>;
}

/** `layers` is in ascending order of `index`. */
export const useLayerStore = create<{ layers: Layer[] }>(() => ({ layers: [] }));

/** Registers a sheet, viewer or editor. Its handlers run only while it is the top one. */
export function useLayer(handlers: LayerHandlers): void {
  const index = useContext(LayerIndexContext);
  const handlersRef = useRef(handlers);
  useLayoutEffect(() => {
    handlersRef.current = handlers;
  });
  useLayoutEffect(() => {
    if (index !== HIDDEN_LAYER_INDEX) {
      const layer = { index, handlersRef };
      useLayerStore.setState(({ layers }) => ({
        layers: [...layers, layer].sort((left, right) => left.index - right.index),
      }));
      return () =>
        useLayerStore.setState(({ layers }) => ({ layers: layers.filter(item => item !== layer) }));
    }
  }, [index]);
}

export function getTopLayerHandlers(): LayerHandlers | undefined {
  return useLayerStore.getState().layers.at(-1)?.handlersRef.current;
}

export function closeTopLayer(): void {
  getTopLayerHandlers()?.onClose();
}

export function isModalOpen(): boolean {
  return useLayerStore.getState().layers.some(({ index }) => index >= MODAL_LAYER_STEP);
}

/** True for the action of a browser's Back button, which has no `source` screen, over a modal. */
export function isBackOverModal({ type, source }: { type: string; source?: string }): boolean {
  return (type === 'GO_BACK' || type === 'RESET') && source === undefined && isModalOpen();
}
