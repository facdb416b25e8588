import type { CSSProperties, ReactElement } from 'react';

import type { DatePickerProps } from '../../libs/core/services';

const INPUT_STYLE: CSSProperties = {
  boxSizing: 'border-box',
  height: 52,
  padding: '0 16px',
  border: '1px solid GrayText',
  borderRadius: 16,
  font: '17px Mukta-Regular',
};

export function BrowserDatePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  language,
  isDark,
  onChange,
}: DatePickerProps): ReactElement {
  return (
    <input
      data-testid="date-picker"
      aria-label={mode}
      type={mode}
      lang={language}
      // Uncontrolled, because a half-typed value is not reported and must stay in the input.
      defaultValue={value}
      min={minimumDate}
      max={maximumDate}
      required
      style={{ ...INPUT_STYLE, colorScheme: isDark ? 'dark' : 'light' }}
      onChange={({ target }) => {
        if (target.validity.valid) {
          onChange(target.value);
        }
      }}
    />
  );
}
