import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '../../core/hooks/useLanguage';
import { useServices } from '../../core/providers/ServicesProvider';
import { useTheme } from '../../styles';
import { Button } from '../Button/Button';
import { Sheet } from '../Sheet/Sheet';

interface DateTimePromptProps {
  title: string;
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:mm`, by `mode`. */
  initialValue: string;
  minimumDate?: string;
  maximumDate?: string;
  onConfirm: (value: string) => void;
  /** Called after `onConfirm` too. The caller unmounts the prompt here. */
  onClose: () => void;
}

/** Asks for a date or a time with the platform's picker, for as long as it is mounted. */
export function DateTimePrompt({
  title,
  initialValue,
  onConfirm,
  onClose,
  ...limits
}: DateTimePromptProps): ReactElement {
  const { t } = useTranslation();
  const { DatePicker, datePickerPresentation } = useServices();
  const { isDark } = useTheme();
  const language = useLanguage();
  const [value, setValue] = useState(initialValue);
  const pickerProps = {
    ...limits,
    value,
    language,
    isDark,
    onDismiss: onClose,
  };

  function confirmValue(confirmedValue: string): void {
    onConfirm(confirmedValue);
    onClose();
  }

  if (datePickerPresentation === 'dialog') {
    return <DatePicker {...pickerProps} onChange={confirmValue} />;
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <DatePicker {...pickerProps} onChange={setValue} />
      <Button label={t('common.done')} onPress={() => confirmValue(value)} />
    </Sheet>
  );
}
