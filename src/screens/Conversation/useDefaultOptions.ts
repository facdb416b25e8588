import type { ReplyOptions } from '../../../libs/core/chat/conversation';
import { useLanguage } from '../../../libs/core/hooks/useLanguage';
import { useProfile } from '../../../libs/core/hooks/useProfile';

/** Returns the options that a new conversation starts with. */
export function useDefaultOptions(): ReplyOptions {
  return { language: useLanguage(), childMode: useProfile().childModeDefault };
}
