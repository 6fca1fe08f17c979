import { bothSides, clamp, lerp, SIDE_SIGN, smoothstep, type Size } from '../../geometry/index.ts';
import {
  blur,
  channelOf,
  fillRgb,
  fromPixels,
  interleave,
  planeOf,
  rgbOf,
  sample,
  threshold,
  toPixels,
  toRgb,
  type Mask,
  type Pixels,
  type Plane,
  type Rgb,
} from '../../image/index.ts';
import type { Skin } from '../../solid/draw.ts';
import { viewSheet, type Sheet } from '../../solid/space.ts';
import type { Posed } from './pose.ts';

/** The photo, and its pixels that show the thing alone. */
export type Swatch = { rgb: Rgb; own: Mask };

/** In pixels. A texel spans several, and would otherwise turn stitches and grain into sparkle. */
const TEXEL_SIGMA = 1.3;

export const swatchOf = (picture: Pixels, own: Mask): Swatch => ({
  rgb: rgbOf((channel) => blur(channelOf(picture, channel), TEXEL_SIGMA)),
  own,
});

/** Texels for each cell of a sheet's grid. */
const DENSITY = { columns: 8, rows: 10 };
/** How squarely a surface faces the camera when its picture starts to count, and when it counts in full. */
const GRAZING = { from: 0.02, to: 0.2 };
/** In texels: strokes up to half this wide count as lettering. */
const LETTERING = 17;

/** In the form's units from its middle, and as a share of the way up. */
const FREE_EDGE = { aside: 0.03, from: 0.8 };

type Placing = Pick<Posed, 'project' | 'toPhoto'>;
type Half = { rgb: Rgb; seen: Plane };

/** A value for each point of a grid, spread over the texels with the corners kept in place. */
function spread<Item>(grid: Item[][], size: Size, value: (item: Item) => number): Plane {
  const coarse = planeOf({ width: grid[0].length, height: grid.length }, (_, x, y) => value(grid[y][x]));
  return planeOf(size, (_, x, y) => sample(coarse, x / DENSITY.columns, y / DENSITY.rows));
}

function unwrap(sheet: Sheet, sign: number, { project, toPhoto }: Placing, { rgb, own }: Swatch): Half {
  const facets = viewSheet(sheet, sign, project).map((row) => row.map((at) => ({ ...at, ...toPhoto(at) })));
  const size = {
    width: (sheet[0].length - 1) * DENSITY.columns + 1,
    height: (sheet.length - 1) * DENSITY.rows + 1,
  };
  const [xs, ys] = (['x', 'y'] as const).map((axis) => spread(facets, size, (at) => at[axis]).data);
  const facing = spread(facets, size, ({ normal }) => normal[2]).data;
  const read = (grid: Plane | Mask) => planeOf(size, (index) => sample(grid, xs[index], ys[index]));
  // Along a free upper edge, such as a shoe's opening, the lining is too near.
  const isEdge = sheet[sheet.length - 1].map(([x]) => x > FREE_EDGE.aside);
  const isClear = (x: number, y: number) =>
    y < FREE_EDGE.from * size.height || !isEdge[Math.round(x / DENSITY.columns)];
  const isOwn = read(own).data;
  return {
    rgb: rgbOf((channel) => read(rgb[channel])),
    seen: planeOf(
      size,
      (index, x, y) =>
        Number(isOwn[index] > 0.99 && isClear(x, y)) * smoothstep(GRAZING.from, GRAZING.to, facing[index]),
    ),
  };
}

/** The `broad` colours, with the other half's fine marks turned round, so that lettering never reads backwards. */
function withMarksOf(broad: Rgb, { rgb, seen }: Half): Rgb {
  return rgbOf((channel) =>
    planeOf(seen, (index, x) => {
      const opposite = index + seen.width - 1 - 2 * x;
      const mark = seen.data[opposite] * (rgb[channel].data[opposite] - broad[channel].data[opposite]);
      return clamp(broad[channel].data[index] + mark, 0, 1);
    }),
  );
}

const blended = (under: Rgb, over: Rgb, shares: Plane): Rgb =>
  rgbOf((channel) =>
    planeOf(shares, (index) =>
      lerp(under[channel].data[index], over[channel].data[index], shares.data[index]),
    ),
  );

/** Lifts the photo onto a sheet. What the photo does not show comes from the other half, or from around it. */
export async function liftSkin(sheet: Sheet, posed: Placing, swatch: Swatch): Promise<Skin | null> {
  const halves = bothSides((side) => unwrap(sheet, SIDE_SIGN[side], posed, swatch));
  const surer = planeOf(halves[0].seen, (index) =>
    Number(halves[1].seen.data[index] > halves[0].seen.data[index]),
  );
  const known = threshold(
    planeOf(surer, (index) => Math.max(halves[0].seen.data[index], halves[1].seen.data[index])),
  );
  if (!known.data.includes(1)) return null;
  const both = interleave(fillRgb(blended(halves[0].rgb, halves[1].rgb, surer), known));
  const broad = toRgb(await toPixels(fromPixels(both).median(LETTERING)));
  const opaque = planeOf(surer, () => 1);
  return bothSides((side) => {
    const { rgb, seen } = halves[side];
    const soft = blur(seen, 2).data;
    const shares = planeOf(seen, (index) => seen.data[index] * smoothstep(0.5, 0.9, soft[index]));
    return interleave([...blended(withMarksOf(broad, halves[1 - side]), rgb, shares), opaque]);
  });
}
