import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { StyleSheet, View } from 'react-native';

import { Card, Text } from '../../components/ui';
import { useFormatters } from '../../i18n/format';
import { spacing } from '../../theme';
import { PollChip } from './PollChip';
import { PollSection } from './PollSection';
import { PostBody } from './PostBody';
import { PostImage } from './PostImage';
import type { FeedPost } from './useFeed';

interface Props {
  post: FeedPost;
  isExpanded: boolean;
  onExpandedChange(isExpanded: boolean): void;
}

export function PostCard({ post, ...expansionProps }: Props) {
  const { formatDay, formatTime } = useFormatters();
  const { clubId, title, body, imageUrl, publishedAt, poll } = post;
  const day = formatDay(publishedAt);
  const isRecent = differenceInCalendarDays(new Date(), publishedAt) <= 1;

  return (
    <Card style={styles.card}>
      {imageUrl !== null && <PostImage key={imageUrl} path={imageUrl} title={title} />}
      <View style={styles.content}>
        <View style={styles.metadata}>
          {poll && <PollChip poll={poll} />}
          <Text variant="caption" color="textTertiary">
            {isRecent ? `${day} ${formatTime(publishedAt)}` : day}
          </Text>
        </View>
        <Text role="heading" variant="cardTitle">
          {title}
        </Text>
        <PostBody body={body} {...expansionProps} />
        {poll && <PollSection key={poll.id} clubId={clubId} poll={poll} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  content: { gap: 6, padding: spacing.lg },
  metadata: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
});
