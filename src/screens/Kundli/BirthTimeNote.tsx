import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../libs/components/Feedback/Banner';
import { Note } from '../../../libs/components/Feedback/Note';
import { formatUtcOffset } from '../../../libs/core/format/formatters';
import type { KundliChart } from '../../../libs/panchang';

/** States the UTC offset of the birth time, as a banner if daylight saving skipped or repeated that time. */
export function BirthTimeNote({ chart }: { chart: KundliChart }): ReactElement {
  const { t } = useTranslation();
  const { localTimeStatus } = chart;
  const offset = formatUtcOffset(chart.utcOffsetMinutes);
  return localTimeStatus === 'unique' ? (
    <Note icon="earth" text={t('kundli.time.offset', { offset })} />
  ) : (
    <Banner
      icon="clock-alert-outline"
      title={t(`kundli.time.${localTimeStatus}.title`)}
      message={t(`kundli.time.${localTimeStatus}.message`, { offset })}
    />
  );
}
