import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import sharp from 'sharp';
import { WebSocket } from 'ws';
import type { Media, Session, SignUp } from '#contract';

export const PASSWORD = 'a long password';

type Headers = Record<string, string>;

/** `body` is parsed JSON, a page's text, or a picture's bytes. */
export type Answer<Body> = { status: number; body: Body; headers: Response['headers'] };

export const plainPicture = (background = '#3f76c0'): Promise<Buffer> =>
  sharp({ create: { width: 600, height: 800, channels: 3, background } })
    .jpeg()
    .toBuffer();

async function readBody(response: Response): Promise<unknown> {
  const type = response.headers.get('content-type') ?? 'text/plain';
  if (type.includes('json')) return response.json();
  return type.startsWith('text/') ? response.text() : Buffer.from(await response.arrayBuffer());
}

export function expectOk<Body>({ status, body }: Answer<Body>): Body {
  if (status >= 300) throw new Error(`The server answered ${status}: ${JSON.stringify(body)}`);
  return body;
}

export function fileForm(bytes: Uint8Array, type = 'image/jpeg'): FormData {
  const form = new FormData();
  form.set('file', new Blob([bytes], { type }), 'photo.jpg');
  return form;
}

export function createClient(origin: string, token?: string) {
  const authorization: Headers = token ? { authorization: `Bearer ${token}` } : {};

  async function send<Body>(
    method: string,
    path: string,
    body: unknown,
    headers?: Headers,
  ): Promise<Answer<Body>> {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(new URL(path, origin), {
      method,
      headers: { ...authorization, ...(isJson && { 'content-type': 'application/json' }), ...headers },
      body: isJson ? JSON.stringify(body) : body,
    });
    return { status: response.status, body: (await readBody(response)) as Body, headers: response.headers };
  }

  const withBody =
    (method: string) =>
    <Body>(path: string, body?: unknown, headers?: Headers) =>
      send<Body>(method, path, body, headers);

  return {
    get: <Body>(path: string, headers?: Headers) => send<Body>('GET', path, undefined, headers),
    post: withBody('POST'),
    put: withBody('PUT'),
    patch: withBody('PATCH'),
    delete: withBody('DELETE'),
    /** Returns the picture's url. */
    upload: async (bytes?: Uint8Array) =>
      expectOk(await send<Media>('POST', '/media', fileForm(bytes ?? (await plainPicture())))).url,
    /** Resolves once it is open. Pass `onMessage` so as not to miss what the server sends first. */
    async socket(path: string, onMessage?: (message: unknown) => void): Promise<WebSocket> {
      const socket = new WebSocket(new URL(path, origin), token ? ['bearer', token] : []);
      if (onMessage) socket.on('message', (data: Buffer) => onMessage(JSON.parse(data.toString())));
      await once(socket, 'open');
      return socket;
    },
  };
}

export type Client = ReturnType<typeof createClient>;
export type TestMember = Client & Session & { id: string };

export async function signUp(origin: string, fields: Partial<SignUp> = {}): Promise<TestMember> {
  const handle = fields.handle ?? `m${randomBytes(6).toString('hex')}`;
  const account = { email: `${handle}@example.com`, password: PASSWORD, handle, ...fields };
  const session = expectOk(await createClient(origin).post<Session>('/auth/signup', account));
  return { ...createClient(origin, session.token), ...session, id: session.user.id };
}
