import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../libs/components/AppText/AppText';
import { Callout } from '../../../libs/components/Card/Callout';
import { Card } from '../../../libs/components/Card/Card';
import { SectionHeader } from '../../../libs/components/List/SectionHeader';
import { findEkadashi } from '../../../libs/core/festivals/catalog';
import {
  getFestivalContent,
  NAVRATRI_DAYS,
} from '../../../libs/core/festivals/festivalContent';
import { useTextContext } from '../../../libs/core/festivals/useTextContext';
import { getLocalizedField } from '../../../libs/localization';
import type { FestivalDetails, NavratriDay } from '../../../libs/panchang';
import { FestivalDeities } from './FestivalDeities';
import { NumberedList } from './NumberedList';

/** The written content of a festival. */
export function FestivalSections({
  details: { festivalId, ekadashiId, navratriDays },
}: {
  details: FestivalDetails;
}): ReactElement {
  const { t, language, formatDate } = useTextContext();
  const content = getFestivalContent(festivalId);
  const ekadashi = findEkadashi(ekadashiId);

  function renderProse(
    field: 'meaning' | 'story' | 'regionalNotes',
  ): ReactElement {
    return (
      <>
        <SectionHeader title={t(`festivals.detail.${field}`)} />
        <AppText style={styles.prose}>
          {getLocalizedField(content, field, language)}
        </AppText>
      </>
    );
  }

  function describeNavratriDay({ day, date, endDate }: NavratriDay): {
    title: string;
    text: string;
  } {
    const record = NAVRATRI_DAYS[day - 1];
    const dates = [...new Set([date, endDate])]
      .map(value => formatDate(value, 'shortWeekdayDayMonth'))
      .join(' – ');
    return {
      title: `${getLocalizedField(record, 'name', language)} · ${dates}`,
      text: getLocalizedField(record, 'note', language),
    };
  }

  return (
    <>
      {ekadashi && (
        <Callout
          icon="sprout-outline"
          title={getLocalizedField(ekadashi, 'name', language)}
          text={getLocalizedField(ekadashi, 'note', language)}
        />
      )}
      {renderProse('meaning')}
      {renderProse('story')}
      {navratriDays && (
        <>
          <SectionHeader title={t('festivals.detail.nineDays')} />
          <NumberedList items={navratriDays.map(describeNavratriDay)} />
        </>
      )}
      <SectionHeader title={t('festivals.detail.rituals')} />
      <NumberedList
        items={content.rituals.map(ritual => ({
          title: getLocalizedField(ritual, 'title', language),
          text: getLocalizedField(ritual, 'text', language),
        }))}
      />
      <SectionHeader title={t('festivals.detail.vratNotes')} />
      <Card>
        <AppText>{getLocalizedField(content, 'vratNotes', language)}</AppText>
      </Card>
      {renderProse('regionalNotes')}
      <Callout
        icon="teddy-bear"
        title={t('festivals.detail.forChildren')}
        text={getLocalizedField(content, 'childVersion', language)}
      />
      <FestivalDeities festivalId={festivalId} />
    </>
  );
}

const styles = StyleSheet.create({
  prose: { marginTop: -4, paddingHorizontal: 4 },
});
