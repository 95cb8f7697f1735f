import { LOCAL_DATE_FORMAT } from '@fairlead/domain/common/calendar';
import { containerTypeSchema, type ContainerType } from '@fairlead/domain/common/containerType';
import { directionSchema, type ClockKind } from '@fairlead/domain/tariffs/tariff';
import moment from 'moment';
import type { tariffs } from '../../../server/src/tariffs/tables';
import { toLocalPrice, type CountryProfile } from './countryProfiles';

type TariffRow = typeof tariffs.$inferInsert;
type ChargeFields = Pick<TariffRow, 'name' | 'unit' | 'amount'> & Partial<TariffRow>;

const FREIGHT_FACTORS = { '20DV': 1, '40DV': 2, '40HC': 2, '20RF': 1.5, '40RH': 3 };
const HANDLING_DOLLARS = { '20DV': 280, '40DV': 330, '40HC': 330, '20RF': 380, '40RH': 430 };
const DAILY_DOLLARS = { '20DV': 52, '40DV': 81, '40HC': 87, '20RF': 130, '40RH': 175 };
const DETENTION_FREE_DAYS = 4;
const REEFER_FREE_DAYS = 3;

const CLOCK_CHARGES: Record<ClockKind, { name: string; code: string; priceFactor: number }> = {
  DEMURRAGE: { name: 'Demurrage', code: 'DEM', priceFactor: 1 },
  DETENTION: { name: 'Detention', code: 'DET', priceFactor: 0.8 },
  COMBINED: { name: 'Combined demurrage and detention', code: 'DND', priceFactor: 1 },
};

function mapContainerTypes(createCharge: (type: ContainerType) => ChargeFields): ChargeFields[] {
  return containerTypeSchema.options.map((type) => ({
    ...createCharge(type),
    containerType: type,
  }));
}

/** Periods are calendar months, so a later seeding continues them without an overlap. */
function getMonthValidity(
  now: Date,
  monthOffset: number,
): Pick<TariffRow, 'validFrom' | 'validTo'> {
  const month = moment.utc(now).add(monthOffset, 'months');
  return {
    validFrom: month.startOf('month').format(LOCAL_DATE_FORMAT),
    validTo: month.endOf('month').format(LOCAL_DATE_FORMAT),
  };
}

function createBunkerCharges(trade: string, now: Date, monthOffset: number): ChargeFields[] {
  const baseDollars = trade.startsWith('Intra') ? 110 : 420;
  const seasonalDollars = 15 * ((now.getUTCMonth() + 12 + monthOffset) % 4);
  return mapContainerTypes((type) => ({
    ...getMonthValidity(now, monthOffset),
    name: 'Bunker adjustment factor',
    code: 'BAF',
    trade,
    unit: 'CONTAINER',
    amount: Math.round((baseDollars + seasonalDollars) * FREIGHT_FACTORS[type]),
  }));
}

function createSurcharges({ trades }: CountryProfile, now: Date): ChargeFields[] {
  const [mainTrade] = trades;
  const charges: ChargeFields[] = [
    ...trades.flatMap((trade) =>
      [-1, 0, 1].flatMap((offset) => createBunkerCharges(trade, now, offset)),
    ),
    { name: 'Carrier security fee', code: 'CSF', unit: 'CONTAINER', amount: 14 },
    {
      name: 'Currency adjustment factor',
      code: 'CAF',
      trade: mainTrade,
      unit: 'PERCENT',
      amount: 4.5,
    },
    { name: 'Emissions surcharge', code: 'EMS', unit: 'TEU', amount: 62 },
    {
      ...getMonthValidity(now, 1),
      name: 'Peak season surcharge',
      code: 'PSS',
      trade: mainTrade,
      unit: 'TEU',
      amount: 250,
    },
  ];
  return charges.map((charge) => ({ ...charge, currency: 'USD' }));
}

function createLocalCharges(profile: CountryProfile): ChargeFields[] {
  const handlingCharges = directionSchema.options.flatMap((direction) =>
    mapContainerTypes((type) => ({
      name: 'Terminal handling',
      code: 'THC',
      direction,
      unit: 'CONTAINER',
      amount: HANDLING_DOLLARS[type],
    })),
  );
  const charges: ChargeFields[] = [
    ...handlingCharges,
    { name: 'Bill of lading fee', code: 'BLF', direction: 'EXPORT', unit: 'BL', amount: 58 },
    { name: 'Seal fee', code: 'SEL', direction: 'EXPORT', unit: 'CONTAINER', amount: 11 },
    { name: 'Delivery order fee', code: 'DOF', direction: 'IMPORT', unit: 'BL', amount: 52 },
    { name: 'Document amendment', code: 'AMF', unit: 'BL', amount: 70 },
    { name: 'Reefer plug-in and monitoring', code: 'RPM', unit: 'DAY', amount: 75 },
  ];
  return charges.map((charge) => ({ ...charge, amount: toLocalPrice(charge.amount, profile) }));
}

function createClockCharges(profile: CountryProfile): ChargeFields[] {
  const clocks: ClockKind[] =
    profile.clocks === 'COMBINED' ? ['COMBINED'] : ['DEMURRAGE', 'DETENTION'];
  return clocks.flatMap((clock) => {
    const { name, code, priceFactor } = CLOCK_CHARGES[clock];
    const freeDays = clock === 'DETENTION' ? DETENTION_FREE_DAYS : profile.freeDays;
    return directionSchema.options.flatMap((direction) =>
      mapContainerTypes((type) => ({
        name,
        code,
        clock,
        direction,
        unit: 'DAY',
        amount: toLocalPrice(DAILY_DOLLARS[type] * priceFactor, profile),
        freeDays: type.includes('R') ? REEFER_FREE_DAYS : freeDays,
        dayCounting: profile.dayCounting,
      })),
    );
  });
}

export function createTariffRows(profile: CountryProfile, now: Date): TariffRow[] {
  const { country, currency } = profile;
  const defaults = { country, currency, validFrom: getMonthValidity(now, -6).validFrom };
  const toRows = (kind: TariffRow['kind'], charges: ChargeFields[]): TariffRow[] =>
    charges.map((charge) => ({ ...defaults, kind, ...charge }));
  return [
    ...toRows('SURCHARGE', createSurcharges(profile, now)),
    ...toRows('LOCAL_CHARGE', createLocalCharges(profile)),
    ...toRows('DND', createClockCharges(profile)),
  ];
}
