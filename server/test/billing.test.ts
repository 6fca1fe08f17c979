import { describe, expect, it } from 'vitest';
import { grantPremium } from '../src/billing/grantCommand.ts';
import { isLocalBillingOn } from '../src/billing/localBilling.ts';
import { renewDueSubscriptions } from '../src/billing/subscriptions.ts';
import { DAY, HOUR } from '../src/platform/clock.ts';
import { readConfig } from '../src/platform/config.ts';
import { useServer } from './support/index.ts';

const server = useServer();

const subscribe = (member) => member.post('/billing/purchase', { planId: 'premium_monthly' });
const me = async (member) => (await member.get('/me')).body;
const subscriptionOf = async (member) => (await member.get('/billing/status')).body.subscription;

async function pass(seconds) {
  server.clock.advance(seconds);
  await server.runPeriodic('renew-subscriptions');
}

async function withBillingOff(work) {
  server.ctx.config.LOCAL_BILLING = false;
  await work().finally(() => delete server.ctx.config.LOCAL_BILLING);
}

describe('Premium', () => {
  it('grants 1,000 credits at once and on each renewal, with no gap between periods', async () => {
    const ann = await server.signUp();
    await Promise.all([subscribe(ann), subscribe(ann)]);
    expect(await me(ann)).toMatchObject({ plan: 'premium', credits: 1200 });

    await pass(29 * DAY);
    expect((await me(ann)).credits).toBe(1200);
    await pass(DAY - HOUR / 2);
    server.clock.advance(HOUR);
    expect(await me(ann)).toMatchObject({ plan: 'premium', credits: 2200 });
  });

  it('makes up each renewal once after downtime, also when two servers race', async () => {
    const [ann, peer] = await Promise.all([server.signUp(), server.startPeer()]);
    await subscribe(ann);
    server.clock.advance(65 * DAY);
    await Promise.all([server.ctx, peer.ctx, server.ctx].map(renewDueSubscriptions));

    expect(await me(ann)).toMatchObject({ plan: 'premium', credits: 3200 });
    const reasons = (await ann.get('/credits/ledger')).body.items.map((entry) => entry.reason);
    expect(reasons).toEqual(['premium_grant', 'premium_grant', 'premium_grant', 'signup']);
  });

  it('runs to the end of its period after a cancel, and keeps the credits', async () => {
    const ann = await server.signUp();
    await subscribe(ann);
    expect((await ann.post('/billing/cancel')).body.subscription.status).toBe('canceled');
    await pass(29 * DAY);
    expect((await me(ann)).plan).toBe('premium');
    await pass(2 * DAY);
    expect(await me(ann)).toMatchObject({ plan: 'free', credits: 1200 });

    await subscribe(ann);
    expect(await me(ann)).toMatchObject({ plan: 'premium', credits: 2200 });
  });

  it('gives no second grant for cancelling and subscribing again', async () => {
    const ann = await server.signUp();
    const first = (await subscribe(ann)).body.subscription;
    await ann.post('/billing/cancel');
    await pass(10 * DAY);
    expect((await subscribe(ann)).body.subscription).toEqual(first);
    expect((await me(ann)).credits).toBe(1200);
  });

  it('lapses when purchases have been turned off', async () => {
    const ann = await server.signUp();
    await subscribe(ann);
    await withBillingOff(() => pass(31 * DAY));
    expect((await subscriptionOf(ann)).status).toBe('past_due');
    expect(await me(ann)).toMatchObject({ plan: 'free', credits: 1200 });
  });

  it('lasts for the months that the operator grants, with purchases off', () =>
    withBillingOff(async () => {
      const ann = await server.signUp();
      await grantPremium(server.ctx, ann.user.handle, '2');
      expect(await me(ann)).toMatchObject({ plan: 'premium', credits: 1200 });
      await ann.post('/billing/cancel');
      await pass(59 * DAY);
      expect(await me(ann)).toMatchObject({ plan: 'premium', credits: 2200 });
      await pass(2 * DAY);
      expect(await me(ann)).toMatchObject({ plan: 'free', credits: 2200 });
      await expect(grantPremium(server.ctx, ann.user.handle, '1,5')).rejects.toThrow('whole number');
    }));
});

describe('purchases', () => {
  it('adds a pack once for each idempotency key', async () => {
    const ann = await server.signUp();
    const buy = (key) => ann.post('/billing/purchase', { planId: 'credits_500' }, { 'idempotency-key': key });
    await Promise.all([buy('a'), buy('a'), buy('b')]);
    expect(await me(ann)).toMatchObject({ plan: 'free', credits: 1200 });
  });

  it('changes nothing when it is refused', () =>
    withBillingOff(async () => {
      const ann = await server.signUp();
      expect((await ann.get('/billing/plans')).body.items).toEqual([]);
      expect(await subscribe(ann)).toMatchObject({ status: 403, body: { code: 'billing_off' } });
      expect((await ann.post('/billing/purchase', { planId: 'everything' })).status).toBe(400);
      expect(await me(ann)).toMatchObject({ plan: 'free', credits: 200 });
      expect(await subscriptionOf(ann)).toBeNull();
    }));

  it.each([
    [{}, true],
    [{ HOST: '::1', PUBLIC_URL: 'http://localhost:3000' }, true],
    [{ HOST: '0.0.0.0' }, false],
    [{ PUBLIC_URL: 'https://looks.example.com' }, false],
    [{ TRUST_PROXY: '127.0.0.1' }, false],
    [{ HOST: '0.0.0.0', LOCAL_BILLING: 'on' }, true],
  ])('with %j are free of charge: %s', (environment, isOn) => {
    expect(isLocalBillingOn(readConfig(environment))).toBe(isOn);
  });
});
