import { TextInput } from 'react-native';

import type { DatePickerProps } from '../../libs/core/services';

/** Choose a value with `fireEvent.changeText(screen.getByTestId('date-picker'), value)`. */
export function TestDatePicker({ value, onChange }: DatePickerProps) {
  return (
    <TextInput testID="date-picker" value={value} onChangeText={onChange} />
  );
}
