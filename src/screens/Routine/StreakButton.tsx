import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../libs/components/AppText/AppText';
import { Art } from '../../../libs/components/Art/Art';
import { PillButton } from '../../../libs/components/Button/PillButton';
import { useToday } from '../../../libs/core/hooks/useClock';
import { useAppSelector } from '../../../libs/redux/hooks';
import { selectStreak } from '../../../libs/redux/reducers/routineSlice';
import { useAppNavigation } from '../../navigation/routes';
import type { TodayStackParams } from '../../navigation/stacks/TodayStack';
import { useListeningHaptic } from './useListeningHaptic';

/** The streak in Today's header, which stays mounted under every other screen. */
export function StreakButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation<TodayStackParams>();
  const today = useToday();
  const streak = useAppSelector(state => selectStreak(state, today));
  useListeningHaptic(today);
  return (
    <PillButton
      label={t('routine.streak.label', { count: streak })}
      onPress={() => navigation.navigate('Routine')}
    >
      <Art name="motif-diya" size={26} color="accent" />
      <AppText variant="value">{streak}</AppText>
    </PillButton>
  );
}
