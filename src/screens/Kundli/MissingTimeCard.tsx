import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../libs/components/AppText/AppText';
import { ArtworkBackground } from '../../../libs/components/Art/ArtworkBackground';
import { Button } from '../../../libs/components/Button/Button';
import { Icon } from '../../../libs/components/Icon/Icon';
import { NORTH_CELLS } from '../../../libs/core/kundli/chartLayout';
import { ARTWORK_GRADIENTS, RADII, useTheme } from '../../../libs/styles';
import { ChartGrid } from './ChartGrid';

const GRID_INSET = 20;

/** Stands in for the chart, which has no houses without a birth time. */
export function MissingTimeCard({
  onAddTime,
}: {
  onAddTime: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  return (
    <ArtworkBackground gradient="night" style={styles.card}>
      <View style={styles.grid}>
        <ChartGrid cells={NORTH_CELLS} hasAscendant={false} />
      </View>
      <View style={[styles.panel, isLargeText && styles.widePanel]}>
        <Icon name="clock-outline" size={28} color="artworkAccent" />
        <AppText variant="title" color="onArtwork" align="center">
          {t('kundli.needsBirthTime')}
        </AppText>
        <AppText variant="bodySmall" color="onArtworkSecondary" align="center">
          {t('kundli.chart.needsTimeMessage')}
        </AppText>
        <Button
          isSmall
          variant="artwork"
          label={t('kundli.chart.addTime')}
          onPress={onAddTime}
          style={styles.button}
        />
      </View>
    </ArtworkBackground>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 346,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: GRID_INSET,
    borderRadius: RADII.hero,
    overflow: 'hidden',
  },
  grid: { ...StyleSheet.absoluteFill, margin: GRID_INSET, opacity: 0.22 },
  panel: {
    maxWidth: '64%',
    alignItems: 'center',
    gap: 4,
    padding: 20,
    borderRadius: RADII.card,
    backgroundColor: ARTWORK_GRADIENTS.night[1],
  },
  widePanel: { maxWidth: '84%' },
  button: { marginTop: 8 },
});
