/** Few photos show the whole of a collarbone, and an average loses it, so the bones are drawn where a donor lacks them. */
import { onChestChart } from '../../engine/src/body/skin/chestChart.ts';
import { TILES } from '../../engine/src/body/skin/donors.ts';
import { nearestOnLine, point, resample, smoothLine, sum } from '../../engine/src/geometry/index.ts';
import { planeOf, type Plane } from '../../engine/src/image/index.ts';

/** Soft lines on the right half of an average chest: `line` and `width` in body units, `gain` in log brightness. */
const STROKES = {
  collarbone: {
    line: [
      [0.015, -0.078],
      [0.09, -0.088],
      [0.18, -0.105],
      [0.3, -0.108],
    ],
    width: 0.008,
    gain: 0.2,
  },
  hollowAbove: {
    line: [
      [0.06, -0.112],
      [0.14, -0.125],
      [0.25, -0.128],
    ],
    width: 0.013,
    gain: -0.3,
  },
  shadeBelow: {
    line: [
      [0.03, -0.056],
      [0.14, -0.072],
      [0.28, -0.078],
    ],
    width: 0.013,
    gain: -0.2,
  },
  groove: {
    line: [
      [0.22, -0.08],
      [0.245, 0.03],
      [0.265, 0.2],
    ],
    width: 0.02,
    gain: -0.26,
  },
  deltoid: {
    line: [
      [0.3, -0.1],
      [0.335, -0.02],
      [0.34, 0.12],
    ],
    width: 0.028,
    gain: 0.27,
  },
  breast: {
    line: [
      [0.06, -0.03],
      [0.11, 0.05],
      [0.14, 0.22],
    ],
    width: 0.055,
    gain: 0.14,
  },
  breastbone: {
    line: [
      [0, 0.03],
      [0, 0.2],
      [0, 0.45],
    ],
    width: 0.022,
    gain: -0.17,
  },
};
const POINTS = 16;

export function chestRelief(): Plane {
  const [origin, step] = [onChestChart(0, 0), onChestChart(1, 1)];
  const strokes = Object.values(STROKES).map((stroke) => ({
    ...stroke,
    curve: smoothLine(
      resample(
        stroke.line.map(([x, y]) => point(x, y)),
        POINTS,
      ),
      1.5,
    ),
  }));
  const { width: columns, height: rows } = TILES.chest;
  return planeOf(TILES.chest, (_, x, y) => {
    const at = point(
      Math.abs(x / (columns - 1) - origin.x) / (step.x - origin.x),
      (y / (rows - 1) - origin.y) / (step.y - origin.y),
    );
    return sum(
      strokes.map(({ curve, width, gain }) => {
        const { index, distance } = nearestOnLine(curve, at);
        return (
          gain *
          Math.sqrt(Math.sin((Math.PI * (index + 0.2)) / (POINTS - 0.6))) *
          Math.exp(-0.5 * (distance / width) ** 2)
        );
      }),
    );
  });
}
