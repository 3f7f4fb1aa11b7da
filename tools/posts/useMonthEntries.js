import {useMemo} from 'react';

import {useCalendar} from '../api/posts';
import {getMonthRange} from './dates';
import {groupEntriesByDay} from './entries';

/** Loads the entries of the month that holds `day`. */
export const useMonthEntries = day => {
  const query = useCalendar(getMonthRange(day));
  const entriesByDay = useMemo(
    () => groupEntriesByDay(query.data),
    [query.data],
  );
  return {query, entriesByDay};
};
