import { useTranslation } from 'react-i18next';

import type { IconName } from '../../../libs/components/Icon/Icon';
import { useCalendarNames } from '../../../libs/core/hooks/useCalendarNames';
import type { ElementSpan, PanchangDetails } from '../../../libs/panchang';
import type { Tone } from '../../../libs/styles';

export interface PanchangElement {
  term: string;
  icon: IconName;
  tone: Tone;
  spans: ElementSpan[];
  getName: (index: number) => string;
  getFullName?: (index: number) => string;
}

/** Returns tithi, nakshatra, yoga and karana with their presentation. */
export function useElements(day: PanchangDetails): PanchangElement[] {
  const { t } = useTranslation();
  const names = useCalendarNames();
  return [
    {
      term: t('calendar.terms.tithi'),
      icon: 'moon-waning-crescent',
      tone: 'accent',
      spans: day.tithiSpans,
      getName: names.getTithiName,
      getFullName: names.getFullTithiName,
    },
    {
      term: t('calendar.terms.nakshatra'),
      icon: 'star-four-points-outline',
      tone: 'info',
      spans: day.nakshatraSpans,
      getName: names.getNakshatraName,
    },
    {
      term: t('calendar.terms.yoga'),
      icon: 'infinity',
      tone: 'info',
      spans: day.yogaSpans,
      getName: names.getYogaName,
    },
    {
      term: t('calendar.terms.karana'),
      icon: 'circle-half-full',
      tone: 'info',
      spans: day.karanaSpans,
      getName: names.getKaranaName,
    },
  ];
}
