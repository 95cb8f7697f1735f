const LOCATION_DEFAULTS = { lat: null, lng: null, timeZone: null };

export const NINGBO = {
  ...LOCATION_DEFAULTS,
  code: 'CNNGB',
  name: 'Ningbo',
  country: 'CN',
  countryName: 'China',
  kind: 'PORT',
};
export const CHICAGO = {
  ...LOCATION_DEFAULTS,
  code: 'USCHI',
  name: 'Chicago',
  country: 'US',
  countryName: 'United States',
  kind: 'INLAND',
};

export const VESSEL_LEG = {
  from: 'CNNGB',
  fromName: 'Ningbo',
  to: 'USLAX',
  toName: 'Los Angeles',
  depart: '2027-01-12T18:00:00+08:00',
  arrive: '2027-01-27T06:00:00-08:00',
  mode: 'VESSEL',
  vessel: 'Pacific Skua',
  voyage: '203E',
  serviceCode: 'TP1',
  serviceName: 'Pacific Express',
};

export const RAIL_LEG = {
  from: 'USLAX',
  fromName: 'Los Angeles',
  to: 'USCHI',
  toName: 'Chicago',
  depart: '2027-01-29T11:00:00-08:00',
  arrive: '2027-02-04T02:00:00-06:00',
  mode: 'RAIL',
};

export function createRouting(overrides = {}) {
  return {
    departure: VESSEL_LEG.depart,
    arrival: RAIL_LEG.arrive,
    transitDays: 23,
    transshipments: 0,
    score: 25,
    legs: [VESSEL_LEG, RAIL_LEG],
    cutOffs: {
      documentation: '2027-01-08T16:00:00+08:00',
      vgm: '2027-01-10T12:00:00+08:00',
      gateIn: '2027-01-10T12:00:00+08:00',
    },
    ...overrides,
  };
}
