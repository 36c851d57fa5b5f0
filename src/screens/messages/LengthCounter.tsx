import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { InlineError, Text } from '../../components/ui';
import { useFormatters } from '../../i18n/format';
import { countCharacters } from '../../lib/text';
import { spacing } from '../../theme';
import { MAX_TEXT_LENGTH } from './textLimit';

const MIN_COUNTED_LENGTH = 1800;

/** Shows the length of `text` once it nears the limit, and an error beyond it. */
export function LengthCounter({ text }: { text: string }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const length = countCharacters(text);
  if (length < MIN_COUNTED_LENGTH) return null;

  const isTooLong = length > MAX_TEXT_LENGTH;
  const values = { length: formatNumber(length), limit: formatNumber(MAX_TEXT_LENGTH) };
  return (
    <View style={styles.row}>
      <View style={styles.error}>
        <InlineError message={isTooLong ? t('messages.composer.tooLong') : null} />
      </View>
      <Text
        aria-label={t('messages.composer.counterLabel', values)}
        variant="caption"
        weight="semibold"
        color={isTooLong ? 'error' : 'textTertiary'}
        maxFontSizeMultiplier={1.4}
        isTabular
      >
        {t('messages.composer.counter', values)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  error: { flex: 1 },
});
