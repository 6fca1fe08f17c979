import { readFileSync } from 'node:fs';
import { PASSWORD } from '../server/test/support/client.ts';
import { startIdentityProvider } from '../server/test/support/identityProvider.ts';
import { startServer } from '../server/test/support/server.ts';
import { expect, newMember, openAs, test } from './support/test.ts';

const button = (page, name) => page.getByRole('button', { name });

const textsIn = (value) => (typeof value === 'string' ? [value] : Object.values(value).flatMap(textsIn));
const textsOf = (language) =>
  ['common', 'tryOn', 'closet', 'setCard', 'rooms', 'account'].flatMap((namespace) =>
    textsIn(
      JSON.parse(
        readFileSync(new URL(`../app/src/locales/${namespace}/${language}.json`, import.meta.url), 'utf8'),
      ),
    ),
  );

test('acceptance 11: Turkish stays after a restart, on every tab', async ({ page }) => {
  await openAs(page, await newMember(), '/app/settings');
  await button(page, /^Language/).click();
  await page.getByText('Türkçe').click();
  await expect(page.getByText('Ayarlar')).toBeVisible();

  const turkish = new Set(textsOf('tr'));
  const englishOnly = new Set(textsOf('en').filter((text) => !turkish.has(text)));
  async function expectNoEnglish() {
    await page.waitForLoadState('networkidle');
    const lines = (await page.locator('body').innerText()).split('\n').map((line) => line.trim());
    expect(lines.filter((line) => turkish.has(line)).length).toBeGreaterThan(2);
    expect(lines.filter((line) => englishOnly.has(line))).toEqual([]);
  }

  await page.goto('/app');
  await expect(page.getByRole('tab', { name: 'Gardırop' })).toBeVisible();
  for (const tab of await page.locator('[role=tablist]').last().getByRole('tab').all()) {
    await tab.click();
    await expectNoEnglish();
  }
  await page.goto('/app/credits');
  await expect(page.getByText('Hoş geldin hediyesi')).toBeVisible();
  await expectNoEnglish();
});

test('a first launch takes the device’s language', async ({ browser, baseURL }) => {
  const page = await browser.newPage({ locale: 'de-AT', baseURL });
  await page.goto('/');
  await expect(button(page, 'Deutsch')).toBeVisible();
  await page.close();
});

test('a member adds a pack, subscribes, cancels and restores', async ({ page }) => {
  await openAs(page, await newMember());
  await button(page, '200 credits').click();
  await expect(page.getByText('Premium and packs cost nothing')).toBeVisible();

  await button(page, 'Add 500 credits').click();
  await expect(page.getByText('700 credits', { exact: true })).toBeVisible();
  await button(page, 'Subscribe').click();
  await expect(page.getByText('1,700 credits', { exact: true })).toBeVisible();
  for (const hasText of [/Premium credits.*\+1,000/, /Credit pack.*\+500/, /Welcome gift.*\+200/])
    await expect(page.getByRole('listitem').filter({ hasText })).toBeVisible();

  await button(page, 'Cancel Premium').click();
  await button(page.getByRole('alertdialog'), 'Cancel Premium').click();
  await expect(page.getByText(/^Yours until/)).toBeVisible();
  await button(page, 'Restore purchases').click();
  await expect(page.getByTestId('toast')).toContainText('Your Premium is active.');

  await button(page, 'Back').click();
  for (const name of ['Closet', 'Stylist', 'Try-On', 'Rooms', 'SetCard']) {
    await page.getByRole('tab', { name, exact: true }).click();
    await expect(button(page, /^Premium, 1,?700 credits/)).toBeVisible();
  }
});

test('a new password sends other devices to Welcome, and logging out leaves nothing behind', async ({
  page,
  newPage,
}) => {
  const ann = await newMember();
  const login = (password) => ann.post('/auth/login', { email: ann.user.email, password });
  const other = await newPage();
  await openAs(other, { ...ann, ...(await login(PASSWORD)).body });
  await expect(button(other, '200 credits')).toBeVisible();

  await openAs(page, ann, '/app/settings');
  await button(page, 'Change password').click();
  await page.getByLabel('Current password').fill('not my password');
  await page.getByLabel('New password').fill('a newer password');
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog').getByRole('alert')).toBeVisible();
  await page.getByLabel('Current password').fill(PASSWORD);
  await button(page, 'Save').click();
  await expect(page.getByTestId('toast')).toContainText('Password changed');
  expect((await login('a newer password')).status).toBe(200);

  await other.reload();
  await expect(button(other, 'Get started')).toBeVisible();

  await button(page, 'Log out').click();
  await expect(button(page, 'Get started')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(
    new RegExp(`${ann.id}|${ann.token}`),
  );
  await expect.poll(async () => (await ann.get('/me')).status).toBe(401);
});

test('a member deletes their account from Settings', async ({ page }) => {
  const ann = await newMember();
  await openAs(page, ann, '/app/settings');
  await button(page, 'Delete account').click();
  await button(page, 'Delete everything').click();
  await expect(button(page, 'Get started')).toBeVisible();
  expect((await ann.post('/auth/login', { email: ann.user.email, password: PASSWORD })).status).toBe(401);
});

test('Google’s pop-up signs a new member in', async ({ page, context }) => {
  const provider = await startIdentityProvider();
  const server = await startServer(provider.environment);
  // The browser never reaches Google: this answers in its place, as its consent page would.
  await context.route('https://accounts.google.com/**', async (route) => {
    const asked = Object.fromEntries(new URL(route.request().url()).searchParams);
    const claims = { iss: 'https://accounts.google.com', aud: asked.client_id, sub: '1', name: 'Ada' };
    const idToken = await provider.sign({ ...claims, nonce: asked.nonce, exp: Date.now() / 1000 + 600 });
    await route.fulfill({
      status: 302,
      headers: { location: `${asked.redirect_uri}#state=${asked.state}&id_token=${idToken}` },
    });
  });

  try {
    await page.goto(server.url);
    await button(page, 'Continue with Google').click();
    await button(page, 'Skip for now').click();
    await expect(button(page, '200 credits')).toBeVisible();
  } finally {
    await page.close();
    await Promise.all([server.stop(), provider.stop()]);
  }
});
