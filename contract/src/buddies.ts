import { z } from 'zod';
import { memberSchema } from './accounts.ts';
import { pageQuerySchema } from './paging.ts';
import { TEXT_LIMITS, textSchema } from './text.ts';

/** How the signed-in member stands with another. `sent` and `received` are a pending buddy request. */
export const RELATIONS = ['self', 'none', 'sent', 'received', 'buddies'] as const;
export type Relation = (typeof RELATIONS)[number];

export const relatedMemberSchema = memberSchema
  .extend({ relation: z.enum(RELATIONS) })
  .meta({ id: 'RelatedMember' });
export type RelatedMember = z.infer<typeof relatedMemberSchema>;

/** `GET /members?q=` finds handles that start with the text. A leading @ is ignored. */
export const memberSearchSchema = pageQuerySchema.extend({ q: textSchema(TEXT_LIMITS.name).default('') });

/** `GET /buddies?relation=` lists one's buddies, or the requests that one sent or received. */
export const BUDDY_LISTS = ['buddies', 'sent', 'received'] as const satisfies Relation[];
export type BuddyList = (typeof BUDDY_LISTS)[number];
export const buddyListQuerySchema = pageQuerySchema.extend({
  relation: z.enum(BUDDY_LISTS).default('buddies'),
});

/** `PUT /buddies/:id` sends a request or accepts one. `DELETE` withdraws, declines or removes. */
export const relationAnswerSchema = z.object({ relation: z.enum(RELATIONS) });
export type RelationAnswer = z.infer<typeof relationAnswerSchema>;
