import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ScreenHeader } from '../../../libs/components/Screen/ScreenHeader';
import { createThemedStyles, RADII } from '../../../libs/styles';

const STEP_NUMBERS = [1, 2, 3, 4];

interface StepHeaderProps {
  stepNumber: number;
  actions?: ReactNode;
}

export function StepHeader({
  stepNumber,
  actions,
}: StepHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const dots = (
    <View
      accessible
      role="img"
      aria-label={t('onboarding.step', {
        stepNumber,
        stepCount: STEP_NUMBERS.length,
      })}
      style={styles.dots}
    >
      {STEP_NUMBERS.map(dotNumber => (
        <View
          key={dotNumber}
          style={[styles.dot, dotNumber === stepNumber && styles.activeDot]}
        />
      ))}
    </View>
  );
  return <ScreenHeader center={dots} actions={actions} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  dots: { flexDirection: 'row', gap: 8 },
  dot: {
    width: 8,
    height: 8,
    borderRadius: RADII.pill,
    backgroundColor: colors.accent,
    opacity: 0.25,
  },
  activeDot: { width: 18, opacity: 1 },
}));
