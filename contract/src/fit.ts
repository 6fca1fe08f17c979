import { z } from 'zod';

export const FIT_STEPS = 2;

const fitStep = z.int().min(-FIT_STEPS).max(FIT_STEPS);

export const fitSchema = z.object({
  /** Negative is tighter, positive is looser. */
  ease: fitStep.default(0),
  /** Negative is shorter, positive is longer. */
  length: fitStep.default(0),
  tucked: z.boolean().default(false),
  /** Outerwear only. Left out, it is open over a new top or dress and closed otherwise. */
  open: z.boolean().optional(),
});
export type Fit = z.infer<typeof fitSchema>;

export const DEFAULT_FIT: Fit = fitSchema.parse({});

/** Why a piece is shown beside the result and not on the body. */
export const SKIP_REASONS = ['not_wearable', 'wrong_view', 'no_room', 'covered'] as const;
export type SkipReason = (typeof SKIP_REASONS)[number];
