import { argMax, type Box } from '../../geometry/index.ts';
import { components, threshold, withLabels, type Mask } from '../../image/index.ts';
import { GARMENTS, LABEL_COUNT } from '../labels.ts';
import type { Skeleton } from '../pose/skeleton.ts';
import { Label } from '../types.ts';

/** Areas are in square body units. */
const SPECK = 0.0012;
const GARMENT_SPECK = 0.006;
const SMALLEST_BAG = 0.03;
const LOOSE_LOCK = 0.01;
/** In body units below the eyes. */
const JAW_DEPTH = 0.35;
const DETACHED_SHARE = 0.008;

/** Smooths ragged edges and gives specks to what surrounds them. Works in place. */
export function tidyLabels(labels: Mask, unit: number): Mask {
  smoothEdges(labels, unit > 300 ? 2 : 1);
  const [person, ...detached] = components(threshold(labels, 0));
  for (const { pixels } of detached) {
    if (pixels.length < DETACHED_SHARE * person.pixels.length)
      for (const index of pixels) labels.data[index] = Label.background;
  }
  absorbSpecks(labels, [Label.background, Label.hair, Label.skin, Label.shoes], SPECK * unit ** 2);
  absorbSpecks(labels, GARMENTS, GARMENT_SPECK * unit ** 2);
  absorbSpecks(labels, [Label.bag], SMALLEST_BAG * unit ** 2);
  return labels;
}

/** Shoes far from any foot and hair far from the head are really part of the clothes around them. */
export function dropStrays(labels: Mask, box: Box, { ankles, eyes, unit }: Skeleton): void {
  const indexAt = (y: number) => (y - box.top) * labels.width;
  const footLevel = indexAt(Math.min(ankles[0].y, ankles[1].y));
  const jawLevel = indexAt(eyes[0].y + JAW_DEPTH * unit);
  absorb(labels, [Label.shoes], (pixels) => pixels.every((index) => index < footLevel));
  absorb(
    labels,
    [Label.hair, Label.hat, Label.glasses],
    (pixels) => pixels.length < LOOSE_LOCK * unit ** 2 && pixels.every((index) => index > jawLevel),
  );
}

/** A majority vote among each edge pixel's neighbours. */
function smoothEdges({ width, height, data }: Mask, radius: number): void {
  const before = data.slice();
  const votes = new Uint8Array(LABEL_COUNT);
  for (let y = radius; y < height - radius; y++) {
    for (let index = y * width + radius; index < (y + 1) * width - radius; index++) {
      const own = before[index];
      if (
        own === before[index - 1] &&
        own === before[index + 1] &&
        own === before[index - width] &&
        own === before[index + width]
      )
        continue;
      votes.fill(0);
      for (let row = index - radius * width; row <= index + radius * width; row += width) {
        for (let other = row - radius; other <= row + radius; other++) votes[before[other]]++;
      }
      data[index] = argMax(votes);
    }
  }
}

function absorbSpecks(labels: Mask, kinds: number[], smallest: number): void {
  absorb(labels, kinds, (pixels) => pixels.length < smallest);
}

function absorb(labels: Mask, kinds: number[], isStray: (pixels: Int32Array) => boolean): void {
  const { width, data } = labels;
  for (const kind of kinds.filter((label) => data.includes(label))) {
    for (const { pixels, touchesBorder } of components(withLabels(labels, kind))) {
      if (touchesBorder || !isStray(pixels)) continue;
      const votes = new Uint32Array(LABEL_COUNT);
      for (const index of pixels) for (const step of [-1, 1, -width, width]) votes[data[index + step]]++;
      votes[kind] = 0;
      // A scrap of cloth that became background would be left in the picture.
      if (kind !== Label.background) votes[Label.background] = Math.min(1, votes[Label.background]);
      const surrounding = argMax(votes);
      for (const index of pixels) data[index] = surrounding;
    }
  }
}
