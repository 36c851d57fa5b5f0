import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../theme';
import { Gradient, Icon, Text, Touchable, Watermark } from './ui';

/** The header does not scroll, so its text grows less than the content's. */
const MAX_FONT_SCALE = 1.3;

/** A title that would not fit on one line is set smaller, on up to two. Both are in points. */
const LARGE_TITLE_CHARACTER_WIDTH = 13;
const WIDTH_BESIDE_TITLE = 152;

export interface HeaderProps {
  title: string;
  overline?: string;
  subtitle?: string;
  /** Makes the overline and the title one button, marked with a chevron. */
  titleAction?: { label: string; onPress(): void };
  leading?: ReactNode;
  trailing?: ReactNode;
  /** For a screen that draws its own background. */
  isTransparent?: boolean;
  /** Shown under the title row. */
  children?: ReactNode;
}

export function Header({
  title,
  overline,
  subtitle,
  titleAction,
  leading,
  trailing,
  isTransparent = false,
  children,
}: HeaderProps) {
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const isLongTitle = title.length * LARGE_TITLE_CHARACTER_WIDTH > width - WIDTH_BESIDE_TITLE;
  const Container = isTransparent ? View : Gradient;

  const titles = (
    <>
      {overline !== undefined && (
        <View style={styles.overlineRow}>
          <Text
            variant="overline"
            color="onGradientSecondary"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.overline}
          >
            {overline}
          </Text>
          {titleAction && <Icon name="chevron-down" size={14} color="onGradientSecondary" />}
        </View>
      )}
      <Text
        role="heading"
        variant={isLongTitle ? 'heading' : 'title'}
        color="onGradient"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {title}
      </Text>
      {subtitle !== undefined && (
        <Text color="onGradientSecondary" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {subtitle}
        </Text>
      )}
    </>
  );

  return (
    <Container style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
      {!isTransparent && <Watermark size={250} position={{ top: -30, right: -70 }} />}
      <View style={styles.row}>
        {leading}
        {titleAction ? (
          <Touchable
            aria-label={titleAction.label}
            pressedScale={0.98}
            onPress={() => titleAction.onPress()}
            style={styles.titles}
          >
            {titles}
          </Touchable>
        ) : (
          <View style={styles.titles}>{titles}</View>
        )}
        {trailing}
      </View>
      {children}
    </Container>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.lg,
    overflow: 'hidden',
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1, minHeight: 48, justifyContent: 'center' },
  overlineRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  overline: { flexShrink: 1 },
});
