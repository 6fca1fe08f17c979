import fc from 'fast-check';
import { cropRegionSchema } from '#contract';
import { dragged, MAX_ZOOM, widestRegion, zoomed, zoomOf } from '../src/utils/cropRegion';
import { createSwitchSender } from '../src/utils/switchSender';

const SEEDED = { seed: 6, numRuns: 200 };
const between = (min, max) => fc.double({ min, max, noNaN: true });

describe('a crop region', () => {
  const point = fc.record({ x: between(-3, 3), y: between(-3, 3) });

  it('stays inside the picture, in the frame’s shape, whatever the fingers do', () => {
    const moves = fc.array(fc.record({ by: point, focus: point, factor: between(0.01, 100) }));
    fc.assert(
      fc.property(between(0.1, 10), fc.constantFrom(1, 1.8), moves, (aspect, frameAspect, steps) => {
        const region = steps.reduce(
          (before, { by, focus, factor }) => zoomed(dragged(before, by), zoomOf(before) * factor, focus),
          widestRegion(aspect, frameAspect),
        );
        expect(cropRegionSchema.safeParse(region).error).toBeUndefined();
        expect(Math.max(region.left + region.width, region.top + region.height)).toBeLessThan(1.000001);
        expect((region.width * aspect) / region.height).toBeCloseTo(frameAspect);
        expect(zoomOf(region)).toBeLessThan(MAX_ZOOM + 0.000001);
      }),
      SEEDED,
    );
  });

  it('keeps what is between the fingers in place while zooming', () => {
    const region = zoomed(widestRegion(1, 1), 2, { x: 0.25, y: 1 });
    expect(region).toEqual({ left: 0.125, top: 0.5, width: 0.5, height: 0.5 });
  });
});

describe('a switch sender', () => {
  it('has one request in flight, and leaves screen and server agreeing', async () => {
    const steps = fc.array(fc.constantFrom('flip', 'answer', 'fail'), { maxLength: 30 });
    await fc.assert(
      fc.asyncProperty(steps, async (script) => {
        const state = { shown: false, stored: false };
        const inFlight = [];
        const flip = createSwitchSender({
          send: (_key, on) => new Promise((resolve, reject) => inFlight.push({ on, resolve, reject })),
          onSettled: (_key, on) => expect(on).toBe(state.shown),
          onFailed: (_key, held, error) => {
            expect(error).toBe('offline');
            state.shown = held;
          },
        });

        for (const step of [...script, 'answer', 'answer']) {
          const request = step === 'flip' ? flip('post', (state.shown = !state.shown)) : inFlight.shift();
          if (step === 'answer') request?.resolve((state.stored = request.on));
          if (step === 'fail') request?.reject('offline');
          await Promise.resolve();
          expect(inFlight.length).toBeLessThanOrEqual(1);
        }
        expect([state.shown, inFlight]).toEqual([state.stored, []]);
      }),
      SEEDED,
    );
  });
});
