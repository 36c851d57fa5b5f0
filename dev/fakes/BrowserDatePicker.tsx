import { format } from 'date-fns/format';

import type { DatePickerProps } from '../../src/adapters/types';

/** An inline picker, like the one on iOS. */
export function BrowserDatePicker({ value, maximumDate, colorScheme, onChange }: DatePickerProps) {
  return (
    <input
      type="date"
      data-testid="date-picker"
      defaultValue={value}
      max={format(maximumDate, 'yyyy-MM-dd')}
      onChange={({ target }) => {
        if (target.validity.valid) onChange(target.value);
      }}
      min="1900-01-01"
      required
      style={{
        colorScheme,
        marginBlock: 12,
        padding: 16,
        border: '1px solid #8884',
        borderRadius: 14,
        background: 'transparent',
        font: '20px system-ui',
      }}
    />
  );
}
