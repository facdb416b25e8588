import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../libs/components/Feedback/EmptyState';
import { ErrorState } from '../../../libs/components/Feedback/ErrorState';
import {
  Skeleton,
  SkeletonGroup,
} from '../../../libs/components/Feedback/Skeleton';
import { Screen } from '../../../libs/components/Screen/Screen';
import {
  findQuestion,
  isConversationFull,
  type ReplyOptions,
} from '../../../libs/core/chat/conversation';
import { useServices } from '../../../libs/core/providers/ServicesProvider';
import { useAppDispatch, useAppSelector } from '../../../libs/redux/hooks';
import { selectConversation } from '../../../libs/redux/reducers/chatSlice';
import { updateConversation } from '../../../libs/redux/thunks/conversationThunks';
import {
  type SendOptions,
  sendQuestion,
} from '../../../libs/redux/thunks/replyThunks';
import { RADII } from '../../../libs/styles';
import type { RootParams } from '../../navigation/routes';
import { Composer } from './Composer';
import { ConversationHeader } from './ConversationHeader';
import { ConversationNotices } from './ConversationNotices';
import { MessageList } from './MessageList';
import { ReplyOptionsBar } from './ReplyOptionsBar';
import { useDefaultOptions } from './useDefaultOptions';
import { useMessages } from './useMessages';
import { useNewDraftId } from './useNewDraftId';
import { useQuotaPaywall } from './useQuotaPaywall';

export function ConversationScreen({
  route: { params },
}: NativeStackScreenProps<RootParams, 'Conversation'>): ReactElement {
  const { t } = useTranslation();
  const { device } = useServices();
  const dispatch = useAppDispatch();
  const [conversationId] = useState(
    () => params.conversationId ?? device.createUuid(),
  );
  const conversation = useAppSelector(state =>
    selectConversation(state, conversationId),
  );
  const { messages, hasReadFailed, retryRead } = useMessages(conversationId);
  const { language, childMode } = {
    ...useDefaultOptions(),
    ...conversation,
  };
  const [options, setOptions] = useState<ReplyOptions>({
    language,
    childMode: params.childMode ?? childMode,
  });
  const newDraftId = useNewDraftId(params.draft);
  useQuotaPaywall(conversationId, options.childMode);

  const sendText = useCallback(
    (text: string, sendOptions?: SendOptions) =>
      dispatch(
        sendQuestion(
          { conversationId, options, newDraftId },
          text,
          sendOptions,
        ),
      ),
    [conversationId, dispatch, newDraftId, options],
  );

  function changeOptions(newOptions: ReplyOptions): void {
    setOptions(newOptions);
    if (conversation) {
      dispatch(updateConversation(conversationId, saved => saved, newOptions));
    }
  }

  const header = <ConversationHeader conversation={conversation} />;
  if (!messages) {
    return (
      <Screen header={header}>
        {hasReadFailed ? (
          <ErrorState
            icon="alert-circle-outline"
            title={t('ask.unreadable.title')}
            message={t('ask.unreadable.message')}
            onRetry={retryRead}
          />
        ) : (
          <SkeletonGroup>
            <Skeleton height={44} radius={RADII.list} />
            <Skeleton height={200} radius={RADII.list} />
          </SkeletonGroup>
        )}
      </Screen>
    );
  }

  const listProps = {
    conversationId,
    messages,
    isChildMode: options.childMode,
  };
  return (
    <Screen
      header={header}
      isScrollable={false}
      footer={
        <Composer
          draftId={conversation ? conversationId : newDraftId}
          defaultText={conversation ? undefined : params.draft}
          isBlocked={
            !!findQuestion(messages, 'sending') || isConversationFull(messages)
          }
          onSend={sendText}
        >
          <ReplyOptionsBar options={options} onChange={changeOptions} />
        </Composer>
      }
    >
      <MessageList {...listProps} onSend={sendText}>
        {messages.length === 0 && (
          <EmptyState
            art="motif-book"
            title={t('ask.empty.title')}
            message={t('ask.empty.message')}
          />
        )}
        <ConversationNotices {...listProps} />
      </MessageList>
    </Screen>
  );
}
