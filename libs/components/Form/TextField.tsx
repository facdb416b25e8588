import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { Field, type FieldProps, useFieldFrame } from './Field';

interface TextFieldProps extends FieldProps, AppTextInputProps {
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function TextField({
  label,
  error,
  leading,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const frame = useFieldFrame({ hasError: !!error, isFocused });
  return (
    <Field label={label} error={error}>
      <View style={frame}>
        {leading}
        <AppTextInput
          aria-label={label}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
        />
        {trailing}
      </View>
    </Field>
  );
}
