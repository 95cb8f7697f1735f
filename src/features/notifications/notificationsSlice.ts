import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import type { PermissionStatus } from '../../services/notifier';
import type { StoreModule } from '../../store/types';

interface NotificationsState {
  areShipmentAlertsEnabled: boolean;
  /** Undefined until it has been read from the system. */
  systemPermission?: PermissionStatus;
  /** After one refusal, Android reports the same status as before the first request. */
  wasRequestDenied: boolean;
  isPromptDismissed: boolean;
}

declare module '../../store/types' {
  interface RootState {
    notifications: NotificationsState;
  }
}

const initialState: NotificationsState = {
  areShipmentAlertsEnabled: true,
  wasRequestDenied: false,
  isPromptDismissed: false,
};

const slice = createSlice({
  name: 'notifications',
  initialState,
  reducers: {
    updateNotifications(state, { payload }: PayloadAction<Partial<NotificationsState>>) {
      Object.assign(state, payload);
    },
  },
  selectors: {
    selectPermission: ({ systemPermission, wasRequestDenied }): PermissionStatus | undefined =>
      systemPermission === 'undetermined' && wasRequestDenied ? 'denied' : systemPermission,
    selectAreShipmentAlertsEnabled: (state) => state.areShipmentAlertsEnabled,
    selectIsPromptDismissed: (state) => state.isPromptDismissed,
  },
});

export const { updateNotifications } = slice.actions;
export const { selectPermission, selectAreShipmentAlertsEnabled, selectIsPromptDismissed } =
  slice.selectors;

export const notificationsModule: StoreModule = {
  slice,
  storedFields: {
    areShipmentAlertsEnabled: { schema: z.boolean() },
    wasRequestDenied: { schema: z.boolean() },
    isPromptDismissed: { schema: z.boolean() },
  },
  deleteExternalData: (_dispatch, _getState, { notifier }) => notifier.clear(),
};
