import sharp from 'sharp';
import { expect, it } from 'vitest';
import { writeBeside } from '../src/media/files.ts';
import { discardPictures } from '../src/media/sweep.ts';
import { uploadPicture } from '../src/media/upload.ts';
import { DAY, HOUR } from '../src/platform/clock.ts';
import { fileForm } from './support/client.ts';
import { plainPicture, useServer } from './support/index.ts';
import { storedFiles, tablesMentioning } from './support/inspect.ts';

const server = useServer({ MEMBER_STORAGE_MB: '1' });

it('reads a picture by its content, whatever type it is sent as', async () => {
  const ann = await server.signUp();
  for (const type of ['', 'text/html', 'image/png']) {
    const { body } = await ann.post('/media', fileForm(await plainPicture(), type));
    expect(body).toMatchObject({ width: 600, height: 800, thumbhash: expect.any(String) });
    expect((await ann.get(body.url)).headers.get('content-type')).toBe('image/jpeg');
  }
});

it('serves smaller renditions', async () => {
  const ann = await server.signUp();
  const { body } = await ann.get(`${await ann.upload()}?size=thumb`);
  expect(await sharp(body).metadata()).toMatchObject({ format: 'webp', width: 360, height: 480 });
});

it('keeps nothing that was being made from a picture when it was removed', async () => {
  const ann = await server.signUp();
  const [before, url] = [await storedFiles(server.ctx), await ann.upload()];
  await discardPictures(server.ctx, [url]);
  await writeBeside(server.ctx, url, 'thumb', await plainPicture());
  expect(await storedFiles(server.ctx)).toEqual(before);
});

it('keeps nothing of an upload whose account was deleted while it arrived', async () => {
  const [ann, before] = [await server.signUp(), await storedFiles(server.ctx)];
  const upload = uploadPicture(server.ctx, ann.id, () => ann.delete('/me').then(() => plainPicture()));
  await expect(upload).rejects.toMatchObject({ code: 'unauthorized' });
  expect(await storedFiles(server.ctx)).toEqual(before);
  expect(await tablesMentioning(server.ctx, ann.id)).toEqual([]);
});

it('says what is wrong with an upload', async () => {
  const ann = await server.signUp();
  expect(await ann.post('/media', fileForm(Buffer.from('text')))).toMatchObject({
    status: 422,
    body: { code: 'picture_unreadable' },
  });
  for (const body of [new FormData(), { file: 'x' }, undefined])
    expect((await ann.post('/media', body)).status).toBe(400);
});

it('stops at the storage limit, until the sweep has taken what is unused', async () => {
  const ann = await server.signUp();
  const avatarUrl = await ann.upload();
  await ann.patch('/me', { avatarUrl });
  const noise = { type: 'gaussian', mean: 128, sigma: 60 };
  const unused = await ann.upload(
    await sharp({ create: { width: 1000, height: 1000, channels: 3, noise } })
      .png()
      .toBuffer(),
  );
  const uploadMore = async () => ann.post('/media', fileForm(await plainPicture()));
  expect((await uploadMore()).body).toMatchObject({ code: 'storage_full', params: { max: 1 } });

  server.clock.advance(DAY - HOUR);
  await server.runPeriodic();
  expect((await ann.get(unused)).status).toBe(200);
  server.clock.advance(HOUR);
  await server.runPeriodic();
  expect([(await ann.get(unused)).status, (await ann.get(avatarUrl)).status]).toEqual([404, 200]);
  expect(await storedFiles(server.ctx)).toHaveLength(1);
  expect((await uploadMore()).status).toBe(200);
});
