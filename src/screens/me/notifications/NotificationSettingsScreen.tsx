import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Screen } from '../../../components/Screen';
import { ScrollContent } from '../../../components/ScrollContent';
import { StackHeader } from '../../../components/StackHeader';
import { StatusBanner } from '../../../components/StatusBanner';
import { ListGroup, ListRow, SectionLabel, SwitchRow, Text } from '../../../components/ui';
import { useMeQuery } from '../../../lib/queries/me';
import {
  useChangeNotificationPreferences,
  useNotificationPreferences,
} from '../../../lib/queries/notificationPreferences';
import { useIsOffline } from '../../../lib/session/sessionContext';
import { spacing } from '../../../theme';
import { PushPermissionBanner } from './PushPermissionBanner';

const PREFERENCES = [
  { category: 'schedule', icon: 'calendar-outline' },
  { category: 'live', icon: 'timer-outline' },
  { category: 'news', icon: 'newspaper-outline' },
  { category: 'messages', icon: 'chatbubbles-outline' },
] as const;

export function NotificationSettingsScreen() {
  const { t } = useTranslation();
  const meQuery = useMeQuery();
  const preferences = useNotificationPreferences();
  const changePreferences = useChangeNotificationPreferences();
  const isOffline = useIsOffline();

  return (
    <Screen>
      <StackHeader title={t('notifications.title')} />
      <StatusBanner query={meQuery} />
      <ScrollContent onRefresh={meQuery.refetch}>
        <PushPermissionBanner />
        <SectionLabel label={t('notifications.sectionLabel')} />
        <ListGroup>
          {PREFERENCES.map(({ category, icon }) => (
            <SwitchRow
              key={category}
              icon={icon}
              title={t(`notifications.categories.${category}`)}
              subtitle={t(`notifications.descriptions.${category}`)}
              value={preferences[category]}
              isDisabled={isOffline}
              onChange={(isEnabled) => changePreferences.mutate({ [category]: isEnabled })}
            />
          ))}
        </ListGroup>
        <Text variant="caption" color="textTertiary" style={styles.hint}>
          {t(isOffline ? 'notifications.offlineHint' : 'notifications.scopeHint')}
        </Text>
        <SectionLabel label={t('notifications.alwaysOn')} />
        <ListGroup>
          <ListRow
            icon="mail-open-outline"
            title={t('notifications.categories.application')}
            subtitle={t('notifications.descriptions.application')}
          />
        </ListGroup>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ hint: { paddingHorizontal: spacing.xs } });
