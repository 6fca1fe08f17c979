import { useCallback, useEffect, useRef } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { boundedScale, type CanvasObject } from '#contract';
import { frameOf, keptInside, type Pose, type Size } from '../utils/canvasGeometry';

type Options = {
  object: CanvasObject;
  canvas: Size;
  enabled: boolean;
  /** Set once a move may have been refused or lost, which sends the object back to where the room has it. */
  setback: unknown;
  onSettle: (pose: Pose) => void;
};

const GLIDE = { duration: 180 };
const DRAG_START_DISTANCE = 4;

/** An object follows the fingers while held, and the room's latest write otherwise. */
export function usePlacementGestures({ object, canvas, enabled, setback, onSettle }: Options) {
  const { x, y, scale, updatedAt } = object;
  const pose = useSharedValue<Pose>({ x, y, scale });
  const atGrab = useRef<Pose>({ x, y, scale });
  const latest = useRef<Pose>({ x, y, scale });
  const holds = useRef(0);

  const followRoom = useCallback(() => {
    if (holds.current === 0) pose.set(withTiming({ x, y, scale }, GLIDE));
  }, [pose, x, y, scale]);
  useEffect(followRoom, [followRoom, updatedAt]);
  useEffect(() => {
    if (setback) followRoom();
  }, [followRoom, setback]);

  function grab() {
    if (holds.current++ > 0) return;
    atGrab.current = latest.current = keptInside(pose.get(), canvas);
  }

  function adjust(change: Partial<Pose>) {
    const next = { ...latest.current, ...change };
    latest.current = keptInside({ ...next, scale: boundedScale(next.scale) }, canvas);
    pose.set(latest.current);
  }

  function release() {
    if (--holds.current === 0) onSettle(latest.current);
  }

  const pan = () =>
    Gesture.Pan()
      .runOnJS(true)
      .enabled(enabled)
      .minDistance(DRAG_START_DISTANCE)
      .onStart(grab)
      .onEnd(release);

  const resize = pan()
    .withTestId('resize')
    .onUpdate(({ translationX, translationY }) => {
      const { width, height } = frameOf(atGrab.current, canvas);
      // The object grows about its centre, so its corner travels half as far as its sides lengthen.
      adjust({ scale: atGrab.current.scale * (1 + (2 * (translationX + translationY)) / (width + height)) });
    });

  const drag = pan()
    .withTestId('drag')
    .requireExternalGestureToFail(resize)
    .onUpdate(({ translationX, translationY }) =>
      adjust({
        x: atGrab.current.x + translationX / canvas.width,
        y: atGrab.current.y + translationY / canvas.height,
      }),
    );

  const pinch = Gesture.Pinch()
    .withTestId('pinch')
    .runOnJS(true)
    .enabled(enabled)
    .onStart(grab)
    .onUpdate((event) => adjust({ scale: atGrab.current.scale * event.scale }))
    .onEnd(release);

  const frame = useAnimatedStyle(() => frameOf(keptInside(pose.get(), canvas), canvas), [canvas]);

  return { frame, move: Gesture.Simultaneous(drag, pinch), resize };
}
