import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius, sizes } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { MeasuredView, type MeasuredViewProps } from '../../components/MeasuredView';

export interface MapFrameProps {
  /** Without it the frame takes the remaining space of its parent. */
  aspectRatio?: number;
  /** Presents the content as one picture with this description. */
  imageLabel?: string;
  children: MeasuredViewProps['children'];
}

export function MapFrame({ aspectRatio, imageLabel, children }: MapFrameProps): ReactNode {
  const { colors } = useTheme();
  return (
    <MeasuredView
      {...(imageLabel && { accessible: true, role: 'img', 'aria-label': imageLabel })}
      style={[
        styles.frame,
        aspectRatio ? { aspectRatio } : styles.filling,
        { backgroundColor: colors.accentTint, outlineColor: colors.border },
      ]}>
      {children}
    </MeasuredView>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    borderRadius: radius.thumbnail,
    overflow: 'hidden',
    outlineWidth: sizes.hairline,
    outlineStyle: 'solid',
  },
  filling: { flex: 1 },
});
