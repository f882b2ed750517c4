import { useContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IsAboveSnackbarContext, useBottomInset } from '../../hooks/useBottomInset';
import { LayerIndexContext } from '../../hooks/useLayer';
import { useHostedMessage } from '../../hooks/useSnackbarStore';
import { UndoSnackbar } from './UndoSnackbar';

export interface SnackbarAreaProps {
  /** A footer follows, which already clears the home bar. */
  isAboveFooter?: boolean;
  children: ReactNode;
}

/** Shortens its content to make room for the snackbar, which therefore covers nothing. */
export function SnackbarArea({ isAboveFooter, children }: SnackbarAreaProps): ReactNode {
  const layerIndex = useContext(LayerIndexContext) + 1;
  const message = useHostedMessage(layerIndex);
  const bottomInset = useBottomInset();
  return (
    <View style={styles.filling}>
      <LayerIndexContext value={layerIndex}>
        <IsAboveSnackbarContext value={message !== null}>
          <View style={styles.filling}>{children}</View>
        </IsAboveSnackbarContext>
      </LayerIndexContext>
      <UndoSnackbar
        message={message}
        style={message && !isAboveFooter && { marginBottom: bottomInset }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ filling: { flex: 1 } });
