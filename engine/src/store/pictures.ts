import sharp from 'sharp';
import type { Size } from '../geometry/index.ts';
import { fromPixels, toPixels } from '../image/index.ts';

/** Four bytes a pixel, as cloth and body patches are. */
type Rgba = Size & { data: Uint8Array };
/** Colour is kept apart from alpha, because formats with alpha drop the colour under transparent pixels. */
type PackedRgba = Size & { jpeg: Uint8Array; alpha: Uint8Array };

const QUALITY = 94;

const isRgba = (value: object): value is Rgba => {
  const { width = 0, height = 0, data } = value as Partial<Rgba>;
  return data instanceof Uint8Array && data.length > 0 && data.length === width * height * 4;
};

const isPacked = (value: object): value is PackedRgba => 'jpeg' in value;

async function pack({ data, ...rest }: Rgba): Promise<PackedRgba> {
  const jpeg = await fromPixels({ ...rest, channels: 4, data })
    .removeAlpha()
    .jpeg({ quality: QUALITY, chromaSubsampling: '4:4:4', optimiseCoding: false })
    .toBuffer();
  const alpha = new Uint8Array(data.length / 4);
  for (let index = 0; index < alpha.length; index++) alpha[index] = data[index * 4 + 3];
  return { ...rest, jpeg, alpha };
}

async function unpack({ jpeg, alpha, ...rest }: PackedRgba): Promise<Rgba> {
  const raw = { width: rest.width, height: rest.height, channels: 1 } as const;
  return {
    ...rest,
    data: (
      await toPixels(
        sharp(jpeg).joinChannel(Buffer.from(alpha.buffer, alpha.byteOffset, alpha.length), { raw }),
      )
    ).data,
  };
}

/** A copy of plain data in which the objects that `replace` takes on are replaced, all at once. */
async function rewrite(
  value: unknown,
  replace: (object: object) => Promise<object> | false,
): Promise<unknown> {
  const replacing: Promise<unknown>[] = [];
  const copy = (item: unknown): unknown => {
    if (typeof item !== 'object' || item === null || ArrayBuffer.isView(item)) return item;
    if (Array.isArray(item)) return item.map(copy);
    const replacement = replace(item);
    if (!replacement) return Object.fromEntries(Object.entries(item).map(([key, part]) => [key, copy(part)]));
    const place = {};
    replacing.push(replacement.then((object) => Object.assign(place, object)));
    return place;
  };
  const copied = copy(value);
  await Promise.all(replacing);
  return copied;
}

export const packPictures = (value: unknown) => rewrite(value, (object) => isRgba(object) && pack(object));
export const unpackPictures = (value: unknown) =>
  rewrite(value, (object) => isPacked(object) && unpack(object));
