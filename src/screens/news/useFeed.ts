import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import type { NewsPost, Poll } from '../../lib/api/types';
import { getNewsKey, useNews } from '../../lib/queries/news';
import { dropOlderPages, getItems } from '../../lib/queries/pagination';
import { useQueueEntries, useSession } from '../../lib/session/sessionContext';
import { applyPendingVote, type WithPending } from '../../lib/write-queue/applyPending';

export interface FeedPost extends NewsPost {
  poll: WithPending<Poll> | null;
}

export function useFeed(clubId: string) {
  const { queryClient } = useSession();
  const newsQuery = useNews(clubId);
  // Reading the cache and the queue in one render keeps a vote on screen as it leaves the queue.
  const entries = useQueueEntries();
  const posts = getItems(newsQuery.data).map((post): FeedPost => ({
    ...post,
    poll: post.poll && applyPendingVote(post.poll, entries),
  }));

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

  return { newsQuery, posts, refresh };
}
