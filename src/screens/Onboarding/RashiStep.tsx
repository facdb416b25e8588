import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../libs/components/Button/Button';
import { RashiGrid } from '../../../libs/components/RashiGrid/RashiGrid';
import { Introduction } from '../../../libs/components/Screen/Introduction';
import { Screen } from '../../../libs/components/Screen/Screen';
import { useServices } from '../../../libs/core/providers/ServicesProvider';
import { useAppDispatch } from '../../../libs/redux/hooks';
import { profileCreated } from '../../../libs/redux/reducers/profileSlice';
import type { OnboardingStepProps } from '../../navigation/OnboardingNavigator';
import { StepHeader } from './StepHeader';

export function RashiStep({
  route,
}: OnboardingStepProps<'RashiStep'>): ReactElement {
  const { t } = useTranslation();
  const { clock, device } = useServices();
  const dispatch = useAppDispatch();
  const [selectedSign, setSelectedSign] = useState<number | null>(null);

  function finishOnboarding(zodiacSign: number | null): void {
    dispatch(
      profileCreated({
        ...route.params,
        id: device.createUuid(),
        zodiacSign,
        childModeDefault: false,
        createdAt: new Date(clock.getTime()).toISOString(),
      }),
    );
  }

  return (
    <Screen
      header={
        <StepHeader
          stepNumber={4}
          actions={
            <Button
              label={t('onboarding.skip')}
              variant="text"
              isSmall
              onPress={() => finishOnboarding(null)}
            />
          }
        />
      }
      footer={
        <Button
          label={t('onboarding.finish')}
          onPress={() => finishOnboarding(selectedSign)}
        />
      }
    >
      <Introduction
        title={t('onboarding.rashiTitle')}
        message={t('onboarding.rashiMessage')}
      />
      <RashiGrid selectedSign={selectedSign} onSelect={setSelectedSign} />
    </Screen>
  );
}
