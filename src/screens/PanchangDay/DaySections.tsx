import { memo, type ReactElement } from 'react';

import type { PanchangDetails } from '../../../libs/panchang';
import { DayFestivals } from '../Festivals/DayFestivals';
import { ChoghadiyaSection } from './ChoghadiyaSection';
import { ElementList } from './ElementList';
import { PeriodList } from './PeriodList';
import { PolarBanner } from './PolarBanner';
import { SunAndMoonCard } from './SunAndMoonCard';
import { Timeline } from './Timeline';

export const DaySections = memo(function DaySections({
  day,
}: {
  day: PanchangDetails;
}): ReactElement {
  return (
    <>
      <PolarBanner polarFallback={day.polarFallback} />
      <Timeline day={day} />
      <DayFestivals date={day.date} />
      <ElementList day={day} />
      <PeriodList day={day} />
      <SunAndMoonCard day={day} />
      <ChoghadiyaSection day={day} />
    </>
  );
});
