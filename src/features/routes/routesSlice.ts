import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import type { StoreModule } from '../../store/types';

export const ALL_TRADE_AREAS = '';

interface RoutesState {
  tradeArea: string;
}

declare module '../../store/types' {
  interface RootState {
    routes: RoutesState;
  }
}

const initialState: RoutesState = { tradeArea: ALL_TRADE_AREAS };

const slice = createSlice({
  name: 'routes',
  initialState,
  reducers: {
    setTradeArea(state, { payload }: PayloadAction<string>) {
      state.tradeArea = payload;
    },
  },
  selectors: { selectTradeArea: (state) => state.tradeArea },
});

export const { setTradeArea } = slice.actions;
export const { selectTradeArea } = slice.selectors;

export const routesModule: StoreModule = {
  slice,
  storedFields: { tradeArea: { schema: z.string() } },
  deleteExternalData: (_dispatch, _getState, { imageCache }) => imageCache.clear(),
};
