import type { AppThunk } from '../../store/types';
import { selectPermission, updateNotifications } from './notificationsSlice';

export function refreshPermission(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { notifier }) => {
    dispatch(updateNotifications({ systemPermission: await notifier.getPermission() }));
  };
}

/** Shows the system's prompt, unless the user has answered it before. */
export function requestPermission(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { notifier }) => {
    if (selectPermission(getState()) !== 'undetermined') return;
    const systemPermission = await notifier.requestPermission();
    const wasRequestDenied = systemPermission === 'denied';
    dispatch(updateNotifications({ systemPermission, wasRequestDenied }));
  };
}
