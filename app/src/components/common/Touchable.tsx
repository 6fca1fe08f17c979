import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

export type TouchableProps = Omit<PressableProps, 'style' | 'children' | 'onPressIn' | 'onPressOut'> & {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

const FadingPressable = Animated.createAnimatedComponent(Pressable);

/** Anything that can be tapped. It fades quickly under the finger and recovers slowly. */
export function Touchable({ style, ...rest }: TouchableProps) {
  const opacity = useSharedValue(1);
  const fade = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <FadingPressable
      role="button"
      onPressIn={() => opacity.set(withTiming(0.55, { duration: 60 }))}
      onPressOut={() => opacity.set(withTiming(1, { duration: 260 }))}
      style={[style, fade]}
      {...rest}
    />
  );
}
