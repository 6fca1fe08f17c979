import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { garmentPhoto } from '../fixtures/garments.ts';
import { personPhoto } from '../fixtures/person.ts';
import { PASSWORD, plainPicture } from '../server/test/support/client.ts';
import { addItem, postPhoto, redOverBlue } from '../server/test/support/setCard.ts';
import { chooseFile, expect, newMember, openAs, test } from './support/test.ts';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true }).last();
const tap = (page: Page, name: string | RegExp) => button(page, name).click();
const tiles = (page: Page) => page.getByTestId('post-tile').filter({ visible: true });
const toast = (page: Page) => page.getByTestId('toast');
const fromLibrary = (page: Page, picture: Uint8Array) =>
  chooseFile(page, () => tap(page, 'Choose from library'), picture);

test('acceptance 10: items of brands X, X and Y make a brands stat of 2', async ({ page }) => {
  const ann = await newMember();
  await addItem(ann, { brand: 'X' });
  await addItem(ann, { brand: 'X' });
  const only = await addItem(ann, { brand: 'Y' });
  await openAs(page, ann, '/app/setcard');

  await tap(page, '2 Brands');
  await expect(page.getByText(/^X2 pieces$/)).toBeVisible();
  await expect(page.getByText(/^Y1 piece$/)).toBeVisible();

  await ann.delete(`/items/${only.id}`);
  await tap(page, 'Back');
  await expect(button(page, '1 Brand')).toBeVisible();
});

test('two members: cover, post, find, befriend, like, comment, report and block', async ({
  page,
  newPage,
}) => {
  const [ann, ben] = await Promise.all([
    newMember({ displayName: 'Ann' }),
    newMember({ displayName: 'Ben' }),
  ]);
  const bens = await newPage();

  await test.step('Ann frames the lower part of a photo as her cover', async () => {
    await openAs(page, ann, '/app/setcard');
    await expect(page.getByTestId('tartan-cover')).toBeVisible();
    await tap(page, 'Change cover');
    await fromLibrary(page, await redOverBlue());
    await page.getByTestId('crop-frame').hover({ position: { x: 250, y: 200 } });
    for (let drag = 0; drag < 3; drag++) {
      await page.mouse.move(250, 250);
      await page.mouse.down();
      await page.mouse.move(250, 70, { steps: 5 });
      await page.mouse.up();
    }
    await tap(page, 'Save');
    await expect(page.getByRole('img', { name: 'Cover photo' })).toBeVisible();

    const cover = sharp((await ben.get((await ann.get('/me')).body.coverUrl)).body);
    const [red, , blue] = (await cover.stats()).channels;
    expect([red.max < 30, blue.min > 225]).toEqual([true, true]);
  });

  await test.step('Ann posts a photo', async () => {
    await tap(page, /Post a photo/);
    await fromLibrary(page, await personPhoto());
    await page.getByRole('textbox', { name: 'Caption' }).fill('Sunday <b>best</b> 🌞');
    await tap(page, 'Post');
    await expect(tiles(page)).toHaveCount(1);
  });

  await test.step('Ben finds her and asks, and she accepts', async () => {
    await openAs(bens, ben, '/app/setcard');
    await tap(bens, '0 Buddies');
    await bens.getByRole('textbox', { name: 'Search by handle' }).fill(`@${ann.user.handle.toUpperCase()}`);
    await bens.getByRole('link', { name: /Ann/ }).click();
    await expect(tiles(bens)).toHaveCount(1);
    await tap(bens, 'Add buddy');
    await expect(button(bens, 'Withdraw request')).toBeVisible();

    await tap(page, /^Activity/);
    await tap(page, '1 buddy request');
    await tap(page, 'Accept');
    await expect(page.getByText('No new requests')).toBeVisible();
    await tap(page, 'Back');
    await tap(page, 'Back');
    await expect(button(page, '1 Buddy')).toBeVisible();
  });

  await test.step('Ben likes with a double tap, and comments', async () => {
    await tiles(bens).click();
    await expect(bens.getByText('Sunday <b>best</b> 🌞')).toBeVisible();
    await bens.getByRole('img', { name: 'Post by Ann' }).dblclick({ delay: 20 });
    await expect(button(bens, '1 like')).toBeVisible();
    await tap(bens, '0 comments');
    await bens.getByRole('textbox', { name: 'Add a comment' }).fill('Buy cheap watches');
    await tap(bens, 'Send');
    await expect(bens.getByTestId('comment')).toHaveText(/Just now.*Buy cheap watches/);
  });

  await test.step('Ann sees both, reports the comment and blocks Ben', async () => {
    await tap(page, /^Activity/);
    await expect(page.getByText('Liked your post')).toBeVisible();
    await page.getByText('Commented: Buy cheap watches').click();
    await tap(page, 'Options for the comment by Ben');
    await tap(page, 'Report comment');
    await tap(page, 'Spam or a scam');
    await expect(toast(page)).toContainText('Your report was sent');

    await tap(page, 'Options for the comment by Ben');
    await tap(page, `Block @${ben.user.handle}`);
    await tap(page, 'Block');
    await expect(page.getByText('No comments yet')).toBeVisible();
    await expect(page.getByText('0 likes')).toBeAttached();
  });

  await test.step('Her post is gone for Ben, though he had it cached, until she unblocks him', async () => {
    await bens.reload();
    await expect(bens.getByText('This is no longer available.')).toBeVisible();
    await page.goto('/app/blocked');
    await tap(page, 'Unblock');
    await expect(page.getByText('You haven’t blocked anyone')).toBeVisible();
    await bens.reload();
    await expect(button(bens, '1 like')).toBeVisible();
  });
});

test('rapid likes end as tapped, and a failed comment comes back into its field', async ({ page }) => {
  const [ann, ben] = await Promise.all([newMember(), newMember()]);
  const { id } = await postPhoto(ann);
  await openAs(page, ben, `/app/post/${id}`);

  let letThrough;
  const release = new Promise((resolve) => (letThrough = resolve));
  await page.route('**/like', (route) => release.then(() => route.continue()));
  for (const name of ['Like', 'Remove like', 'Like', 'Remove like', 'Like']) await tap(page, name);
  await expect(button(page, '1 like')).toBeVisible();
  letThrough();
  await expect.poll(async () => (await ann.get(`/posts/${id}`)).body.likeCount).toBe(1);

  // The comment reaches the server, and the answer is lost on the way back.
  await tap(page, '0 comments');
  await expect(page.getByText('No comments yet')).toBeVisible();
  await page.route('**/comments', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  const field = page.getByRole('textbox', { name: 'Add a comment' });
  await field.fill('Once only');
  await field.press('Enter');
  await expect(toast(page)).toContainText('reach the server');
  await expect(field).toHaveValue('Once only');
  await field.press('Enter');
  await expect(page.getByTestId('comment')).toHaveText(/Just now/);
  expect((await ann.get(`/posts/${id}`)).body.commentCount).toBe(1);

  await field.fill('a'.repeat(502));
  await expect(page.getByText('2 characters too many')).toBeVisible();
  await expect(button(page, 'Send')).toBeDisabled();
});

test('an outfit is posted, captioned, deleted and brought back', async ({ page }) => {
  const ann = await newMember();
  const top = await addItem(ann, { brand: 'COS' }, await garmentPhoto('t_shirt', { transparent: true }));
  await ann.post('/outfits', { name: 'Monday', itemIds: [top.id] });
  await openAs(page, ann, '/app/setcard');

  await page.getByRole('tab', { name: 'My Outfits' }).click();
  await tap(page, /Post an outfit/);
  await tap(page, 'Monday');
  await tap(page, 'Post');
  await tiles(page).click();
  await expect(page.getByText('COS')).toBeVisible();

  await tap(page, 'More options');
  await tap(page, 'Add a caption');
  await page.getByRole('textbox', { name: 'Caption' }).fill('Office day');
  await tap(page, 'Save');
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await tap(page, 'More options');
  await tap(page, 'Delete post');
  await expect(button(page, /Post an outfit/)).toBeVisible();
  await tap(page, 'Undo');
  await expect(tiles(page)).toHaveAccessibleName('Office day, 0 likes');
});

test('a card is shared as a picture, and as a link that survives sign-in', async ({
  page,
  newPage,
  context,
}) => {
  const [ann, ben] = await Promise.all([newMember({ displayName: 'Ann' }), newMember()]);
  await postPhoto(ann, 'Green', await plainPicture('#00ff00'));
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openAs(page, ann, '/app/setcard');

  await tap(page, 'Share SetCard');
  const [download] = await Promise.all([page.waitForEvent('download'), tap(page, 'Share picture')]);
  const poster = sharp(await download.path());
  const { width, height } = await poster.metadata();
  const look = await poster
    .extract({ left: width / 2, top: height - 200, width: 1, height: 1 })
    .raw()
    .toBuffer();
  expect([width, look[0] < 30, look[1] > 225]).toEqual([1080, true, true]);

  await expect(page.getByRole('dialog')).toHaveCount(0);
  await tap(page, 'Share SetCard');
  await tap(page, 'Share link');
  await expect(toast(page)).toContainText('Link copied');

  const bens = await newPage();
  await bens.goto(await page.evaluate(() => navigator.clipboard.readText()));
  await tap(bens, 'Log in');
  await bens.getByLabel('E-mail').fill(ben.user.email);
  await bens.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await tap(bens, 'Log in');
  await expect(bens.getByRole('heading', { name: 'Ann' })).toBeVisible();
  await expect(button(bens, 'Add buddy')).toBeVisible();
});

test('a full card fetches one screen of pictures, pages on, and keeps its tabs in reach', async ({
  page,
}) => {
  const [ann, ben] = await Promise.all([newMember(), newMember()]);
  for (let number = 1; number <= 33; number++) await postPhoto(ann, `Look ${number}`);
  const fetched = new Set();
  page.on('request', (request) => request.url().includes('/media/') && fetched.add(request.url()));
  await page.setViewportSize({ width: 430, height: 932 });
  await openAs(page, ben, `/app/u/${ann.user.handle}`);

  await expect(tiles(page).nth(12)).toBeAttached();
  await expect.poll(() => fetched.size).toBe(9);

  await page.mouse.move(200, 700);
  await expect(async () => {
    await page.mouse.wheel(0, 1000);
    await expect(button(page, 'Look 1, 0 likes')).toBeInViewport({ timeout: 1000 });
  }).toPass();
  await expect.poll(() => fetched.size).toBeGreaterThan(20);

  await page.getByRole('tab', { name: 'My Outfits' }).click();
  await expect(page.getByText('Nothing posted here yet')).toBeInViewport();
});
