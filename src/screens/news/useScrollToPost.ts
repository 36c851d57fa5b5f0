import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation, useRoute } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';

import type { TabParamList } from '../../lib/routes';
import { spacing } from '../../theme';
import type { FeedPost } from './useFeed';

type NewsTabProps = BottomTabScreenProps<TabParamList, 'News'>;

/**
 * Returns the ref of a list that scrolls, once, to the route's `postId`. It scrolls to the top when
 * that post is not among `posts`.
 */
export function useScrollToPost(posts: FeedPost[], isFetching: boolean) {
  const listRef = useRef<FlashListRef<FeedPost>>(null);
  const navigation = useNavigation<NewsTabProps['navigation']>();
  const postId = useRoute<NewsTabProps['route']>().params?.postId;
  const index = posts.findIndex(({ id }) => id === postId);

  useEffect(() => {
    if (postId === undefined || isFetching) return;
    if (index > 0) void listRef.current?.scrollToIndex({ index, viewOffset: -spacing.md });
    else listRef.current?.scrollToOffset({ offset: 0, animated: false });
    navigation.setParams({ postId: undefined });
  }, [navigation, postId, index, isFetching]);

  return listRef;
}
