import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { useTranslation } from 'react-i18next';

import { Text } from '../../components/ui';
import { useFormatters } from '../../i18n/format';
import type { Poll } from '../../lib/api/types';
import type { WithPending } from '../../lib/write-queue/applyPending';
import { sumValues } from './percentages';

/** The line under the options: the number of votes, and what the member can still do. */
export function PollStatus({ poll, isClosed }: { poll: WithPending<Poll>; isClosed: boolean }) {
  const { t } = useTranslation();
  const { formatDate, formatNumber, formatTime } = useFormatters();

  function formatClosingTime(closesAt: string): string {
    const dayCount = differenceInCalendarDays(closesAt, new Date());
    if (dayCount === 0) return formatTime(closesAt);
    const day = formatDate(closesAt, dayCount < 7 ? 'shortWeekday' : 'shortDayMonth');
    return `${day}\u00a0${formatTime(closesAt)}`;
  }

  function getPhrases(): string[] {
    if (poll.isPending) return [t('news.poll.pending')];
    const time = poll.closesAt && formatClosingTime(poll.closesAt);

    if (poll.voteCounts === null) {
      if (isClosed) return [t('news.poll.resultsUnavailable')];
      return [t('news.poll.voteToSee'), ...(time ? [t('news.poll.closes', { time })] : [])];
    }

    const count = sumValues(poll.voteCounts);
    if (count === 0) return [t('news.poll.noVotes')];
    const votes = t('news.poll.voteCount', { count, formattedCount: formatNumber(count) });
    if (isClosed) return [votes, t('news.poll.finalResult')];
    return [votes, time ? t('news.poll.changeUntil', { time }) : t('news.poll.changeAnytime')];
  }

  return (
    <Text variant="caption" color={poll.isPending ? 'warning' : 'textTertiary'}>
      {getPhrases().join(' · ')}
    </Text>
  );
}
