import { skipToken } from '@reduxjs/toolkit/query/react';
import { queryCache } from '../store/state/queryCache.js';

const current = ({ currentData, error }) => ({ data: currentData, error });
const latest = ({ data, error }) => ({ data, error });

/**
 * Watches a query (see store/defineQuery.js). `data` is undefined until it has
 * been read for this argument, so one patient's records never show under
 * another's name. `keepPrevious` is for a search or a list that grows.
 */
export function useQuery(query, argument, { skip, keepPrevious } = {}) {
  const { data, error, refetch } = queryCache.useReadQuery(
    skip ? skipToken : { queryId: query.queryId, argument },
    { selectFromResult: keepPrevious ? latest : current },
  );
  return { data, error, retry: refetch };
}
