import { hash } from 'node:crypto';
import { promisify } from 'node:util';
import { deserialize, serialize } from 'node:v8';
import { deflate, inflateSync } from 'node:zlib';
import { LRUCache } from 'lru-cache';
import type { Body } from '../body/types.ts';
import type { Garment } from '../garment/types.ts';
import { decode } from '../image/index.ts';
import type { Photo, PreparedBody, PreparedGarment } from '../types.ts';
import { ENGINE_VERSION } from '../version.ts';
import { packPictures, unpackPictures } from './pictures.ts';

type Kind = 'body' | 'garment';
type Envelope = { kind: Kind; version: number; content: unknown };

async function seal(kind: Kind, content: unknown): Promise<Uint8Array> {
  const envelope: Envelope = { kind, version: ENGINE_VERSION, content: await packPictures(content) };
  return promisify(deflate)(serialize(envelope), { level: 3 });
}

function unseal(expected: Kind, bytes: Uint8Array): unknown {
  const { kind, version, content } = deserialize(inflateSync(bytes, { chunkSize: 1 << 20 })) as Envelope;
  if (kind !== expected || version !== ENGINE_VERSION) {
    throw new Error(
      `Expected a ${expected} prepared by engine ${ENGINE_VERSION}, but got a ${kind} from engine ${version}.`,
    );
  }
  return content;
}

/** The photo is stored as it came, so that what a try-on leaves alone is exactly the original. */
export const storeBody = (body: Body, photo: Photo): Promise<PreparedBody> =>
  seal('body', { ...body, pixels: photo });

export const storeGarment = (garment: Garment): Promise<PreparedGarment> => seal('garment', garment);

async function openBody(prepared: PreparedBody): Promise<Body> {
  const stored = unseal('body', prepared) as Pick<Body, 'pixels'>;
  const [photo, body] = await Promise.all([decode(stored.pixels), unpackPictures(stored)]);
  return { ...(body as Body), pixels: photo.data };
}

const openGarment = async (prepared: PreparedGarment) =>
  (await unpackPictures(unseal('garment', prepared))) as Garment;

function remembering<Value extends object>(max: number, open: (prepared: Uint8Array) => Promise<Value>) {
  const recent = new LRUCache<string, Value, Uint8Array>({
    max,
    ignoreFetchAbort: true,
    fetchMethod: (_key, _stale, { context }) => open(context),
  });
  return (prepared: Uint8Array) => recent.forceFetch(hash('sha1', prepared), { context: prepared });
}

/** People try one thing after another on the same photo, so the last few stay open. */
export function openStore() {
  return {
    body: remembering(2, openBody),
    garment: remembering(6, openGarment),
  };
}
