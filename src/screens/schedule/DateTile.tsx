import { View } from 'react-native';

import { Gradient, Text } from '../../components/ui';
import { useFormatters } from '../../i18n/format';
import { createStyles, radii } from '../../theme';

export function DateTile({ date, isMuted }: { date: string; isMuted: boolean }) {
  const { formatDate } = useFormatters();
  const styles = useStyles();
  const Container = isMuted ? View : Gradient;
  const color = isMuted ? 'textTertiary' : 'onGradient';
  return (
    <Container style={styles.tile}>
      <Text variant="overline" color={color} allowFontScaling={false}>
        {formatDate(date, 'shortWeekday').replace('.', '')}
      </Text>
      <Text variant="title" color={color} allowFontScaling={false}>
        {new Date(date).getDate()}
      </Text>
    </Container>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: {
    width: 56,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.surfaceVariant,
  },
}));
