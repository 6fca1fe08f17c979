import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { crc32, deflateSync } from 'node:zlib';
import type decodeHeic from 'heic-decode';
import sharp from 'sharp';
import { Refusal } from '../refusal.ts';
import { STORED_SIZE } from './size.ts';

const PNG_HEADER_BYTES = 33;
const LONG_BOX_HEADER_BYTES = 16;

type Decoded = Awaited<ReturnType<typeof decodeHeic>>;

/** The decoder blocks its thread for seconds and never gives its memory back, so each picture gets a thread. */
async function decodeAside(heic: Uint8Array): Promise<Decoded> {
  // It also prints its complaints about damaged files, which `stdout: true` keeps to itself.
  const worker = new Worker(new URL('heicWorker.js', import.meta.url), {
    workerData: heic,
    execArgv: [],
    stdout: true,
  });
  const [picture] = (await once(worker, 'message').finally(() => worker.terminate())) as [Decoded];
  return picture;
}

/** Walks the file's boxes, each of which starts with its size. The decoder would paint what is missing black. */
function isCutShort(heic: Uint8Array): boolean {
  const view = new DataView(heic.buffer, heic.byteOffset, heic.byteLength);
  for (let at = 0; at + LONG_BOX_HEADER_BYTES <= heic.length;) {
    // A size of 1 means that the real one follows the box's name; 0 means the rest of the file.
    const size = view.getUint32(at) === 1 ? Number(view.getBigUint64(at + 8)) : view.getUint32(at);
    const isPictureData = String.fromCharCode(...heic.subarray(at + 4, at + 8)) === 'mdat';
    at += size || heic.length - at;
    if (isPictureData && at > heic.length) return true;
  }
  return false;
}

function uint32(value: number): Buffer {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}

// sharp converts from a profile only when it finds one in a file; it cannot be given one for raw pixels.
function withProfile(png: Buffer, profile: Buffer): Buffer {
  const content = Buffer.concat([Buffer.from('icc\0\0'), deflateSync(profile)]);
  const chunk = Buffer.concat([Buffer.from('iCCP'), content]);
  return Buffer.concat([
    png.subarray(0, PNG_HEADER_BYTES),
    uint32(content.length),
    chunk,
    uint32(crc32(chunk)),
    png.subarray(PNG_HEADER_BYTES),
  ]);
}

/** sharp's builds have no HEVC decoder. This one turns the picture upright but leaves its colours as stored. */
export async function heicToPng(heic: Uint8Array, profile?: Buffer): Promise<Buffer> {
  if (isCutShort(heic)) throw new Refusal('picture_unreadable');
  const { data, width, height } = await decodeAside(heic);
  const png = await sharp(data, { raw: { width, height, channels: 4 } })
    .resize(STORED_SIZE)
    .png({ compressionLevel: 0 })
    .toBuffer();
  return profile ? withProfile(png, profile) : png;
}
