import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../libs/components/AppText/AppText';
import { ArtworkBackground } from '../../../libs/components/Art/ArtworkBackground';
import { Card } from '../../../libs/components/Card/Card';
import { CheckCircle } from '../../../libs/components/Form/CheckCircle';
import { Moon } from '../../../libs/components/Sky/Moon';
import type { Tradition } from '../../../libs/redux/reducers/profileSlice';
import { createThemedStyles, RADII } from '../../../libs/styles';

/** The Moon's elongation through one month, ending on the phase that ends the month. */
const MONTH_PHASES: Record<Tradition, { course: number[]; end: number }> = {
  purnimanta: { course: [225, 270, 315, 0, 55, 110], end: 180 },
  amanta: { course: [45, 90, 135, 180, 235, 290], end: 0 },
};

interface TraditionOptionProps {
  tradition: Tradition;
  isSelected: boolean;
  onSelect: () => void;
}

export function TraditionOption({
  tradition,
  isSelected,
  onSelect,
}: TraditionOptionProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { course, end } = MONTH_PHASES[tradition];
  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      onPress={onSelect}
      style={[styles.card, isSelected && styles.selected]}
    >
      <View style={styles.heading}>
        <View style={styles.title}>
          <AppText variant="title">
            {t(`calendar.tradition.${tradition}`)}
          </AppText>
          <AppText variant="bodySmall" color="textSecondary">
            {t(`onboarding.${tradition}.rule`)}
          </AppText>
        </View>
        <CheckCircle isChecked={isSelected} />
      </View>
      <ArtworkBackground gradient="night" style={styles.phases}>
        {course.map(elongation => (
          <Moon key={elongation} elongation={elongation} size={21} />
        ))}
        <View style={styles.finalPhase}>
          <Moon elongation={end} size={33} />
        </View>
      </ArtworkBackground>
      <AppText variant="bodySmall" color="textSecondary">
        {t(`onboarding.${tradition}.regions`)}
      </AppText>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: 10, borderWidth: 2, borderColor: colors.surface },
  selected: { borderColor: colors.accent },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  title: { flex: 1 },
  phases: {
    height: 68,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: 16,
    borderRadius: RADII.field,
  },
  finalPhase: {
    borderWidth: 1,
    borderColor: colors.artworkAccent,
    borderRadius: RADII.pill,
  },
}));
