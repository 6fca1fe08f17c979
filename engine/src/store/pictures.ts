import sharp from 'sharp';
import { fromPixels, toPixels } from '../image/index.ts';

/** Four bytes a pixel, as cloth and body patches are. */
type Rgba = { width: number; height: number; data: Uint8Array };
/** Colour is kept apart from alpha, because formats with alpha drop the colour under transparent pixels. */
type PackedRgba = { jpeg: Uint8Array; alpha: Uint8Array };

const QUALITY = 94;

const isRgba = (value: object): value is Rgba => {
  const { width = 0, height = 0, data } = value as Partial<Rgba>;
  return data instanceof Uint8Array && data.length > 0 && data.length === width * height * 4;
};

const isPacked = (value: object): value is PackedRgba => 'jpeg' in value;

async function pack({ data, ...rest }: Rgba): Promise<PackedRgba> {
  const jpeg = await fromPixels({ ...rest, channels: 4, data })
    .removeAlpha()
    .jpeg({ quality: QUALITY, chromaSubsampling: '4:4:4' })
    .toBuffer();
  const alpha = new Uint8Array(data.length / 4);
  for (let index = 0; index < alpha.length; index++) alpha[index] = data[index * 4 + 3];
  return { ...rest, jpeg, alpha };
}

async function unpack({ jpeg, alpha, ...rest }: PackedRgba): Promise<Rgba> {
  const { width, height, data } = await toPixels(sharp(jpeg).ensureAlpha());
  for (let index = 0; index < alpha.length; index++) data[index * 4 + 3] = alpha[index];
  return { ...rest, width, height, data };
}

/** A copy of plain data in which `replace` has had its say on every object. */
async function rewrite(
  value: unknown,
  replace: (object: object) => Promise<object> | false,
): Promise<unknown> {
  if (typeof value !== 'object' || value === null || ArrayBuffer.isView(value)) return value;
  if (Array.isArray(value)) return Promise.all(value.map((item) => rewrite(item, replace)));
  const replaced = replace(value);
  if (replaced) return replaced;
  const entries = Object.entries(value).map(
    async ([key, item]) => [key, await rewrite(item, replace)] as const,
  );
  return Object.fromEntries(await Promise.all(entries));
}

export const packPictures = (value: unknown) => rewrite(value, (object) => isRgba(object) && pack(object));
export const unpackPictures = (value: unknown) =>
  rewrite(value, (object) => isPacked(object) && unpack(object));
