import { interpolate, quantile, smoothstep } from '../../geometry/index.ts';
import {
  blur,
  newPlane,
  planeOf,
  reduce,
  resize,
  valuesIn,
  threshold,
  type Mask,
  type Plane,
} from '../../image/index.ts';

/** Slopes are pooled over blocks of this many cells a side; the blurs are in blocks. */
const BLOCK = 3;
const POOLING = 0.9;
const SPREAD = 2;
/** In log brightness a cell: the busyness of smooth cloth's noise. */
const LEAST_BUSYNESS = 0.008;
/** How many times as busy as the rest of the cloth a print is. */
const PRINT = [1.8, 2.5] as const;
/** Small prints are on the chest, so lower down it takes this many times as much. */
const LOW_DOUBT = { heights: [0.5, 0.7], factors: [1, 1.7] };
/** Cloth crumples near its outline, so a print counts only this far inside it: the blur, and the shares of it on cloth. */
const INTERIOR = { sigma: 3.5, shares: [0.88, 0.98] } as const;

/** The products of slopes to the right and down, summed over each block. */
function structureOf(planes: Plane[], { width, height, data: inside }: Mask): Plane[] {
  const blocks = { width: Math.ceil(width / BLOCK), height: Math.ceil(height / BLOCK) };
  const [xx, xy, yy] = [newPlane(blocks), newPlane(blocks), newPlane(blocks)];
  for (let y = 1; y < height - 1; y++) {
    const row = Math.floor(y / BLOCK) * blocks.width;
    for (let x = 1, cell = y * width + 1; x < width - 1; x++, cell++) {
      if (!(inside[cell - 1] && inside[cell + 1] && inside[cell - width] && inside[cell + width])) continue;
      const block = row + ((x / BLOCK) | 0);
      for (const { data } of planes) {
        const right = (data[cell + 1] - data[cell - 1]) / (2 * BLOCK);
        const down = (data[cell + width] - data[cell - width]) / (2 * BLOCK);
        xx.data[block] += right * right;
        xy.data[block] += right * down;
        yy.data[block] += down * down;
      }
    }
  }
  return [xx, xy, yy].map((plane) => blur(plane, POOLING));
}

/**
 * From 0 to 1: where the cloth has a print or a logo, even one of nearly its own colour. A crease has edges that run
 * one way, and a print has them every way, so busyness is the slope in the direction that has least.
 */
export function findPrints(planes: Plane[], inside: Mask): Plane {
  const [xx, xy, yy] = structureOf(planes, inside);
  const busyness = planeOf(xx, (block) => {
    const [middle, lean] = [(xx.data[block] + yy.data[block]) / 2, (xx.data[block] - yy.data[block]) / 2];
    return Math.sqrt(Math.max(0, middle - Math.sqrt(lean ** 2 + xy.data[block] ** 2)));
  });
  const onCloth = blur(
    reduce(
      planeOf(inside, (cell) => inside.data[cell]),
      BLOCK,
    ),
    INTERIOR.sigma,
  );
  const usual = Math.max(
    LEAST_BUSYNESS,
    quantile(valuesIn(busyness, threshold(onCloth, INTERIOR.shares[0])), 0.4) || 0,
  );
  const found = planeOf(
    xx,
    (block, _, row) =>
      smoothstep(
        ...PRINT,
        busyness.data[block] / (usual * interpolate(row / xx.height, LOW_DOUBT.heights, LOW_DOUBT.factors)),
      ) * smoothstep(...INTERIOR.shares, onCloth.data[block]),
  );
  const { data } = blur(found, SPREAD);
  return resize(
    planeOf(xx, (block) => smoothstep(0.06, 0.3, data[block])),
    inside,
    1 / BLOCK,
  );
}
