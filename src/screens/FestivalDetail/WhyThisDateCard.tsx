import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../libs/components/AppText/AppText';
import { Card } from '../../../libs/components/Card/Card';
import { Note } from '../../../libs/components/Feedback/Note';
import { Icon, type IconName } from '../../../libs/components/Icon/Icon';
import { Divider } from '../../../libs/components/List/Divider';
import { describeDateReason } from '../../../libs/core/festivals/dateReason';
import { useTextContext } from '../../../libs/core/festivals/useTextContext';
import { getCityName } from '../../../libs/core/format/cityNames';
import {
  explainFestivalDate,
  type FestivalDetails,
  findFestivalOccurrence,
} from '../../../libs/panchang';
import { useAppSelector } from '../../../libs/redux/hooks';
import { TithiDiagram } from './TithiDiagram';

export function WhyThisDateCard({
  details,
}: {
  details: FestivalDetails;
}): ReactElement {
  const context = useTextContext();
  const { t, city, language, formatDate } = context;
  const familyCity = useAppSelector(state => state.profile.familyCity);
  const explanation = explainFestivalDate(details, city);
  const cause =
    explanation.kind === 'day-after' ? explanation.anchor : explanation;
  const familyDate = findFestivalOccurrence(details, familyCity)?.date;

  const notes: { icon: IconName; text: string }[] = [];
  if (familyDate && familyDate !== details.date) {
    notes.push({
      icon: 'earth',
      text: t('festivals.why.familyDate', {
        city: getCityName(familyCity, language),
        date: formatDate(familyDate, 'weekdayDayMonth'),
      }),
    });
  }
  if (explanation.alternativeDate) {
    notes.push({
      icon: 'calendar-multiple',
      text: t('festivals.why.alternativeDate', {
        date: formatDate(explanation.alternativeDate, 'weekdayDayMonth'),
      }),
    });
  }
  if (details.festivalId === 'diwali') {
    notes.push({
      icon: 'information-outline',
      text: t('festivals.why.deepavali'),
    });
  }

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Icon name="help-circle-outline" color="accent" />
        <AppText role="heading" variant="title" style={styles.title}>
          {t('festivals.why.title')}
        </AppText>
      </View>
      <AppText>{describeDateReason(explanation, context)}</AppText>
      {cause.kind === 'tithi' && <TithiDiagram explanation={cause} />}
      {notes.length > 0 && <Divider inset={0} />}
      {notes.map(note => (
        <Note key={note.icon} {...note} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flex: 1 },
});
