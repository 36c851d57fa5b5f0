import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/ui';
import type { Poll } from '../../lib/api/types';
import type { WithPending } from '../../lib/write-queue/applyPending';
import { spacing } from '../../theme';
import { getPercentages } from './percentages';
import { PollOption } from './PollOption';
import { PollStatus } from './PollStatus';
import { usePoll } from './usePoll';

function isWinner({ voteCounts }: Poll, optionIndex: number): boolean {
  return voteCounts !== null && voteCounts[optionIndex] === Math.max(1, ...voteCounts);
}

export function PollSection({ clubId, poll }: { clubId: string; poll: WithPending<Poll> }) {
  const { isClosed, selectedIndex, castVote } = usePoll(clubId, poll);
  const percentages = poll.voteCounts && getPercentages(poll.voteCounts);

  return (
    <View style={styles.section}>
      <Text weight="semibold">{poll.question}</Text>
      <View role="radiogroup" aria-label={poll.question} style={styles.options}>
        {poll.options.map((label, index) => (
          <PollOption
            key={index}
            label={label}
            percentage={percentages?.[index] ?? null}
            isSelected={index === selectedIndex}
            isHighlighted={isClosed ? isWinner(poll, index) : index === selectedIndex}
            isClosed={isClosed}
            onPress={() => void castVote(index)}
          />
        ))}
      </View>
      <PollStatus poll={poll} isClosed={isClosed} />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 10, marginTop: spacing.xs },
  options: { gap: spacing.sm },
});
