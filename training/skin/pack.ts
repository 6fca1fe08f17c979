import {
  LIMB_LAYERS,
  SKIN_MAP_STEPS,
  TRUNK_LAYERS,
  type SkinMap,
  type SkinPart,
} from '../../engine/src/body/skin/maps.ts';
import { clamp } from '../../engine/src/geometry/index.ts';
import { planeOf, type Plane } from '../../engine/src/image/index.ts';
import { averageSkin, detailOf, mirrored } from './average.ts';
import type { Unwrapped } from './unwrap.ts';

/**
 * Sharp, evenly lit skin without jewellery, chosen by a model from contact sheets; after the colon, which limb.
 * Left and right differ, since a mirror image would give the drawing away.
 */
const DONORS = {
  arm: ['0338:0', '0374:1'],
  leg: ['0554:0', '0173:1'],
};
/** Averaging loses the dark rim of a round limb, because the photos' backgrounds leak into it. */
const RIM_SHADE = 0.42;
/** Street light overstates how much brighter the chest is than the throat. */
const TRUNK_CONTRAST = 0.45;

/** The contents of `skin.bin`. */
export function packSkinMaps(unwrapped: Unwrapped[]): Int8Array {
  const samplesOf = (part: SkinPart) => unwrapped.filter((sample) => sample.part === part);

  const limbs = (['arm', 'leg'] as const).flatMap((part) => {
    const average = averageSkin(samplesOf(part));
    const form = planeOf(
      average.form,
      (cell, x) =>
        average.form.data[cell] + RIM_SHADE * (0.25 - Math.abs((2 * x) / (average.form.width - 1) - 1) ** 3),
    );
    const [left, right] = DONORS[part].map((donor) => {
      const [sample] = samplesOf(part).filter(({ name }) => name === donor);
      return { ...average, form, detail: detailOf(sample) };
    });
    return [leftOf(left), right];
  });
  const chests = averageSkin([...samplesOf('trunk'), ...samplesOf('trunk').map(otherWayRound)]);
  const trunk = {
    ...chests,
    form: scaled(chests.form, TRUNK_CONTRAST),
    blush: scaled(chests.blush, TRUNK_CONTRAST),
  };
  const planes = [
    ...limbs.flatMap((map) => LIMB_LAYERS.map((layer) => map[layer])),
    ...TRUNK_LAYERS.map((layer) => trunk[layer]),
  ];
  const values = planes.flatMap(({ data }) => [...data]);
  return Int8Array.from(values, (value) => clamp(Math.round(value * SKIN_MAP_STEPS), -127, 127));
}

const scaled = (plane: Plane, factor: number): Plane => planeOf(plane, (cell) => factor * plane.data[cell]);

const leftOf = ({ form, sideLight, blush, detail }: SkinMap): SkinMap => ({
  form: mirrored(form),
  sideLight: mirrored(scaled(sideLight, -1)),
  blush: mirrored(blush),
  detail: mirrored(detail),
});

const otherWayRound = (sample: Unwrapped): Unwrapped => ({
  ...sample,
  brightness: mirrored(sample.brightness),
  blush: mirrored(sample.blush),
  seen: mirrored(sample.seen),
});
