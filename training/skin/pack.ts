import { SKIN_LAYERS, SKIN_MAP_STEPS, SKIN_PARTS, type SkinPart } from '../../engine/src/body/skin/maps.ts';
import { clamp } from '../../engine/src/geometry/index.ts';
import { averageSkin, mirrored } from './average.ts';
import type { Unwrapped } from './unwrap.ts';

/** Sharp, evenly lit skin without jewellery, chosen by a model from contact sheets. After the colon: which limb. */
const DONORS: Record<SkinPart, string[]> = {
  arm: ['0039:0', '0374:1'],
  leg: ['0318:1', '0308:0'],
  trunk: ['0304', '0206'],
};

/** The contents of `skin.bin`. */
export function packSkinMaps(unwrapped: Unwrapped[]): Int8Array {
  const values = SKIN_PARTS.flatMap((part) => {
    const samples = unwrapped.filter((sample) => sample.part === part);
    const donors = DONORS[part].flatMap((name) => samples.filter((sample) => sample.name === name));
    const map = averageSkin(part === 'trunk' ? [...samples, ...samples.map(otherWayRound)] : samples, donors);
    return SKIN_LAYERS.flatMap((layer) => [...map[layer].data]);
  });
  return Int8Array.from(values, (value) => clamp(Math.round(value * SKIN_MAP_STEPS), -127, 127));
}

const otherWayRound = (sample: Unwrapped): Unwrapped => ({
  ...sample,
  brightness: mirrored(sample.brightness),
  blush: mirrored(sample.blush),
  seen: mirrored(sample.seen),
});
