import DateTimePicker from '@react-native-community/datetimepicker';
import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { uses24HourClock } from 'react-native-localize';

import type { DatePickerProps } from '../../libs/core/services';

// The picker works in UTC, where every date and time exists exactly once.
function parseDate(date: string): Date {
  return new Date(`${date}T12:00:00Z`);
}

function parseTime(time: string): Date {
  return new Date(`2000-01-01T${time}:00Z`);
}

export function NativeDatePicker(props: DatePickerProps): ReactElement {
  const { mode, value, minimumDate, maximumDate, language, isDark } = props;

  // Android reopens its dialog, discarding the selection, whenever a callback's identity changes.
  const latestProps = useRef(props);
  useEffect(() => {
    latestProps.current = props;
  });
  const handleValueChange = useCallback((_event: unknown, date: Date) => {
    const instant = date.toISOString();
    const { mode: currentMode, onChange } = latestProps.current;
    onChange(
      currentMode === 'date' ? instant.slice(0, 10) : instant.slice(11, 16),
    );
  }, []);
  const handleDismiss = useCallback(() => latestProps.current.onDismiss(), []);

  const commonProps = {
    mode,
    value: mode === 'date' ? parseDate(value) : parseTime(value),
    minimumDate: minimumDate ? parseDate(minimumDate) : undefined,
    maximumDate: maximumDate ? parseDate(maximumDate) : undefined,
    timeZoneName: 'UTC',
    onValueChange: handleValueChange,
    onDismiss: handleDismiss,
  };

  return Platform.OS === 'ios' ? (
    <DateTimePicker
      {...commonProps}
      display="spinner"
      // English keeps the system locale, with its date order and hour cycle.
      locale={language === 'hi' ? 'hi-IN' : undefined}
      themeVariant={isDark ? 'dark' : 'light'}
    />
  ) : (
    <DateTimePicker {...commonProps} is24Hour={uses24HourClock()} />
  );
}
