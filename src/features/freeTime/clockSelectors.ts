import type { LocalDate } from '@fairlead/domain/common/primitives';
import { computeClocks, type Clock, type ContractFreeDays } from '@fairlead/domain/freeTime/clocks';
import type { FreeTimeTerms } from '@fairlead/domain/freeTime/freeTimeEndpoints';
import { findUrgentClock, type UrgentClock } from '@fairlead/domain/freeTime/urgentClock';
import type { Container, Shipment } from '@fairlead/domain/shipments/shipment';
import { getLocalToday } from '@fairlead/domain/tariffs/offsetSchedule';
import { weakMapMemoize } from '@reduxjs/toolkit';
import type { RootState } from '../../store/types';
import { getTerminalCode, selectTermsEntry } from './freeTimeApi';
import { selectContractFreeDays } from './freeTimeSlice';

const NO_CLOCKS: Clock[] = [];

// Results keep their identity while their inputs do, so one changed shipment re-renders one card.
const computeClocksMemoized = weakMapMemoize(
  (container: Container, terms: FreeTimeTerms, contract: ContractFreeDays, today: LocalDate) =>
    computeClocks(container, { terms, contractFreeDays: contract, today }),
);
const findUrgentClockMemoized = weakMapMemoize((...clocksByContainer: Clock[][]) =>
  findUrgentClock(clocksByContainer.flat()),
);

export function selectClocks(
  state: RootState,
  shipmentId: string,
  container: Container,
  nowMs: number,
): Clock[] {
  const terminalCode = getTerminalCode(container);
  const terms = terminalCode && selectTermsEntry(state, terminalCode).data;
  if (!terms) return NO_CLOCKS;
  const contract = selectContractFreeDays(state, shipmentId);
  const today = getLocalToday(terms.offsetSchedule, nowMs);
  return computeClocksMemoized(container, terms, contract, today);
}

export function selectUrgentClock(
  state: RootState,
  { id, containers }: Shipment,
  nowMs: number,
): UrgentClock | undefined {
  return findUrgentClockMemoized(
    ...containers.map((container) => selectClocks(state, id, container, nowMs)),
  );
}
