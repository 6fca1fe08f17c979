import { clamp, linspace, median, midpoint, move, point, smoothstep } from '../../geometry/index.ts';
import { lumaOf, type Pixels, type Triple } from '../../image/index.ts';
import { linearAt } from '../light.ts';
import { Label, type Figure, type Light } from '../types.ts';
import { perChannel } from './complexion.ts';

/** The ground's brightness as a share of white, from a pale floor to asphalt. */
const GROUND = [0.6, 0.15] as const;
/** What the darkest ground costs the legs, in levels. */
const DIMMEST: Triple = [-0.38, -0.39, -0.42];
/** The share of the ground's hue that it casts on the legs. */
const BOUNCE = 0.18;
const STRONGEST_HUE = 0.4;
const FLARE = 0.01;
/** In body units around the ankles. */
const AROUND = { aside: 0.7, down: 0.3 };

/** A pale floor lights the legs from below. Over dark ground they are darker than the arms, and they take on some of its hue. */
export function groundShade(photo: Pixels, { feet, labels, unit }: Figure, { white }: Light): Triple {
  const ankles = midpoint(feet[0].ankle, feet[1].ankle);
  const colors = linspace(0, AROUND.down, 6)
    .flatMap((down) =>
      linspace(-AROUND.aside, AROUND.aside, 24).map((aside) => move(ankles, point(aside, down), unit)),
    )
    .filter(({ x }) => x >= 0 && x < photo.width)
    .map(({ x, y }) => Math.floor(y) * photo.width + Math.floor(x))
    .filter((index) => labels[index] === Label.background)
    .map((index) => linearAt(photo, index));
  if (!colors.length) return [0, 0, 0];
  const ground = perChannel((channel) => median(colors.map((color) => color[channel])) + FLARE);
  const level = lumaOf(...ground);
  const darkness = smoothstep(...GROUND, level / white);
  return perChannel(
    (channel) =>
      darkness * DIMMEST[channel] +
      BOUNCE * clamp(Math.log(ground[channel] / level), -STRONGEST_HUE, STRONGEST_HUE),
  );
}
