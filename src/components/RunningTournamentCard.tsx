import type { Tournament } from '../lib/api/types';
import { Card, Text } from './ui';

export function RunningTournamentCard({
  tournament,
  onPress,
}: {
  tournament: Tournament;
  onPress: () => void;
}) {
  return (
    <Card onPress={onPress}>
      <Text variant="cardTitle">{tournament.title}</Text>
    </Card>
  );
}
