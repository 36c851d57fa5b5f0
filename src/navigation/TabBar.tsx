import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { Platform, View, type AccessibilityProps } from 'react-native';

import { Icon, Text, Touchable, useTabProps, type IconName } from '../components/ui';
import { useSelectedMembership } from '../lib/queries/memberships';
import type { TabParamList } from '../lib/routes';
import { createStyles, radii, spacing, ThemeProvider } from '../theme';

type TabName = keyof TabParamList;

const TAB_ICONS = {
  Schedule: 'calendar',
  Live: 'timer',
  News: 'newspaper',
  Messages: 'chatbubbles',
  Me: 'person-circle',
} as const satisfies Record<TabName, IconName>;

const MAX_BADGE_COUNT = 99;
/** The top of iOS's bottom inset is empty. Android's navigation bar fills all of its inset. */
const BOTTOM_INSET_OVERLAP = Platform.OS === 'android' ? 0 : spacing.sm;

/** The bottom tab bar. It is dark under the live clock in both schemes. */
export function TabBar(props: BottomTabBarProps) {
  const membership = useSelectedMembership();
  const isLiveTab = props.state.routes[props.state.index]?.name === 'Live';
  return (
    <ThemeProvider
      scheme={isLiveTab && membership?.status === 'active' ? 'dark' : undefined}
      brandColor={membership?.club.brandColor ?? null}
    >
      <TabRow {...props} />
    </ThemeProvider>
  );
}

function TabRow({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const getTabProps = useTabProps(state.routes.length, state.index);
  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom - BOTTOM_INSET_OVERLAP, 0) }]}
    >
      {state.routes.map((route, index) => (
        <Tab
          key={route.key}
          name={route.name as TabName}
          isSelected={index === state.index}
          accessibilityProps={getTabProps(index)}
          badgeCount={Number(descriptors[route.key]?.options.tabBarBadge ?? 0)}
          onPress={() => {
            navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
            navigation.navigate(route.name, route.params);
          }}
        />
      ))}
    </View>
  );
}

interface TabProps {
  name: TabName;
  isSelected: boolean;
  accessibilityProps: AccessibilityProps;
  badgeCount: number;
  onPress: () => void;
}

function Tab({ name, isSelected, accessibilityProps, badgeCount, onPress }: TabProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t(`common.tabs.${name}`);
  const color = isSelected ? 'brand' : 'textTertiary';

  return (
    <Touchable
      {...accessibilityProps}
      // The label does not scale, so iOS enlarges it on a long press at accessibility text sizes.
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      aria-label={
        badgeCount > 0 ? `${label}, ${t('messages.unreadCount', { count: badgeCount })}` : label
      }
      onPress={onPress}
      style={styles.tab}
    >
      <View>
        <Icon
          name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
          size={25}
          color={color}
        />
        {badgeCount > 0 && (
          <View style={styles.badge}>
            <Text
              variant="footnote"
              weight="bold"
              color="white"
              allowFontScaling={false}
              numberOfLines={1}
            >
              {Math.min(badgeCount, MAX_BADGE_COUNT)}
            </Text>
          </View>
        )}
      </View>
      <Text
        variant="footnote"
        weight={isSelected ? 'semibold' : 'regular'}
        color={color}
        numberOfLines={1}
        allowFontScaling={false}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.outline,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, height: 58, alignItems: 'center', justifyContent: 'center', gap: spacing.xxs },
  label: { fontSize: 11 },
  badge: {
    position: 'absolute',
    top: -5,
    right: -12,
    minWidth: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.badge,
  },
}));
