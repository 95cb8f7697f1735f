import { addDays } from '@fairlead/domain/common/calendar';
import { deleteDeviceEndpoint } from '@fairlead/domain/push/pushEndpoints';
import { z } from 'zod';
import type { StoreModule } from '../../store/types';
import { getDeviceToday } from '../../utils/dateFormat';
import { selectDeviceId } from '../preferences/preferencesSlice';
import { FEED_SPAN_DAYS } from './newsApi';
import { newsSlice, removeReadMarksBefore, selectCursor } from './newsSlice';

export const newsModule: StoreModule = {
  slice: newsSlice,
  storedFields: {
    subscriptions: { schema: z.boolean(), isCollection: true },
    cursor: { schema: z.number().int().nonnegative() },
    readTimes: { schema: z.string(), isCollection: true },
  },
  initialize(dispatch, getState, { eventStream }) {
    eventStream.setDeviceProvider(() => ({
      deviceId: selectDeviceId(getState()),
      cursor: selectCursor(getState()),
    }));
    dispatch(removeReadMarksBefore(addDays(getDeviceToday(), -FEED_SPAN_DAYS)));
  },
  // Not awaited: deletion has to work offline, and the backend expires unseen devices by itself.
  deleteExternalData(_dispatch, getState, { api }) {
    void api.send(deleteDeviceEndpoint, { deviceId: selectDeviceId(getState()) });
  },
};
