import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useShowToast } from '../../components/Feedback/ToastHost';
import { useServices } from '../providers/ServicesProvider';
import type { Language } from '../services';

interface ReadAloud {
  isReading: boolean;
  toggleReading: () => void;
}

/** Reads `text` in the phone's own voice. Reading stops when `text` changes or the caller unmounts. */
export function useReadAloud(text: string, language: Language): ReadAloud {
  const { t } = useTranslation();
  const { speech } = useServices();
  const showToast = useShowToast();
  const [requestedText, setRequestedText] = useState<string | null>(null);
  const isReading = requestedText === text;
  if (requestedText !== null && !isReading) {
    setRequestedText(null);
  }

  useEffect(() => {
    if (!isReading) {
      return;
    }
    let isSpeaking = true;
    speech.speak(text, language).then(result => {
      if (!isSpeaking) {
        return;
      }
      isSpeaking = false;
      setRequestedText(null);
      if (result === 'voiceUnavailable' || result === 'failed') {
        showToast({ message: t(`common.readAloud.${result}`), isError: true });
      }
    });
    return () => {
      if (isSpeaking) {
        isSpeaking = false;
        speech.stop();
      }
    };
  }, [isReading, language, showToast, speech, t, text]);

  return {
    isReading,
    toggleReading: () => setRequestedText(isReading ? null : text),
  };
}
