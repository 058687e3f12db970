import {useMemo} from 'react';
import {useIsFocused} from '@react-navigation/native';
import {keepPreviousData, useInfiniteQuery} from '@tanstack/react-query';
import {filterParams, useFilters} from '../../place/filters';
import {nearbyQuery} from '../../place/nearbyQuery';

const PAGE_SIZE = 20;

export default function useSessionPages() {
  const filters = useFilters();
  const params = {
    ...filterParams(filters),
    sort: filters.sort,
    limit: PAGE_SIZE,
  };
  const query = useInfiniteQuery({
    ...nearbyQuery('/sessions', params),
    initialPageParam: null,
    getNextPageParam: page => page.next,
    placeholderData: keepPreviousData,
    subscribed: useIsFocused(),
    meta: {keep: true},
  });
  const pages = query.data?.pages;
  // A session that was moved between two requests can be on both pages.
  const sessions = useMemo(() => {
    const all = (pages ?? []).flatMap(page => page.sessions);
    return [...new Map(all.map(session => [session.id, session])).values()];
  }, [pages]);
  return {query, sessions, listKey: JSON.stringify(params)};
}
