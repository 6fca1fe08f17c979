import { hash, verify } from '@node-rs/argon2';
import { eq } from 'drizzle-orm';
import { emailSchema, type LogIn, type PasswordChange, type Session } from '#contract';
import { MINUTE } from '../platform/clock.ts';
import { inTransaction, type Context } from '../platform/context.ts';
import { AppError, found } from '../platform/errors.ts';
import type { SignedIn } from '../platform/http/routes.ts';
import { forgetAttempts, limitRate } from '../platform/rateLimit.ts';
import { newSecret } from '../platform/secrets.ts';
import { memberByHandle } from './members.ts';
import { endSessionsOf, openSession } from './sessions.ts';
import { users } from './tables.ts';

// One address is stopped early. The account's own limit is wide, so that a stranger cannot easily lock it.
const GUESSES_FROM_ONE_ADDRESS = { max: 10, seconds: 15 * MINUTE };
const GUESSES_IN_ALL = { max: 100, seconds: 15 * MINUTE };
const GENERATED_PASSWORD_BYTES = 12;

// Keyboards differ in how they compose accented letters.
const normalised = (password: string) => password.normalize('NFKC');

/** argon2id, which is the library's default. */
export const hashPassword = (password: string): Promise<string> => hash(normalised(password));

async function matches(passwordHash: string | null | undefined, password: string): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, normalised(password));
  // An unknown e-mail takes as long as a wrong password.
  await hashPassword(password);
  return false;
}

const findByEmail = async ({ db }: Context, email: string) =>
  (await db.select().from(users).where(eq(users.email, email))).at(0);

export async function logIn(ctx: Context, { email, password }: LogIn, address: string): Promise<Session> {
  const [fromAddress, inAll] = [`log-in ${email} ${address}`, `log-in ${email}`];
  await limitRate(ctx, fromAddress, GUESSES_FROM_ONE_ADDRESS);
  await limitRate(ctx, inAll, GUESSES_IN_ALL);
  const user = await findByEmail(ctx, email);
  if (!(await matches(user?.passwordHash, password)) || !user) throw new AppError('wrong_credentials');
  await forgetAttempts(ctx, fromAddress);
  await forgetAttempts(ctx, inAll);
  return openSession(ctx, user.id);
}

async function setPassword(
  ctx: Context,
  userId: string,
  password: string,
  keptSessionId?: string,
): Promise<void> {
  const passwordHash = await hashPassword(password);
  await inTransaction(ctx, async (ctx) => {
    await ctx.db.update(users).set({ passwordHash }).where(eq(users.id, userId));
    await endSessionsOf(ctx, userId, keptSessionId);
  });
}

/** Signs the member out everywhere else. */
export async function changePassword(ctx: Context, member: SignedIn, change: PasswordChange): Promise<void> {
  const [user] = await ctx.db.select().from(users).where(eq(users.id, member.id));
  if (!(await matches(found(user).passwordHash, change.currentPassword)))
    throw new AppError('wrong_password');
  await setPassword(ctx, member.id, change.newPassword, member.sessionId);
}

/** For the operator: sets a random password, ends all sessions, and returns the words to print. */
export async function resetPassword(ctx: Context, emailOrHandle: string): Promise<string> {
  const email = emailSchema.safeParse(emailOrHandle).data;
  const { id } = email ? found(await findByEmail(ctx, email)) : await memberByHandle(ctx, emailOrHandle);
  const [user] = await ctx.db.select().from(users).where(eq(users.id, id));
  if (!user.email) return `@${user.handle} signs in with Apple or Google and has no password.`;
  const password = newSecret(GENERATED_PASSWORD_BYTES);
  await setPassword(ctx, id, password);
  return `New password for ${user.email}: ${password}`;
}
