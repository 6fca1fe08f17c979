import { point, transform, type Pair, type Point } from '../../geometry/index.ts';
import type { Pixels } from '../../image/index.ts';
import type { Models } from '../../models/index.ts';
import { readWindow, sigmoid, toPhoto, windowAround, type Window } from './window.ts';

export type Landmark = Point & {
  /** Distance behind the hips, in pixels. */
  depth: number;
  /** The chance that nothing hides it. */
  visibility: number;
};

/** BlazePose's numbers for the person's right and left: the picture's left and right when they face the camera. */
const PAIRED = {
  eyes: [5, 2],
  ears: [8, 7],
  mouth: [10, 9],
  shoulders: [12, 11],
  elbows: [14, 13],
  wrists: [16, 15],
  littleFingers: [18, 17],
  indexFingers: [20, 19],
  hips: [24, 23],
  knees: [26, 25],
  ankles: [28, 27],
  heels: [30, 29],
  toes: [32, 31],
} as const;

export type Joints = Record<keyof typeof PAIRED, Pair<Landmark>> & { nose: Landmark };

export type Pose = {
  joints: Joints;
  /** The chance that the window shows a person. */
  presence: number;
  /** Whether the person's right shoulder is on the right of the picture. */
  backTurned: boolean;
  /** A rough outline of the person, as scattered points inside it. */
  silhouette: Point[];
  /** Where to look for a better second reading. */
  window: Window;
};

const INPUT_SIZE = 256;
const VALUES_PER_LANDMARK = 5;
const LANDMARKS = 39;
const [HIP_MARKER, SCALE_MARKER] = [33, 34];
const HEATMAP_SIZE = 64;
const HEATMAP_REACH = 3;
const MIN_HEAT = 0.5;
const SILHOUETTE_STEP = 2;

export async function readPose(models: Models, photo: Pixels, window: Window): Promise<Pose> {
  const landmarker = await models.poseLandmarker();
  const [values, [presence], outline, heatmap] = await landmarker(
    await readWindow(photo, window, INPUT_SIZE, 0),
  );
  const map = toPhoto(window, INPUT_SIZE);
  const landmark = (index: number): Landmark => {
    const [x, y, depth, visibility] = values.subarray(index * VALUES_PER_LANDMARK);
    const at = transform(map, towardsHeat(point(x, y), heatmap, index));
    return { ...at, depth: (depth * window.side) / INPUT_SIZE, visibility: sigmoid(visibility) };
  };
  const backTurned = landmark(PAIRED.shoulders[0]).x > landmark(PAIRED.shoulders[1]).x;
  const pairs = Object.entries(PAIRED).map(([name, indexes]) => {
    return [name, (backTurned ? indexes.toReversed() : indexes).map(landmark)];
  });
  return {
    joints: { ...Object.fromEntries(pairs), nose: landmark(0) },
    presence,
    backTurned,
    silhouette: pointsInside(outline).map((at) => transform(map, at)),
    window: windowAround(landmark(HIP_MARKER), landmark(SCALE_MARKER)),
  };
}

/** The heatmap is more exact than the regressed position, where it has a clear peak nearby. */
function towardsHeat(guess: Point, heatmap: Float32Array, index: number): Point {
  const cell = INPUT_SIZE / HEATMAP_SIZE;
  const [column, row] = [Math.floor(guess.x / cell), Math.floor(guess.y / cell)];
  let [total, peak, sumX, sumY] = [0, 0, 0, 0];
  for (let y = Math.max(0, row - HEATMAP_REACH); y <= Math.min(HEATMAP_SIZE - 1, row + HEATMAP_REACH); y++) {
    for (
      let x = Math.max(0, column - HEATMAP_REACH);
      x <= Math.min(HEATMAP_SIZE - 1, column + HEATMAP_REACH);
      x++
    ) {
      const heat = sigmoid(heatmap[(y * HEATMAP_SIZE + x) * LANDMARKS + index]);
      total += heat;
      peak = Math.max(peak, heat);
      sumX += heat * x;
      sumY += heat * y;
    }
  }
  return peak < MIN_HEAT ? guess : point((cell * sumX) / total, (cell * sumY) / total);
}

function pointsInside(logits: Float32Array): Point[] {
  const points: Point[] = [];
  for (let y = 0; y < INPUT_SIZE; y += SILHOUETTE_STEP) {
    for (let x = 0; x < INPUT_SIZE; x += SILHOUETTE_STEP)
      if (logits[y * INPUT_SIZE + x] > 0) points.push(point(x, y));
  }
  return points;
}
