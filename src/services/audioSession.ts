import { setAudioModeAsync } from 'expo-audio';

/** Lets audio continue in the background and play while the iOS silent switch is on. */
export function configureAudioSession(): Promise<void> {
  return setAudioModeAsync({
    shouldPlayInBackground: true,
    playsInSilentMode: true,
    interruptionMode: 'doNotMix',
  });
}
