import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../libs/components/Button/IconButton';
import { Note } from '../../../libs/components/Feedback/Note';
import { Screen } from '../../../libs/components/Screen/Screen';
import { ScreenHeader } from '../../../libs/components/Screen/ScreenHeader';
import { ConfirmSheet } from '../../../libs/components/Sheet/ConfirmSheet';
import { useFormatters } from '../../../libs/core/hooks/useFormatters';
import { useLanguage } from '../../../libs/core/hooks/useLanguage';
import {
  type BirthDetails,
  computeChart,
} from '../../../libs/core/kundli/birthDetails';
import { formatBirth } from '../../../libs/core/kundli/kundliText';
import { useAppDispatch, useAppSelector } from '../../../libs/redux/hooks';
import {
  birthDetailsDeleted,
  selectBirthDetails,
} from '../../../libs/redux/reducers/kundliSlice';
import { useAppNavigation } from '../../navigation/routes';
import type { TodayStackParams } from '../../navigation/stacks/TodayStack';
import { BirthTimeNote } from './BirthTimeNote';
import { ChartCard } from './ChartCard';
import { ChartSummary } from './ChartSummary';
import { DashaSection } from './DashaSection';
import { GrahaTable } from './GrahaTable';
import { InsightsCard } from './InsightsCard';
import { MissingTimeCard } from './MissingTimeCard';
import { RashiOffer } from './RashiOffer';

function KundliContent({ person }: { person: BirthDetails }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const formatters = useFormatters();
  const language = useLanguage();
  const chart = useMemo(() => computeChart(person), [person]);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const openForm = (): void =>
    navigation.navigate('BirthDetails', { birthDetailsId: person.id });

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('kundli.personTitle', { name: person.label })}
          subtitle={formatBirth(person, formatters, language)}
          actions={
            <>
              <IconButton
                icon="pencil-outline"
                label={t('kundli.edit')}
                onPress={openForm}
              />
              <IconButton
                icon="trash-can-outline"
                label={t('kundli.delete.action')}
                onPress={() => setIsConfirmingDeletion(true)}
              />
            </>
          }
        />
      }
    >
      <ChartSummary chart={chart} timeZone={person.city.timeZone} />
      {chart.houses ? (
        <>
          <ChartCard chart={chart} houseSigns={chart.houses} />
          <BirthTimeNote chart={chart} />
        </>
      ) : (
        <MissingTimeCard onAddTime={openForm} />
      )}
      <RashiOffer chart={chart} />
      <InsightsCard birthDetails={person} />
      <DashaSection chart={chart} timeZone={person.city.timeZone} />
      <GrahaTable chart={chart} />
      <Note isCentered text={t('kundli.table.method')} />
      {isConfirmingDeletion && (
        <ConfirmSheet
          title={t('kundli.delete.title', { name: person.label })}
          message={t('kundli.delete.message')}
          confirmLabel={t('common.delete')}
          onConfirm={() => {
            navigation.goBack();
            dispatch(birthDetailsDeleted(person.id));
          }}
          onClose={() => setIsConfirmingDeletion(false)}
        />
      )}
    </Screen>
  );
}

export function KundliScreen({
  route,
}: NativeStackScreenProps<TodayStackParams, 'Kundli'>): ReactElement {
  const person = useAppSelector(state =>
    selectBirthDetails(state, route.params.birthDetailsId),
  );
  // A deleted person's screen is still mounted while it slides out.
  return person ? (
    <KundliContent person={person} />
  ) : (
    <Screen header={<ScreenHeader />} />
  );
}
