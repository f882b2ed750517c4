import type { PixelSize } from '@stopfolio/core/foundation/geometry';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

export interface MeasuredAreaProps {
  renderContent: (size: PixelSize) => ReactNode;
}

/** Fills the free space, and renders its content once the size of that space is known. */
export function MeasuredArea({ renderContent }: MeasuredAreaProps): ReactNode {
  const [size, setSize] = useState<PixelSize>();
  return (
    <View
      style={styles.area}
      // In a browser, a screen beneath the current one has no size.
      onLayout={({ nativeEvent: { layout } }) =>
        layout.width > 0 && setSize({ width: layout.width, height: layout.height })
      }>
      {size && <View style={StyleSheet.absoluteFill}>{renderContent(size)}</View>}
    </View>
  );
}

const styles = StyleSheet.create({ area: { flex: 1 } });
