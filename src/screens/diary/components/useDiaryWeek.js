import { layOutDay } from '@footround/domain/diary/grid';
import { daysFrom, mondayOf } from '@footround/domain/diary/times';
import { useMemo } from 'react';
import { useQuery } from '../../../hooks/useQuery.js';
import { usePractice } from '../../../hooks/useSession.js';
import { diaryDays } from '../../../store/diary/visits.js';

const UNREAD = { visits: [], timeOff: [] };

/** The `week` around a day, laid out. It is read whole, so a swipe waits for nothing. */
export function useDiaryWeek(day, { step }) {
  const { workingHours } = usePractice();
  const monday = mondayOf(day);
  const query = useQuery(diaryDays, { day: monday, count: 7 });
  const { data = UNREAD } = query;
  const week = useMemo(
    () =>
      daysFrom(monday, 7).map(each =>
        layOutDay(each, { ...data, workingHours }, step),
      ),
    [monday, data, workingHours, step],
  );
  return { query, week };
}
