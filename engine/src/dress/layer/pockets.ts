import { headingOf } from '../../body/measure/hand.ts';
import { bareCount, endOf } from '../../body/measure/limb.ts';
import type { Arm, Body } from '../../body/types.ts';
import {
  bothSides,
  boxAround,
  direction,
  dot,
  linspace,
  midpoint,
  mix,
  move,
  padBox,
  point,
  SIDE_SIGN,
  smoothstep,
  subtract,
  type Pair,
  type Point,
} from '../../geometry/index.ts';
import { levelAtHeight, limbLength, rowAt } from '../fit/anatomy.ts';
import type { FittedOutfit } from '../fit/index.ts';
import type { FittedUpper } from '../fit/upper.ts';
import type { Canvas } from './canvas.ts';
import { allOf, inside, softened, type Stencil } from './patch.ts';

/** In body units. A wrist pushes a hem up by as much as `highest`, to `clear` of the pocket; two lift all `between` them by that share. */
const HITCH = { highest: 0.22, clear: 0.04, width: 0.22, reach: 0.6, between: 0.7 };
/** In body units, from a cuff to the mouth. */
const LEAST_SKIN = 0.06;
/** The share of a mouth at which the wrist's outer edge goes in. */
const WRIST_EDGE = 0.7;
/** In body units: how far outside new bottoms that may lie, since a hand bulges its pocket. */
const BULGE = 0.015;
/** The shadow inside a mouth. Lengths are in body units, and `bow` is how far the hand pulls the edge down. */
const LIP = { width: 0.012, bow: 0.008, sigma: 0.004, depth: 0.6 };

const mouthOf = (pocket: Pair<Point>) => midpoint(...pocket);

/** In pixels: how far the garment hangs over a pocket. */
function overhang(body: Body, { hemLevel, torso }: FittedUpper, pocket: Pair<Point>): number {
  const mouth = mouthOf(pocket);
  const below = (torso.outline ?? []).filter(
    ({ x }) => Math.abs(x - mouth.x) < (HITCH.width / 2) * body.unit,
  );
  const hem = Math.max(rowAt(body, hemLevel).centre.y, ...below.map(({ y }) => y));
  return hem - Math.min(pocket[0].y, pocket[1].y) + HITCH.clear * body.unit;
}

/** A garment that is too long to ride up has the pocket itself. */
const isLong = (body: Body, upper: FittedUpper, pocket: Pair<Point>): boolean =>
  overhang(body, upper, pocket) > (HITCH.highest + HITCH.clear) * body.unit;

function keepsPocket(body: Body, arm: Arm, { top, outer, bottom }: FittedOutfit): boolean {
  const { side, pocket } = arm;
  if (!pocket) return false;
  // An arm that showed no wrist would end without a hand, unless its own sleeve stays.
  if (!bareCount(arm, 1.7, 2) && (top ?? outer)) return false;
  // So would one whose new sleeve reaches into the pocket.
  const cuff = Math.max(...[top, outer].map((upper) => upper?.sleeves?.[side].reach ?? 0));
  const toMouth = limbLength(arm) + dot(subtract(mouthOf(pocket), endOf(arm).centre), headingOf(arm));
  if (toMouth - cuff < LEAST_SKIN * body.unit) return false;
  const level = levelAtHeight(body, mouthOf(pocket).y);
  const { centre, across } = rowAt(body, level);
  const out = SIDE_SIGN[side] * dot(subtract(mix(...pocket, WRIST_EDGE), centre), across);
  const long = [outer, top].find((upper) => upper && isLong(body, upper, pocket));
  // Few dresses and skirts have pockets.
  if (long) return long === outer && out < long.halfWidthAt(level);
  if (!bottom) return true;
  const hasPockets = Boolean(bottom.reach) || (!top && !outer);
  return hasPockets && level > bottom.waistLevel && out < bottom.halfWidthAt(level) + BULGE * body.unit;
}

function hitched(body: Body, upper: FittedUpper, pockets: Pair<Point>[]): FittedUpper {
  const lifts = pockets.map((pocket) => ({
    from: pocket[0],
    by: isLong(body, upper, pocket) ? 0 : Math.max(0, overhang(body, upper, pocket)),
  }));
  const between = lifts.length > 1 ? HITCH.between * Math.min(...lifts.map(({ by }) => by)) : 0;
  const hem = rowAt(body, upper.hemLevel).centre.y;
  const lifted = (at: Point) => {
    const beside = lifts.map(
      ({ from, by }) => by * Math.exp(-(((at.x - from.x) / (HITCH.width * body.unit)) ** 2)),
    );
    return point(
      at.x,
      at.y - Math.max(between, ...beside) * smoothstep(hem - HITCH.reach * body.unit, hem, at.y),
    );
  };
  const { mesh, outline, trim, gap } = upper.torso;
  const torso = {
    ...upper.torso,
    mesh: mesh.map((row) => row.map((vertex) => ({ ...vertex, at: lifted(vertex.at) }))),
    outline: outline?.map(lifted),
    trim: trim?.map(lifted),
    gap: gap?.map(lifted),
  };
  return {
    ...upper,
    torso,
    hemLevel: upper.hemLevel - Math.max(...lifts.map(({ by }) => by)) / 2 / body.torsoLength,
  };
}

/** A hand stays in its pocket if the outfit leaves one within reach, and hems ride up over its wrist. Otherwise it is drawn. */
export function settlePockets(body: Body, outfit: FittedOutfit): { body: Body; outfit: FittedOutfit } {
  const arms = bothSides((side) => {
    const arm = body.arms[side];
    return keepsPocket(body, arm, outfit)
      ? arm
      : { ...arm, pocket: undefined, lostPocket: Boolean(arm.pocket) };
  });
  const pockets = arms.flatMap(({ pocket }) => (pocket ? [pocket] : []));
  const skins = bothSides((side) => (arms[side].pocket && body.bare.pocketed[side]) ?? body.bare.arms[side]);
  const [top, outer] = [outfit.top, outfit.outer].map((upper) =>
    upper && pockets.length ? hitched(body, upper, pockets) : upper,
  );
  return { body: { ...body, arms, bare: { ...body.bare, arms: skins } }, outfit: { ...outfit, top, outer } };
}

/** What lies past the mouth of the arm's pocket. */
export function insidePocket({ unit }: Body, arm: Arm, [inner, outer]: Pair<Point>): Stencil {
  const along = direction(inner, outer);
  const edge = [move(inner, along, -0.1 * unit), move(outer, along, 0.1 * unit)];
  return inside([...edge, ...edge.toReversed().map((at) => move(at, headingOf(arm), 0.4 * unit))]);
}

/** Darkens what goes into a pocket, and the cloth beside it, which draws the mouth. */
export function shadePocket(canvas: Canvas, body: Body, arm: Arm, only: Stencil): void {
  const { pocket } = arm;
  if (!pocket) return;
  const edge = (depth: number) =>
    linspace(-0.25, 1, 12).map((share) =>
      move(
        mix(...pocket, share),
        headingOf(arm),
        depth * body.unit * Math.sin((Math.PI * (share + 0.25)) / 1.25),
      ),
    );
  const slit = [...edge(-LIP.width), ...edge(LIP.bow / 2).reverse()];
  const box = padBox(boxAround(slit), 4 * LIP.sigma * body.unit, body);
  canvas.darkenIn(box, allOf(softened(inside(slit), LIP.sigma * body.unit), only), LIP.depth);
}
