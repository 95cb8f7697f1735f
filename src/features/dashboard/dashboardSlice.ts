import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import type { StoreModule } from '../../store/types';

const cardFieldSchema = z.enum(['ETA', 'VESSEL', 'LAST_EVENT', 'PROGRESS']);
export type CardField = z.infer<typeof cardFieldSchema>;

const sortSchema = z.enum(['ETA', 'UPDATED', 'MANUAL']);
export type DashboardSort = z.infer<typeof sortSchema>;

const viewSchema = z.enum(['CARDS', 'LIST']);

interface DashboardPrefs {
  fields: CardField[];
  sort: DashboardSort;
  view: z.infer<typeof viewSchema>;
}

declare module '../../store/types' {
  interface RootState {
    dashboard: DashboardPrefs;
  }
}

const initialState: DashboardPrefs = {
  fields: [...cardFieldSchema.options],
  sort: 'ETA',
  view: 'CARDS',
};

const slice = createSlice({
  name: 'dashboard',
  initialState,
  reducers: {
    updateDashboardPrefs(state, { payload }: PayloadAction<Partial<DashboardPrefs>>) {
      Object.assign(state, payload);
    },
  },
  selectors: { selectDashboardPrefs: (state) => state },
});

export const { updateDashboardPrefs } = slice.actions;
export const { selectDashboardPrefs } = slice.selectors;

export const dashboardModule: StoreModule = {
  slice,
  storedFields: {
    fields: { schema: z.array(cardFieldSchema) },
    sort: { schema: sortSchema },
    view: { schema: viewSchema },
  },
};
