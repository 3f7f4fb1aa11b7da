import {useInfiniteQuery, useQueryClient} from '@tanstack/react-query';
import {useMemo} from 'react';

import {
  getShootKey,
  getShootListKey,
  getShootListQueryOptions,
} from '../api/shoots';
import {useApi} from '../SessionContext';
import {useUploads} from '../uploads/UploadsContext';
import {mergeShootList, SHOOT_FILTERS} from './mergeShootList';
import {useRecords} from './recordStore';
import {useShootChanges} from './ShootChangesContext';

const useListQuery = filter =>
  useInfiniteQuery(getShootListQueryOptions(useApi(), filter));

/** Returns the loaded shoots for `filter` with unsent work applied, and their TanStack `query`. */
export const useShootList = filter => {
  const queryClient = useQueryClient();
  const query = useListQuery(filter);
  const allQuery = useListQuery('all');
  const records = useRecords(useShootChanges().store, list => list);
  const uploads = useRecords(useUploads().store, list =>
    list.filter(upload => upload.state !== 'uploaded'),
  );

  // The unfiltered list stands in while this one is loading or cannot be refreshed.
  const shouldFilterLocally =
    !query.isSuccess && allQuery.dataUpdatedAt > query.dataUpdatedAt;

  const shoots = useMemo(
    () =>
      mergeShootList({
        items: shouldFilterLocally
          ? allQuery.data.filter(SHOOT_FILTERS[filter])
          : (query.data ?? []),
        filter,
        records,
        uploads,
        getCachedShoot: id => queryClient.getQueryData(getShootKey(id)),
      }),
    [
      shouldFilterLocally,
      allQuery.data,
      query.data,
      filter,
      records,
      uploads,
      queryClient,
    ],
  );

  /** Every refetch requests each loaded page, so pages out of view are dropped. */
  const dropLaterPages = () =>
    queryClient.setQueryData(getShootListKey(filter), list =>
      query.isSuccess && list.pages.length > 1
        ? {
            pages: list.pages.slice(0, 1),
            pageParams: list.pageParams.slice(0, 1),
          }
        : undefined,
    );

  return {shoots, query, dropLaterPages};
};
