import { garmentPhoto, emptyScene } from '../fixtures/garments.ts';
import { personPhoto } from '../fixtures/person.ts';
import { addBodyPhoto, fromPhoto, tryOnToEnd } from '../server/test/support/tryOns.ts';
import { expect, newMember, openAs, test } from './support/test.ts';
import { button, chooseGarmentPhoto, downloaded, generate, lookPicture, redShare } from './support/tryOn.ts';

const redShirt = () => garmentPhoto('t_shirt', { color: '#c62828' });
const looksOf = async (member) => (await member.get('/tryons')).body.items;

async function readyMember() {
  const member = await newMember();
  await addBodyPhoto(member, await personPhoto({ top: { color: '#3f76c0', sleeves: 'short' } }));
  return member;
}

async function addItem(member, photo) {
  const { body: analysis } = await member.post('/items/analyse', {
    url: await member.upload(photo),
    readBrand: false,
  });
  return (await member.post('/items', analysis)).body;
}

test('check 5: from a photo, an item and an outfit, two try-ons are free and the third costs 20', async ({
  page,
}) => {
  const member = await readyMember();
  const items = [
    await addItem(member, await redShirt()),
    await addItem(member, await garmentPhoto('trousers')),
  ];
  await member.post('/outfits', { name: 'Weekend', itemIds: items.map(({ id }) => id) });
  await openAs(page, member);

  await chooseGarmentPhoto(page, await garmentPhoto('dress'));
  await expect(page.getByText('Uses 1 of your 2 free try-ons')).toBeVisible();
  await generate(page);

  await button(page, 'Try another').click();
  await button(page, /Closet item/).click();
  await button(page, /^T-shirt/).click();
  await expect(page.getByText('Uses your last free try-on')).toBeVisible();
  await generate(page);

  await button(page, 'Try another').click();
  await button(page, /Saved outfit/).click();
  await button(page, 'Weekend').click();
  await expect(page.getByText('Costs 20 credits')).toBeVisible();
  await expect(button(page, 'Generate')).toBeEnabled();
  await button(page, 'Generate').dblclick();
  await expect(lookPicture(page)).toBeVisible();
  await button(page, 'Back').click();

  await expect(button(page, '180 credits')).toBeVisible();
  expect((await looksOf(member)).map((look) => [look.garmentSource, look.costCredits])).toEqual([
    ['outfit', 20],
    ['item', 0],
    ['photo', 0],
  ]);
});

test('a garment can be pasted, dropped and corrected, and stays through a restart and offline', async ({
  page,
  context,
}) => {
  await openAs(page, await readyMember());
  await expect(button(page, 'Choose a garment')).toBeVisible();
  const bring = (how, photo) =>
    page.evaluate(
      ([how, bytes]) => {
        const data = new DataTransfer();
        data.items.add(new File([new Uint8Array(bytes)], 'shot'));
        dispatchEvent(
          how === 'paste'
            ? new ClipboardEvent(how, { clipboardData: data })
            : new DragEvent(how, { dataTransfer: data }),
        );
      },
      [how, [...photo]],
    );

  await bring('drop', await emptyScene());
  await expect(page.getByRole('alert')).toContainText('no garment');
  await expect(button(page, 'Generate')).toBeDisabled();

  await bring('paste', await redShirt());
  await button(page, 'Not right?').click();
  await page.getByRole('radio', { name: 'Polo shirt' }).click();
  await expect(page.getByText(/Polo shirt.*Red/)).toBeVisible();

  await page.waitForFunction(() => Object.values(localStorage).some((value) => value.includes('polo')));
  await page.reload();
  await expect(page.getByText(/Polo shirt.*Red/)).toBeVisible();
  await context.setOffline(true);
  await expect(button(page, 'Needs connection')).toBeDisabled();
  await context.setOffline(false);
  await expect(button(page, 'Generate')).toBeEnabled();
});

test('a look can be compared with before, zoomed, refitted for free and added to the closet', async ({
  page,
  context,
}) => {
  const member = await readyMember();
  const look = await tryOnToEnd(member, fromPhoto(await member.upload(await redShirt())));
  await openAs(page, member, `/app/looks/${look.id}`);
  const frame = page.getByTestId('look');
  const shownRed = async () => redShare(await frame.screenshot());
  await expect.poll(shownRed).toBeGreaterThan(0.04);
  const { x, y, width, height } = await frame.boundingBox();

  await page.mouse.move(x + 20, y + height / 3);
  await page.mouse.down();
  await page.mouse.move(x + width - 4, y + height / 3, { steps: 6 });
  await page.mouse.up();
  await expect.poll(shownRed).toBeLessThan(0.002);
  await button(page, 'Switch between before and after').click();
  await expect.poll(shownRed).toBeGreaterThan(0.04);

  const touch = await context.newCDPSession(page);
  const fingers = (gap) =>
    [-gap, gap].map((offset, id) => ({ id, x: x + width / 2 + offset, y: y + height / 3 }));
  await touch.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: fingers(20) });
  for (const gap of [35, 50, 70, 100, 130])
    await touch.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: fingers(gap) });
  await touch.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await expect.poll(shownRed).toBeGreaterThan(0.15);

  const save = async () => redShare((await downloaded(page, () => button(page, 'Save').click())).bytes);
  const redAtFirst = await save();
  await button(page, 'Adjust fit').click();
  await button(page, 'Longer').click({ clickCount: 2 });
  await expect.poll(async () => (await looksOf(member))[0].fit.length).toBe(2);
  await expect(page.getByText('Redrawing')).toBeHidden();
  await button(page, 'Done').click();
  expect(await save()).toBeGreaterThan(redAtFirst * 1.03);
  expect((await member.get('/me')).body).toMatchObject({ credits: 200, freeTryOnsLeft: 1 });

  await button(page, 'Add to closet').click();
  await expect(page.getByText('Category')).toBeVisible();
  await button(page, 'Save').click();
  await expect(page.getByText('In your closet', { exact: true })).toBeVisible();
});

test('a look goes to the SetCard and to a room, and Back returns to it each time', async ({ page }) => {
  const member = await readyMember();
  const look = await tryOnToEnd(member, fromPhoto(await member.upload(await redShirt())));
  await openAs(page, member, `/app/looks/${look.id}`);

  await button(page, 'Post to SetCard').click();
  await button(page, 'Post').click();
  await button(page, 'View').click();
  await expect(page.getByRole('img', { name: /^Post by/ })).toBeVisible();
  await expect(page.getByRole('listitem')).toHaveText('T-shirt');
  await page.goBack();

  await button(page, 'Send to Room').click();
  await button(page, 'Send to a new room').click();
  await page.getByRole('textbox', { name: 'Room name' }).fill('Friday');
  await button(page, 'Create Room').click();
  await expect(page.getByTestId('canvas-object')).toHaveText('AI try-on');
  await page.goBack();
  await expect(lookPicture(page)).toBeVisible();
});

test('a card with a try-on is shared once its pictures load, and a failed one can be tried again', async ({
  page,
}) => {
  const member = await readyMember();
  const look = await tryOnToEnd(member, fromPhoto(await member.upload(await redShirt())));
  await member.post('/posts', { gallery: 'tryon', refId: look.id });
  await member.put('/me/cover', { url: look.resultUrl, region: { left: 0, top: 0, width: 1, height: 0.4 } });
  await page.route('**/media/**', (route) => route.abort());
  await openAs(page, member, '/app/setcard');

  await button(page, 'Share SetCard').click();
  await expect(page.getByRole('alert')).toContainText('A picture didn’t load.');
  await expect(button(page, 'Share picture')).toBeDisabled();
  await page.unroute('**/media/**');
  await button(page, 'Try again').click();
  await expect(page.getByRole('dialog').getByText('AI try-on')).toHaveCount(2);

  const poster = await downloaded(page, () => button(page, 'Share picture').click());
  expect(await redShare(poster.bytes, { top: 0.7, height: 0.29 })).toBeGreaterThan(0.005);
});

test('history compares two looks, and deletes them only once the chance to undo has passed', async ({
  page,
}) => {
  const member = await readyMember();
  const request = fromPhoto(await member.upload(await redShirt()));
  for (let count = 0; count < 3; count++) await tryOnToEnd(member, request);
  await openAs(page, member);
  await button(page, 'See all').click();
  const tiles = page.getByRole('button', { name: /^Look:/ });

  async function selectTwo() {
    await tiles.first().click({ delay: 800 });
    await page.getByRole('checkbox', { checked: false }).first().click();
  }

  await selectTwo();
  await button(page, 'Compare').click();
  await expect(page.getByRole('img', { name: /T-shirt/ })).toHaveCount(2);
  await button(page, 'Back').click();

  await button(page, 'Delete').click();
  await expect(tiles).toHaveCount(1);
  await button(page, 'Undo').click();
  await expect(tiles).toHaveCount(3);
  expect(await looksOf(member)).toHaveLength(3);

  await selectTwo();
  await button(page, 'Delete').click();
  await expect.poll(() => looksOf(member)).toHaveLength(1);
  await expect(tiles).toHaveCount(1);
});
