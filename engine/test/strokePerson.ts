import { measureLight } from '../src/body/light.ts';
import { measureFigure } from '../src/body/measure/index.ts';
import { headMask } from '../src/body/scene/head.ts';
import { measureComplexion } from '../src/body/skin/complexion.ts';
import { loadDonors } from '../src/body/skin/donors.ts';
import { Label } from '../src/body/types.ts';
import { wholeView } from '../src/body/view.ts';
import { mix, move, nearestOnLine, point } from '../src/geometry/index.ts';
import { newMask } from '../src/image/index.ts';

export const [SIZE, UNIT] = [{ width: 260, height: 520 }, 140];
export const TONES = { light: [228, 180, 152], dark: [100, 64, 46] };
/** In body units from midway between the shoulders. */
export const at = (x, y) => ({ ...point(SIZE.width / 2 + x * UNIT, 95 + y * UNIT), depth: 0, visibility: 1 });
const pair = (x, y) => [at(-x, y), at(x, y)];

/** Joints and labels of a person made of round strokes, so that no network has to run. */
export function drawPerson({
  coat = 0,
  build = 1,
  hands = true,
  raised = false,
  pocket = false,
  cuff = 0,
  shorts = false,
  waving = false,
  stance = 1,
} = {}) {
  const skeleton = {
    unit: UNIT,
    nose: at(0, -0.37),
    eyes: pair(0.05, -0.44),
    ears: pair(0.125, -0.42),
    mouth: pair(0.04, -0.31),
    shoulders: pair(0.325 * build, 0),
    elbows: raised ? pair(0.62, -0.3) : waving ? pair(0.65, 0.4) : pair(0.4 * build, 0.52),
    wrists: raised
      ? pair(0.27, -0.55)
      : waving
        ? pair(0.75, 0.2)
        : pocket
          ? [at(-0.43, 0.98), at(0.26, 0.93)]
          : pair(0.43 * build, 0.98),
    hips: pair(0.18, 1),
    knees: pair(0.17 * build * stance, 1.8),
    ankles: pair(0.16 * stance, 2.55),
    heels: pair(0.16 * stance, 2.65),
    toes: pair(0.17 * stance, 2.78),
  };
  const labels = newMask(SIZE);
  const stroke = (label, radius, ...line) => {
    const [top, bottom] = [Math.min, Math.max].map((pick) => pick(...line.map(({ y }) => y)));
    for (let y = Math.max(0, Math.floor(top - radius * UNIT)); y < bottom + radius * UNIT; y++)
      for (let x = 0; x < SIZE.width; x++)
        if (nearestOnLine(line, point(x, y)).distance < radius * UNIT)
          labels.data[y * SIZE.width + x] = label;
  };
  const top = coat ? Label.outer : Label.top;
  const { shoulders, elbows, wrists, hips, knees, ankles, toes } = skeleton;
  for (const side of [0, 1]) {
    stroke(
      shorts ? Label.leg + side : Label.legwear,
      (shorts ? 0.1 : 0.12) * build,
      knees[side],
      ankles[side],
    );
    stroke(Label.legwear, 0.15 * build, hips[side], move(knees[side], point(0, -0.1), UNIT));
    stroke(Label.shoes, 0.08, pair(0.16 * stance, 2.62)[side], toes[side]);
    if (hands && !(pocket && side))
      stroke(Label.arm + side, 0.055, wrists[side], move(wrists[side], point(0, 0.22), UNIT));
    stroke(
      top,
      0.075 * build + coat,
      at(0, -0.1),
      shoulders[side],
      elbows[side],
      pocket === 'bare' && side
        ? mix(elbows[1], wrists[1], 0.3)
        : move(wrists[side], point(0, cuff - 0.08), UNIT),
    );
  }
  stroke(top, 0.28 * build + 1.5 * coat, at(0, 0.2), at(0, 0.85));
  if (pocket === 'bare') stroke(Label.arm + 1, 0.047, mix(elbows[1], wrists[1], 0.5), wrists[1]);
  stroke(Label.skin, 0.12, at(0, -0.48), at(0, -0.34));
  return { labels, figure: measureFigure(labels, skeleton) };
}

const donors = await loadDonors();

/** `gainAt` darkens the photo's skin, by row. */
export function skinSource({ labels, figure }, tone = TONES.light, light = {}, gainAt = () => 1) {
  const isSkin = (label) => label === Label.skin || label >= Label.arm;
  const data = Uint8Array.from({ length: 3 * labels.data.length }, (_, byte) => {
    const pixel = Math.floor(byte / 3);
    return isSkin(labels.data[pixel]) ? tone[byte % 3] * gainAt(pixel / SIZE.width) : 120;
  });
  const photo = { ...SIZE, channels: 3, data };
  const view = wholeView(photo, figure);
  const complexion = measureComplexion(view, headMask(view, figure));
  return { photo, figure, donors, complexion, light: { ...measureLight(photo, figure), ...light } };
}

export function bytesAt({ left, top, width, height, data }, { x, y }) {
  const [column, row] = [Math.round(x) - left, Math.round(y) - top];
  if (column < 0 || row < 0 || column >= width || row >= height) return [0, 0, 0, 0];
  return [...data.subarray(4 * (row * width + column), 4 * (row * width + column + 1))];
}
