import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../libs/components/Button/Button';
import { Note } from '../../../libs/components/Feedback/Note';
import { Introduction } from '../../../libs/components/Screen/Introduction';
import { Screen } from '../../../libs/components/Screen/Screen';
import {
  type Tradition,
  TRADITIONS,
} from '../../../libs/redux/reducers/profileSlice';
import type { OnboardingStepProps } from '../../navigation/OnboardingNavigator';
import { StepHeader } from './StepHeader';
import { TraditionOption } from './TraditionOption';

export function TraditionStep({
  navigation,
  route,
}: OnboardingStepProps<'TraditionStep'>): ReactElement {
  const { t } = useTranslation();
  const [tradition, setTradition] = useState<Tradition>('purnimanta');
  return (
    <Screen
      header={<StepHeader stepNumber={3} />}
      footer={
        <Button
          label={t('common.continue')}
          onPress={() =>
            navigation.navigate('RashiStep', { ...route.params, tradition })
          }
        />
      }
    >
      <Introduction
        title={t('onboarding.traditionTitle')}
        message={t('onboarding.traditionMessage')}
      />
      {TRADITIONS.map(option => (
        <TraditionOption
          key={option}
          tradition={option}
          isSelected={option === tradition}
          onSelect={() => setTradition(option)}
        />
      ))}
      <Note text={t('onboarding.changeLater')} isCentered />
    </Screen>
  );
}
