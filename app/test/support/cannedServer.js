/** Answers the app's requests in the contract's shapes. The browser tests use the real server. */
import axios, { AxiosError } from 'axios';
import {
  DEFAULT_FIT,
  garmentPreviewSchema,
  mediaSchema,
  shareLinkSchema,
  tryOnSchema,
  userSchema,
} from '#contract';

const id = (digit) => `00000000-0000-4000-8000-00000000000${digit}`;
const picture = (digit) => `/media/${id(digit)}`;
const createdAt = '2027-01-02T10:00:00.000Z';
const piece = { imageUrl: picture(3), category: 'tops', type: 't_shirt', color: 'red' };

export const user = userSchema.parse({
  id: id(1),
  handle: 'mia',
  displayName: 'Mia',
  email: 'mia@example.com',
  avatarUrl: null,
  coverUrl: null,
  bodyPhotoUrl: picture(1),
  plan: 'free',
  premiumUntil: null,
  language: 'en',
  credits: 200,
  freeTryOnsLeft: 2,
  referralCode: 'CODE',
  referredBy: null,
  createdAt,
});

export const look = tryOnSchema.parse({
  id: id(2),
  ownerId: user.id,
  garmentSource: 'photo',
  garmentRef: picture(2),
  status: 'done',
  stage: null,
  resultUrl: picture(4),
  thumbhash: null,
  aspect: 0.75,
  beforeUrl: user.bodyPhotoUrl,
  pieces: [{ ...piece, itemId: null, skipped: null }],
  fit: DEFAULT_FIT,
  costCredits: 0,
  usedFreeTry: true,
  error: null,
  createdAt,
});

export const link = shareLinkSchema.parse({
  id: id(5),
  tryOnId: look.id,
  url: 'https://example.com/s/token',
  resultUrl: look.resultUrl,
  createdAt,
});

const EMPTY = { items: [], nextCursor: null };

const ANSWERS = {
  'GET /me': user,
  'GET /items': EMPTY,
  'GET /shares': EMPTY,
  'GET /tryons': { ...EMPTY, items: [look] },
  'POST /media': mediaSchema.parse({ url: picture(2), width: 1200, height: 1600, thumbhash: '' }),
  'POST /garments/preview': garmentPreviewSchema.parse({
    pieces: [{ ...piece, confidence: 1 }],
    takes: [],
    take: null,
  }),
  'POST /tryons': { ...look, status: 'queued', resultUrl: null },
  [`GET /tryons/${look.id}`]: look,
  [`POST /tryons/${look.id}/share`]: link,
};

export const requests = [];

/** The next such request gets this status, or with none loses its connection. */
const failures = new Map();
export const failOnce = (route, status) => failures.set(route, status);

axios.defaults.adapter = async (config) => {
  const route = `${config.method.toUpperCase()} ${config.url}`;
  requests.push({ route, ...config });
  const status = failures.has(route) ? failures.get(route) : route in ANSWERS ? 200 : 404;
  failures.delete(route);
  const response = status && { status, data: ANSWERS[route], headers: {}, config };
  if (status === 200) return response;
  throw new AxiosError('Request failed', undefined, config, undefined, response);
};
