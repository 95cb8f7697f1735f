import type { TariffKind } from '@fairlead/domain/tariffs/tariff';

export const TARIFF_KIND_TITLES: Record<TariffKind, string> = {
  SURCHARGE: 'Trade Surcharges',
  LOCAL_CHARGE: 'Local Charges & Service Fees',
  DND: 'Detention & Demurrage',
};
