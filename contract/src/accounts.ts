import { z } from 'zod';
import { idSchema, timeSchema } from './common.ts';
import { LANGUAGES } from './languages.ts';
import { HANDLE_LENGTH, PASSWORD_LENGTH } from './limits.ts';
import { mediaUrlSchema } from './media.ts';
import { TEXT_LIMITS, textSchema } from './text.ts';

export const PLANS = ['free', 'premium'] as const;
export type Plan = (typeof PLANS)[number];

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .refine((email) => !/[\p{Control}\p{Surrogate}]/u.test(email), 'Contains a control character')
  .pipe(z.email({ pattern: z.regexes.unicodeEmail }));
export const passwordSchema = z.string().min(PASSWORD_LENGTH.min).max(PASSWORD_LENGTH.max);
export const handleSchema = z
  .string()
  .trim()
  .min(HANDLE_LENGTH.min)
  .max(HANDLE_LENGTH.max)
  .regex(/^[A-Za-z0-9_][A-Za-z0-9_.-]*$/)
  .toLowerCase();
export const inviteCodeSchema = z
  .string()
  .trim()
  .max(64)
  .regex(/^[\w-]*$/);

/** What any signed-in member may see of another. */
export const memberSchema = z
  .object({
    id: idSchema,
    handle: z.string(),
    displayName: z.string(),
    avatarUrl: mediaUrlSchema.nullable(),
    coverUrl: mediaUrlSchema.nullable(),
    plan: z.enum(PLANS),
  })
  .meta({ id: 'Member' });
export type Member = z.infer<typeof memberSchema>;

export const userSchema = memberSchema
  .extend({
    /** Null for an account made with Apple or Google, which has no password either. */
    email: z.string().nullable(),
    language: z.enum(LANGUAGES),
    bodyPhotoUrl: mediaUrlSchema.nullable(),
    credits: z.int(),
    freeTryOnsLeft: z.int(),
    premiumUntil: timeSchema.nullable(),
    referralCode: z.string(),
    referredBy: idSchema.nullable(),
    createdAt: timeSchema,
  })
  .meta({ id: 'User' });
export type User = z.infer<typeof userSchema>;

export const sessionSchema = z.object({ token: z.string(), user: userSchema }).meta({ id: 'Session' });
export type Session = z.infer<typeof sessionSchema>;

export const signUpSchema = z.object({
  email: emailSchema,
  password: passwordSchema,
  handle: handleSchema,
  displayName: textSchema(TEXT_LIMITS.name).optional(),
  language: z.enum(LANGUAGES).optional(),
  /** A member's referral code or a room's invite code. */
  inviteCode: inviteCodeSchema.optional(),
});
export type SignUp = z.input<typeof signUpSchema>;

export const logInSchema = z.object({ email: emailSchema, password: z.string().max(PASSWORD_LENGTH.max) });
export type LogIn = z.input<typeof logInSchema>;

export const passwordChangeSchema = z.object({
  currentPassword: z.string().max(PASSWORD_LENGTH.max),
  newPassword: passwordSchema,
});
export type PasswordChange = z.input<typeof passwordChangeSchema>;

/** Null removes a picture. */
export const userPatchSchema = z
  .object({
    bodyPhotoUrl: mediaUrlSchema.nullable(),
    avatarUrl: mediaUrlSchema.nullable(),
    coverUrl: mediaUrlSchema.nullable(),
    displayName: textSchema(TEXT_LIMITS.name).min(1),
    language: z.enum(LANGUAGES),
  })
  .partial();
export type UserPatch = z.input<typeof userPatchSchema>;
