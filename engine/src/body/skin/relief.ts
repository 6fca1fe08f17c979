import {
  boxAround,
  cubicBezier,
  direction,
  distance,
  dot,
  lineLength,
  midpoint,
  mix,
  move,
  padBox,
  perpendicular,
  point,
  resample,
  SIDE_SIGN,
  SIDES,
  subtract,
  type Point,
  type Size,
} from '../../geometry/index.ts';
import { newPlane, type Plane } from '../../image/index.ts';
import type { Figure } from '../types.ts';
import { trunkFrame } from './chart.ts';

/** A soft line of light or shade: `width` in body units, `gain` in log brightness. It tapers to both ends. */
type Stroke = { line: Point[]; width: number; gain: number };

/** In body units, from the neck's sides down to the hollow between the collarbones. */
const PIT_DEPTH = 0.1;

function strokesOf({ head, neck, shoulders, unit }: Figure, throats: Point[][]): Stroke[] {
  const lowered = (line: Point[], by: number) => line.map((at) => move(at, neck.up, -by * unit));
  const across = perpendicular(direction(head.centre, head.chin));
  const pit = move(midpoint(shoulders[0].neck, shoulders[1].neck), neck.up, -PIT_DEPTH * unit);
  const [leftJaw, rightJaw] = SIDE_SIGN.map((sign) =>
    move(mix(head.centre, head.chin, 0.45), across, sign * head.halfWidth),
  );
  const chinControls = SIDE_SIGN.map((sign) =>
    move(mix(head.centre, head.chin, 1.18), across, 0.6 * sign * head.halfWidth),
  );
  const jaw = cubicBezier([leftJaw, chinControls[0], chinControls[1], rightJaw], 9);
  const paired = SIDES.flatMap((side): Stroke[] => {
    const start = move(pit, direction(pit, shoulders[side].tip), 0.015 * unit);
    const end = move(mix(shoulders[side].middle, shoulders[side].tip, 0.8), neck.up, -0.03 * unit);
    const collarbone = [start, ...lowered([mix(start, end, 0.35)], 0.01), end];
    return [
      { line: lowered(collarbone, -0.024), width: 0.015, gain: -0.22 },
      { line: collarbone, width: 0.009, gain: 0.17 },
      { line: lowered(collarbone, 0.024), width: 0.018, gain: -0.14 },
      { line: [mix(throats[side][0], pit, 0.2), start], width: 0.013, gain: 0.13 },
      { line: throats[side], width: 0.018, gain: -0.33 },
    ];
  });
  return [
    ...paired,
    { line: lowered(jaw, 0.002), width: 0.014, gain: -0.3 },
    { line: lowered(jaw, 0.02), width: 0.034, gain: -0.24 },
    { line: [move(pit, neck.up, 0.045 * unit), move(pit, neck.up, -0.015 * unit)], width: 0.014, gain: -0.2 },
  ];
}

/**
 * The jaw's shadow, the neck's tendons and the collarbones, on the trunk's chart.
 * They follow this person's own outline, which an average over many people would blur.
 */
export function neckRelief(figure: Figure, throats: Point[][], size: Size): Plane {
  const { origin, right, down } = trunkFrame(figure);
  const relief = newPlane(size);
  const cell = point(
    Math.sqrt(dot(right, right)) / (size.width - 1),
    Math.sqrt(dot(down, down)) / (size.height - 1),
  );
  const onChart = (at: Point) =>
    point(
      dot(subtract(at, origin), direction(point(0, 0), right)) / cell.x,
      dot(subtract(at, origin), direction(point(0, 0), down)) / cell.y,
    );
  for (const { line, width, gain } of strokesOf(figure, throats)) {
    const sigma = width * figure.unit;
    const dabs = resample(line, Math.ceil(lineLength(line) / sigma) + 2);
    const strength = (gain * distance(dabs[0], dabs[1])) / (sigma * Math.sqrt(2 * Math.PI));
    dabs.forEach((at, index) => {
      const taper = Math.sqrt(Math.sin((Math.PI * (index + 0.5)) / dabs.length));
      dab(relief, onChart(at), point(sigma / cell.x, sigma / cell.y), strength * taper);
    });
  }
  return relief;
}

function dab(plane: Plane, centre: Point, sigma: Point, strength: number): void {
  const { left, top, width, height } = padBox(boxAround([centre]), 3 * Math.max(sigma.x, sigma.y), plane);
  for (let y = top; y < top + height; y++) {
    for (let x = left; x < left + width; x++) {
      plane.data[y * plane.width + x] +=
        strength * Math.exp(-0.5 * (((x - centre.x) / sigma.x) ** 2 + ((y - centre.y) / sigma.y) ** 2));
    }
  }
}
