export const VALENCIA = {
  code: 'ESVLC',
  name: 'Valencia',
  country: 'ES',
  countryName: 'Spain',
  kind: 'PORT',
  lat: 39.44,
  lng: -0.32,
  timeZone: 'Europe/Madrid',
};

export const TORONTO = {
  code: 'CATOR',
  name: 'Toronto',
  country: 'CA',
  countryName: 'Canada',
  kind: 'INLAND',
  lat: 43.65,
  lng: -79.38,
  timeZone: 'America/Toronto',
};

export const QUOTE_REQUEST = {
  origin: VALENCIA,
  destination: TORONTO,
  containerType: '40RH',
  quantity: 2,
  readyDate: '2027-01-18',
  commodity: 'Clementines',
  temperatureC: 5,
};
