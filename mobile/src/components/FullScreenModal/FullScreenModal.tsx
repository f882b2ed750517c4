import type { ReactNode } from 'react';
import { TabBarHeightContext } from '../../hooks/useBottomInset';
import { useTheme } from '../../theme/useTheme';
import { Column } from '../Column';
import { ModalLayer, type ModalLayerProps } from '../ModalLayer';
import { FormSubmitContext } from '../TextField';
import { SnackbarArea } from '../UndoSnackbar';

export type FullScreenModalProps = Omit<ModalLayerProps, 'animationType'>;

/** Covers the window while mounted. The screen or sheet beneath keeps its state. */
export function FullScreenModal({ children, ...layerProps }: FullScreenModalProps): ReactNode {
  const { colors } = useTheme();
  return (
    <ModalLayer {...layerProps}>
      <Column fills style={{ backgroundColor: colors.background }}>
        <TabBarHeightContext value={0}>
          <SnackbarArea>
            <FormSubmitContext value={undefined}>{children}</FormSubmitContext>
          </SnackbarArea>
        </TabBarHeightContext>
      </Column>
    </ModalLayer>
  );
}
