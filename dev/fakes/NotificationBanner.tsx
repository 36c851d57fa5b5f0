import { useEffect } from 'react';
import { Pressable, StyleSheet, Text } from 'react-native';
import {
  initialWindowMetrics,
  SafeAreaProvider,
  SafeAreaView,
} from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import type { NotificationCenter } from './notificationCenter';

const displayDurationMs = 8000;

export function NotificationBanner({ center }: { center: NotificationCenter }) {
  const notification = useStore(center.store, (state) => state.presented);

  useEffect(() => {
    if (!notification) return;
    const timer = setTimeout(center.dismiss, displayDurationMs);
    return () => clearTimeout(timer);
  }, [center, notification]);

  if (!notification) return null;
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics} style={styles.overlay}>
      <SafeAreaView edges={['top']}>
        <Pressable
          role="button"
          testID="notification-banner"
          onPress={() => center.open(notification)}
          style={styles.banner}
        >
          <Text style={styles.title}>{notification.title}</Text>
          <Text style={styles.body}>{notification.body}</Text>
        </Pressable>
      </SafeAreaView>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  // On Android, SafeAreaProvider ignores `pointerEvents`, so it must cover only the banner.
  overlay: { position: 'absolute', top: 0, right: 0, left: 0 },
  banner: {
    margin: 8,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: 20,
    backgroundColor: '#F5F5F7',
    boxShadow: '0 6px 24px rgba(0, 0, 0, 0.3)',
  },
  title: { fontSize: 15, fontWeight: '600', color: '#111111' },
  body: { fontSize: 15, color: '#111111' },
});
