import { Label, type Body, type ColorPatch, type Head } from '../../body/types.ts';
import { photoOf, viewAround, type View } from '../../body/view.ts';
import {
  direction,
  distance,
  lerp,
  smoothstep,
  move,
  perpendicular,
  type Point,
} from '../../geometry/index.ts';
import {
  area,
  rgbOf,
  blur,
  fillRgb,
  grow,
  interleave,
  planeOf,
  sample,
  shrink,
  toRgb,
  withLabels,
  without,
} from '../../image/index.ts';
import type { PlacedHat } from '../accessories/hat.ts';
import { renderPart } from '../render/index.ts';
import type { Canvas } from './canvas.ts';
import { below } from './zones.ts';
import { middleOfFace } from './face.ts';
import { sceneBehind } from './scene.ts';
import {
  allOf,
  alphaOf,
  anyOf,
  inside,
  labelled,
  outside,
  softened,
  widened,
  type Stencil,
} from './patch.ts';

/** In body units: stray hairs stand this far out of what is labelled as hair. */
const WISPS = 0.055;
const AROUND_HEAD = 0.56;
const FOREHEAD_SHADE = 0.66;
/** In distances from nose to chin. */
const SHADE_FADED = 1.08;
const HEAD = [Label.hair, Label.skin, Label.glasses, Label.accessory];

/** By the drop below the band, how far hair may stand out past it; both in half widths of the band. */
const PRESSED = { drops: [-0.5, 0, 0.2, 0.5, 0.9, 1.4], spreads: [-0.2, -0.01, 0.09, 0.25, 0.52, 1.1] };

/** Where there is no hair once the hat is on: above its band, and beside the hair that flares out from under it. */
function pressedAway({ temples: [left, right] }: PlacedHat): Point[] {
  const [across, radius] = [direction(left, right), distance(left, right) / 2];
  const up = perpendicular(across);
  const edge = (temple: Point, sign: number) => {
    const at = (drop: number, spread: number) =>
      move(move(temple, up, -drop * radius), across, sign * spread * radius);
    return [...PRESSED.drops.map((drop, index) => at(drop, PRESSED.spreads[index])), at(1.4, 4), at(-5, 4)];
  };
  return [...edge(left, -1).reverse(), ...edge(right, 1)];
}

/** Under an old hat, the forehead carries on upwards, with hair at the temples. */
function scalpOf({ box, picture, labels, unit }: View, { centre, halfWidth }: Head): ColorPatch {
  const [rgb, byHat] = [toRgb(picture), grow(withLabels(labels, Label.hat), 0.012 * unit)];
  const [near, hair] = [[Label.hair, Label.skin], [Label.hair]].map((wanted) =>
    without(shrink(withLabels(labels, ...wanted), 1), byHat),
  );
  const forehead = fillRgb(rgb, near);
  const temples = area(hair)
    ? fillRgb(rgb, hair)
    : rgbOf((channel) => planeOf(box, (index) => 0.3 * forehead[channel].data[index]));
  const scalp = rgbOf((channel) =>
    planeOf(box, (index, x) => {
      const aside = smoothstep(0.65, 0.9, Math.abs(box.left + x - centre.x) / halfWidth);
      return lerp(forehead[channel].data[index], temples[channel].data[index], aside);
    }),
  );
  return { ...box, data: interleave([...scalp, planeOf(box, () => 1)]).data };
}

function bareHead(canvas: Canvas, body: Body, hat: PlacedHat): Stencil {
  const view = viewAround(photoOf(body), body, [body.head.centre], AROUND_HEAD);
  const away = pressedAway(hat);
  const stray = grow(withLabels(view.labels, Label.hair, Label.hat), WISPS * body.unit);
  const oldHat = allOf(widened(labelled(body, [Label.hat]), 1), outside(below(body.head.chin.y)));
  const [left, right] = hat.temples;
  const [down, radius] = [perpendicular(direction(right, left)), distance(left, right) / 2];
  const rows = [
    [-0.6, 0.1],
    [0, 0.07],
    [0.4, 0.14],
    [1.1, 0.3],
  ];
  const side = (temple: Point, other: Point) =>
    rows.map(([drop, inset]) =>
      move(move(temple, down, drop * radius), direction(temple, other), inset * radius),
    );
  const skull = inside([...side(left, right), ...side(right, left).reverse()]);
  const kept = labelled(body, [
    Label.top,
    Label.outer,
    Label.dress,
    Label.scarf,
    Label.bag,
    Label.arm,
    Label.arm + 1,
  ]);
  const gone = allOf(
    anyOf(softened(inside(away), 0.8), allOf(widened(oldHat, 1), outside(labelled(body, HEAD)))),
    outside(kept),
  );
  canvas.erase(sceneBehind(view, stray), allOf(gone, outside(middleOfFace(body))));
  if (view.labels.data.includes(Label.hat))
    canvas.paint(scalpOf(view, body.head), { only: allOf(oldHat, skull, outside(middleOfFace(body))) });
  return allOf(softened(anyOf(labelled(body, HEAD), allOf(oldHat, skull)), 0.7), outside(inside(away)));
}

/** The hat's shadow falls on the forehead and the hair, and has faded where the face is the photo's own. */
function shadeForehead(canvas: Canvas, body: Body, front: ColorPatch, overhang: number, head: Stencil): void {
  const reach = overhang * body.head.halfWidth;
  const box = { ...front, height: Math.min(body.height - front.top, Math.ceil(front.height + 3 * reach)) };
  const soft = blur(alphaOf(front, box), 0.6 * reach);
  const { data } = allOf(head, outside(middleOfFace(body, SHADE_FADED)))(box);
  canvas.darken(
    box,
    planeOf(box, (index, x, y) => FOREHEAD_SHADE * sample(soft, x, y - 0.8 * reach) * data[index]),
  );
}

/** Takes off an old hat, presses the hair down and puts the new hat on. */
export function layerHat(canvas: Canvas, body: Body, hat: PlacedHat): void {
  const head = bareHead(canvas, body, hat);
  const { behind, before } = hat.draw();
  if (behind) canvas.paint(renderPart(body, behind), { only: outside(anyOf(head, middleOfFace(body))) });
  if (!before) return;
  const front = renderPart(body, before);
  shadeForehead(canvas, body, front, hat.overhang, head);
  canvas.paint(front, { only: outside(middleOfFace(body)) });
}
