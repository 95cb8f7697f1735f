import type { StoreModule } from '../../store/types';
import { historyEntrySchema, shipmentsSlice, watchSchema } from './shipmentsSlice';
import { loadWatchedShipments } from './watchThunks';

export const shipmentsModule: StoreModule = {
  slice: shipmentsSlice,
  storedFields: {
    watches: { schema: watchSchema, isCollection: true },
    history: { schema: historyEntrySchema, isCollection: true },
  },
  initialize: (dispatch) => void dispatch(loadWatchedShipments()),
};
