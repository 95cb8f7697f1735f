import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import type { StoreModule } from '../../store/types';
import { DATE_FORMATS, type DateFormat } from '../../utils/dateFormat';

const themePreferenceSchema = z.enum(['system', 'light', 'dark']);
export type ThemePreference = z.infer<typeof themePreferenceSchema>;

const mapAppSchema = z.enum(['SYSTEM', 'GOOGLE', 'WAZE', 'ASK']);
export type MapApp = z.infer<typeof mapAppSchema>;

export interface Preferences {
  theme: ThemePreference;
  dateFormat: DateFormat;
  mapApp: MapApp;
  /** Anonymous and random. It is assigned before the first screen shows. */
  deviceId: string;
}

declare module '../../store/types' {
  interface RootState {
    preferences: Preferences;
  }
}

const initialState: Preferences = {
  theme: 'system',
  dateFormat: 'D MMM YYYY',
  mapApp: 'ASK',
  deviceId: '',
};

const slice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    updatePreferences(state, { payload }: PayloadAction<Partial<Preferences>>) {
      Object.assign(state, payload);
    },
  },
  selectors: {
    selectPreferences: (state) => state,
    selectDeviceId: (state) => state.deviceId,
  },
});

export const { updatePreferences } = slice.actions;
export const { selectPreferences, selectDeviceId } = slice.selectors;

export const preferencesModule: StoreModule = {
  slice,
  storedFields: {
    theme: { schema: themePreferenceSchema },
    dateFormat: { schema: z.enum(DATE_FORMATS) },
    mapApp: { schema: mapAppSchema },
    deviceId: { schema: z.string().uuid() },
  },
  initialize(dispatch, getState, { createId, crashReporter }) {
    if (!selectDeviceId(getState())) dispatch(updatePreferences({ deviceId: createId() }));
    crashReporter.setDeviceId(selectDeviceId(getState()));
  },
};
