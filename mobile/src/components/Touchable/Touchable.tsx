import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { motion, opacities } from '../../theme/tokens';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress?: () => void;
}

/** A button, unless `role` says otherwise, with the app's press feedback. */
export function Touchable({ style, onPress, ...pressableProps }: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      {...pressableProps}
      onPress={() => onPress?.()}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: opacities.pressed, transform: [{ scale: motion.pressScale }] },
  disabled: { opacity: opacities.disabled },
});
