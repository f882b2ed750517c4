import type { Size } from '@stopfolio/core/foundation/geometry';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent, type ViewProps } from 'react-native';

export interface MeasuredViewProps extends Omit<ViewProps, 'children' | 'onLayout'> {
  children: (size: Size) => ReactNode;
}

/**
 * Renders its content once its own size is known, in whole points. The content does not affect
 * that size. Without a `style`, it fills the free space of its parent.
 */
export function MeasuredView({ children, ...viewProps }: MeasuredViewProps): ReactNode {
  const [size, setSize] = useState<Size | null>(null);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const width = Math.round(nativeEvent.layout.width);
    const height = Math.round(nativeEvent.layout.height);
    // A screen beneath the current one measures zero in a browser.
    if (width > 0 && height > 0 && (width !== size?.width || height !== size.height)) {
      setSize({ width, height });
    }
  }

  return (
    <View style={styles.filling} {...viewProps} onLayout={handleLayout}>
      <View style={StyleSheet.absoluteFill}>{size && children(size)}</View>
    </View>
  );
}

const styles = StyleSheet.create({ filling: { flex: 1 } });
