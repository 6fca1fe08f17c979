import { useRef, useState, type RefObject } from 'react';
import type { View } from 'react-native';
import { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { fractionsOf, type Point } from '../utils/canvasGeometry';

/** Carries something under the finger, in the coordinates of `ground`, and tells where on `target` it lands. */
export function useCarry<Load>(target: RefObject<View | null>, onLand: (load: Load, at: Point) => void) {
  const ground = useRef<View>(null);
  const [load, setLoad] = useState<Load | null>(null);
  const origin = useSharedValue<Point>({ x: 0, y: 0 });
  const finger = useSharedValue<Point>({ x: 0, y: 0 });

  const position = useAnimatedStyle(() => ({
    transform: [
      { translateX: finger.get().x - origin.get().x },
      { translateY: finger.get().y - origin.get().y },
    ],
  }));

  function onLift(lifted: Load, at: Point) {
    ground.current?.measureInWindow((x, y) => origin.set({ x, y }));
    finger.set(at);
    setLoad(lifted);
  }

  function onDrop(dropped: Load, at: Point | null) {
    setLoad(null);
    target.current?.measureInWindow((x, y, width, height) => {
      const spot = at && fractionsOf(at, { x, y, width, height });
      if (spot) onLand(dropped, spot);
    });
  }

  return { ground, load, position, handlers: { onLift, onCarry: (to: Point) => finger.set(to), onDrop } };
}
