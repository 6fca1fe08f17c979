import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { readLightField } from '../src/body/lightField.ts';
import { studyOf } from '../src/body/study.ts';
import { Label } from '../src/body/types.ts';
import { evenLight } from '../src/garment/cloth/light.ts';
import { withoutSideLight } from '../src/garment/cloth/sideLight.ts';
import { maskOf, sample, toPixels } from '../src/image/index.ts';

const SIDE = 600;
const SIDE_LIGHT = `
    <linearGradient id="shade"><stop stop-opacity="0.45"/><stop offset="1" stop-opacity="0"/></linearGradient>
    <rect width="100%" height="100%" fill="url(#shade)"/>`;
const STRIPES =
  '<rect width="100%" height="100%" fill="#ddd"/><path d="M300 0V600" stroke="#444" stroke-width="600" stroke-dasharray="8"/>';

const greenRange = ({ data }, { left, top, width, height }) => {
  const greens = Array.from(
    { length: width * height },
    (_, index) => data[3 * ((top + Math.floor(index / width)) * SIDE + left + (index % width)) + 1],
  );
  return Math.max(...greens) - Math.min(...greens);
};

const drawn = (shapes) =>
  toPixels(sharp(Buffer.from(`<svg width="${SIDE}" height="${SIDE}">${shapes}</svg>`)).removeAlpha());

async function iron(shapes) {
  const photo = await drawn(shapes);
  return {
    photo,
    ironed: evenLight(
      photo,
      maskOf(photo, () => 1),
      { smoothing: 0.8, detailed: 0.2, print: 'possible' },
    ),
  };
}

describe('ironing a garment photo', () => {
  it.each([
    ['white on pink', '#d08890', '#d8d0d0'],
    ['white on grey', '#707070', '#d8d8d8'],
  ])('leaves a panel of %s its colour', async (_, cloth, panel) => {
    const { photo, ironed } = await iron(
      `<rect width="100%" height="100%" fill="${cloth}"/><rect width="100%" height="200" fill="${panel}"/>`,
    );
    const inPanel = 3 * (100 * SIDE + 300);
    for (const byte of [inPanel, inPanel + 1, inPanel + 2])
      expect(ironed.data[byte]).toBeCloseTo(photo.data[byte], -1);
  });

  it('leaves a white panel clearly paler and less coloured than lilac cloth', async () => {
    const { ironed } = await iron(
      '<rect width="100%" height="100%" fill="#aca0b8"/><rect width="100%" height="200" fill="#d0d0d0"/>',
    );
    const [, green, blue] = ironed.data.subarray(3 * (100 * SIDE + 300));
    expect(green).toBeGreaterThan(185);
    expect(blue - green).toBeLessThan(10);
  });

  it.each([
    ['paler', '#b4b4b4'],
    ['darker', '#7c7c7c'],
  ])('removes a crease and keeps a logo that is only a little %s than the cloth', async (_, ink) => {
    const { photo, ironed } = await iron(`
      <filter id="soft" filterUnits="userSpaceOnUse"><feGaussianBlur stdDeviation="5"/></filter>
      <rect width="100%" height="100%" fill="#989898"/>
      <path d="M0 450H600" stroke="#707070" stroke-width="18" filter="url(#soft)"/>
      <path d="M250 240l25 -50l25 50zM310 190h40v50h-40z" fill="${ink}"/>
    `);
    const kept = (box) => greenRange(ironed, box) / greenRange(photo, box);

    expect(kept({ left: 290, top: 400, width: 4, height: 100 })).toBeLessThan(0.5);
    expect(ironed.data[3 * (215 * SIDE + 330) + 1]).toBeCloseTo(parseInt(ink.slice(1, 3), 16), -1);
  });
});

it('irons a deep fold out of a strong colour as out of a grey', async () => {
  const { photo, ironed } = await iron(`
    <filter id="soft" filterUnits="userSpaceOnUse"><feGaussianBlur stdDeviation="4"/></filter>
    <rect width="100%" height="100%" fill="#04a008"/>
    <path d="M0 450H600" stroke="black" stroke-opacity="0.4" stroke-width="20" filter="url(#soft)"/>
  `);
  const across = { left: 290, top: 400, width: 4, height: 100 };
  expect(greenRange(ironed, across) / greenRange(photo, across)).toBeLessThan(0.55);
});

describe('the broad light on a person', () => {
  const box = { left: 0, top: 0, width: SIDE, height: SIDE };

  /** The log brightness by which the right of a top is read to be brighter than its left. */
  async function slopeOn(shapes) {
    const labels = { ...box, data: new Uint8Array(SIDE * SIDE).fill(Label.top) };
    const study = await studyOf({ box, picture: await drawn(shapes), labels, unit: SIDE / 1.5 });
    const { cells } = readLightField(study, box);
    const at = (share) => sample(cells, share * cells.width, cells.height / 2);
    return at(0.85) - at(0.15);
  }

  it.each([
    ['navy', '<rect width="100%" height="100%" fill="#3a4a70"/>'],
    ['red', '<rect width="100%" height="100%" fill="#d02020"/>'],
    ['striped', STRIPES],
  ])('is read from %s cloth', async (_, cloth) => {
    expect(await slopeOn(cloth + SIDE_LIGHT)).toBeGreaterThan(0.45);
  });

  it('is not read from panels of two colours', async () => {
    const panels =
      '<rect width="100%" height="100%" fill="#f0d040"/><rect width="45%" height="100%" fill="#3050a0"/>';
    expect(Math.abs(await slopeOn(panels))).toBeLessThan(0.05);
  });
});

describe('a garment’s own side light', () => {
  async function sidesOf(shapes) {
    const photo = await drawn(shapes);
    const even = withoutSideLight(
      photo,
      maskOf(photo, () => 1),
    );
    return [photo, even].map(({ data }) => [90, 510].map((x) => data[3 * (304 * SIDE + x) + 1]));
  }

  it('is taken out of a pattern', async () => {
    const [[left, right], [evenLeft, evenRight]] = await sidesOf(STRIPES + SIDE_LIGHT);
    expect(Math.abs(evenRight - evenLeft)).toBeLessThan((right - left) / 3);
  });

  it.each([
    ['two greys', '#909090', '#c8c8c8'],
    ['black and white', '#181818', '#f0f0f0'],
    ['two colours', '#3050a0', '#a05030'],
  ])('is not read into halves of %s', async (_, left, right) => {
    const [before, after] = await sidesOf(
      `<rect width="100%" height="100%" fill="${right}"/><rect width="50%" height="100%" fill="${left}"/>`,
    );
    expect(after).toEqual(before);
  });
});
