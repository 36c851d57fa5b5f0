import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, useWindowDimensions, View } from 'react-native';

import { BottomBar } from '../../components/BottomBar';
import { Gradient, Icon, Touchable } from '../../components/ui';
import { createStyles, fontFamilies, MIN_TOUCH_SIZE, radii, spacing, useTheme } from '../../theme';
import { LengthCounter } from './LengthCounter';
import { useComposerForm } from './useComposerForm';

/** In UTF-16 units, and far above any valid message. It keeps a huge paste out of storage. */
const MAX_DRAFT_LENGTH = 50_000;

/** The input's share of the window. A taller one would not fit between the header and the keyboard. */
const MAX_HEIGHT_FRACTION = 1 / 8;

/** Keeps the placeholder on one line, and two lines of text in view, on the smallest phone. */
const MAX_FONT_SCALE = 1.4;

export function Composer({ threadId, onSent }: { threadId: string; onSent: () => void }) {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_FRACTION;
  const { body, setBody, canSend, send } = useComposerForm(threadId, onSent);

  return (
    <BottomBar>
      <LengthCounter text={body} />
      <View style={styles.row}>
        <View style={styles.field}>
          <TextInput
            multiline
            aria-label={t('messages.composer.label')}
            placeholder={t('messages.composer.label')}
            value={body}
            onChangeText={setBody}
            maxLength={MAX_DRAFT_LENGTH}
            keyboardAppearance={scheme}
            hitSlop={spacing.sm}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            placeholderTextColor={colors.textTertiary}
            cursorColor={colors.brand}
            style={[styles.input, { maxHeight }]}
          />
        </View>
        <Touchable
          aria-label={t('messages.composer.send')}
          disabled={!canSend}
          onPress={() => send()}
          style={styles.sendButton}
        >
          {canSend && <Gradient style={StyleSheet.absoluteFill} />}
          <Icon name="arrow-up" size={24} color={canSend ? 'onGradient' : 'textTertiary'} />
        </Touchable>
      </View>
    </BottomBar>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  // The field's padding keeps text that has scrolled clear of the border.
  field: {
    flex: 1,
    paddingVertical: 6,
    borderRadius: MIN_TOUCH_SIZE / 2,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.background,
  },
  input: {
    minHeight: 34,
    paddingHorizontal: spacing.lg,
    paddingTop: 7,
    paddingBottom: 7,
    color: colors.textPrimary,
    fontFamily: fontFamilies.regular,
    fontSize: 16,
    lineHeight: 20,
  },
  sendButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.full,
    backgroundColor: colors.surfaceVariant,
  },
}));
