import sharp from 'sharp';
import { garmentPhoto } from '../fixtures/garments.ts';
import { expect, newMember, openAs, test } from './support/test.ts';
import { chooseGarmentPhoto, redShare } from './support/tryOn.ts';

test('large photos are compressed in the browser, upright and with their transparency', async ({ page }) => {
  const member = await newMember();
  await openAs(page, member);
  const enlarged = async (options) =>
    sharp(await garmentPhoto('t_shirt', { color: '#c62828', ...options })).resize(2400, 3200, {
      fit: 'fill',
    });

  async function stored(photo) {
    const answer = page.waitForResponse('**/media');
    await chooseGarmentPhoto(page, photo);
    return (await member.get((await (await answer).json()).url)).body;
  }

  const clean = await stored(await (await enlarged()).jpeg().toBuffer());
  expect(await sharp(clean).metadata()).toMatchObject({ width: 1200, height: 1600 });

  const sideways = sharp(await (await enlarged()).toBuffer()).rotate(270);
  const turned = await stored(await sideways.withMetadata({ orientation: 6 }).jpeg().toBuffer());
  expect(await sharp(turned).metadata()).toMatchObject({ width: 1200, height: 1600 });
  expect(await redShare(turned, { height: 0.4 })).toBeCloseTo(await redShare(clean, { height: 0.4 }), 1);

  // The harness gives every file JPEG's type, which here is wrong.
  const cutout = await stored(await (await enlarged({ transparent: true })).png().toBuffer());
  expect((await sharp(cutout).stats()).isOpaque).toBe(false);

  const whole = await (await enlarged()).jpeg().toBuffer();
  await chooseGarmentPhoto(page, whole.subarray(0, whole.length / 2));
  await expect(page.getByRole('alert')).toContainText('damaged');
});
