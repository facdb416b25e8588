import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { DateTimePrompt } from './DateTimePrompt';
import { PickerField } from './PickerField';
import { useToday } from '../../core/hooks/useClock';
import { useFormatters } from '../../core/hooks/useFormatters';

const INITIAL_TIME = '09:00';

interface DateTimeFieldProps {
  mode: 'date' | 'time';
  label: string;
  /** `YYYY-MM-DD` or `HH:mm`, by `mode`. */
  value: string | null;
  /** Where the picker opens while `value` is null. Defaults to today or 09:00. */
  initialValue?: string;
  placeholder?: string;
  minimumDate?: string;
  maximumDate?: string;
  error?: string;
  onChange: (value: string) => void;
}

export function DateTimeField({
  mode,
  label,
  value,
  initialValue,
  placeholder,
  error,
  onChange,
  ...limits
}: DateTimeFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatClockTime } = useFormatters();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const isDate = mode === 'date';
  const formatValue = (text: string): string =>
    isDate ? formatDate(text, 'weekdayDayMonthYear') : formatClockTime(text);
  return (
    <>
      <PickerField
        label={label}
        value={value && formatValue(value)}
        placeholder={placeholder ?? t('common.choose')}
        icon={isDate ? 'calendar-outline' : 'clock-outline'}
        error={error}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
      />
      {isOpen && (
        <DateTimePrompt
          {...limits}
          title={label}
          mode={mode}
          initialValue={
            value ?? initialValue ?? (isDate ? today : INITIAL_TIME)
          }
          onConfirm={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
