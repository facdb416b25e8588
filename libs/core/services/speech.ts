import type { Language } from './device';

export type SpeechResult =
  'finished' | 'stopped' | 'voiceUnavailable' | 'failed';

export interface Speech {
  /** Stops any current speech, reads `text` of any length, and resolves at its end. Never rejects. */
  speak(text: string, language: Language): Promise<SpeechResult>;
  stop(): Promise<void>;
}
