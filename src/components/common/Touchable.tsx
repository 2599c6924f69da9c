import type { ReactElement, ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { PRESSED_OPACITY, SIZE } from '../../styles/theme';

interface Props extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress(): void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: large enough for a thumb, and visibly pressed. */
export function Touchable({ style, onPress, ...props }: Props): ReactElement {
  return (
    <Pressable
      role="button"
      {...props}
      onPress={() => {
        onPress();
      }}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: SIZE.minTarget, minWidth: SIZE.minTarget, justifyContent: 'center' },
  pressed: { opacity: PRESSED_OPACITY },
});
