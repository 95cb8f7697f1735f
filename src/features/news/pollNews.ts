import type { PushMessage } from '@fairlead/domain/push/pushMessage';
import type { AppThunk } from '../../store/types';
import { handlePushMessage } from './handlePushMessage';

/** Handles missed news without the stream, and without a mounted component. */
export function pollNews(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { pushChannel, eventStream }) => {
    const messages: PushMessage[] = [];
    const unsubscribe = pushChannel.onMessage((message) => messages.push(message));
    await eventStream.pollNews();
    unsubscribe();
    for (const message of messages) await dispatch(handlePushMessage(message));
  };
}
