import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Modal, Pressable, ScrollView, useWindowDimensions, View } from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  usePanGesture,
} from 'react-native-gesture-handler';
import { KeyboardAvoidingView, KeyboardController } from 'react-native-keyboard-controller';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { createStyles, radii, spacing } from '../../theme';
import { useRegisterSheet } from './sheetRegistry';
import { Text } from './Text';

const SLIDE_DURATION_MS = 240;
const DISMISS_DISTANCE = 90;
const DISMISS_VELOCITY = 900;

export interface SheetProps {
  isOpen: boolean;
  title: string;
  /** Called for a drag down, a tap outside, Android's back button and a change of screen. */
  onClose(): void;
  children: ReactNode;
}

/**
 * A bottom sheet, for use inside a navigator. iOS presents one modal at a time, so a flow of several
 * steps changes the content of one sheet instead of opening a second.
 */
export function Sheet(props: SheetProps) {
  const { isOpen, onClose } = props;
  const [isMounted, setIsMounted] = useState(isOpen);
  const openProgress = useSharedValue(0);
  const isFocused = useIsFocused();
  if (isOpen && !isMounted) setIsMounted(true);

  // A notification or a link can navigate at any time. iOS would keep the modal over the new screen.
  useEffect(() => {
    if (isOpen && !isFocused) onClose();
  }, [isOpen, isFocused, onClose]);

  useEffect(() => {
    openProgress.set(withTiming(isOpen ? 1 : 0, { duration: SLIDE_DURATION_MS }));
    if (isOpen || !isMounted) return;
    const timer = setTimeout(() => setIsMounted(false), SLIDE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isOpen, isMounted, openProgress]);

  if (!isMounted) return null;
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <SheetPanel {...props} openProgress={openProgress} />
    </Modal>
  );
}

function SheetPanel({
  title,
  onClose,
  openProgress,
  children,
}: SheetProps & { openProgress: SharedValue<number> }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const dragOffset = useSharedValue(0);
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);

  /** A form in a sheet ends with its text field and button, which the keyboard can push out of view. */
  function revealLastField() {
    if (KeyboardController.isVisible()) scrollViewRef.current?.scrollToEnd({ animated: false });
  }

  useRegisterSheet();
  // An open keyboard belongs to an input that the modal now covers.
  useEffect(() => Keyboard.dismiss(), []);

  const dragGesture = usePanGesture({
    testID: 'sheet-drag',
    onUpdate: (event) => {
      'worklet';
      dragOffset.set(Math.max(0, event.translationY));
    },
    onDeactivate: (event) => {
      'worklet';
      if (event.translationY > DISMISS_DISTANCE || event.velocityY > DISMISS_VELOCITY) {
        scheduleOnRN(onClose);
      }
      dragOffset.set(withTiming(0, { duration: SLIDE_DURATION_MS }));
    },
  });
  const scrimStyle = useAnimatedStyle(() => ({ opacity: openProgress.get() }));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - openProgress.get()) * windowHeight + dragOffset.get() }],
  }));

  return (
    <GestureHandlerRootView style={styles.fill}>
      <Animated.View style={[styles.scrim, scrimStyle]}>
        <Pressable
          role="button"
          aria-label={t('common.close')}
          onPress={onClose}
          // Without this, VoiceOver taps the center of the screen, which a tall panel covers.
          onAccessibilityTap={onClose}
          style={styles.fill}
        />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.layout, { paddingTop: insets.top + spacing.lg }]}
      >
        <Animated.View
          accessibilityViewIsModal
          onAccessibilityEscape={onClose}
          style={[styles.panel, slideStyle]}
        >
          <GestureDetector gesture={dragGesture}>
            <View style={styles.header}>
              <View style={styles.handle} />
              {/* The title does not scroll, so it must leave room for the content and the keyboard. */}
              <Text role="heading" variant="heading" numberOfLines={3} maxFontSizeMultiplier={1.3}>
                {title}
              </Text>
            </View>
          </GestureDetector>
          <ScrollView
            ref={scrollViewRef}
            onLayout={revealLastField}
            bounces={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
          >
            {children}
          </ScrollView>
        </Animated.View>
      </KeyboardAvoidingView>
    </GestureHandlerRootView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  fill: { flex: 1 },
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  layout: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  header: {
    gap: spacing.lg,
    padding: spacing.xl,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  handle: {
    width: 40,
    height: 5,
    alignSelf: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.outline,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.xl },
}));
