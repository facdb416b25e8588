import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { PickerField } from '../../../libs/components/Form/PickerField';
import { OptionSheet } from '../../../libs/components/Sheet/OptionSheet';

interface IndexFieldProps {
  label: string;
  count: number;
  getName: (index: number) => string;
  /** From 1 to `count`, or null before a choice. */
  value: number | null;
  error?: string;
  onChange: (index: number) => void;
}

/** A field for one of the calendar's numbered names, such as a month or a tithi. */
export function IndexField({
  label,
  count,
  getName,
  value,
  error,
  onChange,
}: IndexFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        label={label}
        value={value === null ? null : getName(value)}
        placeholder={t('common.choose')}
        icon="chevron-down"
        error={error}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
      />
      {isOpen && (
        <OptionSheet
          title={label}
          options={Array.from({ length: count }, (_, index) => ({
            value: index + 1,
            label: getName(index + 1),
          }))}
          selectedValue={value ?? 0}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
