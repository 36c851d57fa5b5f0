import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useAppServices } from '../lib/appContext';
import { shadows, spacing } from '../theme';
import { Card, IconTile, Text, useAnnouncement, useIsAnySheetShown } from './ui';

const DISPLAY_DURATION_MS = { success: 3500, error: 8000 };

/** Shows the oldest notice over the top of the screen, until it is tapped or times out. */
export function NoticeHost() {
  const insets = useSafeAreaInsets();
  const { notices, dismissNotice } = useStore(useAppServices().notices);
  const [notice] = notices;
  // A sheet is a native modal, which covers the notice.
  const isCovered = useIsAnySheetShown();

  useAnnouncement(notice && [notice.title, notice.message].join('. '));
  useEffect(() => {
    if (!notice || isCovered) return;
    const timer = setTimeout(dismissNotice, DISPLAY_DURATION_MS[notice.tone]);
    return () => clearTimeout(timer);
  }, [notice, isCovered, dismissNotice]);

  if (!notice) return null;
  return (
    <Animated.View
      role="alert"
      entering={FadeInUp}
      style={[styles.host, { top: insets.top, left: insets.left, right: insets.right }]}
    >
      <Card onPress={dismissNotice} style={styles.card}>
        <IconTile
          icon={notice.tone === 'error' ? 'alert-circle' : 'checkmark'}
          tone={notice.tone}
        />
        <View style={styles.text}>
          <Text weight="semibold">{notice.title}</Text>
          {notice.message !== undefined && (
            <Text variant="caption" color="textSecondary">
              {notice.message}
            </Text>
          )}
        </View>
      </Card>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', marginTop: spacing.sm, marginHorizontal: spacing.md },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    boxShadow: shadows.raised,
  },
  text: { flex: 1 },
});
