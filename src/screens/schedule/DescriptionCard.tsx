import { Card, Text } from '../../components/ui';

export function DescriptionCard({ description }: { description: string | null }) {
  if (!description) return null;
  return (
    <Card>
      <Text color="textSecondary">{description}</Text>
    </Card>
  );
}
