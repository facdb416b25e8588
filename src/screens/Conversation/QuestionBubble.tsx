import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../libs/components/AppText/AppText';
import { Chip } from '../../../libs/components/Chip/Chip';
import { Note } from '../../../libs/components/Feedback/Note';
import type { Question } from '../../../libs/core/chat/conversation';
import type ask from '../../../libs/localization/en/ask.json';
import type { SendOptions } from '../../../libs/redux/thunks/replyThunks';
import { createThemedStyles, RADII } from '../../../libs/styles';

const FAILURE_KEYS: Partial<Record<string, keyof typeof ask.failure>> = {
  interrupted: 'interrupted',
  reply_in_progress: 'inProgress',
  rate_limited: 'rateLimited',
  quota_exceeded: 'quotaExceeded',
  invalid_request: 'rejected',
  request_too_large: 'rejected',
};

interface QuestionBubbleProps {
  question: Question;
  onSend: (text: string, options: SendOptions) => void;
}

export const QuestionBubble = memo(function QuestionBubble({
  question: { text, status, errorCode = '' },
  onSend,
}: QuestionBubbleProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasFailed = status === 'failed';
  return (
    <View testID="question" style={styles.container}>
      <View style={[styles.bubble, hasFailed && styles.failedBubble]}>
        <AppText selectable color={hasFailed ? 'textPrimary' : 'onArtwork'}>
          {text}
        </AppText>
      </View>
      {hasFailed && (
        <View style={styles.failure}>
          <View style={styles.reason}>
            <Note
              icon="alert-circle-outline"
              text={t(`ask.failure.${FAILURE_KEYS[errorCode] ?? 'notSent'}`)}
              isError
            />
          </View>
          <Chip
            label={t('common.retry')}
            icon="refresh"
            onPress={() => onSend(text, { isRetry: true })}
          />
        </View>
      )}
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  container: { alignItems: 'flex-end', gap: 8 },
  bubble: {
    maxWidth: '82%',
    paddingHorizontal: 15,
    paddingVertical: 9,
    borderWidth: 1,
    borderRadius: RADII.list,
    borderBottomRightRadius: 6,
    borderColor: colors.messageOutgoing,
    backgroundColor: colors.messageOutgoing,
  },
  failedBubble: { borderColor: colors.danger, backgroundColor: colors.surface },
  failure: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
  },
  reason: { flexShrink: 1 },
}));
