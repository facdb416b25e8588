import type { DateExplanation, TithiExplanation } from '../../panchang';
import { getCalendarNames } from '../format/calendarNames';
import { getCityName } from '../format/cityNames';
import { getFestivalName } from './festivalNames';
import type { TextContext } from './textContext';

function describeTithiRule(
  explanation: TithiExplanation,
  { t, language, formatDuration }: TextContext,
): string[] {
  const { observance, candidates, decidedBy } = explanation;
  const [{ start, end, isMoonriseAbsent }] = candidates.filter(
    ({ isSelected }) => isSelected,
  );
  const tithi = getCalendarNames(language).getFullTithiName(
    explanation.tithiIndex,
  );
  const when = t(`festivals.why.when.${observance}`);
  const rule =
    explanation.requiredMuhurtaCount === null
      ? t(`festivals.why.${explanation.requiresGhati ? 'ghatiRule' : 'rule'}`, {
          tithi,
          when,
        })
      : t('festivals.why.durationRule', {
          tithi,
          duration: formatDuration(Date.parse(end) - Date.parse(start)),
        });
  const isTithiStartDay =
    observance === 'sunrise' && decidedBy === 'fallback-previous';
  return [
    rule,
    ...(isMoonriseAbsent ? [t('festivals.why.absentMoonrise')] : []),
    ...(decidedBy === 'only-qualifying-day'
      ? []
      : [
          t(
            `festivals.why.decisions.${isTithiStartDay ? 'tithi-start-day' : decidedBy}`,
          ),
        ]),
  ];
}

function describeRule(
  explanation: DateExplanation,
  context: TextContext,
): string[] {
  const { t, language, formatDatedTiming } = context;
  switch (explanation.kind) {
    case 'tithi':
      return describeTithiRule(explanation, context);
    case 'ingress':
      return [
        t('festivals.why.ingress', {
          sign: getCalendarNames(language).getSignName(explanation.signIndex),
          time: formatDatedTiming({ start: explanation.ingress, end: null }),
        }),
        t(`festivals.why.decisions.${explanation.decidedBy}`),
      ];
    case 'day-after':
      return [
        t('festivals.why.dayAfter', {
          name: getFestivalName(explanation.anchorFestivalId, language),
        }),
        ...describeTithiRule(explanation.anchor, context),
      ];
  }
}

/** Puts the evaluator's reasoning into sentences: the rule, the step that decided, and the result. */
export function describeDateReason(
  explanation: DateExplanation,
  context: TextContext,
): string {
  const { t, city, language, formatDate } = context;
  const result =
    explanation.kind === 'day-after'
      ? t('festivals.why.dayAfterResult', {
          anchorWeekday: formatDate(explanation.anchor.date, 'weekday'),
          weekday: formatDate(explanation.date, 'weekday'),
          city: getCityName(city, language),
        })
      : t('festivals.why.result', {
          weekday: formatDate(explanation.date, 'weekday'),
          city: getCityName(city, language),
        });
  return [...describeRule(explanation, context), result].join(' ');
}
