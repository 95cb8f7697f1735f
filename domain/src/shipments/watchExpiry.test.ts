import { isWatchExpired } from './watchExpiry';

const delivered = { status: 'DELIVERED', deliveredAt: '2027-03-01T12:00:00+01:00' };

test.each([
  ['2027-03-31T10:59:00Z', false],
  ['2027-03-31T11:00:00Z', true],
])('at %s, expiry counted from the delivery is %s', (now, expected) => {
  expect(isWatchExpired(delivered, '2027-01-01T00:00:00Z', new Date(now))).toBe(expected);
});

test.each([
  ['2027-06-30T23:59:00Z', false],
  ['2027-07-01T00:00:00Z', true],
])('at %s, expiry counted from a watch added after delivery is %s', (now, expected) => {
  expect(isWatchExpired(delivered, '2027-06-01T00:00:00Z', new Date(now))).toBe(expected);
});

test('a shipment that is not fully delivered never expires', () => {
  const shipment = { ...delivered, status: 'DISCHARGED' };
  expect(isWatchExpired(shipment, '2027-01-01T00:00:00Z', new Date('2030-01-01'))).toBe(false);
});
