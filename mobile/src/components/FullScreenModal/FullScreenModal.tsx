import type { ReactNode } from 'react';
import { Modal } from 'react-native';
import { TabBarHeightContext } from '../../hooks/useBottomInset';
import { useTheme } from '../../theme/useTheme';
import { Column } from '../Column';
import { FormSubmitContext } from '../TextField';
import { UndoSnackbar } from '../UndoSnackbar';

export interface FullScreenModalProps {
  label: string;
  /** Called for Escape and for Android's Back. */
  onClose: () => void;
  children: ReactNode;
}

/** Covers the window while mounted. The screen or sheet beneath keeps its state. */
export function FullScreenModal({ label, onClose, children }: FullScreenModalProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}>
      <Column fills style={{ backgroundColor: colors.background }}>
        <TabBarHeightContext value={0}>
          <FormSubmitContext value={undefined}>{children}</FormSubmitContext>
        </TabBarHeightContext>
        <UndoSnackbar />
      </Column>
    </Modal>
  );
}
