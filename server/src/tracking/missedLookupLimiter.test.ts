import { MissedLookupLimiter } from './missedLookupLimiter';

function createLimiterWithMisses(missCount: number) {
  const limiter = new MissedLookupLimiter(600);
  limiter.recordLookup('office', missCount, 0);
  return limiter;
}

test('hits use no token', () => {
  const limiter = createLimiterWithMisses(599);

  limiter.recordLookup('office', 0, 0);

  expect(() => limiter.assertAllowed('office', 0)).not.toThrow();
});

test('a client that runs out waits for one token, not for the hour', () => {
  const limiter = createLimiterWithMisses(600);

  expect(() => limiter.assertAllowed('office', 5999)).toThrow('600 lookups an hour');
  expect(() => limiter.assertAllowed('office', 6000)).not.toThrow();
});

test('an overdrawn bucket lengthens the wait', () => {
  expect(() => createLimiterWithMisses(629).assertAllowed('office', 0)).toThrow(
    expect.objectContaining({ retryAfterSeconds: 180 }),
  );
});

test('a hit that was in flight when the limit was reached is refused', () => {
  expect(() => createLimiterWithMisses(600).recordLookup('office', 0, 0)).toThrow();
});

test('other clients are not limited', () => {
  expect(() => createLimiterWithMisses(600).assertAllowed('home', 0)).not.toThrow();
});
