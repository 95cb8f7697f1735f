import type { Clock, ClockContext } from '@fairlead/domain/freeTime/clocks';
import type { FreeTimeTerms } from '@fairlead/domain/freeTime/freeTimeEndpoints';
import type { Container } from '@fairlead/domain/shipments/shipment';
import { getLocalToday } from '@fairlead/domain/tariffs/offsetSchedule';
import { useAppSelector } from '../../store/hooks';
import { useQuery, type QueryResult } from '../../store/useQuery';
import { useNow } from '../../utils/useNow';
import { selectClocks } from './clockSelectors';
import { createTermsQuery, getTerminalCode } from './freeTimeApi';
import { selectContractFreeDays } from './freeTimeSlice';

interface FreeTime {
  termsQuery: QueryResult<FreeTimeTerms>;
  /** Undefined until the terminal's terms have loaded. */
  context?: ClockContext;
  clocks: Clock[];
}

export function useFreeTime(shipmentId: string, container: Container): FreeTime {
  const nowMs = useNow();
  const terminalCode = getTerminalCode(container);
  const termsQuery = useQuery(terminalCode ? createTermsQuery(terminalCode) : undefined);
  const contractFreeDays = useAppSelector((state) => selectContractFreeDays(state, shipmentId));
  const clocks = useAppSelector((state) => selectClocks(state, shipmentId, container, nowMs));

  const terms = termsQuery.data;
  if (!terms) return { termsQuery, clocks };
  const today = getLocalToday(terms.offsetSchedule, nowMs);
  return { termsQuery, clocks, context: { terms, contractFreeDays, today } };
}
