import { useId, useLayoutEffect, type ReactNode, type Ref } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { motion, opacities } from '../../theme/tokens';
import { acceptPress, showPressShield } from './pressShieldStore';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress?: () => void;
  /** Changes when the control takes on another action, which a double press must not reach. */
  actionKey?: string;
  ref?: Ref<View>;
}

/** Props that run `handlers[key]` for a key pressed in a browser. */
export function getKeyHandlerProps(handlers: Record<string, (() => void) | undefined>): object {
  const onKeyDown = (event: { key: string; preventDefault(): void }): void => {
    if (handlers[event.key]) {
      event.preventDefault();
      handlers[event.key]?.();
    }
  };
  return Platform.OS === 'web' ? { onKeyDown } : {};
}

/** A button, unless `role` says otherwise, with the app's press feedback. */
export function Touchable({
  style,
  onPress,
  actionKey,
  ...pressableProps
}: TouchableProps): ReactNode {
  const controlId = useId();
  useLayoutEffect(() => () => showPressShield(controlId), [controlId, actionKey]);
  // react-native-web presses only buttons on Space; checkboxes, switches and tabs need it too.
  const keyProps =
    pressableProps.role &&
    pressableProps.role !== 'button' &&
    !pressableProps.disabled &&
    getKeyHandlerProps({ ' ': onPress });
  return (
    <Pressable
      role="button"
      {...keyProps}
      {...pressableProps}
      onPress={event => acceptPress(event, controlId) && onPress?.()}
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
