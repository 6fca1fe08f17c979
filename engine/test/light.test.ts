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

describe('ironing a garment photo', () => {
  it.each([
    ['paler', '#b4b4b4'],
    ['darker', '#7c7c7c'],
  ])('removes a crease and keeps a logo that is only a little %s than the cloth', async (_, ink) => {
    const drawing = `<svg width="${SIDE}" height="${SIDE}">
      <filter id="soft" filterUnits="userSpaceOnUse"><feGaussianBlur stdDeviation="5"/></filter>
      <rect width="100%" height="100%" fill="#989898"/>
      <path d="M0 450H600" stroke="#707070" stroke-width="18" filter="url(#soft)"/>
      <path d="M250 240l25 -50l25 50zM310 190h40v50h-40z" fill="${ink}"/>
    </svg>`;
    const photo = await toPixels(sharp(Buffer.from(drawing)).removeAlpha());
    const ironed = evenLight(
      photo,
      maskOf(photo, () => 1),
      [1, 1, 1],
      0.85,
      'possible',
    );
    const kept = (box) => greenRange(ironed, box) / greenRange(photo, box);

    expect(kept({ left: 290, top: 400, width: 4, height: 100 })).toBeLessThan(0.5);
    expect(ironed.data[3 * (215 * SIDE + 330) + 1]).toBeCloseTo(parseInt(ink.slice(1, 3), 16), -1);
  });
});
