import { and, eq } from 'drizzle-orm';
import type { CreditTx, Page, PageQuery } from '#contract';
import type { Context } from '../platform/context.ts';
import { keyset } from '../platform/paging.ts';
import { ledger } from './tables.ts';

export async function listLedger({ db }: Context, userId: string, query: PageQuery): Promise<Page<CreditTx>> {
  const page = keyset(ledger.id, query);
  const rows = await db
    .select()
    .from(ledger)
    .where(and(eq(ledger.userId, userId), page.where))
    .orderBy(page.orderBy)
    .limit(page.limit);
  return page.of(rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() })));
}
