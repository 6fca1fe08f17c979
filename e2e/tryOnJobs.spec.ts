import { garmentPhoto } from '../fixtures/garments.ts';
import { AppError } from '../server/src/platform/errors.ts';
import { startServer } from '../server/test/support/server.ts';
import { addBodyPhoto, fromPhoto, tryOnToEnd } from '../server/test/support/tryOns.ts';
import { expect, openAs, test as base } from './support/test.ts';
import { button, chooseGarmentPhoto, lookPicture } from './support/tryOn.ts';

// A server in this process, so that a test can hold the engine up or make it fail.
const test = base.extend({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, use) => {
      const server = await startServer({ LOG_LEVEL: 'silent' });
      await use(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ server }, use) => use(server.url),
});

function beforeNextDrawing({ ctx: { engine } }, step) {
  const { until } = engine;
  engine.until = (signal) => {
    engine.until = until;
    const real = engine.until(signal);
    return { ...real, dress: (...inputs) => step().then(() => real.dress(...inputs)) };
  };
}

test('check 6: a failed job says why, and its credits come back as a refund', async ({ page, server }) => {
  const member = await server.signUp();
  await addBodyPhoto(member);
  const photo = await garmentPhoto('t_shirt');
  const request = fromPhoto(await member.upload(photo));
  await tryOnToEnd(member, request);
  await tryOnToEnd(member, request);
  await openAs(page, member);
  await chooseGarmentPhoto(page, photo);

  let fail;
  const failure = new Promise((_resolve, reject) => (fail = reject));
  beforeNextDrawing(server, () => failure);
  await button(page, 'Generate').click();
  await expect(page.getByText('Fitting the garment')).toBeVisible();
  await expect(button(page, '180 credits')).toBeVisible();
  fail(new AppError('engine_failed'));

  await expect(page.getByRole('alert')).toContainText('Your 20 credits are back');
  await expect(page.getByRole('alert')).toContainText('could not be processed');
  await expect(button(page, '200 credits')).toBeVisible();
  expect((await member.get('/tryons')).body.items[0].status).toBe('failed');
  expect((await member.get('/credits/ledger')).body.items[0]).toMatchObject({ reason: 'refund', delta: 20 });

  await button(page, 'Generate').click();
  await expect(lookPicture(page)).toBeVisible();
});

test('a job carries on through a restart and a lost connection, and tells of its end on another tab', async ({
  page,
  context,
  server,
}) => {
  const member = await server.signUp();
  await addBodyPhoto(member);
  await openAs(page, member);
  await chooseGarmentPhoto(page, await garmentPhoto('t_shirt'));

  let release;
  beforeNextDrawing(server, () => new Promise((resolve) => (release = resolve)));
  await button(page, 'Generate').click();
  await expect(page.getByText('Step 2 of 3')).toBeVisible();
  await page.reload();
  await expect(page.getByText('Step 2 of 3')).toBeVisible();

  await page.getByRole('tab', { name: 'Closet' }).click();
  await context.setOffline(true);
  release();
  await expect.poll(async () => (await member.get('/tryons')).body.items[0].status).toBe('done');
  await context.setOffline(false);
  await button(page, 'View').click();
  await expect(lookPicture(page)).toBeVisible();
});
