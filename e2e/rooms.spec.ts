import type { Locator, Page } from '@playwright/test';
import { expectOk, PASSWORD, plainPicture } from '../server/test/support/client.ts';
import { makeBuddies, plainItem, postSelfie, roomOf } from '../server/test/support/rooms.ts';
import { chooseFile, expect, newMember, openAs, test } from './support/test.ts';

const button = (scope: Page | Locator, name: string | RegExp) =>
  scope.getByRole('button', { name, exact: true });
const composer = (page: Page) => page.getByRole('textbox', { name: 'Message' });
const canvas = (page: Page) => page.getByRole('group', { name: 'Shared canvas' });
const pair = () => Promise.all([newMember({ displayName: 'Ann' }), newMember({ displayName: 'Bob' })]);

async function enter(page: Page, member, room) {
  await openAs(page, member, `/app/rooms/${room.id}`);
  await expect(composer(page)).toBeEditable();
}

async function say(page: Page, text: string) {
  await composer(page).fill(text);
  await composer(page).press('Enter');
}

async function dragTo(page: Page, handle: Locator, x: number, y: number) {
  const area = await canvas(page).boundingBox();
  await handle.hover();
  await page.mouse.down();
  await page.mouse.move(area.x + x * area.width, area.y + y * area.height, { steps: 30 });
  await page.mouse.up();
}

/** The only object's centre and height, as fractions of the canvas. */
async function poseIn(page: Page) {
  const [area, box] = [
    await canvas(page).boundingBox(),
    await page.getByTestId('canvas-object').boundingBox(),
  ];
  return {
    x: (box.x + box.width / 2 - area.x) / area.width,
    y: (box.y + box.height / 2 - area.y) / area.height,
    height: box.height / area.height,
  };
}

test('check 7: a dropped outfit and a reaction reach the other member', async ({ page, newPage }) => {
  const [ann, bob] = await pair();
  const itemIds = [(await plainItem(ann)).id, (await plainItem(ann, 'bottoms')).id];
  expectOk(await ann.post('/outfits', { name: 'Friday', itemIds }));
  const room = await roomOf([ann, bob]);
  const bobs = await newPage();
  await bobs.setViewportSize({ width: 360, height: 640 });
  await Promise.all([enter(page, ann, room), enter(bobs, bob, room)]);

  await page.getByRole('tab', { name: 'Outfits' }).click();
  await dragTo(page, button(page, 'Add to canvas: Friday'), 0.3, 0.4);
  await button(bobs, 'Outfit from Ann').click();
  await bobs.getByRole('checkbox', { name: 'Queen: 0' }).click();
  await expect(page.getByRole('img', { name: 'Queen: 1' })).toBeVisible();
  for (const screen of [page, bobs]) {
    expect(await poseIn(screen)).toMatchObject({ x: expect.closeTo(0.3, 1), y: expect.closeTo(0.4, 1) });
  }

  await bobs.getByRole('checkbox', { name: 'Queen: 1' }).click();
  await expect(page.getByRole('img', { name: /Queen/ })).toHaveCount(0);
  await dragTo(bobs, button(bobs, 'Outfit from Ann'), 0.6, 0.4);
  await expect.poll(() => poseIn(page)).toMatchObject({ x: expect.closeTo(0.6, 1) });
  await dragTo(bobs, bobs.getByTestId('resize-handle'), 0.85, 0.8);
  await expect.poll(async () => (await poseIn(page)).height).toBeGreaterThan(0.7);
  await button(bobs, 'Remove from canvas').click();
  await expect(page.getByTestId('canvas-object')).toHaveCount(0);
});

test('check 8: an eleventh member finds the room full', async ({ page, newPage }) => {
  const [eleventh, ...members] = await Promise.all(Array.from({ length: 11 }, () => newMember()));
  const room = await roomOf(members);
  await enter(page, members[0], room);
  await button(page, 'Invite').click();
  await expect(page.getByRole('alert')).toContainText('Room is full');

  const latecomer = await newPage();
  await openAs(latecomer, eleventh, `/app/invite/${room.inviteCode}`);
  await button(latecomer, 'Join').click();
  await expect(latecomer.getByRole('alert')).toContainText('Room is full');
});

test('check 9: an invitee signs up and lands in the room, and both get 100 credits once', async ({
  page,
}) => {
  const host = await newMember();
  const room = await roomOf([host]);
  const handle = `guest${host.user.handle}`;
  await page.goto(`/app/invite/${room.inviteCode}`);
  await button(page, 'Get started').click();
  await page.getByLabel('E-mail').fill(`${handle}@example.com`);
  await page.getByLabel('Handle').fill(handle);
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await button(page, 'Create account').click();
  await button(page, 'Skip for now').click();
  await expect(page.getByRole('heading', { name: room.name })).toBeVisible();

  await page.goto(`/app/invite/${room.inviteCode}`);
  await expect(composer(page)).toBeEditable();
  await button(page, 'Back').click();
  await expect(button(page, /300 credits/)).toBeVisible();
  expect((await host.get('/me')).body.credits).toBe(300);
});

test('check 12: offline, a room is read-only, and it catches up afterwards', async ({ page, newPage }) => {
  const [ann, bob] = await pair();
  const room = await roomOf([ann, bob]);
  const bobs = await newPage();
  await Promise.all([enter(page, ann, room), enter(bobs, bob, room)]);
  await say(bobs, 'before');
  await expect(page.getByText('before')).toBeVisible();
  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'Rooms' }).click();
  await expect(button(page, /Saturday/)).toBeVisible();

  await page.context().setOffline(true);
  await button(page, /Saturday/).click();
  await expect(page.getByRole('status').filter({ hasText: 'Offline' })).toBeVisible();
  await expect(page.getByText('before')).toBeVisible();
  await expect(composer(page)).not.toBeEditable();
  await expect(button(page, 'Send')).toBeDisabled();

  await say(bobs, 'meanwhile');
  await page.context().setOffline(false);
  await expect(page.getByText('meanwhile')).toBeVisible();
  await say(page, 'back again');
  await expect(bobs.getByText('back again')).toBeVisible();
  await expect(page.getByTestId('chat-message')).toHaveCount(3);
});

test('a buddy is invited to a new room, rates a selfie and sees the room close', async ({
  page,
  newPage,
}) => {
  const [ann, bob] = await pair();
  await makeBuddies(ann, bob);
  const bobs = await newPage();
  await Promise.all([openAs(page, ann, '/app/rooms'), openAs(bobs, bob)]);
  await button(page, 'Create Room').click();
  await page.getByLabel('Room name').fill('Gala');
  await page.getByRole('checkbox', { name: /Bob/ }).click();
  await button(page, 'Create Room').click();

  await expect(bobs.getByTestId('toast')).toContainText('Ann invites you to “Gala”');
  await bobs.getByRole('tab', { name: /Rooms/ }).click();
  await button(bobs, 'Join').click();
  await button(page, 'Post a selfie').click();
  await chooseFile(page, () => button(page, 'Choose from library').click(), await plainPicture());
  await button(bobs, 'Selfie from Ann').click();
  await bobs.getByRole('radio', { name: '4 stars' }).click();
  await expect(page.getByRole('img', { name: '4.0 from 1 rating' })).toBeVisible();

  await button(page, 'Room options').click();
  await button(page, 'Close room').click();
  await button(page.getByRole('alertdialog'), 'Close room').click();
  await expect(bobs.getByText('This room is closed.')).toBeVisible();
  await expect(bobs.getByRole('checkbox', { name: 'Love: 0' })).toBeDisabled();
  await expect(composer(bobs)).toHaveCount(0);
});

test('Send to Room makes a room on the way, and brings its message', async ({ page }) => {
  const ann = await newMember({ displayName: 'Ann' });
  await openAs(page, ann, `/app/send?refType=item&refId=${(await plainItem(ann)).id}`);
  await page.getByLabel('Message (optional)').fill('With jeans?');
  await button(page, 'Send to a new room').click();
  await page.getByLabel('Room name').fill('Second opinion');
  await button(page, 'Create Room').click();
  await expect(button(page, 'Item from Ann')).toBeVisible();
  await expect(page.getByTestId('chat-message')).toContainText('With jeans?');
});

test('blocking from the chat puts the sender out of the room', async ({ page, newPage }) => {
  const [ann, bob] = await pair();
  const room = await roomOf([ann, bob]);
  await postSelfie(bob, room);
  const bobs = await newPage();
  await Promise.all([enter(page, ann, room), enter(bobs, bob, room)]);
  await say(bobs, 'Buy followers');
  await button(page, 'Report or block').click();
  await button(page.getByRole('dialog'), /^Block/).click();
  await button(page.getByRole('alertdialog'), /^Block/).click();
  await expect(bobs.getByText('This room is no longer available to you.')).toBeVisible();
  await expect(page.getByTestId('chat-message')).toHaveCount(0);
  await expect(page.getByTestId('canvas-object')).toHaveCount(0);
});

test.describe('by touch', () => {
  test.use({ hasTouch: true });

  test('an item is pulled from the tray and pinched larger', async ({ page }) => {
    const ann = await newMember();
    await plainItem(ann);
    await enter(page, ann, await roomOf([ann]));
    const device = await page.context().newCDPSession(page);
    async function stroke(fingersAt: (progress: number) => { x: number; y: number }[]) {
      for (let step = 0; step <= 20; step++) {
        const touchPoints = fingersAt(step / 20).map((point, id) => ({ ...point, id }));
        await device.send('Input.dispatchTouchEvent', {
          type: step ? 'touchMove' : 'touchStart',
          touchPoints,
        });
      }
      await device.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    }

    await page.getByRole('tab', { name: 'Items' }).tap();
    const tile = await button(page, /^Add to canvas/).boundingBox();
    const area = await canvas(page).boundingBox();
    const [x, y] = [area.x + area.width / 2, area.y + area.height / 2];
    const [fromX, fromY] = [tile.x + tile.width / 2, tile.y + tile.height / 2];
    await stroke((progress) => [{ x: fromX + (x - fromX) * progress, y: fromY + (y - fromY) * progress }]);
    await expect(page.getByTestId('canvas-object')).toHaveCount(1);

    await stroke((progress) => [-1, 1].map((side) => ({ x: x + side * (25 + 70 * progress), y })));
    await expect.poll(async () => (await poseIn(page)).height).toBeGreaterThan(0.65);
  });
});
