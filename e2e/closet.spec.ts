import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { CARE_TEXTS, careLabelPhoto } from '../fixtures/careLabel.ts';
import { emptyScene, garmentPhoto } from '../fixtures/garments.ts';
import { personPhoto } from '../fixtures/person.ts';
import { chooseFile, expect, newMember, openAs, test } from './support/test.ts';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
const tiles = (page: Page) => page.getByTestId('item-tile').filter({ visible: true });

async function pickPhoto(page: Page, opener: string, picture: Uint8Array) {
  await button(page, opener).click();
  await chooseFile(page, () => page.getByRole('button', { name: 'Choose from library' }).click(), picture);
}

const CATEGORY = { t_shirt: 'tops', shirt: 'tops', trousers: 'bottoms', shoes: 'shoes' };

/** From words such as `navy trousers`. The engine is left out where a test is not about it. */
async function memberOwning(...descriptions: string[]) {
  const member = await newMember();
  for (const [color, drawing] of descriptions.map((words) => words.split(' '))) {
    const imageUrl = await member.upload(await garmentPhoto(drawing, { color, transparent: true }));
    const type = drawing === 'shoes' ? 'sneakers' : drawing;
    await member.post('/items', { imageUrl, color, type, category: CATEGORY[drawing] });
  }
  return member;
}
const FIVE_PIECES = ['white shirt', 'blue shirt', 'navy trousers', 'beige trousers', 'black shoes'];

test('acceptance 2: a shirt photo is cut out, suggested as a top and shown under Tops', async ({ page }) => {
  const member = await newMember();
  await openAs(page, member, '/app/closet');
  await expect(page.getByText('Add your first piece')).toBeVisible();

  await pickPhoto(page, 'Add a piece', await emptyScene());
  await expect(page.getByRole('alert')).toBeVisible();
  await pickPhoto(page, 'Retake photo', await garmentPhoto('t_shirt', { color: '#c62828', text: 'ADIDAS' }));
  await expect(button(page, 'Category: Tops')).toBeVisible();
  await expect(page.getByLabel('Brand')).toHaveValue('Adidas');
  await page.getByLabel('Price').fill('€ 1.299,90');
  await expect(page.getByText('Saves as €1,299.90')).toBeVisible();
  await button(page, 'Save').click();

  await page.getByRole('tab', { name: /^Bottoms/ }).click();
  await expect(tiles(page)).toHaveCount(0);
  await page.getByRole('tab', { name: /^Tops/ }).click();
  await expect(tiles(page)).toHaveAccessibleName(/Red.*Adidas/);
  const [item] = (await member.get('/items')).body.items;
  expect(item).toMatchObject({ category: 'tops', price: 1299.9, currency: 'EUR' });
  expect((await sharp((await member.get(item.imageUrl)).body).stats()).isOpaque).toBe(false);
});

test('acceptance 3: a care label photo fills an editable field', async ({ page }) => {
  const member = await memberOwning('white shirt');
  await openAs(page, member, '/app/closet');
  await tiles(page).click();

  await pickPhoto(page, 'Scan the label', await careLabelPhoto(CARE_TEXTS.en, { tilt: 8, creased: true }));
  const field = page.getByRole('textbox', { name: 'Care label' });
  await expect(field).toHaveValue(/100% cotton\nMachine wash cold/);
  await field.fill('Wash at 30');
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save').click();

  await expect(tiles(page)).toBeVisible();
  expect((await member.get('/items')).body.items[0].careLabel).toBe('Wash at 30');
});

test('acceptance 4: the stylist builds three business outfits from owned items for 5 credits', async ({
  page,
}) => {
  const member = await memberOwning(...FIVE_PIECES);
  await openAs(page, member, '/app/stylist');
  await page.getByRole('radio', { name: 'Business' }).click();
  await button(page, 'Generate').click();

  const cards = page.getByTestId('suggestion');
  await expect(cards).toHaveText(Array(3).fill(/Shirt.+(White|Blue)Trousers.+(Navy|Beige)Sneakers.+Black/));
  expect(new Set(await cards.allInnerTexts()).size).toBe(3);
  await expect(page.getByRole('button', { name: /195 credits/ })).toBeVisible();

  await cards.first().getByRole('button', { name: 'Save as Outfit' }).click();
  await expect(button(page, 'Saved')).toBeDisabled();
  await cards.first().getByRole('button', { name: 'Try On' }).click();
  await expect(page.getByRole('tab', { name: 'Try-On' })).toHaveAttribute('aria-selected', 'true');
  expect((await member.get('/outfits')).body.items).toMatchObject([{ source: 'ai', occasion: 'business' }]);
  await page.goBack();

  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain('suggestions');
  await page.reload();
  await expect(cards).toHaveCount(3);
  await member.post('/rooms', { name: 'Friday', buddyIds: [] });
  await cards.last().getByRole('button', { name: 'Send to Room' }).click();
  await button(page, /Friday/).click();
  await expect(page.getByRole('button', { name: /^Outfit from/ })).toBeVisible();
  await page.goBack();
  await page.getByRole('tab', { name: 'SetCard' }).click();
  await expect(button(page, '2 Outfits')).toBeVisible();
});

test('the closet is read and searched with its pictures while the server is out of reach', async ({
  page,
  context,
}) => {
  await openAs(page, await memberOwning(...FIVE_PIECES), '/app/closet');
  const shownPictures = () =>
    tiles(page)
      .locator('img')
      .evaluateAll((images) => images.filter((image) => image.naturalWidth > 0).length);
  await expect.poll(shownPictures).toBe(5);
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain('trousers');

  // The app starts anew elsewhere, so the closet can only come from what the device has kept.
  await page.goto('/app/closet/gaps');
  await expect(page.getByText('Blazer')).toBeVisible();
  await context.setOffline(true);
  await button(page, 'Back').click();
  await expect(page.getByText('Offline', { exact: true }).filter({ visible: true }).first()).toBeVisible();
  await expect.poll(shownPictures).toBe(5);

  await page.getByRole('textbox', { name: 'Search' }).fill('NAVY');
  await tiles(page).and(page.getByLabel(/Navy/)).click();
  await expect(button(page, 'Colour: Navy')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Photo of the piece' }).locator('img')).toBeVisible();
  await button(page, 'Back').click();
  await expect(tiles(page)).toHaveCount(1);
  await page.getByRole('tab', { name: 'Stylist' }).click();
  await expect(button(page, 'Needs connection')).toBeDisabled();
});

test('an outfit is put together by hand, and follows the deletion of its pieces', async ({ page }) => {
  await openAs(page, await memberOwning('white shirt', 'navy trousers'), '/app/closet');
  await button(page, 'Outfits').click();
  await button(page, 'New outfit').click();
  await page.getByRole('checkbox', { name: /Shirt/ }).click();
  await page.getByRole('checkbox', { name: /Trousers/ }).click();
  await button(page, 'Continue').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Monday');
  await button(page, 'Save').click();

  await button(page, 'Monday').click();
  await button(page, /^Shirt/).click();
  await button(page, 'Delete').click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();
  await expect(button(page, /^Trousers/)).toBeVisible();
  await expect(button(page, /^Shirt/)).toHaveCount(0);

  await button(page, 'Delete').click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByText('No outfits yet')).toBeVisible();
});

test('gap analysis asks for five items, and then names what is missing', async ({ page }) => {
  await openAs(page, await newMember(), '/app/closet/gaps');
  await expect(page.getByText('Add at least 5 items')).toBeVisible();

  await openAs(page, await memberOwning(...FIVE_PIECES), '/app/closet');
  await button(page, 'Gap Analysis').click();
  await expect(page.getByText('Blazer').locator('..')).toContainText('You have none. Needed for: Business.');
});

test('a shopping check lists matches with their reasons, and leads to a try-on', async ({ page }) => {
  const member = await memberOwning('navy trousers', 'white shirt');
  await openAs(page, member, '/app/closet/shopping-check');
  await pickPhoto(page, 'Scan an item', await garmentPhoto('t_shirt', { color: '#c62828' }));

  await expect(button(page, /^Trousers/)).toContainText('Red stands out against navy.');
  await button(page, 'Try On').click();
  await expect(button(page, 'Not right?').locator('..')).toContainText(/T-shirt.*Red/);

  await page.getByRole('tab', { name: 'Closet' }).click();
  await button(page, 'Shopping Check').click();
  await expect(button(page, /^Trousers/)).toBeVisible();
  expect((await member.get('/me')).body.credits).toBe(198);
});

test('a piece is added from where it is missing, and a dressed person gives their top or bottom', async ({
  page,
}) => {
  await openAs(page, await newMember(), '/app/try-on/item');
  await pickPhoto(page, 'Add a piece', await personPhoto({ top: { color: '#c62828', sleeves: 'short' } }));
  await expect(button(page, 'Category: Tops')).toBeVisible();
  await button(page, 'Use the bottom instead').click();
  await expect(button(page, 'Category: Bottoms')).toBeVisible();
  await button(page, 'Save').click();

  await expect(page.getByRole('heading', { name: 'Closet item' })).toBeVisible();
  await expect(page.getByRole('tab', { name: /^Bottoms\s*1/ })).toBeVisible();
});

test('a photo outlives a failed analysis, and can be kept as it is', async ({ page }) => {
  const member = await newMember();
  await openAs(page, member, '/app/closet');
  await page.route('**/items/analyse', (route) => route.abort());
  await pickPhoto(page, 'Add a piece', await garmentPhoto('dress'));

  await button(page, 'Keep the photo and fill in myself').click();
  await button(page, 'Category: Tops').click();
  await page.getByRole('radio', { name: 'Dresses' }).click();
  await button(page, 'Save').click();
  await expect(tiles(page)).toHaveAccessibleName(/^Dress/);
});

test('the grid mounts only the tiles in and near the view', async ({ page }) => {
  const member = await newMember();
  const fields = { imageUrl: await member.upload(), category: 'tops', color: 'white' };
  await Promise.all(Array.from({ length: 150 }, () => member.post('/items', fields)));
  await openAs(page, member, '/app/closet');

  await expect(page.getByRole('tab', { name: /^All\s*150/ })).toBeVisible();
  await expect(tiles(page).first()).toBeVisible();
  expect(await page.getByTestId('item-tile').count()).toBeLessThan(60);

  await page.getByRole('button', { name: /Gap Analysis$/ }).click();
  await expect(page.getByTestId('item-tile').first()).toBeHidden();
  await page.goBack();
  await expect(tiles(page).first()).toBeVisible();
  expect(await page.getByTestId('item-tile').count()).toBeLessThan(60);
});
