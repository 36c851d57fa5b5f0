import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LinkedText } from '../../components/LinkedText';
import { Icon, Text, type IconName } from '../../components/ui';
import { useFormatters } from '../../i18n/format';
import type { DeliveryState, ThreadMessage } from '../../lib/write-queue/applyPending';
import { radii, spacing, useTheme, type ColorName } from '../../theme';

type Appearance = Record<'fill' | 'border' | 'text' | 'link' | 'status', ColorName>;

const DELIVERED_APPEARANCE: Appearance = {
  fill: 'brandFill',
  border: 'brandFill',
  text: 'onGradient',
  link: 'onGradient',
  status: 'onGradientSecondary',
};

const APPEARANCES: Record<DeliveryState | 'received', Appearance> = {
  received: {
    fill: 'surface',
    border: 'outline',
    text: 'textPrimary',
    link: 'brand',
    status: 'textTertiary',
  },
  pending: {
    fill: 'brandContainer',
    border: 'brand',
    text: 'textPrimary',
    link: 'brand',
    status: 'brand',
  },
  failed: {
    fill: 'errorContainer',
    border: 'error',
    text: 'textPrimary',
    link: 'error',
    status: 'error',
  },
  sent: DELIVERED_APPEARANCE,
  read: DELIVERED_APPEARANCE,
};

const DELIVERY_ICONS: Record<DeliveryState, IconName> = {
  pending: 'time-outline',
  sent: 'checkmark',
  read: 'checkmark-done',
  failed: 'alert-circle',
};

export function MessageBubble({ message, clubName }: { message: ThreadMessage; clubName: string }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { colors } = useTheme();
  const { body, deliveryState, entry } = message;
  const isOwn = message.sender === 'member';
  const appearance = APPEARANCES[isOwn ? deliveryState : 'received'];
  const time = formatTime(message.sentAt);
  const deliveryLabel = t(`messages.delivery.${deliveryState}`);

  return (
    <View
      style={[
        styles.bubble,
        isOwn ? styles.ownBubble : styles.clubBubble,
        { backgroundColor: colors[appearance.fill], borderColor: colors[appearance.border] },
      ]}
    >
      {/* The body is not grouped with its status, so that a screen reader can reach its links. */}
      <LinkedText text={body} color={appearance.text} linkColor={appearance.link} selectable />
      <View
        accessible
        aria-label={
          isOwn ? `${t('messages.you')}, ${time}, ${deliveryLabel}` : `${clubName}, ${time}`
        }
        style={styles.status}
      >
        <Text variant="footnote" color={appearance.status}>
          {entry ? deliveryLabel : time}
        </Text>
        {isOwn && <Icon name={DELIVERY_ICONS[deliveryState]} size={15} color={appearance.status} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '78%',
    gap: spacing.xxs,
    paddingHorizontal: 13,
    paddingTop: 9,
    paddingBottom: 7,
    borderRadius: radii.card,
    borderWidth: 1,
  },
  ownBubble: { alignSelf: 'flex-end', borderBottomRightRadius: 6 },
  clubBubble: { alignSelf: 'flex-start', borderBottomLeftRadius: 6 },
  status: { flexDirection: 'row', alignItems: 'center', alignSelf: 'flex-end', gap: spacing.xs },
});
