import {
  type PropsWithChildren,
  type ReactElement,
  useEffect,
  useEffectEvent,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { Button } from '../../../libs/components/Button/Button';
import { Badge } from '../../../libs/components/Chip/Badge';
import { Chip } from '../../../libs/components/Chip/Chip';
import { ScreenScrollView } from '../../../libs/components/Screen/ScreenScrollView';
import { listFollowUpQuestions } from '../../../libs/core/chat/childMode';
import {
  findQuestion,
  type Message,
} from '../../../libs/core/chat/conversation';
import { getPlainText } from '../../../libs/core/chat/replyBlocks';
import type { SendOptions } from '../../../libs/redux/thunks/replyThunks';
import { QuestionBubble } from './QuestionBubble';
import { ReplyCard } from './ReplyCard';
import { StreamingReply } from './StreamingReply';
import { useFollowEnd } from './useFollowEnd';

/** A conversation opens on its newest messages, so that its length does not slow the first frame. */
const PAGE_SIZE = 10;

interface MessageListProps {
  conversationId: string;
  messages: Message[];
  isChildMode: boolean;
  onSend: (text: string, options?: SendOptions) => void;
}

/** The messages, oldest first, followed by its children. */
export function MessageList({
  conversationId,
  messages,
  isChildMode,
  onSend,
  children,
}: PropsWithChildren<MessageListProps>): ReactElement {
  const { t } = useTranslation();
  const { scrollViewProps, setIsFollowing } = useFollowEnd();
  const [startIndex, setStartIndex] = useState(
    Math.max(0, messages.length - PAGE_SIZE),
  );
  const pendingQuestion = findQuestion(messages, 'sending');

  const onReplyStart = useEffectEvent(() => setIsFollowing(true));
  const onReplyEnd = useEffectEvent(() => {
    const lastMessage = messages[messages.length - 1];
    if (lastMessage?.role === 'assistant') {
      AccessibilityInfo.announceForAccessibility(
        getPlainText(lastMessage.text),
      );
    }
  });
  useEffect(() => {
    if (pendingQuestion) {
      onReplyStart();
      return () => onReplyEnd();
    }
  }, [pendingQuestion]);

  return (
    <ScreenScrollView
      {...scrollViewProps}
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    >
      {isChildMode && (
        <View style={styles.notice}>
          <Badge icon="teddy-bear" label={t('ask.options.childModeNotice')} />
        </View>
      )}
      {startIndex > 0 && (
        <Button
          label={t('ask.showEarlier')}
          variant="text"
          isSmall
          onPress={() => {
            setIsFollowing(false);
            setStartIndex(Math.max(0, startIndex - PAGE_SIZE));
          }}
        />
      )}
      {messages
        .slice(startIndex)
        .map((message, offset) =>
          message.role === 'user' ? (
            <QuestionBubble
              key={message.id}
              question={message}
              onSend={onSend}
            />
          ) : (
            <ReplyCard
              key={message.id}
              reply={message}
              questionText={messages[startIndex + offset - 1].text}
            />
          ),
        )}
      {pendingQuestion && (
        <StreamingReply
          conversationId={conversationId}
          isChildMode={isChildMode}
        />
      )}
      {listFollowUpQuestions(messages).map(question => (
        <View key={question} style={styles.followUp}>
          <Chip label={question} onPress={() => onSend(question)} />
        </View>
      ))}
      {children}
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: 0 },
  notice: { alignSelf: 'center', maxWidth: '100%' },
  followUp: { alignItems: 'flex-start' },
});
