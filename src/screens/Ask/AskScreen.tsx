import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../libs/components/Button/IconButton';
import { EmptyState } from '../../../libs/components/Feedback/EmptyState';
import { Screen } from '../../../libs/components/Screen/Screen';
import { TabHeader } from '../../../libs/components/Screen/TabHeader';
import { NEW_DRAFT_ID } from '../../../libs/core/chat/chatStorage';
import { useServices } from '../../../libs/core/providers/ServicesProvider';
import { useAppDispatch, useAppSelector } from '../../../libs/redux/hooks';
import {
  type SendOptions,
  sendQuestion,
} from '../../../libs/redux/thunks/replyThunks';
import { useAppNavigation } from '../../navigation/routes';
import { Composer } from '../Conversation/Composer';
import { QuotaMeter } from '../Conversation/QuotaMeter';
import { useDefaultOptions } from '../Conversation/useDefaultOptions';
import { ConversationList } from './ConversationList';
import { Suggestions } from './Suggestions';

export function AskScreen(): ReactElement {
  const { t } = useTranslation();
  const { device } = useServices();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const options = useDefaultOptions();
  const hasConversations = useAppSelector(
    ({ chat }) => chat.recentConversations.length + chat.archivedIds.length > 0,
  );

  function startConversation(draft: string, sendOptions?: SendOptions): void {
    const conversationId = device.createUuid();
    dispatch(
      sendQuestion(
        { conversationId, options, newDraftId: NEW_DRAFT_ID },
        draft,
        sendOptions,
      ),
    );
    navigation.navigate('Conversation', { conversationId });
  }

  const header = (
    <TabHeader
      title={t('ask.title')}
      actions={
        <>
          <QuotaMeter isRaised />
          <IconButton
            icon="lifebuoy"
            label={t('ask.helplines.title')}
            onPress={() => navigation.navigate('Helplines')}
          />
        </>
      }
    />
  );
  return hasConversations ? (
    <Screen header={header} isScrollable={false}>
      <ConversationList />
    </Screen>
  ) : (
    <Screen
      header={header}
      footer={<Composer draftId={NEW_DRAFT_ID} onSend={startConversation} />}
    >
      <EmptyState
        art="motif-book"
        title={t('ask.empty.title')}
        message={t('ask.empty.message')}
      />
      <Suggestions />
    </Screen>
  );
}
