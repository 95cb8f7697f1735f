import { locationSchema } from '@fairlead/domain/locations/location';
import { directionSchema } from '@fairlead/domain/tariffs/tariff';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import type { StoreModule } from '../../store/types';

/** Without a `pair`, the port's usual pair applies. */
const rateSelectionSchema = z.object({
  port: locationSchema.optional(),
  direction: directionSchema,
  pair: z.object({ from: z.string(), to: z.string() }).optional(),
});
export type RateSelection = z.infer<typeof rateSelectionSchema>;

interface RatesState {
  selection: RateSelection;
}

declare module '../../store/types' {
  interface RootState {
    rates: RatesState;
  }
}

const initialState: RatesState = { selection: { direction: 'EXPORT' } };

const slice = createSlice({
  name: 'rates',
  initialState,
  reducers: {
    updateRateSelection(state, { payload }: PayloadAction<Partial<RateSelection>>) {
      Object.assign(state.selection, payload);
    },
  },
  selectors: { selectRateSelection: (state) => state.selection },
});

export const { updateRateSelection } = slice.actions;
export const { selectRateSelection } = slice.selectors;

export const ratesModule: StoreModule = {
  slice,
  storedFields: { selection: { schema: rateSelectionSchema } },
};
