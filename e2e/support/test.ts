import { test as base, expect, type Page } from '@playwright/test';
import { signUp, type TestMember } from '../../server/test/support/client.ts';

export { expect };

/** A new member, with an HTTP client for setting the scene. */
export const newMember = (fields?: Parameters<typeof signUp>[1]) => signUp(process.env.E2E_URL!, fields);

/** Opens the app already signed in. */
export async function openAs(page: Page, member: TestMember, path = '/app') {
  await page.goto('/health');
  await page.localStorage.setItem('session.token', member.token);
  await page.localStorage.setItem('session.user', JSON.stringify(member.user));
  await page.goto(path);
}

/** Answers the file dialog that `tap` opens. */
export async function chooseFile(
  page: Page,
  tap: () => Promise<unknown>,
  picture: Uint8Array,
  name = 'photo.jpg',
) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap()]);
  await chooser.setFiles({ name, mimeType: 'image/jpeg', buffer: Buffer.from(picture) });
}

export const test = base.extend<{ newPage: () => Promise<Page> }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  baseURL: ({}, use) => use(process.env.E2E_URL),

  context: async ({ context }, use) => {
    const crashes: string[] = [];
    context.on('weberror', (event) => crashes.push(String(event.error().stack)));
    await use(context);
    expect(crashes, 'uncaught errors in the page').toEqual([]);
  },

  /** A page in a browser profile of its own, for a second member. */
  newPage: async ({ browser }, use) => {
    const pages: Page[] = [];
    await use(async () => pages[pages.push(await browser.newPage()) - 1]);
    await Promise.all(pages.map((page) => page.close()));
  },
});
