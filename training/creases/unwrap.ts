/** Lays the creases of one plain garment in a CCP photo flat, on the chart that the engine reads them from. */
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { findFigure } from '../../engine/src/body/index.ts';
import type { Figure, Limb } from '../../engine/src/body/types.ts';
import {
  jointDistance,
  levelAtHeight,
  limbLength,
  rowAt,
  sectionAt,
} from '../../engine/src/dress/fit/anatomy.ts';
import { JOINT, TILE } from '../../engine/src/dress/shade/atlas.ts';
import {
  argMax,
  blurSeries,
  clamp,
  interpolate,
  lerp,
  linspace,
  mean,
  medianFilter,
  mix,
  move,
  point,
  scale,
  smoothstep,
  type Pair,
  type Point,
  type Side,
} from '../../engine/src/geometry/index.ts';
import {
  blur,
  boundsOf,
  decode,
  largest,
  luma,
  maskedBlur,
  pick,
  planeOf,
  ray,
  sample,
  shrink,
  toLinear,
  toPixels,
  toRgb,
  withLabels,
  type Mask,
  type Plane,
} from '../../engine/src/image/index.ts';
import type { Models } from '../../engine/src/models/index.ts';

export type Source = { photo: string } & (
  { part: 'torso' | 'skirt' } | { part: 'sleeve' | 'leg'; side: Side }
);

/** The two ends of each of the tile's rows. */
type Rows = Pair<Point>[];

const ALONG = linspace(0, 1, TILE.height);
/** In body units: shading broader than this is the donor's light, not its creases. */
const BROADEST_CREASE = 0.1;
const FINEST_CREASE_PIXELS = 0.7;
const BLACK_LEVEL = 0.012;
const DEVIATIONS = [-3.5, 2.5] as const;

const smoothed = (values: number[]) => blurSeries(medianFilter(values, 12), 10);

/** From the shoulder joints to the hem, between the arms. */
function torsoRows(figure: Figure, cloth: Mask): Rows {
  const chest = rowAt(figure, 0.3).centre;
  const hem = levelAtHeight(figure, chest.y + ray(cloth, chest, point(0, 1), figure.unit));
  return ALONG.map((along) => {
    const { centre, across, halfWidth } = rowAt(figure, along * Math.min(hem - 0.03, 1));
    return [move(centre, across, -0.92 * halfWidth), move(centre, across, 0.92 * halfWidth)];
  });
}

/** From the inner edge to the outer one. */
function limbRows(limb: Limb, cloth: Mask): Rows {
  const bones = [0, jointDistance(limb), 0.96 * limbLength(limb)];
  const sections = ALONG.map((along) => sectionAt(limb, interpolate(along, [0, JOINT, 1], bones)));
  const [inner, outer] = [-1, 1].map((sign) =>
    smoothed(
      sections.map(({ centre, outward, radius }) => {
        const reach = ray(cloth, centre, scale(outward, sign), 2.2 * radius);
        return reach > 0.4 * radius && reach < 2.2 * radius ? reach - 2 : 1.1 * radius;
      }),
    ),
  );
  return sections.map(({ centre, outward }, row) => [
    move(centre, outward, -inner[row]),
    move(centre, outward, outer[row]),
  ]);
}

function skirtRows(cloth: Mask): Rows {
  const { top, height } = boundsOf(largest(cloth)) ?? { top: 0, height: 0 };
  const ys = ALONG.map((along) => Math.round(top + lerp(0.05, 0.92, along) * height));
  const rows = ys.map((y) => cloth.data.subarray(y * cloth.width, (y + 1) * cloth.width));
  const [left, right] = [
    smoothed(rows.map((row) => row.indexOf(1) + 3)),
    smoothed(rows.map((row) => row.lastIndexOf(1) - 3)),
  ];
  return ALONG.map((along, row) => {
    const y = top + lerp(0.05, 0.92, along) * height;
    return [point(left[row], y), point(right[row], y)];
  });
}

/** The label that covers most of the points. */
function garmentAt(labels: Mask, points: Point[]): Mask {
  const counts = new Uint32Array(256);
  for (const at of points) counts[pick(labels, at)]++;
  return withLabels(labels, argMax(counts.fill(0, 0, 1)));
}

function chartOf(figure: Figure, labels: Mask, source: Source): { cloth: Mask; rows: Rows } {
  if ('side' in source) {
    const limb = figure[source.part === 'leg' ? 'legs' : 'arms'][source.side];
    const cloth = garmentAt(
      labels,
      limb.sections.map(({ centre }) => centre),
    );
    return { cloth, rows: limbRows(limb, cloth) };
  }
  const levels = source.part === 'torso' ? linspace(0.2, 0.6, 9) : linspace(1, 1.3, 9);
  const cloth = garmentAt(
    labels,
    levels.map((level) => rowAt(figure, level).centre),
  );
  return { cloth, rows: source.part === 'torso' ? torsoRows(figure, cloth) : skirtRows(cloth) };
}

export async function unwrapCreases(models: Models, ccpDir: string, source: Source): Promise<Plane> {
  const photo = await decode(await readFile(path.join(ccpDir, 'photos', `${source.photo}.jpg`)));
  const labels = await toPixels(sharp(path.join(ccpDir, 'masks', `${source.photo}.png`)).extractChannel(0));
  const figure = await findFigure(models, photo);
  if (!figure) throw new Error(`Nobody found in photo ${source.photo}.`);
  const { cloth, rows } = chartOf(figure, labels, source);

  const { data: level } = luma(toLinear(toRgb(photo)));
  const brightness = planeOf(photo, (index) => Math.log(level[index] + BLACK_LEVEL));
  const clear = shrink(cloth, 3);
  const [fine, broad] = [FINEST_CREASE_PIXELS, BROADEST_CREASE * figure.unit].map((sigma) =>
    maskedBlur(brightness, clear, sigma),
  );
  const { data: inside } = blur(clear, 3);
  const creases = planeOf(
    photo,
    (index) => (fine.data[index] - broad.data[index]) * smoothstep(0.5, 0.95, inside[index]),
  );
  const tile = planeOf(TILE, (_, column, row) => {
    const { x, y } = mix(...rows[row], column / (TILE.width - 1));
    return sample(creases, x, y);
  });
  const deviation = Math.sqrt(mean(tile.data.map((depth) => depth ** 2)));
  return { ...tile, data: tile.data.map((depth) => clamp(depth / deviation, ...DEVIATIONS)) };
}
