import { LEVELS, type DonorEntry, type DonorIndex } from '../../engine/src/body/skin/donors.ts';
import { bothSides } from '../../engine/src/geometry/index.ts';
import { blur, planeOf, type Pixels, type Plane, type Rgb } from '../../engine/src/image/index.ts';

export type Donor = Omit<DonorEntry, 'tile'> & { shading: Rgb; coverage?: Plane };

const WIDTH = 1056;
/** Hue needs little resolution, and in the photos it is mostly compression noise. */
const HUE_SIGMA = 1.3;
/** A strong cast on the donor would turn other skin blue or green. */
const MOST_HUE = 0.16;

function channelsOf({ shading: [red, green, blue], coverage }: Donor): Plane[] {
  const overGreen = ({ data }: Plane) =>
    blur(
      planeOf(
        green,
        (cell) =>
          LEVELS.zero +
          LEVELS.hue * MOST_HUE * Math.tanh((0.75 * (data[cell] - green.data[cell])) / MOST_HUE),
      ),
      HUE_SIGMA,
    );
  return [
    planeOf(green, (cell) => LEVELS.zero + LEVELS.shade * green.data[cell]),
    overGreen(red),
    overGreen(blue),
    planeOf(green, (cell) => 255 * (coverage?.data[cell] ?? 1)),
  ];
}

/** The contents of `skin.png` and `skin.json`. Tiles are laid in rows, the tallest first. */
export function packDonors({ legs, arms, chests, hands, shoes }: DonorIndex<Donor>): {
  atlas: Pixels;
  index: DonorIndex;
} {
  const placed: { donor: Donor; tile: DonorEntry['tile'] }[] = [];
  const free = { left: 0, top: 0, bottom: 0 };
  const place = (donor: Donor): DonorEntry => {
    const [{ width, height }] = donor.shading;
    if (free.left + width > WIDTH) Object.assign(free, { left: 0, top: free.bottom });
    const tile = { left: free.left, top: free.top, width, height };
    Object.assign(free, { left: free.left + width, bottom: Math.max(free.bottom, free.top + height) });
    placed.push({ donor, tile });
    return { tile, traits: donor.traits, contour: donor.contour };
  };
  const index = {
    legs: legs.map((pair) => bothSides((side) => place(pair[side]))),
    arms: arms.map(place),
    chests: chests.map(place),
    hands: hands.map(place),
    shoes: shoes.map((pair) => bothSides((side) => place(pair[side]))),
  };
  const bytes = new Uint8ClampedArray(4 * WIDTH * free.bottom);
  for (const { donor, tile } of placed) {
    channelsOf(donor).forEach(({ data }, channel) =>
      data.forEach((value, cell) => {
        const pixel = (tile.top + Math.floor(cell / tile.width)) * WIDTH + tile.left + (cell % tile.width);
        bytes[4 * pixel + channel] = value;
      }),
    );
  }
  return {
    atlas: { width: WIDTH, height: free.bottom, channels: 4, data: new Uint8Array(bytes.buffer) },
    index,
  };
}
