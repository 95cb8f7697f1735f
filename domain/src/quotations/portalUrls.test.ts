import fc from 'fast-check';
import { QUOTE_REQUEST } from '../../../test/support/quoteFixtures';
import { createHandOffUrl, getUrlTarget } from './portalUrls';

const PORTAL_URL = 'https://portal.example.com/quote';

function getParameters(overrides) {
  return new URL(createHandOffUrl(PORTAL_URL, { ...QUOTE_REQUEST, ...overrides })).searchParams;
}

test('the hand-off URL adds the documented parameters to those of the portal address', () => {
  expect(createHandOffUrl(`${PORTAL_URL}?source=app#new`, QUOTE_REQUEST)).toBe(
    `${PORTAL_URL}?source=app&origin=ESVLC&originKind=PORT&destination=CATOR` +
      '&destinationKind=INLAND&containerType=40RH&quantity=2&readyDate=2027-01-18' +
      '&commodity=Clementines&temperatureC=5#new',
  );
});

test('a temperature of 0 is sent', () => {
  expect(getParameters({ temperatureC: 0 }).get('temperatureC')).toBe('0');
});

test('any commodity text arrives unchanged', () => {
  const property = fc.property(fc.string({ unit: 'binary' }), (commodity) => {
    expect(getParameters({ commodity }).getAll('commodity')).toEqual([commodity]);
  });
  fc.assert(property, { seed: 1, examples: [['Nuts & bolts #4 100%+&quantity=9']] });
});

test.each([
  ['https://portal.example.com/bookings?id=1', 'internal'],
  ['https://PORTAL.example.com:443/', 'internal'],
  ['https://login.example.com/authorize', 'internal'],
  ['https://portal.example.com.example.org/', 'external'],
  ['https://portal.example.com@example.org/', 'external'],
  ['https://portal.example.com:8443/', 'external'],
  ['http://portal.example.com/', 'external'],
  ['mailto:sales@example.com', 'external'],
  ['tel:+442079460100', 'external'],
  ['blob:https://portal.example.com/1', 'blocked'],
  ['intent://scan', 'blocked'],
  ['about:blank', 'blocked'],
  ['', 'blocked'],
])('%j is %s', (url, expected) => {
  expect(getUrlTarget(url, [PORTAL_URL, 'https://login.example.com/', 'malformed'])).toBe(expected);
});
