import * as ExpoSpeech from 'expo-speech';

import type { Language, Speech, SpeechResult } from '../../libs/core/services';
import { configureAudioSession } from './audioSession';

/** Splits after the last sentence that fits in `maximumLength`, or else after the last word. */
function splitText(text: string, maximumLength: number): string[] {
  const chunks = [];
  let remainder = text;
  while (remainder.length > maximumLength) {
    const prefix = remainder.slice(0, maximumLength);
    const boundary = /^[^]*[.!?।॥]\s/.exec(prefix) ?? /^[^]*\s/.exec(prefix);
    const chunk = boundary?.[0] ?? prefix;
    chunks.push(chunk);
    remainder = remainder.slice(chunk.length);
  }
  return [...chunks, remainder].filter(chunk => chunk.trim() !== '');
}

/** Speaking without a voice for `language` reports no error, so it is checked first. */
async function hasVoice(language: Language): Promise<boolean> {
  const voices = await ExpoSpeech.getAvailableVoicesAsync();
  return voices.some(voice => voice.language.split(/[-_]/)[0] === language);
}

function speakChunk(text: string, language: Language): Promise<SpeechResult> {
  return new Promise(resolve => {
    ExpoSpeech.speak(text, {
      language,
      onDone: () => resolve('finished'),
      onStopped: () => resolve('stopped'),
      onError: () => resolve('failed'),
    });
  });
}

export function createNativeSpeech(): Speech {
  let currentRequestId = 0;

  function stop(): Promise<void> {
    currentRequestId += 1;
    return ExpoSpeech.stop();
  }

  async function speakText(
    text: string,
    language: Language,
  ): Promise<SpeechResult> {
    const stopping = stop();
    const requestId = currentRequestId;
    await stopping;
    if (!(await hasVoice(language))) {
      return 'voiceUnavailable';
    }
    await configureAudioSession();
    // Android discards a longer text without calling onError.
    for (const chunk of splitText(text, ExpoSpeech.maxSpeechInputLength - 1)) {
      const result =
        requestId === currentRequestId
          ? await speakChunk(chunk, language)
          : 'stopped';
      if (result !== 'finished') {
        return result;
      }
    }
    return 'finished';
  }

  return {
    speak: (text, language) =>
      speakText(text, language).catch(() => 'failed' as const),
    stop,
  };
}
