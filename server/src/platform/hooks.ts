import type { ReportTarget } from '#contract';
import type { Routes } from './http/routes.ts';
import type { Queue } from './jobs.ts';

type Reported = { authorId: string; text: string | null; pictureUrl?: string };

type Reportable<Context> = {
  /** Only what the reporter may see. */
  find(ctx: Context, reporterId: string, id: string): Promise<Reported | undefined>;
  /** The operator's removal. It may be gone already. */
  remove(ctx: Context, id: string): Promise<unknown>;
};

/** Generic in the context only because the context lists the features. Use `Feature`. */
export type FeatureOf<Context> = {
  routes?(app: Routes, ctx: Context): void | Promise<void>;
  queues?: Queue<object>[];
  /** Starts taking this feature's jobs, in processes that work. */
  work?(ctx: Context): Promise<void>;
  /** Each runs on one process at a time, and catches up after downtime. */
  periodic?: { name: string; everySeconds: number; run(ctx: Context): Promise<unknown> }[];
  /**
   * For the operator; the result is printed. `usage` is in commander's form, such as `backup <folder>`.
   * Arguments named `file` or `folder` arrive as absolute paths.
   */
  commands?: { usage: string; description: string; run(ctx: Context, ...args: string[]): Promise<string> }[];
  /** Whether something of this feature shows another member's picture to the viewer. */
  showsPicture?(ctx: Context, viewerId: string, url: string): Promise<boolean>;
  /** What members can report of this feature's content. */
  reportable?: Partial<Record<ReportTarget, Reportable<Context>>>;

  // These run inside the transaction of the change that they tell of, and undo it by throwing.
  onSignUp?(ctx: Context, signUp: { userId: string; inviteCode?: string; address: string }): Promise<unknown>;
  onBlock?(ctx: Context, block: { blockerId: string; blockedId: string }): Promise<unknown>;
  /** Before these items, outfits or try-ons are deleted. */
  onDeleteContent?(ctx: Context, ids: string[]): Promise<unknown>;
  /** Before the member's rows cascade away. */
  onDeleteAccount?(ctx: Context, userId: string): Promise<unknown>;
};
