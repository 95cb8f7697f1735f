import type { Office } from '@fairlead/domain/offices/office';
import { officesEndpoint } from '@fairlead/domain/offices/officeEndpoints';
import { createStoredQuery } from '../../store/queries';
import { useQuery, type QueryResult } from '../../store/useQuery';

const OFFICES_QUERY = createStoredQuery('offices', officesEndpoint, {});

export function useOffices(): QueryResult<Office[]> {
  return useQuery(OFFICES_QUERY);
}
