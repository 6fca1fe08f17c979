import { randomUUID } from 'node:crypto';
import { basename } from 'node:path';
import type { Page } from '#contract';
import { expectOk, PASSWORD } from '../support/client.ts';
import { makeBuddies, roomOf } from '../support/rooms.ts';
import { addItem } from '../support/setCard.ts';
import { fromPhoto, tryOnToEnd } from '../support/tryOns.ts';
import { WHOLE, type Scene } from './scene.ts';

const OK = 200;

type Request = {
  params?: Record<string, string>;
  path?: string;
  body?: object;
  headers?: Record<string, string>;
};
type Rule = {
  expected: Record<string, number>;
  request: (scene: Scene) => Request | Promise<Request>;
  isSocket?: boolean;
  optional?: boolean;
};

/** What each caller gets. Any 2xx counts as OK. */
const rule =
  (expected: Rule['expected']) =>
  (request: Rule['request'] = () => ({})): Rule => ({ expected, request });

const everyone = (status: number) => rule({ nobody: status, blocked: status, other: status, owner: status });
const anyone = everyone(OK);
/** Acts on the caller's own account, and names nothing of anyone else's. */
const signedIn = rule({ nobody: 401, blocked: OK, other: OK, owner: OK });
/** Ends the caller's session or account, so a new member calls it. */
const lastCall = rule({ nobody: 401, newcomer: OK });
const unblocked = rule({ nobody: 401, blocked: 404, other: OK, owner: OK });
const othersUnblocked = rule({ nobody: 401, blocked: 404, other: OK, owner: 422 });
const others = rule({ nobody: 401, blocked: OK, other: OK, owner: 422 });
const ownerOnly = rule({ nobody: 401, blocked: 404, other: 404, owner: OK });
/** The others' closets are empty, and the owner's clothes are no help to them. */
const needsOwnCloset = rule({ nobody: 401, blocked: 422, other: 422, owner: OK });
/** The web app's files, which exist only once it has been built. */
const webApp = { ...anyone(), optional: true };

const id = ({ id }: { id: string }) => ({ params: { id } });
const body = (body: object) => ({ body });
const onCard = ({ owner }: Scene) => ({ params: { handle: owner.user.handle } });
const onPost = ({ post }: Scene) => id(post);
const onRoom = ({ room }: Scene) => id(room);
const onOwner = ({ owner }: Scene) => id(owner);
const onGarment = ({ garmentUrl }: Scene) => body({ url: garmentUrl });
const onShare = ({ share }: Scene) => ({ params: { token: basename(share.url) } });
const crop = ({ garmentUrl }: Scene) => body({ url: garmentUrl, region: { ...WHOLE, width: 0.5 } });
const onNewRoom = async ({ owner, guest }: Scene) => id(await roomOf([owner, guest]));

/** The other member tries to decline it, which must leave it for the owner to accept. */
async function onInviteToOwner({ owner, guest, other }: Scene) {
  await makeBuddies(owner, guest);
  await guest.post('/rooms', { name: 'Invited', buddyIds: [owner.id] });
  const [invite] = (await owner.get<Page<{ id: string }>>('/rooms/invites')).body.items;
  await other.delete(`/rooms/invites/${invite.id}`);
  return id(invite);
}

/** Every route of the server, with a request that concerns the owner's things. */
export const RULES: Record<string, Rule> = {
  'GET /health': anyone(),
  'GET /openapi.json': anyone(),
  'OPTIONS *': {
    ...anyone(() => ({
      path: '/me',
      headers: { origin: 'http://localhost', 'access-control-request-method': 'GET' },
    })),
    optional: true,
  },
  'GET /': webApp,
  'GET /app': webApp,
  'GET /app/*': webApp,
  'GET /*': { ...webApp, request: () => ({ path: '/index.html' }) },

  'POST /auth/signup': everyone(400)(() => body({})),
  'POST /auth/login': everyone(401)(({ owner }) =>
    body({ email: owner.user.email, password: 'not the password' }),
  ),
  'GET /auth/providers': anyone(),
  'POST /auth/nonce': anyone(),
  'POST /auth/oauth': everyone(400)(() => body({})),
  'POST /auth/logout': lastCall(),
  'POST /me/password': lastCall(() => body({ currentPassword: PASSWORD, newPassword: 'another password' })),
  'DELETE /me': lastCall(),
  'GET /me': signedIn(),
  'PATCH /me': ownerOnly(({ privatePictures }) => body({ bodyPhotoUrl: privatePictures['the body photo'] })),

  'POST /media': rule({ nobody: 401, blocked: 400, other: 400, owner: 400 })(() => body({})),
  'GET /media/:id': ownerOnly(({ garmentUrl }) => ({ path: garmentUrl })),

  'GET /credits/ledger': signedIn(),
  'GET /billing/plans': signedIn(),
  'GET /billing/status': signedIn(),
  'POST /billing/purchase': signedIn(() => body({ planId: 'premium_monthly' })),
  'POST /billing/cancel': signedIn(),

  'POST /garments/preview': ownerOnly(onGarment),
  'POST /tryons': ownerOnly(({ item }) => body({ garmentSource: 'item', garmentRef: item.id })),
  'GET /tryons': signedIn(),
  'GET /tryons/:id': ownerOnly(({ tryOn }) => id(tryOn)),
  'DELETE /tryons/:id': ownerOnly(async ({ owner, garmentUrl }) =>
    id(await tryOnToEnd(owner, fromPhoto(garmentUrl))),
  ),
  'POST /tryons/:id/fit': ownerOnly(({ tryOn }) => ({ ...id(tryOn), body: { ease: 1 } })),
  'POST /tryons/:id/share': ownerOnly(({ tryOn }) => id(tryOn)),
  'GET /shares': signedIn(),
  'GET /s/:token': anyone(onShare),
  'GET /s/:token/look.jpg': anyone(onShare),
  'DELETE /shares/:id': ownerOnly(async ({ make, tryOn }) => id(await make(`/tryons/${tryOn.id}/share`))),

  'POST /items/analyse': ownerOnly(({ garmentUrl }) => body({ url: garmentUrl, readBrand: false })),
  'POST /items/read-brand': ownerOnly(({ item }) => body({ url: item.imageUrl })),
  'POST /items/read-care-label': rule({ nobody: 401, blocked: 404, other: 404, owner: 422 })(onGarment),
  'POST /items': ownerOnly(({ item }) => body({ imageUrl: item.imageUrl, category: 'tops', color: 'red' })),
  'GET /items': signedIn(),
  'GET /items/:id': ownerOnly(({ item }) => id(item)),
  'PATCH /items/:id': ownerOnly(({ item }) => ({ ...id(item), body: { size: 'M' } })),
  'DELETE /items/:id': ownerOnly(async ({ owner }) => id(await addItem(owner))),
  'POST /outfits': ownerOnly(({ item }) => body({ name: 'Mine now', itemIds: [item.id] })),
  'GET /outfits': signedIn(),
  'GET /outfits/:id': ownerOnly(({ outfit }) => id(outfit)),
  'DELETE /outfits/:id': ownerOnly(async ({ make, owner }) =>
    id(await make('/outfits', { name: 'Spare', itemIds: [(await addItem(owner)).id] })),
  ),
  'POST /stylist': needsOwnCloset(() => body({ occasion: 'casual' })),
  'GET /gaps': needsOwnCloset(),
  'POST /shopping-check': ownerOnly(onGarment),

  'GET /setcards/:handle': unblocked(onCard),
  'GET /setcards/:handle/posts': unblocked(onCard),
  'GET /setcards/:handle/highlights': unblocked(onCard),
  'GET /setcards/:handle/brands': unblocked(onCard),
  'GET /setcards/:handle/buddies': unblocked(onCard),
  'PUT /me/cover': ownerOnly(crop),
  'PUT /me/avatar': ownerOnly(crop),
  'POST /posts': ownerOnly(async ({ owner }) => body({ gallery: 'style', mediaUrl: await owner.upload() })),
  'GET /posts/:id': unblocked(onPost),
  'PATCH /posts/:id': ownerOnly(({ post }) => ({ ...id(post), body: { caption: 'Mine now' } })),
  'DELETE /posts/:id': ownerOnly(async ({ newPost }) => id(await newPost())),
  'POST /posts/:id/restore': ownerOnly(onPost),
  'PUT /posts/:id/like': unblocked(onPost),
  'DELETE /posts/:id/like': unblocked(onPost),
  'GET /posts/:id/likes': unblocked(onPost),
  'GET /posts/:id/comments': unblocked(onPost),
  'POST /posts/:id/comments': unblocked(({ post }) => ({ ...id(post), body: { text: 'Hello' } })),
  'DELETE /comments/:id': ownerOnly(async ({ guest, post }) =>
    id(expectOk(await guest.post<{ id: string }>(`/posts/${post.id}/comments`, { text: 'Lovely' }))),
  ),
  'GET /activity': signedIn(),
  'GET /activity/news': signedIn(),
  'POST /activity/seen': signedIn(() => body({ until: randomUUID() })),

  'GET /members': signedIn(({ owner }) => ({ path: `/members?q=${owner.user.handle}` })),
  'GET /buddies': signedIn(),
  'PUT /buddies/:id': othersUnblocked(onOwner),
  'DELETE /buddies/:id': others(onOwner),
  'GET /blocks': signedIn(),
  'PUT /blocks/:id': signedIn(async ({ server }) => id(await server.signUp())),
  // The routes below show that this did not lift the owner's block.
  'DELETE /blocks/:id': signedIn(onOwner),
  'POST /reports': othersUnblocked(({ post }) => body({ target: 'post', targetId: post.id, reason: 'spam' })),

  'POST /rooms': signedIn(() => body({ name: 'Sunday' })),
  'GET /rooms': signedIn(),
  'GET /rooms/:id': ownerOnly(onRoom),
  'GET /rooms/:id/messages': ownerOnly(onRoom),
  'GET /rooms/:id/socket': { ...ownerOnly(onRoom), isSocket: true },
  'POST /rooms/:id/objects': ownerOnly(({ room, item }) => ({
    ...id(room),
    body: { refType: 'item', refId: item.id },
  })),
  'POST /rooms/:id/close': ownerOnly(onNewRoom),
  'POST /rooms/:id/leave': ownerOnly(onNewRoom),
  'GET /rooms/invites': signedIn(),
  'GET /rooms/invites/socket': { ...signedIn(), isSocket: true },
  'POST /rooms/invites/:id/accept': ownerOnly(onInviteToOwner),
  // Declining succeeds when there is nothing to decline.
  'DELETE /rooms/invites/:id': signedIn(onInviteToOwner),
  'POST /rooms/:id/invites': ownerOnly(async ({ owner, guest }) => {
    await makeBuddies(owner, guest);
    return { ...id(await roomOf([owner])), body: { buddyIds: [guest.id] } };
  }),
  'POST /rooms/join': rule({ nobody: 401, blocked: 403, other: OK, owner: OK })(async ({ owner }) =>
    body({ inviteCode: (await roomOf([owner])).inviteCode }),
  ),
  'GET /invites/:inviteCode': anyone(({ owner }) => ({ params: { inviteCode: owner.user.referralCode } })),
};

export async function fillRequest(route: string, scene: Scene) {
  const [method, pattern] = route.split(' ');
  const { params = {}, ...request } = await RULES[route].request(scene);
  return { method, path: pattern.replace(/:(\w+)/g, (_match, name) => params[name]), ...request };
}

export async function send(
  origin: string,
  { token }: { token?: string },
  { method, path, body, headers }: Awaited<ReturnType<typeof fillRequest>>,
) {
  const answer = await fetch(origin + path, {
    method,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(body && { 'content-type': 'application/json' }),
      ...headers,
    },
    body: body && JSON.stringify(body),
  });
  return { status: answer.ok ? OK : answer.status, text: await answer.text() };
}
