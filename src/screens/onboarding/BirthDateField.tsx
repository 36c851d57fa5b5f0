import { parseISO } from 'date-fns/parseISO';
import { subYears } from 'date-fns/subYears';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { Button, Field, Icon, Sheet, Text, Touchable, useInputStyles } from '../../components/ui';
import { useFormatters } from '../../i18n/format';
import { useAdapters } from '../../lib/appContext';
import { useTheme } from '../../theme';
import { toCalendarDate } from './age';

/** The picker opens near a typical member's birth year, to save scrolling. */
const INITIAL_AGE = 30;

interface Props {
  /** `YYYY-MM-DD`, or empty. */
  value: string;
  error?: string;
  onChange(value: string): void;
}

export function BirthDateField({ value, error, onChange }: Props) {
  const { t } = useTranslation();
  const { formatDate, languageTag } = useFormatters();
  const { scheme } = useTheme();
  const { DatePicker } = useAdapters();
  const inputStyles = useInputStyles();
  const [today] = useState(() => new Date());
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const label = t('onboarding.birthDate');
  const text = value
    ? formatDate(parseISO(value), 'dayMonthYear')
    : t('onboarding.birthDatePlaceholder');
  const pickerValue = value || toCalendarDate(subYears(today, INITIAL_AGE));
  const closePicker = () => setIsPickerOpen(false);
  const picker = (
    <DatePicker
      value={pickerValue}
      maximumDate={today}
      locale={languageTag}
      colorScheme={scheme}
      onChange={onChange}
      onClose={closePicker}
    />
  );

  return (
    <Field label={label} error={error}>
      <Touchable
        aria-label={`${label}: ${text}`}
        pressedScale={0.99}
        onPress={() => setIsPickerOpen(true)}
        style={[inputStyles.input, styles.row, error !== undefined && inputStyles.invalid]}
      >
        <Text
          variant="label"
          weight="regular"
          color={value ? 'textPrimary' : 'textTertiary'}
          style={styles.text}
        >
          {text}
        </Text>
        <Icon name="calendar-outline" />
      </Touchable>
      {Platform.OS === 'android' ? (
        isPickerOpen && picker
      ) : (
        <Sheet isOpen={isPickerOpen} title={label} onClose={closePicker}>
          {picker}
          <Button
            label={t('common.done')}
            onPress={() => {
              onChange(pickerValue);
              closePicker();
            }}
          />
        </Sheet>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
});
