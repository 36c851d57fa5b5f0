import { View } from 'react-native';

import { createStyles, MIN_TOUCH_SIZE, spacing } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}

export function Checkbox({ label, isChecked, onChange }: Props) {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      pressedScale={0.99}
      onPress={() => onChange(!isChecked)}
      style={styles.row}
    >
      <View style={[styles.box, isChecked && styles.checkedBox]}>
        {isChecked && <Icon name="checkmark" size={18} color="surface" />}
      </View>
      <Text style={styles.label}>{label}</Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
    borderWidth: 2,
    borderColor: colors.textTertiary,
  },
  checkedBox: { borderColor: colors.brand, backgroundColor: colors.brand },
  label: { flex: 1 },
}));
