import { subscribe } from 'node:diagnostics_channel';
import Fastify from 'fastify';
import { beforeAll, describe, expect, it } from 'vitest';
import { enforceAccess } from '../../src/platform/http/access.ts';
import { useServer } from '../support/index.ts';
import { fillRequest, RULES, send } from './rules.ts';
import { setScene, WHOLE } from './scene.ts';

// Fastify announces each new instance here, which shows routes that the OpenAPI document hides.
const served = new Set<string>();
const recordRoutes = ({ fastify }) =>
  fastify.addHook('onRoute', ({ method, url }) => {
    for (const verb of [method].flat()) if (verb !== 'HEAD') served.add(`${verb} ${url}`);
  });
subscribe('fastify.initialization', recordRoutes);

const server = useServer();

let scene;
beforeAll(async () => void (scene = await setScene(server)), 180_000);

const callerNamed = async (name) =>
  name === 'nobody' ? server.anonymous : name === 'newcomer' ? server.signUp() : scene[name];

/** A socket's refusal is its first message, or the answer to the handshake. */
function openSocket(caller, path) {
  return new Promise((resolve) => {
    const opening = caller.socket(path, (message) => {
      resolve({ status: message.type === 'error' ? 404 : 200, text: JSON.stringify(message) });
      opening.then((socket) => socket.close());
    });
    opening.catch((error) => resolve({ status: Number(/\d{3}/.exec(error.message)), text: '' }));
  });
}

describe('pictures', () => {
  async function statuses(url) {
    const seen = {};
    for (const name of ['nobody', 'blocked', 'other', 'owner']) {
      const caller = await callerNamed(name);
      const answers = await Promise.all([url, `${url}?size=thumb`].map((path) => caller.get(path)));
      seen[name] = [...new Set(answers.map(({ status }) => status))].join();
    }
    return seen;
  }

  it('keeps private ones to their owner, at every size', async () => {
    for (const [what, url] of Object.entries(scene.privatePictures)) {
      expect(await statuses(url), what).toEqual({
        nobody: '401',
        blocked: '404',
        other: '404',
        owner: '200',
      });
    }
  });

  it('shows those on the SetCard to members, but not across a block', async () => {
    for (const [what, url] of Object.entries(scene.shownPictures)) {
      expect(await statuses(url), what).toEqual({
        nobody: '401',
        blocked: '404',
        other: '200',
        owner: '200',
      });
    }
  });

  it('lets nobody attach what is another member’s, even where they may see it', async () => {
    const { other, post, tryOn, outfit, item } = scene;
    const url = post.mediaUrl;
    const onCanvas = `/rooms/${(await other.post('/rooms', { name: 'Mine' })).body.id}/objects`;
    const attempts = await Promise.all([
      ...['avatarUrl', 'coverUrl', 'bodyPhotoUrl'].map((field) => other.patch('/me', { [field]: url })),
      other.put('/me/cover', { url, region: WHOLE }),
      other.post('/posts', { gallery: 'style', mediaUrl: url }),
      other.post('/posts', { gallery: 'tryon', refId: tryOn.id }),
      other.post('/posts', { gallery: 'outfits', refId: outfit.id }),
      other.post('/items', {
        imageUrl: await other.upload(),
        originalUrl: url,
        category: 'tops',
        color: 'red',
      }),
      other.post('/tryons', { garmentSource: 'photo', garmentRef: url }),
      other.post('/tryons', { garmentSource: 'outfit', garmentRef: outfit.id }),
      ...Object.entries({ selfie: url, tryon: tryOn.id, outfit: outfit.id, item: item.id }).map(
        ([refType, refId]) => other.post(onCanvas, { refType, refId }),
      ),
    ]);
    expect(attempts.map(({ status }) => status)).toEqual(attempts.map(() => 404));
  });
});

describe('routes', () => {
  it('has a rule for each route, and a route for each rule', () => {
    const expected = Object.keys(RULES).filter((route) => served.has(route) || !RULES[route].optional);
    expect([...served].sort()).toEqual(expected.sort());
  });

  it.for(Object.keys(RULES))('%s', async (route, { skip }) => {
    skip(!served.has(route));
    const { expected, isSocket } = RULES[route];
    const request = await fillRequest(route, scene);

    const statuses = {};
    // The owner goes last, so that the others try something that still exists.
    for (const name of Object.keys(expected)) {
      const caller = await callerNamed(name);
      const { status, text } = await (isSocket
        ? openSocket(caller, request.path)
        : send(server.url, caller, request));
      statuses[name] = status;
      if (name !== 'owner')
        expect(
          scene.secrets.filter((secret) => text.includes(secret)),
          name,
        ).toEqual([]);
    }
    expect(statuses).toEqual(expected);
  });

  it('refuses a route that does not say who may call it', () => {
    const app = Fastify();
    enforceAccess(app, async () => undefined);
    expect(() => app.get('/careless', () => 'open')).toThrow('does not say who may call it');
  });
});
