import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Text, Touchable } from '../../../components/ui';
import { usePushPermission } from '../../../lib/push/usePushPermission';
import { createStyles, radii, spacing } from '../../../theme';

/** Offers the way to turn notifications on. Renders nothing while they are permitted. */
export function PushPermissionBanner() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { status, requestPermission, openSettings } = usePushPermission();
  if (status === null || status === 'granted') return null;

  const isDenied = status === 'denied';
  return (
    <Touchable
      pressedScale={0.98}
      onPress={isDenied ? openSettings : requestPermission}
      style={styles.banner}
    >
      <Icon name="notifications-off-outline" size={22} color="warning" />
      <View style={styles.text}>
        <Text weight="semibold" color="warning">
          {t('notifications.offTitle')}
        </Text>
        <Text variant="caption" color="warning">
          {t(`notifications.${status}Message`)}
        </Text>
        <View style={styles.action}>
          <Text variant="caption" weight="bold" color="warning" style={styles.actionLabel}>
            {t(isDenied ? 'common.openSettings' : 'notifications.turnOn')}
          </Text>
          <Icon name={isDenied ? 'open-outline' : 'arrow-forward'} size={15} color="warning" />
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.warningContainer,
  },
  text: { flex: 1, gap: spacing.xxs },
  action: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginTop: spacing.xs },
  actionLabel: { flexShrink: 1 },
}));
