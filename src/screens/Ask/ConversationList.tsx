import { type ReactElement, useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CardList } from '../../../libs/components/List/CardList';
import type { Conversation } from '../../../libs/core/chat/conversation';
import { getEpochMs } from '../../../libs/core/format/formatters';
import { useToday } from '../../../libs/core/hooks/useClock';
import { useFormatters } from '../../../libs/core/hooks/useFormatters';
import { useCity } from '../../../libs/core/hooks/useProfile';
import { countDaysBetween, getCivilDate } from '../../../libs/panchang';
import { useAppDispatch, useAppSelector } from '../../../libs/redux/hooks';
import { selectConversations } from '../../../libs/redux/reducers/chatSlice';
import {
  deleteConversation,
  loadArchivePage,
} from '../../../libs/redux/thunks/conversationThunks';
import { CARD_GAP } from '../../../libs/styles';
import { DeleteConversationSheet } from '../Conversation/DeleteConversationSheet';
import { OfflineBanner } from '../Conversation/OfflineBanner';
import { ConversationRow } from './ConversationRow';
import { NewConversationCard } from './NewConversationCard';

const WEEK_DAY_COUNT = 7;

export function ConversationList(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const conversations = useAppSelector(selectConversations);
  const { timeZone } = useCity();
  const today = useToday();
  const { formatDate, formatTime } = useFormatters();
  const [confirmingId, setConfirmingId] = useState<string | null>(null);
  const deleteById = useCallback(
    (id: string) => dispatch(deleteConversation(id)),
    [dispatch],
  );

  // An empty list reports no end, although archived conversations may remain.
  const isEmpty = conversations.length === 0;
  useEffect(() => {
    if (isEmpty) {
      dispatch(loadArchivePage());
    }
  }, [dispatch, isEmpty]);

  function getDate({ updatedAt }: Conversation): string {
    return getCivilDate(getEpochMs(updatedAt), timeZone);
  }

  function getSectionTitle(conversation: Conversation): string {
    return t(
      getDate(conversation) >= today ? 'common.today' : 'ask.list.earlier',
    );
  }

  function getTimeText(conversation: Conversation): string {
    const date = getDate(conversation);
    if (date >= today) {
      return formatTime(conversation.updatedAt);
    }
    if (countDaysBetween(date, today) < WEEK_DAY_COUNT) {
      return formatDate(date, 'shortWeekday');
    }
    const isThisYear = date.slice(0, 4) === today.slice(0, 4);
    return formatDate(date, isThisYear ? 'shortDayMonth' : 'shortDayMonthYear');
  }

  return (
    <>
      <CardList
        items={conversations}
        getKey={({ id }) => id}
        getSectionKey={getSectionTitle}
        getSectionTitle={getSectionTitle}
        hasSubtleTitles
        onEndReached={() => dispatch(loadArchivePage())}
        ListHeaderComponent={
          <View style={styles.header}>
            <OfflineBanner />
            <NewConversationCard />
          </View>
        }
        renderRow={conversation => (
          // The key keeps a recycled row from inheriting an open swipe.
          <ConversationRow
            key={conversation.id}
            conversation={conversation}
            timeText={getTimeText(conversation)}
            onDelete={deleteById}
            onRequestDelete={setConfirmingId}
          />
        )}
      />
      {confirmingId && (
        <DeleteConversationSheet
          onConfirm={() => deleteById(confirmingId)}
          onClose={() => setConfirmingId(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: CARD_GAP },
});
