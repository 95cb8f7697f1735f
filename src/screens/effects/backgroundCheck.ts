import type { PushMessage } from '@fairlead/domain/push/pushMessage';
import { handlePushMessage } from '../../features/news/handlePushMessage';
import { refreshWatchedShipments } from '../../features/shipments/watchThunks';
import type { AppStore } from '../../store/createStore';
import type { AppThunk } from '../../store/types';
import { reportShipmentChanges, rescheduleReminders } from './shipmentAlerts';

function checkNews(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { pushChannel, eventStream }) => {
    if (eventStream.isConnected()) return;
    const messages: PushMessage[] = [];
    const unsubscribe = pushChannel.onMessage((message) => messages.push(message));
    await eventStream.pollNews();
    unsubscribe();
    for (const message of messages) await dispatch(handlePushMessage(message));
  };
}

function checkShipments(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { eventStream }) => {
    if (eventStream.isConnected()) return;
    await dispatch(refreshWatchedShipments());
    await dispatch(reportShipmentChanges());
    await dispatch(rescheduleReminders());
  };
}

/** Does the stream's work while that is not connected. It needs no mounted component. */
export async function runBackgroundCheck(store: AppStore): Promise<void> {
  await store.loadChanges();
  await Promise.all([store.dispatch(checkNews()), store.dispatch(checkShipments())]);
  // The system may suspend the app as soon as this promise resolves.
  await store.saveChanges();
}
