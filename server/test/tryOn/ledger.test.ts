import fc from 'fast-check';
import { beforeAll, describe, expect, it, vi } from 'vitest';
import { COSTS, FREE_TRY_ONS, MAX_UNFINISHED_TRY_ONS, TRY_ON_TIME_LIMIT_SECONDS } from '#contract';
import { garmentPhoto } from '../../../fixtures/garments.ts';
import { personPhoto } from '../../../fixtures/person.ts';
import { runPaid } from '../../src/credits/paidCall.ts';
import { grant, setPremiumUntil } from '../../src/credits/wallet.ts';
import { inMembersTurn } from '../../src/garments/prepared.ts';
import { addSeconds, DAY } from '../../src/platform/clock.ts';
import { useServer } from '../support/index.ts';
import { accountOf, allPages } from '../support/inspect.ts';
import { addBodyPhoto, follow, fromPhoto, startTryOn, tryOnToEnd } from '../support/tryOns.ts';

const server = useServer({ LOG_LEVEL: 'silent' });
let ann, bob;

async function dressedMember() {
  const member = await server.signUp();
  await addBodyPhoto(member, await personPhoto({ height: 640 }));
  const url = await member.upload(await garmentPhoto('t_shirt'));
  await member.post('/garments/preview', { url });
  // It is prepared after the preview has answered, and tests freeze the engine only once that is over.
  await inMembersTurn(member.id, async () => undefined);
  return { ...member, shirt: fromPhoto(url) };
}

beforeAll(async () => {
  [ann, bob] = [await dressedMember(), await dressedMember()];
});

const signalEngine = (signal) => process.kill(server.ctx.engine.start(), signal);

/** Starts a try-on and returns once it waits for the engine, which is frozen until it gets another signal. */
async function stuckTryOn(member) {
  signalEngine('SIGSTOP');
  return follow(member, await startTryOn(member, member.shirt), ({ stage }) => stage === 'fitting');
}

describe('a job that fails', () => {
  it('gives back a free try or the credits when the engine dies, and the next one works', async () => {
    async function failOne() {
      const tryOn = await stuckTryOn(ann);
      signalEngine('SIGKILL');
      return follow(ann, tryOn);
    }
    expect(await failOne()).toMatchObject({ status: 'failed', error: 'engine_failed', usedFreeTry: true });
    expect((await accountOf(ann)).freeTryOnsLeft).toBe(2);
    expect((await tryOnToEnd(ann, ann.shirt)).status).toBe('done');
    await tryOnToEnd(ann, ann.shirt);

    const { id } = await failOne();
    const { credits, ledger } = await accountOf(ann);
    expect(credits).toBe(200);
    expect(ledger.slice(0, 2)).toMatchObject([
      { reason: 'refund', delta: 20, refId: id },
      { reason: 'tryon', delta: -20, refId: id },
    ]);
  });

  it('loses a result that arrives after the time limit to the refund', async () => {
    const tryOn = await stuckTryOn(ann);
    server.clock.advance(TRY_ON_TIME_LIMIT_SECONDS);
    signalEngine('SIGCONT');
    expect(await follow(ann, tryOn)).toMatchObject({ status: 'failed', error: 'timed_out' });
    await tryOnToEnd(bob, bob.shirt);
    expect((await ann.get(`/tryons/${tryOn.id}`)).body).toMatchObject({ status: 'failed', resultUrl: null });
    expect((await accountOf(ann)).credits).toBe(200);
  });

  it('is refunded, and logs no error, when the member cancels it', async () => {
    const logError = vi.spyOn(server.ctx.log, 'error');
    await ann.delete(`/tryons/${(await stuckTryOn(ann)).id}`);
    signalEngine('SIGCONT');
    await tryOnToEnd(bob, bob.shirt);
    expect((await accountOf(ann)).credits).toBe(200);
    expect(logError).not.toHaveBeenCalled();
  });

  it('kills an engine that hangs past its deadline', async () => {
    const photo = await personPhoto();
    const hung = server.ctx.engine.start();
    signalEngine('SIGSTOP');
    const call = server.ctx.engine.until(AbortSignal.timeout(500)).prepareBody(photo);
    await expect(call).rejects.toMatchObject({ code: 'timed_out' });
    expect(server.ctx.engine.start()).not.toBe(hung);
  });
});

it('lets one member’s long queue hold up nobody else', async () => {
  await setPremiumUntil(server.ctx, ann.id, addSeconds(server.clock.now(), DAY));
  const queue = [await stuckTryOn(ann)];
  while (queue.length < MAX_UNFINISHED_TRY_ONS) queue.push(await startTryOn(ann, ann.shirt));
  expect((await ann.post('/tryons', ann.shirt)).body.code).toBe('too_many_try_ons');
  const last = await startTryOn(bob, bob.shirt);
  signalEngine('SIGCONT');

  await follow(bob, last, ({ status }) => status === 'processing');
  signalEngine('SIGSTOP');
  const waiting = (await allPages(ann, '/tryons')).filter(({ status }) => status === 'queued');
  expect(waiting.length).toBeGreaterThanOrEqual(MAX_UNFINISHED_TRY_ONS - 2);
  for (const { id } of waiting) await ann.delete(`/tryons/${id}`);
  signalEngine('SIGCONT');
  expect((await follow(bob, last)).status).toBe('done');
  await setPremiumUntil(server.ctx, ann.id, null);
});

it('lets racing payments spend exactly the balance', async () => {
  const { id } = await server.signUp();
  const pay = () =>
    runPaid(server.ctx, { userId: id, action: 'stylist', request: {} }, async () => 'outfits');
  const outcomes = await Promise.allSettled(Array.from({ length: 50 }, pay));
  expect(outcomes.filter(({ status }) => status === 'fulfilled')).toHaveLength(200 / COSTS.stylist);
  expect(outcomes.find(({ reason }) => reason).reason).toMatchObject({
    status: 402,
    params: { cost: 5, balance: 0 },
  });
});

it('keeps the ledger’s rules under duplicate, racing, failing and timed-out requests', async () => {
  const member = await dressedMember();
  const clients = [member, (await server.startPeer()).as(member)];
  const seen = new Map();
  const idsByKey = new Map();
  let [granted, round] = [200, 0];

  const steps = {
    async request({ client, key }) {
      const headers = key === null ? {} : { 'idempotency-key': `${round}-${key}` };
      const { status, body } = await clients[client].post('/tryons', member.shirt, headers);
      expect([200, 402]).toContain(status);
      if (status !== 200) return;
      seen.set(body.id, body);
      if (key === null) return;
      expect(idsByKey.get(`${round}-${key}`) ?? body.id).toBe(body.id);
      idsByKey.set(`${round}-${key}`, body.id);
    },
    async topUp({ key }) {
      if (
        await grant(server.ctx, {
          userId: member.id,
          credits: 30,
          reason: 'purchase',
          refId: `${round}-${key}`,
        })
      )
        granted += 30;
    },
  };
  const endings = {
    finish: () => undefined,
    crash: () => signalEngine('SIGKILL'),
    async timeOut() {
      server.clock.advance(TRY_ON_TIME_LIMIT_SECONDS);
      await Promise.all([1, 2].map(() => server.runPeriodic('fail-overdue-try-ons')));
    },
  };
  const step = fc.record({
    kind: fc.constantFrom('request', 'request', 'request', 'topUp'),
    client: fc.nat(1),
    key: fc.option(fc.nat(3), { freq: 3 }),
  });
  const burst = fc.array(step, { minLength: 2, maxLength: 5 });
  const race = (burst) => Promise.all(burst.map((step) => steps[step.kind](step)));

  const ending = fc.constantFrom(...Object.keys(endings));
  const property = fc.asyncProperty(burst, ending, burst, async (first, ending, second) => {
    round += 1;
    // Frozen, the engine keeps the first burst's jobs open for whatever befalls them during the second.
    signalEngine('SIGSTOP');
    await race(first);
    await Promise.all([race(second), endings[ending]()]).finally(() => signalEngine('SIGCONT'));

    const tryOns = await Promise.all(
      (await allPages(member, '/tryons')).map((tryOn) => follow(member, tryOn)),
    );
    const { credits, freeTryOnsLeft, ledger, ledgerSum } = await accountOf(member);
    const done = tryOns.filter(({ status }) => status === 'done');

    expect(tryOns).toHaveLength(seen.size);
    expect(credits).toBeGreaterThanOrEqual(0);
    expect(ledgerSum).toBe(credits);
    expect(credits).toBe(granted - done.reduce((sum, { costCredits }) => sum + costCredits, 0));
    expect(freeTryOnsLeft).toBe(FREE_TRY_ONS - done.filter(({ usedFreeTry }) => usedFreeTry).length);
    for (const { id, status, resultUrl } of tryOns) {
      const refunds = ledger.filter(({ refId, reason }) => refId === id && reason === 'refund');
      expect([refunds.length, resultUrl === null]).toEqual(status === 'failed' ? [1, true] : [0, false]);
    }
  });

  await fc.assert(property, { seed: 20, numRuns: 8, endOnFailure: true });

  const outcomes = (await allPages(member, '/tryons')).map(({ error }) => error);
  expect(outcomes).toEqual(expect.arrayContaining([null, 'timed_out']));
});
