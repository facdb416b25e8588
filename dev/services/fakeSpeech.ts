import type { Language, Speech, SpeechResult } from '../../libs/core/services';

export interface FakeSpeech extends Speech {
  /** The languages that have a voice. */
  languages: Language[];
  utterances: { text: string; language: Language }[];
  /** Ends the current utterance, which otherwise lasts until `stop`. */
  finish(): void;
}

export function createFakeSpeech(): FakeSpeech {
  let endUtterance: ((result: SpeechResult) => void) | undefined;

  const speech: FakeSpeech = {
    languages: ['en', 'hi'],
    utterances: [],
    finish: () => endUtterance?.('finished'),
    async speak(text, language) {
      endUtterance?.('stopped');
      if (!speech.languages.includes(language)) {
        return 'voiceUnavailable';
      }
      speech.utterances.push({ text, language });
      return new Promise(resolve => {
        endUtterance = resolve;
      });
    },
    stop: async () => endUtterance?.('stopped'),
  };
  return speech;
}
