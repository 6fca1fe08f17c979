/** Lays the bare arms, legs and chests of CCP photos flat, on the engine's charts. */
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { armLabel, legLabel } from '../../engine/src/body/labels.ts';
import { measureFigure } from '../../engine/src/body/measure/index.ts';
import { bareCount } from '../../engine/src/body/measure/limb.ts';
import { splitSkin } from '../../engine/src/body/parse/splitSkin.ts';
import { findPeople } from '../../engine/src/body/pose/people.ts';
import { completeSkeleton } from '../../engine/src/body/pose/skeleton.ts';
import { trunkFrame } from '../../engine/src/body/skin/chart.ts';
import { BLACK_LEVEL } from '../../engine/src/body/skin/complexion.ts';
import { SKIN_MAP_SIZES, type SkinPart } from '../../engine/src/body/skin/maps.ts';
import { Label, type Figure, type Limb } from '../../engine/src/body/types.ts';
import { move, pointAt, valueAt, type Point } from '../../engine/src/geometry/index.ts';
import {
  area,
  decode,
  luma,
  maskOf,
  pick,
  planeOf,
  sample,
  shrink,
  toLinear,
  toPixels,
  toRgb,
  withLabels,
  type Mask,
  type Plane,
  type Rgb,
} from '../../engine/src/image/index.ts';
import type { Models } from '../../engine/src/models/index.ts';

export type Unwrapped = { name: string; part: SkinPart; brightness: Plane; blush: Plane; seen: Mask };

const CCP = { background: 0, hair: 19, skin: 41 };
const LEAST_SKIN_PIXELS = 11_000;
const LEAST_BARE_SECTIONS = 16;
const LEAST_BARE_CHEST = 0.035;
const MAX_YAW = 0.45;
/** Limbs are read a little inside their outline, where no background mixes in. */
const INSET = 0.88;
const HEM_SHADOW_ROWS = 10;

type Locate = (across: number, along: number) => Point;

async function readLabels(file: string): Promise<Mask> {
  const { width, height, data } = await toPixels(sharp(file).extractChannel(0));
  const merged = { [CCP.background]: Label.background, [CCP.hair]: Label.hair, [CCP.skin]: Label.skin };
  return { width, height, data: data.map((value) => merged[value] ?? Label.top) };
}

export async function unwrapPhoto(models: Models, ccpDir: string, id: string): Promise<Unwrapped[]> {
  const labels = await readLabels(path.join(ccpDir, 'masks', `${id}.png`));
  if (area(withLabels(labels, Label.skin)) < LEAST_SKIN_PIXELS) return [];
  const photo = await decode(await readFile(path.join(ccpDir, 'photos', `${id}.jpg`)));
  const [person] = await findPeople(models, photo);
  if (!person || person.backTurned) return [];
  const skeleton = completeSkeleton(person.joints, photo);
  splitSkin(labels, skeleton);
  const figure = measureFigure(labels, skeleton);
  if (Math.abs(figure.yaw) > MAX_YAW) return [];
  const linear = toLinear(toRgb(photo));
  const limbs = (part: 'arm' | 'leg', pair: Limb[], labelOf: typeof armLabel) =>
    pair
      .filter((limb) => bareCount(limb, 0, 2) >= LEAST_BARE_SECTIONS)
      .map((limb) =>
        unwrap(`${id}:${limb.side}`, part, linear, withLabels(labels, labelOf(limb.side)), onLimb(limb)),
      );
  const trunk = unwrap(id, 'trunk', linear, bareTrunk(labels, figure), onTrunk(figure));
  const showsChest = area(trunk.seen) > LEAST_BARE_CHEST * trunk.seen.data.length;
  return [
    ...limbs('arm', figure.arms, armLabel),
    ...limbs('leg', figure.legs, legLabel),
    ...(showsChest ? [trunk] : []),
  ];
}

function bareTrunk(labels: Mask, { head, neck, unit }: Figure): Mask {
  const skin = withLabels(labels, Label.skin, armLabel(0), armLabel(1));
  return maskOf(labels, (index, x, y) => {
    const isFace = y < head.chin.y - (x - head.chin.x) ** 2 / (0.25 * unit);
    const isForearm = labels.data[index] !== Label.skin && y > neck.base.y + 0.2 * unit;
    return skin.data[index] && !isFace && !isForearm;
  });
}

/** Limbs on the picture's left are mirrored, so that the outer edge is always on the right. */
function onLimb({ sections }: Limb): Locate {
  const [centres, outwards] = [sections.map(({ centre }) => centre), sections.map(({ outward }) => outward)];
  const radii = sections.map(({ radius }) => radius);
  return (across, along) => {
    const index = along * (sections.length - 1);
    return move(
      pointAt(centres, index),
      pointAt(outwards, index),
      INSET * (2 * across - 1) * valueAt(radii, index),
    );
  };
}

function onTrunk(figure: Figure): Locate {
  const { origin, right, down } = trunkFrame(figure);
  return (across, along) => move(move(origin, right, across), down, along);
}

function unwrap(name: string, part: SkinPart, linear: Rgb, skin: Mask, locate: Locate): Unwrapped {
  const size = SKIN_MAP_SIZES[part];
  const places = Array.from({ length: size.width * size.height }, (_, index) =>
    locate((index % size.width) / (size.width - 1), Math.floor(index / size.width) / (size.height - 1)),
  );
  const logOf = (plane: Plane) =>
    planeOf(size, (index) => Math.log(sample(plane, places[index].x, places[index].y) + BLACK_LEVEL));
  const [red, green] = [logOf(linear[0]), logOf(linear[1])];
  const clear = shrink(skin, part === 'trunk' ? 3 : 1);
  const shows = (index: number) => pick(clear, places[index]);
  const underHem = part === 'trunk' ? 0 : HEM_SHADOW_ROWS * size.width;
  return {
    name,
    part,
    brightness: logOf(luma(linear)),
    blush: planeOf(size, (index) => red.data[index] - green.data[index]),
    seen: maskOf(size, (index) => shows(index) && shows(Math.max(index % size.width, index - underHem))),
  };
}
