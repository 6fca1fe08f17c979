import { creditTxSchema, pageQuerySchema, pageSchema } from '#contract';
import type { Context } from '../platform/context.ts';
import type { Routes } from '../platform/http/routes.ts';
import { listLedger } from './ledger.ts';

export function creditRoutes(app: Routes, ctx: Context): void {
  app.get(
    '/credits/ledger',
    {
      config: { access: 'member' },
      schema: {
        summary: 'Every change to the balance, newest first',
        querystring: pageQuerySchema,
        response: { 200: pageSchema(creditTxSchema) },
      },
    },
    ({ member, query }) => listLedger(ctx, member.id, query),
  );
}
