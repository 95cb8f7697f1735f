import { pollNews } from '../../features/news/pollNews';
import { refreshWatchedShipments } from '../../features/shipments/watchThunks';
import type { AppStore } from '../../store/createStore';
import type { AppThunk } from '../../store/types';
import { reportShipmentChanges, rescheduleReminders } from './shipmentAlerts';

function pollUpdates(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { eventStream }) => {
    if (eventStream.isConnected()) return;
    await Promise.all([dispatch(pollNews()), dispatch(refreshWatchedShipments())]);
    await dispatch(reportShipmentChanges());
    await dispatch(rescheduleReminders());
  };
}

/** Does the stream's work while that is not connected. It needs no mounted component. */
export async function runBackgroundCheck(store: AppStore): Promise<void> {
  await store.loadChanges();
  await store.dispatch(pollUpdates());
  // The system may suspend the app as soon as this promise resolves.
  await store.saveChanges();
}
