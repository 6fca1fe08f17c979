import { Gesture } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import type { CropRegion } from '#contract';
import { dragged, zoomed, zoomOf } from '../utils/cropRegion';

export function useCropGestures(
  region: SharedValue<CropRegion>,
  { width, height }: { width: number; height: number },
) {
  const drag = Gesture.Pan()
    .withTestId('crop-drag')
    .minDistance(1)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) =>
      region.set(dragged(region.get(), { x: changeX / width, y: changeY / height })),
    );

  const pinch = Gesture.Pinch()
    .withTestId('crop-pinch')
    .onChange(({ scaleChange, focalX, focalY }) => {
      const now = region.get();
      region.set(zoomed(now, zoomOf(now) * scaleChange, { x: focalX / width, y: focalY / height }));
    });

  return Gesture.Simultaneous(drag, pinch);
}
