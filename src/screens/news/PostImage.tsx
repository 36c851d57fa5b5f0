import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { ServerImage } from '../../components/ServerImage';
import { Button, Icon, IconButton, Text } from '../../components/ui';
import { useIsOffline } from '../../lib/session/sessionContext';
import { createStyles, radii, spacing } from '../../theme';

/** Every picture starts in this frame, so that the feed does not move as pictures load. */
const FRAME_ASPECT_RATIO = 16 / 9;

/** A picture that loses more than this fraction to the frame gets a button to show all of it. */
const MAX_UNNOTICED_CROP = 0.15;

const FADE_DURATION_MS = 200;

function isCropped(aspectRatio: number): boolean {
  return Math.abs(aspectRatio / FRAME_ASPECT_RATIO - 1) > MAX_UNNOTICED_CROP;
}

export function PostImage({ path, title }: { path: string; title: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const isOffline = useIsOffline();
  const [aspectRatio, setAspectRatio] = useState<number | null>(null);
  const [isWhole, setIsWhole] = useState(false);
  const [failure, setFailure] = useState<{ wasOffline: boolean } | null>(null);
  // A picture that failed for lack of a connection loads again when the connection returns.
  if (failure?.wasOffline && !isOffline) setFailure(null);

  if (failure) {
    return (
      <View style={[styles.frame, styles.failure]}>
        <Icon name="image-outline" size={28} />
        <Text variant="caption" color="textSecondary" align="center">
          {t('news.image.failed')}
        </Text>
        <Button label={t('common.retry')} variant="text" onPress={() => setFailure(null)} />
      </View>
    );
  }

  return (
    <View
      style={[
        styles.frame,
        { aspectRatio: isWhole && aspectRatio !== null ? aspectRatio : FRAME_ASPECT_RATIO },
      ]}
    >
      {aspectRatio === null && <Icon name="image-outline" size={36} />}
      <ServerImage
        path={path}
        accessible
        accessibilityLabel={t('news.image.label', { title })}
        transition={isMotionReduced ? 0 : FADE_DURATION_MS}
        onLoad={({ source }) => setAspectRatio(source.width / source.height)}
        onError={() => setFailure({ wasOffline: isOffline })}
        style={StyleSheet.absoluteFill}
      />
      {aspectRatio !== null && isCropped(aspectRatio) && (
        <View style={styles.sizeButton}>
          <IconButton
            variant="floating"
            icon={isWhole ? 'contract-outline' : 'expand-outline'}
            label={t(isWhole ? 'news.image.showCropped' : 'news.image.showWhole')}
            onPress={() => setIsWhole(!isWhole)}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    // The frame lies inside the card's 1 pt border.
    borderTopLeftRadius: radii.card - 1,
    borderTopRightRadius: radii.card - 1,
    backgroundColor: colors.surfaceVariant,
  },
  failure: {
    gap: spacing.xs,
    padding: spacing.lg,
    paddingTop: spacing.xxl,
    paddingBottom: spacing.sm,
  },
  sizeButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
}));
