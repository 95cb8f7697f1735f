import type { Container } from '@fairlead/domain/shipments/shipment';
import { useAppStore } from '../../store/hooks';
import { useAutoRefresh } from '../../store/useAutoRefresh';
import { listTerminalCodes, refreshTerms, selectTermsEntry } from './freeTimeApi';

/** Keeps the terms for `containers` current. Callers that mount together share one request. */
export function useTermsRefresh(containers: Container[]): void {
  const store = useAppStore();
  const terminalCodes = listTerminalCodes(containers);

  function isIdle(terminalCode: string): boolean {
    const { latestRequest, answeredRequest } = selectTermsEntry(store.getState(), terminalCode);
    return latestRequest === answeredRequest;
  }
  useAutoRefresh(terminalCodes.join(), () =>
    store.dispatch(refreshTerms(terminalCodes.filter(isIdle))),
  );
}
