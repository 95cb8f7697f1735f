import fc from 'fast-check';
import { computeChargeLines, sumAmounts } from './charges';

const tiersArbitrary = fc
  .uniqueArray(fc.record({ fromDay: fc.integer({ min: 1, max: 40 }), cents: fc.nat(50_000) }), {
    selector: ({ fromDay }) => fromDay,
    minLength: 1,
    maxLength: 4,
  })
  .map((tiers) => tiers.toSorted((first, second) => first.fromDay - second.fromDay))
  .map((tiers) =>
    tiers.map((tier, index) => ({
      ...tier,
      toDay: tiers[index + 1] && tiers[index + 1].fromDay - 1,
      amount: tier.cents / 100,
    })),
  );

test('the total equals a day-by-day sum in whole cents', () => {
  fc.assert(
    fc.property(tiersArbitrary, fc.nat(30), fc.nat(60), (tiers, freeDays, daysUsed) => {
      let expectedCents = 0;
      for (let day = freeDays + 1; day <= daysUsed; day++) {
        expectedCents += (tiers.findLast(({ fromDay }) => fromDay <= day) ?? tiers[0]).cents;
      }

      expect(sumAmounts(computeChargeLines(tiers, freeDays, daysUsed))).toBe(expectedCents / 100);
    }),
    { seed: 1 },
  );
});

test('each day after the free days is charged exactly once', () => {
  fc.assert(
    fc.property(tiersArbitrary, fc.nat(30), fc.nat(60), (tiers, freeDays, daysUsed) => {
      const chargedDays = computeChargeLines(tiers, freeDays, daysUsed).flatMap((line) =>
        Array.from({ length: line.dayCount }, (_, index) => line.fromDay + index),
      );

      expect(chargedDays).toEqual(
        Array.from({ length: daysUsed - freeDays }, (_, index) => freeDays + 1 + index),
      );
    }),
    { seed: 2 },
  );
});
