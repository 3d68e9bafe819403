import { useState } from 'react';
import { useQuery } from '../../hooks/useQuery.js';
import { useIsHistoryPartial } from '../../hooks/useSession.js';
import { toDo } from '../../store/workflow/toDo.js';

const FIRST_PAGE = 3;
const PAGE = 20;

/** To do as a useQuery result with `showMore`. It is read again as `now` moves on. */
export function useToDo(now) {
  const [limit, setLimit] = useState(FIRST_PAGE);
  const partial = useIsHistoryPartial();
  const query = useQuery(toDo, { limit, partial, now }, { keepPrevious: true });
  return { ...query, partial, showMore: () => setLimit(limit + PAGE) };
}
