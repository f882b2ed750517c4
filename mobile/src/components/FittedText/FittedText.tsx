import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { typography } from '../../theme/tokens';
import { AppText, type AppTextProps } from '../AppText';
import { estimateLongestWordEm } from './estimateLongestWordEm';

/**
 * Text that is set smaller where its longest word would otherwise break. It takes the width of its
 * column, so its own size cannot change the space that it measures.
 */
export function FittedText({
  variant = 'body',
  style,
  ...textProps
}: AppTextProps & { children: string }): ReactNode {
  const [width, setWidth] = useState(Infinity);
  const fontScale = Math.min(
    useWindowDimensions().fontScale,
    textProps.maxFontSizeMultiplier ?? Infinity,
  );
  const fittingSize = Math.max(
    typography.badge.fontSize,
    Math.floor(width / estimateLongestWordEm(textProps.children)),
  );
  const fontSize = fittingSize / fontScale;
  return (
    <AppText
      {...textProps}
      variant={variant}
      // A screen beneath the current one measures zero in a browser.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
      style={[styles.text, fontSize < typography[variant].fontSize && { fontSize }, style]}
    />
  );
}

const styles = StyleSheet.create({ text: { alignSelf: 'stretch' } });
