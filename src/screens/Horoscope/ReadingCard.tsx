import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../libs/components/AppText/AppText';
import { Callout } from '../../../libs/components/Card/Callout';
import { Card } from '../../../libs/components/Card/Card';
import { Badge } from '../../../libs/components/Chip/Badge';
import { Chip } from '../../../libs/components/Chip/Chip';
import {
  Skeleton,
  SkeletonGroup,
} from '../../../libs/components/Feedback/Skeleton';
import type { Reading } from '../../../libs/core/horoscope/reading';
import { CARD_GAP, RADII } from '../../../libs/styles';
import { useAppNavigation } from '../../navigation/routes';
import { Paragraphs } from './Paragraphs';
import { SignHero } from './SignHero';

export function ReadingCard({ reading }: { reading: Reading }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { verseRef } = reading;
  return (
    <Card style={styles.card}>
      <SignHero sign={reading.sign} />
      <View style={styles.body}>
        <View style={styles.heading}>
          <AppText role="heading" variant="title">
            {reading.theme}
          </AppText>
          <Badge
            icon="moon-waning-crescent"
            label={t('horoscope.moonHouse', { house: reading.moonHouse })}
          />
        </View>
        <Paragraphs text={reading.text} variant="bodyLarge" />
        <View style={styles.verse}>
          <Chip
            isTonal
            icon="book-open-page-variant-outline"
            label={t('horoscope.readVerse', { verseRef })}
            onPress={() => navigation.navigate('VerseDetail', { verseRef })}
          />
        </View>
        <Callout
          icon="sprout-outline"
          title={t('horoscope.guidance')}
          text={reading.practice}
        />
      </View>
    </Card>
  );
}

export function ReadingSkeleton({ sign }: { sign: number }): ReactElement {
  return (
    <Card style={styles.card}>
      <SignHero sign={sign} />
      <SkeletonGroup style={styles.body}>
        <Skeleton height={22} width="50%" />
        <Skeleton height={14} />
        <Skeleton height={14} />
        <Skeleton height={14} width="70%" />
        <Skeleton height={92} radius={RADII.list} />
      </SkeletonGroup>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, borderRadius: RADII.hero },
  body: { padding: 20, paddingTop: 16, gap: CARD_GAP },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
    rowGap: 4,
  },
  verse: { alignItems: 'flex-start' },
});
