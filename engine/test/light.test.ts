import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { evenLight } from '../src/garment/cloth/light.ts';
import { maskOf, toPixels } from '../src/image/index.ts';

const SIDE = 600;

const greenRange = ({ data }, { left, top, width, height }) => {
  const greens = Array.from(
    { length: width * height },
    (_, index) => data[3 * ((top + Math.floor(index / width)) * SIDE + left + (index % width)) + 1],
  );
  return Math.max(...greens) - Math.min(...greens);
};

async function iron(shapes) {
  const drawing = `<svg width="${SIDE}" height="${SIDE}">${shapes}</svg>`;
  const photo = await toPixels(sharp(Buffer.from(drawing)).removeAlpha());
  return {
    photo,
    ironed: evenLight(
      photo,
      maskOf(photo, () => 1),
      0.85,
      'possible',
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
