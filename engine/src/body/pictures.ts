import { move } from '../geometry/index.ts';
import type { Pixels, StagePicture } from '../image/index.ts';
import { outlineOf } from './measure/limb.ts';
import { Label, type Figure } from './types.ts';

/** In the order of `Label`. */
const LABEL_COLORS = [
  0x000000, 0x8b4513, 0xffc8a0, 0xff2020, 0xff9000, 0xff20ff, 0xa040ff, 0x2060ff, 0x00d0d0, 0x20c020,
  0xffff00, 0x008060, 0xffffff, 0x808000, 0xff80b0, 0xc0ff80, 0x80ffc0, 0x80c0ff, 0xc0c0ff,
];

export function labelPicture(photo: Pixels, labels: Uint8Array): StagePicture {
  const data = photo.data.map((value, byte) => {
    const label = labels[Math.floor(byte / 3)];
    const tint = (LABEL_COLORS[label] >> (16 - 8 * (byte % 3))) & 255;
    return label === Label.background ? value : (value + tint) / 2;
  });
  return { pixels: { ...photo, data } };
}

export function figurePicture(photo: Pixels, { torso, arms, legs, shoulders, head }: Figure): StagePicture {
  const flanks = [-1, 1].map((sign) =>
    torso.map(({ centre, across, halfWidth }) => move(centre, across, sign * halfWidth)),
  );
  const lines = [
    ...flanks,
    ...[...arms, ...legs].map((limb) => outlineOf(limb)),
    ...shoulders.map(({ neck, middle, tip }) => [neck, middle, tip]),
    [head.crown, head.centre, head.chin],
  ];
  return { pixels: photo, lines };
}
