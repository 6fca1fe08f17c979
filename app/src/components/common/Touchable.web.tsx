import { Pressable, StyleSheet, type ViewStyle } from 'react-native';
import { PRESS_FADE } from '../../styles/theme';
import type { TouchableProps } from '../../types/touchable';

/** The same fade as a CSS transition, which costs a screen full of tiles nothing to set up. */
export function Touchable({ style, ...rest }: TouchableProps) {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [style, styles.resting, pressed && styles.pressed]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  resting: { transitionProperty: 'opacity', transitionDuration: `${PRESS_FADE.outMs}ms` } as ViewStyle,
  pressed: { opacity: PRESS_FADE.opacity, transitionDuration: `${PRESS_FADE.inMs}ms` } as ViewStyle,
});
