import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { memo, type ReactElement, useMemo, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../../libs/components/Button/IconButton';
import { LightStatusBar } from '../../../libs/components/Screen/LightStatusBar';
import { ScreenHeader } from '../../../libs/components/Screen/ScreenHeader';
import { getOccurrenceName } from '../../../libs/core/festivals/festivalNames';
import { createShareText } from '../../../libs/core/festivals/festivalTexts';
import { useTextContext } from '../../../libs/core/festivals/useTextContext';
import { useShareText } from '../../../libs/core/hooks/useShareText';
import {
  computeFestivalDetails,
  type FestivalDetails,
} from '../../../libs/panchang';
import {
  CARD_GAP,
  createThemedStyles,
  SCREEN_MARGIN,
} from '../../../libs/styles';
import type { RootParams } from '../../navigation/routes';
import { FestivalActions } from './FestivalActions';
import { FestivalHero } from './FestivalHero';
import { FestivalReminders } from './FestivalReminders';
import { FestivalSections } from './FestivalSections';
import { FestivalTimes } from './FestivalTimes';
import { WhyThisDateCard } from './WhyThisDateCard';

/** The scroll offset at which the hero's title reaches the header. */
const COLLAPSE_OFFSET = 110;

export function FestivalDetailScreen({
  route,
}: NativeStackScreenProps<RootParams, 'FestivalDetail'>): ReactElement {
  const context = useTextContext();
  const { t, city, language } = context;
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const shareText = useShareText();
  const [isCollapsed, setIsCollapsed] = useState(false);
  const details = useMemo(
    () => computeFestivalDetails(route.params, city),
    [route.params, city],
  );
  return (
    <View style={[styles.screen, { paddingBottom: bottom }]}>
      {!isCollapsed && <LightStatusBar />}
      <View
        style={[
          styles.header,
          { paddingTop: top },
          isCollapsed && styles.collapsedHeader,
        ]}
      >
        <ScreenHeader
          isOnArtwork={!isCollapsed}
          title={isCollapsed ? getOccurrenceName(details, language) : undefined}
          actions={
            <IconButton
              icon="share-variant-outline"
              label={t('common.share')}
              variant={isCollapsed ? 'raised' : 'artwork'}
              onPress={() => shareText(createShareText(details, context))}
            />
          }
        />
      </View>
      <ScrollView
        bounces={false}
        showsVerticalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setIsCollapsed(nativeEvent.contentOffset.y > COLLAPSE_OFFSET)
        }
      >
        <FestivalBody details={details} />
      </ScrollView>
      <FestivalActions details={details} />
    </View>
  );
}

const FestivalBody = memo(function FestivalBody({
  details,
}: {
  details: FestivalDetails;
}): ReactElement {
  const styles = useStyles();
  return (
    <>
      <FestivalHero details={details} />
      <View style={styles.content}>
        <FestivalTimes details={details} />
        <FestivalReminders details={details} />
        <WhyThisDateCard details={details} />
        <FestivalSections details={details} />
      </View>
    </>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  collapsedHeader: { backgroundColor: colors.background },
  content: {
    gap: CARD_GAP,
    marginTop: -32,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: SCREEN_MARGIN,
  },
}));
