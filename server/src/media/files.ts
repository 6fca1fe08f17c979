import { posix } from 'node:path';
import type { Context } from '../platform/context.ts';

export const PICTURES_FOLDER = 'pictures';
export const ORIGINAL = 'original';

/** A picture's folder also holds all that is made from it, so that everything is removed together. */
export function folderOf(url: string): string {
  const id = posix.basename(url);
  return `${PICTURES_FOLDER}/${id.slice(-2)}/${id}`;
}

export const readBeside = (ctx: Context, url: string, name: string) =>
  ctx.files.read(`${folderOf(url)}/${name}`);

export const writeBeside = (ctx: Context, url: string, name: string, bytes: Uint8Array) =>
  ctx.files.write(`${folderOf(url)}/${name}`, bytes);
