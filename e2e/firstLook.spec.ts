import sharp from 'sharp';
import { garmentPhoto } from '../fixtures/garments.ts';
import { personPhoto } from '../fixtures/person.ts';
import { PASSWORD } from '../server/test/support/client.ts';
import { chooseFile, expect, newMember, test } from './support/test.ts';
import { button, chooseGarmentPhoto, downloaded, generate, redShare } from './support/tryOn.ts';

async function signUp(page, handle = `m${Math.random().toString(36).slice(2)}`) {
  await button(page, 'Get started').click();
  await page.getByLabel('E-mail').fill(`new.${handle}@example.com`);
  await page.getByLabel('Handle').fill(handle);
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await button(page, 'Create account').click();
}

test('check 1: a new member has 200 credits, 2 free try-ons and empty screens', async ({ page }) => {
  await page.goto('/');
  await signUp(page);
  await button(page, 'Skip for now').click();

  await expect(button(page, '200 credits')).toBeVisible();
  await expect(page.getByText('Uses 1 of your 2 free try-ons')).toBeVisible();
  await expect(button(page, 'Add a body photo to unlock try-on')).toBeVisible();
  await page.getByRole('tab', { name: 'Closet' }).click();
  await expect(page.getByText('Add your first piece')).toBeVisible();
  await page.getByRole('tab', { name: 'Rooms' }).click();
  await expect(page.getByText('Style together, live')).toBeVisible();
  await page.getByRole('tab', { name: 'SetCard' }).click();
  await expect(page.getByText('Street snaps, mirror selfies')).toBeVisible();
});

test('from Welcome to a saved look in at most 10 taps, then shared in every form', async ({
  page,
  context,
  newPage,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.addInitScript(() =>
    addEventListener('pointerdown', () => (window.taps = (window.taps ?? 0) + 1), true),
  );
  await page.goto('/');
  await signUp(page);
  const body = await personPhoto({ top: { color: '#3f76c0', sleeves: 'short' }, height: 2400 });
  await chooseFile(page, () => button(page, 'Choose from library').click(), body);
  await chooseGarmentPhoto(page, await garmentPhoto('t_shirt', { color: '#c62828' }));
  await generate(page);
  const saved = await downloaded(page, () => button(page, 'Save').click());

  expect(await page.evaluate(() => window.taps)).toBeLessThanOrEqual(10);
  expect(saved.name).toMatch(/^try-on-.*\.jpg$/);
  const { format, width, height, xmp } = await sharp(saved.bytes).metadata();
  expect({ format, width, height }).toEqual({ format: 'jpeg', width: 1200, height: 1600 });
  expect(String(xmp)).toContain('DigitalSourceType');
  expect(await redShare(saved.bytes, { left: 0.45, top: 0.28, width: 0.1, height: 0.15 })).toBeGreaterThan(
    0.8,
  );

  await button(page, 'Share').click();
  const share = async (form) => {
    await page.getByRole('radio', { name: form }).click();
    return (await downloaded(page, () => button(page, 'Share picture').click())).bytes;
  };

  await test.step('the photo is the saved file', async () => {
    expect((await share('Photo')).equals(saved.bytes)).toBe(true);
  });

  await test.step('before and after has the garment on the right only', async () => {
    const card = await share('Before and after');
    expect(await redShare(card, { width: 0.5 })).toBeLessThan(0.002);
    expect(await redShare(card, { left: 0.5, width: 0.5 })).toBeGreaterThan(0.03);
  });

  await test.step('the story is 9:16, with the look and its piece', async () => {
    const card = await share('Story');
    expect(await sharp(card).metadata()).toMatchObject({ format: 'jpeg', width: 1080, height: 1920 });
    expect(await redShare(card, { height: 0.6 })).toBeGreaterThan(0.03);
    expect(await redShare(card, { top: 0.83, height: 0.1, width: 0.25 })).toBeGreaterThan(0.1);
  });

  await test.step('a link works for a stranger until it is stopped', async () => {
    await button(page, /Create a link/).click();
    await expect(page.getByText('Link copied')).toBeVisible();
    const link = await page.evaluate(() => navigator.clipboard.readText());
    const stranger = await newPage();
    expect((await stranger.goto(link)).status()).toBe(200);
    expect(
      await stranger
        .getByRole('img')
        .first()
        .evaluate((image) => image.naturalWidth),
    ).toBeGreaterThan(0);

    await page.goto('/app/links');
    await button(page, 'Stop the link').click();
    await expect(page.getByText('No links')).toBeVisible();
    expect((await stranger.goto(link)).status()).toBe(404);
  });
});

test('a body photo is refused with a reason, kept for a retry, and can be deleted', async ({ page }) => {
  await page.goto('/');
  await signUp(page);
  const choose = (photo) => chooseFile(page, () => button(page, 'Choose from library').click(), photo);

  await choose(Buffer.from('not a picture'));
  await expect(page.getByRole('alert')).toContainText('is not a picture');
  await choose(await personPhoto({ cropped: 'feet' }));
  await expect(page.getByRole('alert')).toContainText('feet are cut off');

  await page.route('**/media', (route) => route.abort(), { times: 1 });
  await choose(await personPhoto());
  await button(page, 'Try again').click();

  await button(page, 'Change your body photo').click();
  await button(page, 'Delete body photo').click();
  await button(page, 'Delete').click();
  await expect(button(page, 'Add a body photo to unlock try-on')).toBeVisible();
});

test('sign-in explains mistakes, keeps what was typed, and then follows the opening link', async ({
  page,
}) => {
  const { user } = await newMember();
  await page.goto('/app/looks');
  await button(page, 'Get started').click();
  await page.goBack();
  await signUp(page, user.handle);
  await expect(page.getByRole('alert')).toContainText('handle is taken');

  await button(page, 'I already have an account').click();
  await page.getByLabel('E-mail').fill(` ${user.email.toUpperCase()}`);
  await page.route('**/auth/login', (route) => route.abort(), { times: 1 });
  await button(page, 'Log in').click();
  await expect(page.getByRole('alert')).toContainText('reach the server');
  await button(page, 'Log in').click();
  await expect(page.getByText('No looks yet')).toBeVisible();
});
