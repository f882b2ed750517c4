import { useContext, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LayerIndexContext } from '../../hooks/useLayer';
import { useHostedMessage } from '../../hooks/useSnackbarStore';
import { UndoSnackbar } from '../UndoSnackbar';

/** The free space above a sheet. The sheet moves only if the snackbar does not fit there. */
export function SheetSnackbar(): ReactNode {
  const message = useHostedMessage(useContext(LayerIndexContext));
  const [minHeight, setMinHeight] = useState(0);
  return (
    <View style={[styles.space, { minHeight }]}>
      <UndoSnackbar
        message={message}
        onLayout={({ nativeEvent }) => setMinHeight(nativeEvent.layout.height)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  space: { flex: 1, alignSelf: 'stretch', justifyContent: 'flex-end', pointerEvents: 'box-none' },
});
