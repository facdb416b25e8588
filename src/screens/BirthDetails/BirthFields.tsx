import { type ReactElement, useState } from 'react';
import { type Control, type FieldError, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { AppText } from '../../../libs/components/AppText/AppText';
import { CitySearchSheet } from '../../../libs/components/CitySearch/CitySearchSheet';
import { DateTimeField } from '../../../libs/components/Form/DateTimeField';
import { PickerField } from '../../../libs/components/Form/PickerField';
import { TextField } from '../../../libs/components/Form/TextField';
import { Toggle } from '../../../libs/components/Form/Toggle';
import {
  getCityName,
  getCityRegion,
} from '../../../libs/core/format/cityNames';
import { useLanguage } from '../../../libs/core/hooks/useLanguage';
import {
  type BirthFormError,
  type BirthFormResult,
  type BirthFormValues,
  getLastBirthDate,
  MAX_LABEL_LENGTH,
} from '../../../libs/core/kundli/birthForm';
import { useServices } from '../../../libs/core/providers/ServicesProvider';
import { FIRST_SUPPORTED_DATE } from '../../../libs/panchang';

interface BirthFieldsProps {
  control: Control<BirthFormValues, unknown, BirthFormResult>;
}

export function BirthFields({ control }: BirthFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { clock } = useServices();
  const language = useLanguage();
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  // A change to one of these fields can settle or cause an error in another.
  const rules = { deps: ['birthDate' as const, 'birthTime' as const] };
  const label = useController({ control, name: 'label' });
  const date = useController({ control, name: 'birthDate', rules });
  const time = useController({ control, name: 'birthTime' });
  const isTimeUnknown = useController({
    control,
    name: 'isTimeUnknown',
    rules,
  }).field;
  const city = useController({ control, name: 'city', rules });

  function formatError(error: FieldError | undefined): string | undefined {
    return (
      error &&
      t(`kundli.form.errors.${error.message as BirthFormError}`, {
        maxLength: MAX_LABEL_LENGTH,
      })
    );
  }

  return (
    <>
      <TextField
        label={t('kundli.form.name')}
        placeholder={t('kundli.form.namePlaceholder')}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        value={label.field.value}
        error={formatError(label.fieldState.error)}
        onChangeText={label.field.onChange}
      />
      <DateTimeField
        mode="date"
        label={t('kundli.form.date')}
        placeholder={t('kundli.form.datePlaceholder')}
        value={date.field.value}
        initialValue="1990-01-01"
        minimumDate={FIRST_SUPPORTED_DATE}
        maximumDate={getLastBirthDate(city.field.value, clock.getTime())}
        error={formatError(date.fieldState.error)}
        onChange={date.field.onChange}
      />
      {!isTimeUnknown.value && (
        <DateTimeField
          mode="time"
          label={t('kundli.form.time')}
          placeholder={t('kundli.form.timePlaceholder')}
          value={time.field.value}
          error={formatError(time.fieldState.error)}
          onChange={time.field.onChange}
        />
      )}
      <View style={styles.toggleRow}>
        <View style={styles.toggleText}>
          <AppText variant="listTitle">{t('kundli.form.timeUnknown')}</AppText>
          <AppText variant="bodySmall" color="textSecondary">
            {t('kundli.form.timeUnknownHint')}
          </AppText>
        </View>
        <Toggle
          label={t('kundli.form.timeUnknown')}
          isOn={isTimeUnknown.value}
          onChange={isTimeUnknown.onChange}
        />
      </View>
      <PickerField
        label={t('kundli.form.city')}
        placeholder={t('kundli.form.cityPlaceholder')}
        icon="magnify"
        value={
          city.field.value &&
          `${getCityName(city.field.value, language)}, ${getCityRegion(city.field.value, language)}`
        }
        error={formatError(city.fieldState.error)}
        onPress={() => {
          Keyboard.dismiss();
          setIsSearchOpen(true);
        }}
      />
      {isSearchOpen && (
        <CitySearchSheet
          title={t('kundli.form.city')}
          hint={t('kundli.form.cityHint')}
          onSelect={city.field.onChange}
          onClose={() => setIsSearchOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  toggleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 4,
  },
  toggleText: { flex: 1 },
});
