import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { DatePickerProps } from '../types';

// Without a minimum, Android's picker starts at 1970 once it has a maximum.
const minimumDate = new Date(1900, 0, 1);

/** Reads the local date fields. A conversion through UTC would give the day before at 00:15. */
function formatCalendarDate(date: Date) {
  return format(date, 'yyyy-MM-dd');
}

function InlineDatePicker({ value, maximumDate, locale, colorScheme, onChange }: DatePickerProps) {
  return (
    <DateTimePicker
      mode="date"
      display="spinner"
      value={parseISO(value)}
      minimumDate={minimumDate}
      maximumDate={maximumDate}
      locale={locale}
      themeVariant={colorScheme}
      onValueChange={(_, date) => onChange(formatCalendarDate(date))}
      style={styles.inline}
    />
  );
}

function DialogDatePicker({ value, maximumDate, onChange, onClose }: DatePickerProps) {
  const finishSelection = useEffectEvent((date: Date | null) => {
    if (date) onChange(formatCalendarDate(date));
    onClose();
  });
  const getDates = useEffectEvent(() => ({ value: parseISO(value), minimumDate, maximumDate }));

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getDates(),
      mode: 'date',
      startOnYearSelection: true,
      onValueChange: (_, date) => finishSelection(date),
      onDismiss: () => finishSelection(null),
      onError: () => finishSelection(null),
    });
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);

  return null;
}

export const DatePicker = Platform.OS === 'android' ? DialogDatePicker : InlineDatePicker;

const styles = StyleSheet.create({ inline: { alignSelf: 'center' } });
