import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PagedList } from '../../components/PagedList';
import { QueryContent } from '../../components/QueryContent';
import { ScrollContent } from '../../components/ScrollContent';
import { SeeScheduleButton } from '../../components/SeeScheduleButton';
import { StateMessage } from '../../components/ui';
import { NewsSkeleton } from './NewsSkeleton';
import { PostCard } from './PostCard';
import { useFeed } from './useFeed';
import { useScrollToPost } from './useScrollToPost';

export function NewsFeed({ clubId }: { clubId: string }) {
  const { t } = useTranslation();
  const { newsQuery, posts, refresh } = useFeed(clubId);
  const listRef = useScrollToPost(posts, newsQuery.isFetching);
  // The list recycles its cards, so they cannot hold this themselves.
  const [isExpandedById, setIsExpandedById] = useState<Record<string, boolean>>({});

  return (
    <QueryContent query={newsQuery} skeleton={<NewsSkeleton />}>
      {() =>
        posts.length === 0 ? (
          <ScrollContent onRefresh={refresh}>
            <StateMessage
              icon="newspaper-outline"
              title={t('news.emptyTitle')}
              message={t('news.emptyMessage')}
            >
              <SeeScheduleButton />
            </StateMessage>
          </ScrollContent>
        ) : (
          <PagedList
            ref={listRef}
            data={posts}
            keyExtractor={(post) => post.id}
            getItemType={(post) => (post.poll ? 'poll' : 'post')}
            renderItem={({ item: post }) => (
              <PostCard
                post={post}
                isExpanded={isExpandedById[post.id] ?? false}
                onExpandedChange={(isExpanded) =>
                  setIsExpandedById({ ...isExpandedById, [post.id]: isExpanded })
                }
              />
            )}
            pagination={newsQuery}
            onRefresh={refresh}
          />
        )
      }
    </QueryContent>
  );
}
