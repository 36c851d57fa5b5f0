import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text, useAnnouncement } from '../../components/ui';
import { useFormatters } from '../../i18n/format';
import { countCharacters } from '../../lib/text';
import { spacing } from '../../theme';
import { MAX_TEXT_LENGTH } from './textLimit';

const MIN_COUNTED_LENGTH = 1800;

/** The counter sits above the keyboard, so its text grows less than the content's. */
const TEXT_PROPS = { variant: 'caption', weight: 'semibold', maxFontSizeMultiplier: 1.2 } as const;

/** Shows the length of `text` once it nears the limit, and an error beyond it. */
export function LengthCounter({ text }: { text: string }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const length = countCharacters(text);
  const error = length > MAX_TEXT_LENGTH ? t('messages.composer.tooLong') : null;
  useAnnouncement(error);
  if (length < MIN_COUNTED_LENGTH) return null;

  const values = { length: formatNumber(length), limit: formatNumber(MAX_TEXT_LENGTH) };
  return (
    <View style={styles.row}>
      {error !== null && (
        <Text {...TEXT_PROPS} role="alert" color="error" style={styles.error}>
          {error}
        </Text>
      )}
      <Text
        {...TEXT_PROPS}
        aria-label={t('messages.composer.counterLabel', values)}
        color={error === null ? 'textTertiary' : 'error'}
        isTabular
      >
        {t('messages.composer.counter', values)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'flex-end', gap: spacing.sm },
  error: { flex: 1 },
});
