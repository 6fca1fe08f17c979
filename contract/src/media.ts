import { z } from 'zod';

/** A path on this server. Fetching it takes the bearer token. */
export const mediaUrlSchema = z.string().regex(/^\/media\/[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/);

/** The longest side of each smaller rendition, asked for as `?size=`. */
export const RENDITION_SIDES = { thumb: 480, medium: 960 } as const;
export type Rendition = keyof typeof RENDITION_SIDES;

export const mediaSchema = z
  .object({ url: mediaUrlSchema, width: z.int(), height: z.int(), thumbhash: z.string() })
  .meta({ id: 'Media' });
export type Media = z.infer<typeof mediaSchema>;

export const renditionQuerySchema = z.object({
  size: z.enum(Object.keys(RENDITION_SIDES) as [Rendition, ...Rendition[]]).optional(),
});
