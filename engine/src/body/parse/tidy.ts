import { argMax, centroid, point, type Box } from '../../geometry/index.ts';
import { threshold, type Mask, type Pixels } from '../../image/index.ts';
import { CLOTHES, GARMENTS, HEADWEAR, LABEL_COUNT } from '../labels.ts';
import { pointsNear } from '../measure/nearby.ts';
import type { Skeleton } from '../pose/skeleton.ts';
import { Label } from '../types.ts';
import { medianColor, paletteGap } from './colors.ts';
import { regionsOf, relabel, type Region } from './regions.ts';

/** Areas are in square body units. Anything smaller belongs to what surrounds it. */
const SMALLEST = { garment: 0.006, bag: 0.03, other: 0.0012, looseLock: 0.01, coatTail: 0.05, scarfEnd: 0.2 };
const HANGING_FROM_ABOVE: number[] = [Label.top, Label.outer, Label.dress, Label.scarf];
/** As a share of the person: what is smaller and does not touch them is part of the scene. */
const DETACHED_SHARE = 0.008;
/** In body units below the eyes. */
const JAW_DEPTH = 0.35;
/** From this many pixels to a body unit, edges are smoothed over two pixels. */
const LARGE_UNIT = 300;

/** Smooths ragged edges and gives specks to what surrounds them, in place. `labels` and `picture` cover `box` of the photo. */
export function tidyLabels(labels: Mask, picture: Pixels, box: Box, skeleton: Skeleton): Mask {
  smoothEdges(labels, skeleton.unit > LARGE_UNIT ? 2 : 1);
  const [person, ...detached] = regionsOf(threshold(labels, 0))
    .filter(({ label }) => label)
    .sort((a, b) => b.area - a.area);
  for (const region of detached)
    if (region.area < DETACHED_SHARE * person.area) relabel(labels, region, Label.background);
  for (const region of regionsOf(labels)) {
    if (isShadeOnSkin(region, labels, picture, skeleton.unit)) {
      relabel(labels, region, Label.skin);
      continue;
    }
    if (!isStray(region, box, skeleton)) continue;
    const heir = surrounding(labels, region) ?? Label.background;
    const isCloth = CLOTHES.includes(region.label) && region.area > SMALLEST.garment * skeleton.unit ** 2;
    // A loose end of cloth has to keep a label by which it is erased.
    if (isCloth ? CLOTHES.includes(heir) : !isForeignTo(heir, region, labels, picture, skeleton.unit))
      relabel(labels, region, heir);
  }
  return labels;
}

/** In body units, and in bytes. */
const NEARBY = 0.12;
const SAME_COLOR = 48;

/**
 * Hair and skin are kept, and so would a corner of a bag or a collar be that was given to them. It is not, if it
 * has another colour. A spot within the skin may be a tattoo.
 */
function isForeignTo(heir: number, region: Region, labels: Mask, picture: Pixels, unit: number): boolean {
  const isWorn = region.label === Label.bag || CLOTHES.includes(region.label);
  const isKept =
    heir === Label.hair || (heir === Label.skin && surrounding(labels, region, [Label.background]) !== null);
  if (!isWorn || !isKept || region.area < (SMALLEST.other * unit ** 2) / 2) return false;
  return !hasColorOf(heir, region, labels, picture, unit);
}

/** In square body units. */
const LARGEST_SHADE = 0.03;

/** No garment is a small island on a limb. Erasing one would leave a notch. */
const isShadeOnSkin = (region: Region, labels: Mask, picture: Pixels, unit: number): boolean =>
  GARMENTS.includes(region.label) &&
  region.area < LARGEST_SHADE * unit ** 2 &&
  surrounding(labels, region, [...CLOTHES, Label.shoes, Label.bag]) === null &&
  surrounding(labels, region) === Label.skin &&
  hasColorOf(Label.skin, region, labels, picture, unit);

/** Whether a region is coloured like what has that `label` nearby. */
function hasColorOf(label: number, { runs }: Region, labels: Mask, picture: Pixels, unit: number): boolean {
  const middles = runs
    .map(({ start, end }) => (start + end) >> 1)
    .map((index) => point(index % labels.width, Math.floor(index / labels.width)));
  const gapTo = paletteGap(picture, pointsNear(labels, [label], centroid(middles), NEARBY * unit));
  return gapTo(medianColor(picture, middles)) < SAME_COLOR;
}

/** Specks, and what is far from its place: shoes from the feet, hair from the head, a top from the trunk. */
function isStray({ label, area, runs }: Region, box: Box, { ankles, hips, eyes, unit }: Skeleton): boolean {
  const size = area / unit ** 2;
  const [top, bottom] = [runs[0], runs[runs.length - 1]].map(({ start }) => box.top + start / box.width);
  if (label === Label.shoes && bottom < Math.min(ankles[0].y, ankles[1].y)) return true;
  if (HEADWEAR.includes(label) && top > eyes[0].y + JAW_DEPTH * unit) return size < SMALLEST.looseLock;
  if (HANGING_FROM_ABOVE.includes(label) && top > Math.min(hips[0].y, hips[1].y))
    return size < (label === Label.scarf ? SMALLEST.scarfEnd : SMALLEST.coatTail);
  if (CLOTHES.includes(label) && label !== Label.belt) return size < SMALLEST.garment;
  return size < (label === Label.bag ? SMALLEST.bag : SMALLEST.other);
}

/** The commonest label next to a region, of those `among`; null when none of them touches it. */
export function surrounding({ width, data }: Mask, { label, runs }: Region, among?: number[]): number | null {
  const votes = new Uint32Array(LABEL_COUNT);
  for (const { start, end } of runs) {
    for (let index = start; index < end; index++) {
      for (const step of [-1, 1, -width, width]) votes[data[index + step] ?? label]++;
    }
  }
  votes[label] = 0;
  // A scrap of cloth that became background would be left in the picture.
  votes[Label.background] = Math.min(1, votes[Label.background]);
  const counted = among ? votes.map((count, other) => (among.includes(other) ? count : 0)) : votes;
  return counted.some(Boolean) ? argMax(counted) : null;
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
