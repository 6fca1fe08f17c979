import { useEffect, useRef } from 'react';
import { Platform, type LayoutChangeEvent, type View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const WHEEL_SPEED = 0.004;

type Camera = { scale: number; x: number; y: number };
/** `pictureWidth` exceeds `width` where the frame hides the picture's sides. */
type Size = { width: number; height: number; pictureWidth: number };

function keptInside({ scale, x, y }: Camera, { width, height, pictureWidth }: Size): Camera {
  'worklet';
  const reachX = (pictureWidth * scale - width) / 2;
  const reachY = (height * (scale - 1)) / 2;
  return { scale, x: clamp(x, -reachX, reachX), y: clamp(y, -reachY, reachY) };
}

/** The point under the fingers stays under them. */
function zoomedAt(camera: Camera, size: Size, factor: number, pointX: number, pointY: number): Camera {
  'worklet';
  const scale = clamp(camera.scale * factor, 1, MAX_SCALE);
  const growth = scale / camera.scale;
  const x = pointX - size.width / 2;
  const y = pointY - size.height / 2;
  return keptInside({ scale, x: x + (camera.x - x) * growth, y: y + (camera.y - y) * growth }, size);
}

/** A zoom and position that any number of equally sized frames can share. */
export function useZoom() {
  const size = useSharedValue<Size>({ width: 0, height: 0, pictureWidth: 0 });
  const camera = useSharedValue<Camera>({ scale: 1, x: 0, y: 0 });
  return { size, camera };
}
export type Zoom = ReturnType<typeof useZoom>;

export const useZoomStyle = ({ camera }: Zoom) =>
  useAnimatedStyle(() => {
    const { x, y, scale } = camera.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

/** Pinch, double tap and the mouse wheel for one frame. `moveBy` is for the frame's own drag gesture. */
export function useZoomGestures({ size, camera }: Zoom, pictureAspect = 0) {
  const frame = useRef<View>(null);

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    camera.set(zoomedAt(camera.get(), size.get(), scaleChange, focalX, focalY));
  });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(24)
    .onEnd(({ x, y }) => {
      const factor = camera.get().scale > 1 ? 0 : DOUBLE_TAP_SCALE;
      camera.set(withTiming(zoomedAt(camera.get(), size.get(), factor, x, y)));
    });

  const moveBy = (changeX: number, changeY: number) => {
    'worklet';
    const { scale, x, y } = camera.get();
    camera.set(keptInside({ scale, x: x + changeX, y: y + changeY }, size.get()));
  };

  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const element = frame.current as unknown as HTMLElement;
    const handleWheel = (event: WheelEvent) => {
      event.preventDefault();
      const { left, top } = element.getBoundingClientRect();
      const factor = Math.exp(-event.deltaY * WHEEL_SPEED);
      camera.set(zoomedAt(camera.get(), size.get(), factor, event.clientX - left, event.clientY - top));
    };
    element.addEventListener('wheel', handleWheel, { passive: false });
    return () => element.removeEventListener('wheel', handleWheel);
  }, [camera, size]);

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const { width, height } = layout;
    const next = { width, height, pictureWidth: Math.max(width, height * pictureAspect) };
    size.set(next);
    camera.set(keptInside(camera.get(), next));
  }

  return { frame, onLayout, moveBy, gesture: Gesture.Simultaneous(pinch, doubleTap) };
}
