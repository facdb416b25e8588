import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { type ReactElement, useState } from 'react';

import { useProfile } from '../../../libs/core/hooks/useProfile';
import { useServices } from '../../../libs/core/providers/ServicesProvider';
import type { RootParams } from '../../navigation/routes';
import { usePlayTrack } from '../Player/usePlayTrack';
import { AdultGate } from './AdultGate';
import { Paywall } from './Paywall';

/** After a purchase made from any other route, the Player opens, so that the audio has controls. */
const ROUTES_WITH_AUDIO_CONTROLS: (keyof RootParams | undefined)[] = [
  'Tabs',
  'Player',
  'VerseDetail',
];

export function PaywallScreen({
  navigation,
  route: { params },
}: NativeStackScreenProps<RootParams, 'Paywall'>): ReactElement {
  const { haptics } = useServices();
  const { childModeDefault } = useProfile();
  const [isAdultConfirmed, setIsAdultConfirmed] = useState(
    !(params?.isChildMode ?? childModeDefault),
  );
  const previousRouteName = navigation.getState().routes.at(-2)?.name;
  const playTrack = usePlayTrack({
    opensPlayer: !ROUTES_WITH_AUDIO_CONTROLS.includes(previousRouteName),
  });

  function leavePaywall(): void {
    haptics.trigger('notificationSuccess');
    navigation.goBack();
    if (params?.trackId) {
      playTrack(params.trackId);
    }
  }

  return isAdultConfirmed ? (
    <Paywall onUnlock={leavePaywall} />
  ) : (
    <AdultGate onPass={() => setIsAdultConfirmed(true)} />
  );
}
