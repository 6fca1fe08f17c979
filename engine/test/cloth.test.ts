import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { DEFAULT_FIT } from '#contract';
import { garmentPhoto } from '../../fixtures/garments.ts';
import { personPhoto } from '../../fixtures/person.ts';
import { readConfig } from '../../server/src/platform/config.ts';
import { analyseBody } from '../src/body/index.ts';
import { Label } from '../src/body/types.ts';
import { loadCreaseAtlas } from '../src/creases/atlas.ts';
import { rowAt } from '../src/dress/fit/anatomy.ts';
import { taut } from '../src/dress/fit/drape.ts';
import { fitOutfit } from '../src/dress/fit/index.ts';
import { pressedByHands } from '../src/dress/fit/press.ts';
import { behindSleeves } from '../src/dress/layer/arms.ts';
import { Canvas } from '../src/dress/layer/canvas.ts';
import { layerLegs } from '../src/dress/layer/lower.ts';
import { layerWornTop } from '../src/dress/layer/trunk.ts';
import { hemOf } from '../src/dress/part.ts';
import { renderPart } from '../src/dress/render/index.ts';
import { readGarment } from '../src/garment/index.ts';
import { linspace, midpoint, move, nearestOnLine, point, pointAt } from '../src/geometry/index.ts';
import { decode, NO_STAGES, planeOf } from '../src/image/index.ts';
import { openModels } from '../src/models/index.ts';

let body, atlas, shirt, skirt, trousers;

beforeAll(async () => {
  const models = openModels(readConfig(process.env).MODELS_DIR, 1);
  const read = async (type) =>
    (await readGarment(models, await garmentPhoto(type), { type }, NO_STAGES)).pieces[0].garment;
  body = await analyseBody(models, await decode(await personPhoto()));
  [atlas, shirt, skirt] = [await loadCreaseAtlas(), await read('shirt'), await read('skirt')];
  trousers = await read('trousers');
});

function onTrunk(level, share) {
  const { centre, across, halfWidth } = rowAt(body, level);
  return move(centre, across, share * halfWidth);
}

test('a hand on the hip presses its side of a loose top to the body', () => {
  const [arm, other] = body.arms;
  const joints = [arm.sections[0].centre, onTrunk(0.35, -2.2), onTrunk(0.7, -1.1)];
  const centres = linspace(0, 2, arm.sections.length).map((index) => pointAt(joints, index));
  const sections = arm.sections.map((section, index) => ({ ...section, centre: centres[index] }));
  const levels = [0.2, 0.7, 1.2];
  const profile = levels.map((level) => ({ level, halfWidth: 1.15 * rowAt(body, level).halfWidth }));
  const mesh = levels.map((along) =>
    [-1, 1].map((across) => ({ at: onTrunk(along, 1.15 * across), across, along })),
  );
  const moves = (arms) =>
    pressedByHands({ ...body, arms }, mesh, profile, (along) => along).map((row, index) =>
      row.map(({ at }, side) => Math.round(at.x - mesh[index][side].at.x)),
    );

  const [chest, [pressed, opposite], hem] = moves([{ ...arm, sections }, other]);
  expect(pressed).toBeGreaterThanOrEqual(0.14 * rowAt(body, 0.7).halfWidth);
  expect([...chest, opposite, ...hem, ...moves(body.arms).flat()].every((move) => move === 0)).toBe(true);
});

test('vivid cloth keeps its own light and shade', () => {
  const data = Uint8Array.from(
    { length: 4 * 40 * 40 },
    (_, byte) => [byte < 2 * 40 * 40 ? 240 : 170, 10, 10, 255][byte % 4],
  );
  const cloth = { width: 40, height: 40, channels: 4, origin: point(0, 0), data };
  const mesh = [0, 39].map((y) =>
    [0, 39].map((x) => ({ at: point(x + 5, y + 5), source: point(x, y), across: 0, along: 0 })),
  );
  const unshaded = planeOf({ width: 2, height: 2 }, () => 0);
  const patch = renderPart(body, { cloth, mesh, shading: unshaded, creases: unshaded, borrowsFrom: [] });
  const [lit, shaded] = [12, 32].map((y) => patch.data[4 * (y * patch.width + 20)]);
  expect(lit / shaded).toBeGreaterThan(1.3);
});

test('cloth that hangs free clears every bulge, and never bends inwards', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 10, max: 200 }), { minLength: 3, maxLength: 30 }), (widths) => {
      const hung = taut(widths);
      expect(hung[0]).toBe(widths[0]);
      expect(hung.at(-1)).toBeCloseTo(widths.at(-1));
      for (let row = 1; row < hung.length - 1; row++)
        expect(hung[row] + 1e-6).toBeGreaterThan(Math.max(widths[row], (hung[row - 1] + hung[row + 1]) / 2));
    }),
    { seed: 1 },
  );
});

test('a long top holds a flared skirt in, and does not balloon over it', () => {
  const fit = { ...DEFAULT_FIT, length: 2 };
  const [alone, together] = [{ bottom: skirt }, { top: shirt, bottom: skirt }].map((outfit) =>
    fitOutfit(body, outfit, fit, atlas),
  );
  const level = together.top.hemLevel - 0.1;
  const { halfWidth } = rowAt(body, level);
  expect(together.bottom.halfWidthAt(level)).toBeLessThan(1.08 * halfWidth);
  expect(alone.bottom.halfWidthAt(level)).toBeGreaterThan(1.08 * halfWidth);
});

test('a sleeve leaves out the crease in which it meets the trunk', () => {
  fitOutfit(body, { top: shirt }, DEFAULT_FIT, atlas).top.sleeves.forEach(({ part }, side) => {
    const armhole = [shirt.shoulders[side], shirt.sides[side][0]];
    const gaps = part.mesh.flat().map(({ source }) => nearestOnLine(armhole, source).distance);
    expect(Math.min(...gaps)).toBeGreaterThan(0.02 * shirt.halfChest);
  });
});

/** Whether a place was painted, on a black canvas. */
function paintedBy(layer) {
  const canvas = new Canvas(body);
  canvas.pixels.data.fill(0);
  layer(canvas);
  return ({ x, y }) => canvas.pixels.data[3 * (Math.round(y) * body.width + Math.round(x))] > 0;
}

test.each(['scarf', 'outer'])('an own top gets a round neck where it was hidden by the label %s', (hider) => {
  const { width, height, shoulders, neck, unit } = body;
  const inner = { left: 0, top: 0, width, height, data: new Uint8Array(4 * width * height).fill(255) };
  const labels = body.labels.map((label) => label && Label[hider]);
  const isPainted = paintedBy((canvas) =>
    layerWornTop(canvas, { ...body, labels, outfit: { inner } }, { hemLevel: 1 }),
  );
  const throat = midpoint(shoulders[0].neck, shoulders[1].neck);
  const places = [
    [throat, 0.08],
    [throat, 0.14],
    [shoulders[0].neck, 0.08],
  ];
  expect(places.map(([at, depth]) => isPainted(move(at, neck.up, -depth * unit)))).toEqual([
    false,
    true,
    true,
  ]);
});

test('no thigh is drawn high up under a skirt, where it could show beside it', () => {
  const outfit = fitOutfit(body, { bottom: skirt }, { ...DEFAULT_FIT, length: 2 }, atlas);
  const isPainted = paintedBy((canvas) => layerLegs(canvas, body, outfit));
  const centres = body.legs[0].sections.map(({ centre }) => centre);
  expect(isPainted(centres[2])).toBe(false);
  expect(isPainted(centres.findLast(({ y }) => y < hemOf(outfit.bottom.parts[0])))).toBe(true);
});

test('trouser legs are worn equally wide, though one lay spread out', () => {
  const [left, right] = trousers.legs;
  const spread = {
    ...right,
    outer: right.outer.map(({ x, y }, row) => point(x + 3 * Math.max(0, row - 8), y)),
  };
  const { parts } = fitOutfit(
    body,
    { bottom: { ...trousers, legs: [left, spread] } },
    DEFAULT_FIT,
    atlas,
  ).bottom;
  const [one, other] = parts.map(({ mesh }) => Math.abs(mesh.at(-12)[0].at.x - mesh.at(-12).at(-1).at.x));
  expect(one / other).toBeCloseTo(1, 1);
});

test('an own bag goes behind a new sleeve, unless it lay across that arm', () => {
  const { x, y } = body.arms[0].sections[20].centre;
  const labels = body.labels.with(Math.round(y) * body.width + Math.round(x), Label.bag);
  const sleeves = [0, 1].map((left) => [
    { patch: { left, top: 0, width: 1, height: 1, data: new Uint8Array(4).fill(255) } },
  ]);
  const shown = behindSleeves({ ...body, labels }, sleeves)({ left: 0, top: 0, width: 2, height: 1 });
  expect([...shown.data].map(Math.round)).toEqual([1, 0]);
});
