import { readFile } from 'node:fs/promises';
import { expect, type Locator, type Page } from '@playwright/test';
import sharp from 'sharp';
import { chooseFile } from './test.ts';

export const button = (page: Page, name: string | RegExp): Locator =>
  page.getByRole('button', { name, exact: true }).last();

export const lookPicture = (page: Page): Locator => page.getByRole('img', { name: 'You, wearing the look' });

export async function chooseGarmentPhoto(page: Page, photo: Uint8Array) {
  await button(page, /^(Choose a|Change the) garment$/).click();
  await chooseFile(page, () => button(page, /New photo/).click(), photo);
}

export async function generate(page: Page) {
  await button(page, 'Generate').click();
  await expect(lookPicture(page)).toBeVisible();
}

/** The file that the browser downloads after `tap`. */
export async function downloaded(page: Page, tap: () => Promise<unknown>) {
  const [download] = await Promise.all([page.waitForEvent('download'), tap()]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

/** The share of strongly red pixels in a part of a picture, given in fractions of its size. */
export async function redShare(picture: Buffer, { left = 0, top = 0, width = 1, height = 1 } = {}) {
  const size = await sharp(picture).metadata();
  const pixels = await sharp(picture)
    .extract({
      left: Math.floor(left * size.width),
      top: Math.floor(top * size.height),
      width: Math.floor(width * size.width),
      height: Math.floor(height * size.height),
    })
    .removeAlpha()
    .raw()
    .toBuffer();
  let red = 0;
  for (let at = 0; at < pixels.length; at += 3) {
    if (pixels[at] > 120 && pixels[at] > 2.5 * Math.max(pixels[at + 1], pixels[at + 2])) red++;
  }
  return red / (pixels.length / 3);
}
