import { useLayoutEffect, useState, type ReactNode } from 'react';
import { Modal, Platform, type ModalProps } from 'react-native';
import { IsAboveSnackbarContext } from '../../hooks/useBottomInset';
import {
  closeTopLayer,
  LayerIndexContext,
  MODAL_LAYER_STEP,
  useLayer,
  type LayerHandlers,
} from '../../hooks/useLayer';
import { PressShield, showPressShield } from '../Touchable';

export interface ModalLayerProps extends LayerHandlers, Pick<ModalProps, 'animationType'> {
  label: string;
  children: ReactNode;
}

let openedModalCount = 0;

/** The base of every sheet and full-screen view: it handles Back, Escape and double presses. */
export function ModalLayer({
  label,
  animationType,
  children,
  ...handlers
}: ModalLayerProps): ReactNode {
  const [layerIndex] = useState(() => ++openedModalCount * MODAL_LAYER_STEP);
  useLayoutEffect(() => {
    showPressShield();
    return showPressShield;
  }, []);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      animationType={animationType}
      supportedOrientations={['portrait', 'landscape']}
      // A browser has one Escape listener for all layers.
      onRequestClose={Platform.OS === 'web' ? undefined : closeTopLayer}>
      <LayerIndexContext value={layerIndex}>
        <LayerRegistration {...handlers} />
        <IsAboveSnackbarContext value={false}>{children}</IsAboveSnackbarContext>
      </LayerIndexContext>
      <PressShield />
    </Modal>
  );
}

/** `useLayer` as a component. */
export function LayerRegistration(handlers: LayerHandlers): null {
  useLayer(handlers);
  return null;
}
