import type { ReactElement } from 'react';

import { Screen } from '../../../libs/components/Screen/Screen';
import { useToday } from '../../../libs/core/hooks/useClock';
import { usePanchangDetails } from '../../../libs/core/hooks/usePanchangDetails';
import { useAppNavigation } from '../../navigation/routes';
import { NextFestivalCard } from '../Festivals/NextFestivalCard';
import { VerseOfDayCard } from '../Gita/VerseOfDayCard';
import { PolarBanner } from '../PanchangDay/PolarBanner';
import { PracticeCard } from '../Routine/PracticeCard';
import { ActionCard } from './ActionCard';
import { SkyCard } from './SkyCard';
import { TimeCards } from './TimeCards';
import { TodayHeader } from './TodayHeader';

export function TodayScreen(): ReactElement {
  const navigation = useAppNavigation();
  const today = useToday();
  const day = usePanchangDetails(today);
  const openPanchang = (): void =>
    navigation.navigate('PanchangDay', { date: today });
  return (
    <Screen header={<TodayHeader />}>
      <PolarBanner polarFallback={day.polarFallback} />
      <SkyCard day={day} onOpenPanchang={openPanchang} />
      <TimeCards day={day} onPress={openPanchang} />
      <NextFestivalCard />
      <ActionCard />
      <PracticeCard />
      <VerseOfDayCard />
    </Screen>
  );
}
