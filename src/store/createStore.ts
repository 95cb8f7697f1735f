import {
  combineReducers,
  configureStore,
  type Reducer,
  type Store,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { Services } from '../services/services';
import { applyStoredRecords, Persistence, resetState } from './persistence';
import { queriesSlice } from './queriesSlice';
import { applyRecords, type SliceStates } from './records';
import { deleteStoredCopies } from './storedCopies';
import type { AppDispatch, RootState, StoreModule } from './types';

export interface AppStore extends Store<RootState> {
  dispatch: AppDispatch;
  /** Applies what a second tab or the background task has stored since the last load. */
  loadChanges: () => Promise<void>;
  /** Resolves when every change made so far has been written. */
  saveChanges: () => Promise<void>;
  deleteAllLocalData: () => Promise<void>;
}

function createRootReducer(modules: StoreModule[]): Reducer {
  const slices = [queriesSlice, ...modules.map(({ slice }) => slice)];
  const reduceSlices: Reducer<SliceStates> = combineReducers(
    Object.fromEntries(slices.map(({ name, reducer }) => [name, reducer as Reducer])),
  );
  const initialState = reduceSlices(undefined, resetState());

  return (state: SliceStates = initialState, action: UnknownAction) => {
    if (resetState.match(action)) return initialState;
    if (applyStoredRecords.match(action)) return applyRecords(state, initialState, action.payload);
    return reduceSlices(state, action);
  };
}

/** Resolves after stored records are loaded, so nothing can be written over them before that. */
export async function createStore(modules: StoreModule[], services: Services): Promise<AppStore> {
  const persistence = new Persistence(modules, services.recordStorage);
  const store = configureStore({
    reducer: createRootReducer(modules) as Reducer<RootState>,
    devTools: false,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // These development checks walk every event of every shipment on each action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(persistence.middleware),
  });
  const loadChanges = (): Promise<void> => persistence.loadChanges(store.dispatch);

  function initializeModules(): void {
    for (const { initialize } of modules) if (initialize) store.dispatch(initialize);
  }

  async function deleteAllLocalData(): Promise<void> {
    services.api.cancelAll();
    services.sharing.deleteSharedFiles();
    const externalDeletions = modules.map(async ({ deleteExternalData }) => {
      if (deleteExternalData) await store.dispatch(deleteExternalData);
    });
    const deletions = [persistence.deleteRecords(), store.dispatch(deleteStoredCopies())];
    store.dispatch(resetState());
    initializeModules();
    await Promise.all([...externalDeletions, ...deletions]);
  }

  await loadChanges();
  initializeModules();
  services.recordStorage.onExternalChange(() => void loadChanges());
  return {
    ...store,
    loadChanges,
    saveChanges: () => persistence.saveChanges(),
    deleteAllLocalData,
  };
}
