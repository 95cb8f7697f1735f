import { directionSchema } from '@fairlead/domain/tariffs/tariff';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import type { StoreModule } from '../../store/types';

/** Shared by the three charge lists. An absent trade or direction means all of them. */
const tariffFiltersSchema = z
  .object({ country: z.string(), trade: z.string(), direction: directionSchema })
  .partial();
export type TariffFilters = z.infer<typeof tariffFiltersSchema>;

interface TariffsState {
  filters: TariffFilters;
}

declare module '../../store/types' {
  interface RootState {
    tariffs: TariffsState;
  }
}

const initialState: TariffsState = { filters: {} };

const slice = createSlice({
  name: 'tariffs',
  initialState,
  reducers: {
    updateTariffFilters(state, { payload }: PayloadAction<TariffFilters>) {
      Object.assign(state.filters, payload);
    },
  },
  selectors: { selectTariffFilters: (state) => state.filters },
});

export const { updateTariffFilters } = slice.actions;
export const { selectTariffFilters } = slice.selectors;

export const tariffsModule: StoreModule = {
  slice,
  storedFields: { filters: { schema: tariffFiltersSchema } },
};
