import { useEffect } from 'react';
import { useAppDispatch, useAppSelector, useServices } from '../../store/hooks';
import { useIsForeground } from '../../utils/useIsForeground';
import { selectDeviceId } from '../preferences/preferencesSlice';
import { handlePushMessage } from './handlePushMessage';

/** Keeps the stream open while the app is in the foreground, and reopens it for a new deviceId. */
export function usePushConnection(): void {
  const dispatch = useAppDispatch();
  const { pushChannel, eventStream } = useServices();
  const deviceId = useAppSelector(selectDeviceId);
  const isForeground = useIsForeground();

  useEffect(
    () => pushChannel.onMessage((message) => void dispatch(handlePushMessage(message))),
    [dispatch, pushChannel],
  );
  useEffect(() => {
    if (isForeground) eventStream.open();
    return () => eventStream.close();
  }, [eventStream, isForeground, deviceId]);
}
