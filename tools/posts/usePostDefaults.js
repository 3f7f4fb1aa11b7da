import {useState} from 'react';

import {useShoot} from '../shoots/useShoot';
import {usePreference} from '../usePreference';
import {findDefaultDay, getFirstCandidateDay} from './defaultTime';
import {useMonthEntries} from './useMonthEntries';

/** Holds the result of createLastPost for the post that this phone scheduled last. */
export const useLastPost = () => {
  const [lastPost, setLastPost, isLoading] = usePreference('lastPost');
  return {lastPost, setLastPost, isLoading};
};

/**
 * Returns {day, lastPost} for a post of `shootId`, or null while they load. The result never
 * changes afterwards, and a request that fails is treated as an empty calendar.
 */
export const usePostDefaults = (shootId, requestedDay) => {
  const [defaults, setDefaults] = useState(null);
  const [now] = useState(() => new Date());
  const {lastPost, isLoading} = useLastPost();
  const {shoot, query: shootQuery} = useShoot(shootId);
  const firstDay = getFirstCandidateDay(lastPost, now);
  const {entriesByDay, query: calendarQuery} = useMonthEntries(firstDay);
  const isDayKnown =
    Boolean(requestedDay) || (shootQuery.isFetched && calendarQuery.isFetched);

  if (!defaults && !isLoading && isDayKnown) {
    const plannedDay = shoot?.idea?.plannedDate;
    const day =
      requestedDay ?? findDefaultDay({plannedDay, firstDay, entriesByDay, now});
    setDefaults({day, lastPost});
  }
  return defaults;
};
