import { skipToken } from '@reduxjs/toolkit/query';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useGetKundliInsightsQuery } from '../../../libs/api/kundliApi';
import { AppText } from '../../../libs/components/AppText/AppText';
import { Button } from '../../../libs/components/Button/Button';
import { Card } from '../../../libs/components/Card/Card';
import { Badge } from '../../../libs/components/Chip/Badge';
import {
  Skeleton,
  SkeletonGroup,
} from '../../../libs/components/Feedback/Skeleton';
import { useLanguage } from '../../../libs/core/hooks/useLanguage';
import { useOnResume } from '../../../libs/core/hooks/useOnResume';
import type { BirthDetails } from '../../../libs/core/kundli/birthDetails';
import { useAppSelector } from '../../../libs/redux/hooks';
import { selectInsights } from '../../../libs/redux/reducers/kundliSlice';
import { Paragraphs } from '../Horoscope/Paragraphs';

function getFailureText(t: TFunction, code: string | undefined): string {
  switch (code) {
    case 'offline':
      return t('kundli.insights.offline');
    case 'rate_limited':
      return t('kundli.insights.limitReached');
    default:
      return t('kundli.insights.failed');
  }
}

export function InsightsCard({
  birthDetails,
}: {
  birthDetails: BirthDetails;
}): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const insights = useAppSelector(state =>
    selectInsights(state, birthDetails.id, language),
  );
  const { isError, error, refetch } = useGetKundliInsightsQuery(
    insights ? skipToken : { birthDetails, language },
    { refetchOnMountOrArgChange: true },
  );
  useOnResume(() => isError && refetch());

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <AppText role="heading" variant="title">
          {t('kundli.insights.title')}
        </AppText>
        <Badge label={t('kundli.insights.badge')} />
      </View>
      {!!insights && <Paragraphs text={insights} />}
      {isError && (
        <>
          <AppText aria-live="polite" color="textSecondary">
            {getFailureText(t, error.code)}
          </AppText>
          <Button
            isSmall
            variant="tonal"
            icon="refresh"
            label={t('common.retry')}
            onPress={refetch}
            style={styles.retry}
          />
        </>
      )}
      {!insights && !isError && (
        <SkeletonGroup>
          <Skeleton height={14} />
          <Skeleton height={14} />
          <Skeleton height={14} width="60%" />
        </SkeletonGroup>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 20, paddingTop: 16, gap: 10 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 4,
  },
  retry: { alignSelf: 'flex-start' },
});
