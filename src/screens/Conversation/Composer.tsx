import {
  type PropsWithChildren,
  type ReactElement,
  useEffect,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { AppText } from '../../../libs/components/AppText/AppText';
import { IconButton } from '../../../libs/components/Button/IconButton';
import { AppTextInput } from '../../../libs/components/Form/AppTextInput';
import { Field, useFieldFrame } from '../../../libs/components/Form/Field';
import {
  getQuestionLength,
  isQuestionValid,
  MAX_QUESTION_LENGTH,
  truncateText,
} from '../../../libs/core/chat/conversation';
import { useIsOnline } from '../../../libs/core/hooks/useIsOnline';
import { useAppDispatch, useAppSelector } from '../../../libs/redux/hooks';
import { loadDraft, saveDraft } from '../../../libs/redux/thunks/draftThunks';
import type { SendOptions } from '../../../libs/redux/thunks/replyThunks';
import { createThemedStyles, RADII } from '../../../libs/styles';
import { OfflineBanner } from './OfflineBanner';

const COUNTER_THRESHOLD = 900;

interface ComposerProps {
  draftId: string;
  /** Shown while no draft is saved under `draftId`. It is saved only once it is edited. */
  defaultText?: string;
  /** Disables sending, not typing. */
  isBlocked?: boolean;
  onSend: (draft: string, options?: SendOptions) => void;
}

/** The offline banner, the children, and the input with its send button. It alone subscribes to the draft, so a keystroke renders nothing else. */
export function Composer({
  draftId,
  defaultText = '',
  isBlocked = false,
  onSend,
  children,
}: PropsWithChildren<ComposerProps>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const savedDraft = useAppSelector(state => state.chat.drafts[draftId]);
  const [isEdited, setIsEdited] = useState(false);
  const draft = savedDraft || (isEdited ? '' : defaultText);
  const [isFocused, setIsFocused] = useState(false);
  const length = getQuestionLength(draft);
  const limit = MAX_QUESTION_LENGTH;
  const error =
    length > limit
      ? t('ask.composer.tooLong', { limit, excess: length - limit })
      : undefined;
  const frame = useFieldFrame({ hasError: !!error, isFocused });
  const isReady = isQuestionValid(draft) && !isBlocked;
  const canSend = isReady && isOnline;
  const placeholder = t('ask.composer.placeholder');

  useEffect(() => {
    dispatch(loadDraft(draftId));
  }, [dispatch, draftId]);

  function sendDraft(options?: SendOptions): void {
    // The keyboard would cover half of the reply, or the Paywall.
    Keyboard.dismiss();
    onSend(draft, options);
  }

  return (
    <>
      <OfflineBanner
        onRetry={isReady ? () => sendDraft({ isRetry: true }) : undefined}
      />
      {children}
      <Field error={error}>
        <View style={[frame, styles.frame]}>
          <View style={styles.inputBox}>
            {/* An invisible copy of the text sets the height, so that it also fits the placeholder and a restored draft. */}
            <AppText aria-hidden style={styles.sizer}>
              {`${truncateText(draft, limit) || placeholder}\u200b`}
            </AppText>
            <AppTextInput
              multiline
              aria-label={t('ask.composer.label')}
              placeholder={placeholder}
              value={draft}
              style={styles.input}
              onChangeText={text => {
                setIsEdited(true);
                dispatch(saveDraft(draftId, text));
              }}
              onFocus={() => setIsFocused(true)}
              onBlur={() => setIsFocused(false)}
            />
          </View>
          <View style={styles.sendButton}>
            <IconButton
              icon="arrow-up"
              label={t('ask.composer.send')}
              variant={canSend ? 'primary' : 'plain'}
              isDisabled={!canSend}
              onPress={() => sendDraft()}
            />
          </View>
        </View>
        {length >= COUNTER_THRESHOLD && !error && (
          <AppText variant="caption" color="textSecondary" align="right">
            {t('ask.composer.length', { length, limit })}
          </AppText>
        )}
      </Field>
    </>
  );
}

const useStyles = createThemedStyles(({ colors, textScale }) => {
  const text = {
    fontSize: 16 * textScale,
    lineHeight: 24 * textScale,
    paddingTop: 7,
    paddingBottom: 7,
  };
  return {
    frame: {
      alignItems: 'flex-end',
      paddingLeft: 18,
      paddingRight: 5,
      borderRadius: RADII.hero,
    },
    inputBox: {
      flex: 1,
      maxHeight: 134,
      marginVertical: 6,
      overflow: 'hidden',
    },
    sizer: { ...text, opacity: 0 },
    input: {
      ...text,
      position: 'absolute',
      width: '100%',
      height: '100%',
      textAlignVertical: 'top',
    },
    sendButton: {
      marginVertical: 5,
      borderRadius: RADII.pill,
      backgroundColor: colors.surfaceMuted,
    },
  };
});
