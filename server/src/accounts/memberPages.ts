import type { Member, Page } from '#contract';
import type { Context } from '../platform/context.ts';
import { membersById } from './members.ts';

/** Looks up the members that a page of rows names, in one query. One who has just left is passed over. */
export async function pageOfMembers<Row extends { memberId: string }, Entry>(
  ctx: Context,
  { items, nextCursor }: Page<Row>,
  toEntry: (member: Member, row: Row) => Entry,
): Promise<Page<Entry>> {
  const members = await membersById(
    ctx,
    items.map(({ memberId }) => memberId),
  );
  const entries = items.flatMap((row) => {
    const member = members.get(row.memberId);
    return member ? [toEntry(member, row)] : [];
  });
  return { items: entries, nextCursor };
}
