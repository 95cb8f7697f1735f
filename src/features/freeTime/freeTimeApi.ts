import {
  freeTimeTermsEndpoint,
  type FreeTimeTerms,
} from '@fairlead/domain/freeTime/freeTimeEndpoints';
import type { Container } from '@fairlead/domain/shipments/shipment';
import { createStoredQuery, runQuery, type Query } from '../../store/queries';
import { selectQueryEntry, type QueryEntry } from '../../store/queriesSlice';
import type { AppThunk, RootState } from '../../store/types';

export function createTermsQuery(terminalCode: string): Query<FreeTimeTerms> {
  return createStoredQuery(`freeTime/${terminalCode}`, freeTimeTermsEndpoint, {
    location: terminalCode,
  });
}

export function selectTermsEntry(
  state: RootState,
  terminalCode: string,
): QueryEntry<FreeTimeTerms> {
  return selectQueryEntry(state, createTermsQuery(terminalCode).key);
}

export function getTerminalCode(container: Container): string | undefined {
  return container.importMilestones?.terminal.locode;
}

export function listTerminalCodes(containers: Container[]): string[] {
  return [...new Set(containers.flatMap((container) => getTerminalCode(container) ?? []))].sort();
}

export function refreshTerms(terminalCodes: string[]): AppThunk<Promise<unknown>> {
  return (dispatch) =>
    Promise.all(terminalCodes.map((code) => dispatch(runQuery(createTermsQuery(code)))));
}
