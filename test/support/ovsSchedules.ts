import type { TestDatabase } from './testDatabase';

const LOCATIONS = [
  ['CNNGB', 'Ningbo', 'PORT', 'Asia/Shanghai'],
  ['CNWUH', 'Wuhan', 'INLAND', 'Asia/Shanghai'],
  ['KRPUS', 'Busan', 'PORT', 'Asia/Seoul'],
  ['USLAX', 'Los Angeles', 'PORT', 'America/Los_Angeles'],
  ['USNYC', 'New York', 'PORT', 'America/New_York'],
  ['USCHI', 'Chicago', 'INLAND', 'America/Chicago'],
  ['FRLIO', 'Lyon', 'INLAND', 'Europe/Paris'],
];

export async function insertScheduleLocations(database: TestDatabase) {
  for (const values of LOCATIONS) {
    await database.query(
      'insert into locations (code, country, name, kind, time_zone) values ($1, left($1, 2), $2, $3, $4)',
      values,
    );
  }
}

/** `times` has keys such as `ARRI_PLN` and `DEPA_EST`. */
export function createOvsCall(reference: string, portCode: string, times = {}, overrides = {}) {
  return {
    transportCallReference: reference,
    carrierImportVoyageNumber: '202W',
    carrierExportVoyageNumber: '203E',
    location: { locationType: 'UNLO', UNLocationCode: portCode },
    timestamps: Object.entries(times).map(([key, eventDateTime]) => {
      const [eventTypeCode, eventClassifierCode] = key.split('_');
      return { eventTypeCode, eventClassifierCode, eventDateTime };
    }),
    ...overrides,
  };
}

export function createOvsService(transportCalls: unknown[], vesselOverrides = {}) {
  const vessel = { vesselIMONumber: '9000001', vesselName: 'Pacific Skua', isDummyVessel: false };
  return {
    carrierServiceCode: 'TP1',
    carrierServiceName: 'Pacific Express',
    vesselSchedules: [{ ...vessel, ...vesselOverrides, transportCalls }],
  };
}
