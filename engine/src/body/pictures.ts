import { lerp, move } from '../geometry/index.ts';
import type { Pixels, StagePicture } from '../image/index.ts';
import { outlineOf } from './measure/limb.ts';
import { Label, type Body, type ColorPatch, type Figure } from './types.ts';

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

/** The plate and the drawn skin, with the old clothes left on the trunk and the hips. */
export function barePicture({ width, height, pixels, plate, bare, outfit, foreground }: Body): StagePicture {
  const data = pixels.slice();
  const lay = (patch: ColorPatch) => {
    for (let index = 0; index < patch.width * patch.height; index++) {
      const target =
        3 * ((patch.top + Math.floor(index / patch.width)) * width + patch.left + (index % patch.width));
      const alpha = patch.data[4 * index + 3] / 255;
      for (let channel = 0; channel < 3; channel++) {
        data[target + channel] = lerp(data[target + channel], patch.data[4 * index + channel], alpha);
      }
    }
  };
  const { shoes, hands, strap, bag, head } = foreground;
  [
    plate,
    ...bare.legs,
    shoes,
    bare.trunk,
    ...outfit.lower,
    outfit.inner,
    ...bare.arms,
    ...hands,
    strap,
    bag,
    head,
  ].forEach(lay);
  return { pixels: { width, height, channels: 3, data } };
}
