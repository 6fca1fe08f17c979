import {
  blurSeries,
  clamp,
  dot,
  lerp,
  move,
  smoothLine,
  smoothSeries,
  smoothstep,
  subtract,
} from '../../geometry/index.ts';
import { ALONG_LIMB, straightnessOf } from '../measure/limb.ts';
import type { Limb } from '../types.ts';
import type { Contour } from './donors.ts';

/** In sections: what is broader than this is the person's build and pose, and what is finer their muscles and bones. */
const FINE = 6;
/** The upper part must stay inside sleeves and shorts, and the end must meet its hand or shoe. */
const SHAPED = ALONG_LIMB.map((along) => smoothstep(0.55, 0.85, along) * smoothstep(1.85, 1.5, along));
const STRAIGHT = [0.8, 0.95] as const;
/** A donor's outline is smoothed by its measuring, and alone would leave a tube. It replaces this share of the usual swells. */
const OWN_REPLACED = 0.45;
/** In radii. */
const MOST_SWAY = 0.2;

export function contourOf({ sections }: Limb): Contour {
  const centres = smoothLine(
    sections.map(({ centre }) => centre),
    FINE,
  );
  const radii = smoothSeries(
    sections.map(({ radius }) => radius),
    FINE,
  );
  return {
    swells: sections.map(({ radius }, index) => radius / radii[index] - 1),
    sways: sections.map(
      ({ centre, outward }, index) => dot(subtract(centre, centres[index]), outward) / radii[index],
    ),
  };
}

/** Gives the covered parts of a limb the joint and the muscles that go with a donor's shading. */
export function withContour(limb: Limb, donor?: Contour): Limb {
  if (!donor) return limb;
  const own = contourOf(limb);
  const nearSkin = blurSeries(
    limb.sections.map(({ bare }) => Number(bare)),
    2,
  );
  // The sways of a bent limb are its pose.
  const straightness = smoothstep(...STRAIGHT, straightnessOf(limb));
  const sways = blurSeries(
    donor.sways.map((sway, index) => clamp(sway - own.sways[index], -MOST_SWAY, MOST_SWAY)),
    1.5,
  );
  const sections = limb.sections.map((section, index) => {
    const share = SHAPED[index] * smoothstep(0.3, 0, nearSkin[index]);
    const sway = share * straightness * sways[index] * section.radius;
    const swell = lerp(1, (1 + donor.swells[index]) / (1 + OWN_REPLACED * own.swells[index]), share);
    return {
      ...section,
      centre: move(section.centre, section.outward, sway),
      radius: swell * section.radius,
    };
  });
  return { ...limb, sections };
}
