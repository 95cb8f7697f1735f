import { NEWS_CATEGORIES, type NewsCategory } from '@fairlead/domain/news/article';
import type { AppThunk } from '../../store/types';
import { showErrorToast } from '../../utils/toast';
import { CATEGORY_DETAILS } from './newsCategories';
import {
  confirmSubscription,
  rollBackSubscription,
  selectIsCategoryEnabled,
  selectIsSyncPending,
  setSubscription,
} from './newsSlice';

function handleSyncFailure(category: NewsCategory): AppThunk {
  return (dispatch, getState) => {
    const requestedValue = selectIsCategoryEnabled(getState(), category);
    dispatch(rollBackSubscription(category));
    if (selectIsCategoryEnabled(getState(), category) === requestedValue) return;
    const action = `turn ${requestedValue ? 'on' : 'off'} ${CATEGORY_DETAILS[category].label}`;
    showErrorToast(`Could not ${action}. Check your connection and try again.`);
  };
}

/** Sends one request at a time, until the push service has confirmed the current value. */
function syncSubscription(category: NewsCategory): AppThunk<Promise<void>> {
  return async (dispatch, getState, { pushChannel }) => {
    try {
      while (selectIsSyncPending(getState(), category)) {
        const enabled = selectIsCategoryEnabled(getState(), category);
        await pushChannel.setCategory(category, enabled);
        dispatch(confirmSubscription({ category, enabled }));
      }
    } catch {
      dispatch(handleSyncFailure(category));
    }
  };
}

/** Applies the change immediately, and rolls it back if the push service does not confirm it. */
export function updateSubscription(
  category: NewsCategory,
  enabled: boolean,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const isSyncRunning = selectIsSyncPending(getState(), category);
    dispatch(setSubscription({ category, enabled }));
    if (!isSyncRunning) await dispatch(syncSubscription(category));
  };
}

/** The server differs after it has expired the device, or has applied a request that timed out. */
export function reconcileSubscriptions(mutedOnServer: string[]): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    for (const category of NEWS_CATEGORIES) {
      const enabled = selectIsCategoryEnabled(getState(), category);
      const isEnabledOnServer = !mutedOnServer.includes(category);
      if (enabled !== isEnabledOnServer) await dispatch(updateSubscription(category, enabled));
    }
  };
}
