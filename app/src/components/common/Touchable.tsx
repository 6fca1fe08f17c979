import { Pressable } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { PRESS_FADE } from '../../styles/theme';
import type { TouchableProps } from '../../types/touchable';

const FadingPressable = Animated.createAnimatedComponent(Pressable);

/** Anything that can be tapped. It fades quickly under the finger and recovers slowly. */
export function Touchable({ style, ...rest }: TouchableProps) {
  const opacity = useSharedValue(1);
  const fade = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <FadingPressable
      role="button"
      onPressIn={() => opacity.set(withTiming(PRESS_FADE.opacity, { duration: PRESS_FADE.inMs }))}
      onPressOut={() => opacity.set(withTiming(1, { duration: PRESS_FADE.outMs }))}
      style={[style, fade]}
      {...rest}
    />
  );
}
