import { beforeAll, expect, test } from 'vitest';
import { personPhoto } from '../../fixtures/person.ts';
import { readConfig } from '../../server/src/platform/config.ts';
import { analyseBody } from '../src/body/index.ts';
import { rowAt } from '../src/dress/fit/anatomy.ts';
import { pressedByHands } from '../src/dress/fit/press.ts';
import { renderPart } from '../src/dress/render/index.ts';
import { linspace, move, point, pointAt } from '../src/geometry/index.ts';
import { decode, planeOf } from '../src/image/index.ts';
import { openModels } from '../src/models/index.ts';

let body;

beforeAll(async () => {
  body = await analyseBody(
    openModels(readConfig(process.env).MODELS_DIR, 1),
    await decode(await personPhoto()),
  );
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
