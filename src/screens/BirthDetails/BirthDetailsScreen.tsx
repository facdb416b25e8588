import { zodResolver } from '@hookform/resolvers/zod';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { type ReactElement, useEffect, useMemo, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { AppText } from '../../../libs/components/AppText/AppText';
import { Button } from '../../../libs/components/Button/Button';
import { Note } from '../../../libs/components/Feedback/Note';
import { DiscardGuard } from '../../../libs/components/Form/DiscardGuard';
import { Screen } from '../../../libs/components/Screen/Screen';
import { ScreenHeader } from '../../../libs/components/Screen/ScreenHeader';
import { computeChart } from '../../../libs/core/kundli/birthDetails';
import {
  type BirthFormResult,
  createBirthFormSchema,
  getInitialValues,
} from '../../../libs/core/kundli/birthForm';
import { useServices } from '../../../libs/core/providers/ServicesProvider';
import { isSupportedDate } from '../../../libs/panchang';
import { useAppDispatch, useAppSelector } from '../../../libs/redux/hooks';
import {
  birthDetailsSaved,
  selectBirthDetails,
} from '../../../libs/redux/reducers/kundliSlice';
import type { RootParams } from '../../navigation/routes';
import { BirthTimeNote } from '../Kundli/BirthTimeNote';
import { BirthFields } from './BirthFields';

export function BirthDetailsScreen({
  route,
  navigation,
}: NativeStackScreenProps<RootParams, 'BirthDetails'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { clock, device } = useServices();
  const editedId = route.params?.birthDetailsId;
  const editedPerson = useAppSelector(state =>
    selectBirthDetails(state, editedId),
  );
  // One ID for the form's lifetime keeps a double tap from saving two people.
  const [birthDetailsId] = useState(() => editedId ?? device.createUuid());
  const [isSaved, setIsSaved] = useState(false);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(createBirthFormSchema(clock)),
    defaultValues: getInitialValues(editedPerson),
  });
  const hasErrors = Object.keys(formState.errors).length > 0;
  const [birthDate, birthTime, isTimeUnknown, city] = useWatch({
    control,
    name: ['birthDate', 'birthTime', 'isTimeUnknown', 'city'],
  });
  const chart = useMemo(
    () =>
      birthDate &&
      isSupportedDate(birthDate) &&
      birthTime &&
      !isTimeUnknown &&
      city
        ? computeChart({ birthDate, birthTime, city })
        : null,
    [birthDate, birthTime, isTimeUnknown, city],
  );

  // DiscardGuard blocks `popTo` until it has rendered without changes.
  useEffect(() => {
    if (isSaved) {
      navigation.popTo('Tabs', {
        screen: 'TodayTab',
        params: { screen: 'Kundli', params: { birthDetailsId } },
      });
    }
  }, [isSaved, navigation, birthDetailsId]);

  function saveDetails(result: BirthFormResult): void {
    const createdAt =
      editedPerson?.createdAt ?? new Date(clock.getTime()).toISOString();
    dispatch(birthDetailsSaved({ ...result, id: birthDetailsId, createdAt }));
    setIsSaved(true);
  }

  return (
    <Screen
      header={<ScreenHeader title={t('kundli.form.title')} />}
      footer={
        <>
          {/* On a small screen, a field's error can be out of view. */}
          {hasErrors && (
            <Note isError isCentered text={t('kundli.form.invalid')} />
          )}
          <Button
            label={t('kundli.form.save')}
            onPress={handleSubmit(saveDetails, () => Keyboard.dismiss())}
          />
        </>
      }
    >
      <View style={styles.introduction}>
        <AppText role="heading" variant="headline" align="center">
          {t('kundli.form.heading')}
        </AppText>
        <AppText color="textSecondary" align="center">
          {t('kundli.form.message')}
        </AppText>
      </View>
      <BirthFields control={control} />
      {chart && <BirthTimeNote chart={chart} />}
      <Note icon="shield-check-outline" text={t('kundli.form.privacy')} />
      <DiscardGuard hasChanges={formState.isDirty && !isSaved} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: 2, paddingHorizontal: 20, paddingVertical: 8 },
});
