import type { ReactNode } from 'react';
import { PressShield } from '../components/Touchable';
import { SnackbarArea } from '../components/UndoSnackbar';
import { useSnackbarTimeout } from '../hooks/useSnackbarStore';

export interface RootLayerProps {
  children: ReactNode;
}

/** The window beneath all modals. It shows the snackbar while no screen does. */
export function RootLayer({ children }: RootLayerProps): ReactNode {
  useSnackbarTimeout();
  return (
    <>
      <SnackbarArea>{children}</SnackbarArea>
      <PressShield />
    </>
  );
}
