import { MINUTE_MS } from '@fairlead/domain/common/calendar';
import type { LastFreeDay } from '@fairlead/domain/freeTime/urgentClock';
import type { Shipment } from '@fairlead/domain/shipments/shipment';
import type { AppThunk, RootState } from '../../store/types';
import { selectClocks } from './clockSelectors';
import { listTerminalCodes, refreshTerms, selectTermsEntry } from './freeTimeApi';

const MAX_TERMS_AGE_MS = 15 * MINUTE_MS;

function hasFreshTerms(state: RootState, terminalCode: string): boolean {
  const { fetchedAt } = selectTermsEntry(state, terminalCode);
  return fetchedAt !== undefined && Date.now() - Date.parse(fetchedAt) < MAX_TERMS_AGE_MS;
}

function listLastFreeDays(state: RootState, shipment: Shipment): LastFreeDay[] {
  return shipment.containers.flatMap((container) =>
    selectClocks(state, shipment.id, container, Date.now())
      .filter(({ status }) => status !== 'STOPPED')
      .map(({ kind, lastFreeDay, status }) => ({
        shipmentId: shipment.id,
        containerNumber: container.number,
        terminalName: container.importMilestones?.terminal.name ?? '',
        kind,
        lastFreeDay,
        isForecast: status === 'FORECAST',
      })),
  );
}

/** One entry per clock that has not stopped. Needs no mounted screen, and works offline. */
export function loadLastFreeDays(shipments: Shipment[]): AppThunk<Promise<LastFreeDay[]>> {
  return async (dispatch, getState) => {
    const containers = shipments.flatMap((shipment) => shipment.containers);
    const staleTerminalCodes = listTerminalCodes(containers).filter(
      (code) => !hasFreshTerms(getState(), code),
    );
    await dispatch(refreshTerms(staleTerminalCodes));
    return shipments.flatMap((shipment) => listLastFreeDays(getState(), shipment));
  };
}
