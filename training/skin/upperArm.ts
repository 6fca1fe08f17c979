/** Above mid-arm, a donor's armpit and the edge of their top would draw a ring, like a flexed muscle, so that part is made up. */
import { lerp, linspace, mean, quantile, smoothstep, sum } from '../../engine/src/geometry/index.ts';
import { blur, planeOf, sample, type Plane } from '../../engine/src/image/index.ts';

/** Along the arm: where the donor's own shading takes over. */
const OWN = { from: 0.2, to: 0.3 };
/** How much of the arm's roundness is left at the shoulder joint, where it merges with the chest. */
const AT_JOINT = 0.55;
/** The grain of the skin, finer than `sigma` cells, is borrowed from this far down the arm, until `to`. */
const GRAIN = { sigma: 2.5, below: 0.56, to: 0.36, most: 0.12 };
/** Soft spots, by `at` and `size` across and along the tile, and `gain` in levels. */
const MUSCLES = {
  deltoid: { at: [0.62, 0.06], size: [0.3, 0.07], gain: 0.16 },
  underDeltoid: { at: [0.72, 0.2], size: [0.25, 0.05], gain: -0.15 },
  biceps: { at: [0.42, 0.3], size: [0.2, 0.09], gain: 0.13 },
  besideBiceps: { at: [0.78, 0.36], size: [0.13, 0.08], gain: -0.1 },
};

const reliefAt = (across: number, along: number) =>
  sum(
    Object.values(MUSCLES).map(
      ({ at, size, gain }) =>
        gain * Math.exp(-(((across - at[0]) / size[0]) ** 2) - ((along - at[1]) / size[1]) ** 2),
    ),
  );

export function withUpperArm(plane: Plane): Plane {
  const { width, height } = plane;
  const profile = Array.from({ length: width }, (_, x) =>
    mean(linspace(OWN.from, OWN.to, 8).map((along) => sample(plane, x, along * height))),
  );
  const [lit, smooth] = [quantile(profile, 0.7), blur(plane, GRAIN.sigma)];
  return planeOf(plane, (cell, x, y) => {
    const [along, source] = [y / height, y + GRAIN.below * height];
    const plain = lerp(lit, profile[x], lerp(AT_JOINT, 1, smoothstep(0, OWN.from, along)));
    const grain = GRAIN.most * Math.tanh((sample(plane, x, source) - sample(smooth, x, source)) / GRAIN.most);
    return (
      lerp(plain, plane.data[cell], smoothstep(OWN.from, OWN.to, along)) +
      grain * smoothstep(GRAIN.to, OWN.to, along) +
      reliefAt(x / width, along)
    );
  });
}
