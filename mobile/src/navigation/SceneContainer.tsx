import { useIsFocused } from '@react-navigation/native';
import { useContext, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import { HIDDEN_LAYER_INDEX, LayerIndexContext } from '../hooks/useLayer';
import { useTheme } from '../theme/useTheme';

export interface SceneContainerProps {
  children: ReactNode;
}

/**
 * In a browser, hides a background screen or tab from the Tab key while keeping its layout. Under
 * `display: none` a list would measure every row as empty, render them all and lose its position.
 */
export function SceneContainer({ children }: SceneContainerProps): ReactNode {
  const { colors } = useTheme();
  const layerIndex = useContext(LayerIndexContext);
  const isFocused = useIsFocused();
  const isHidden = !isFocused && Platform.OS === 'web';
  return (
    <View style={[styles.scene, { backgroundColor: colors.background }, isHidden && styles.hidden]}>
      <LayerIndexContext value={isFocused ? layerIndex : HIDDEN_LAYER_INDEX}>
        {children}
      </LayerIndexContext>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { flex: 1 },
  hidden: { visibility: 'hidden' } as ViewStyle,
});
