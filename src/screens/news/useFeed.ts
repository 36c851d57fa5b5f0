import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { getNewsKey, useNews } from '../../lib/queries/news';
import { dropOlderPages, getItems } from '../../lib/queries/pagination';
import { useSession } from '../../lib/session/sessionContext';

export function useFeed(clubId: string) {
  const { queryClient } = useSession();
  const newsQuery = useNews(clubId);

  useFocusEffect(
    useCallback(() => {
      const queryKey = getNewsKey(clubId);
      // Other members' votes send no socket event.
      void queryClient.refetchQueries({ queryKey, stale: true }, { cancelRefetch: false });
      return () => dropOlderPages(queryClient, queryKey);
    }, [queryClient, clubId]),
  );

  function refresh() {
    dropOlderPages(queryClient, getNewsKey(clubId));
    return newsQuery.refetch();
  }

  return { newsQuery, posts: getItems(newsQuery.data), refresh };
}
