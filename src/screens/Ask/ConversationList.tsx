import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListCardItem } from '../../../libs/components/List/ListCardItem';
import { SectionHeader } from '../../../libs/components/List/SectionHeader';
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
import { CARD_GAP, SCREEN_MARGIN } from '../../../libs/styles';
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

  function getSectionTitle(index: number): string | undefined {
    return (
      conversations[index] &&
      t(
        getDate(conversations[index]) >= today
          ? 'common.today'
          : 'ask.list.earlier',
      )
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
      <FlashList
        data={conversations}
        keyExtractor={({ id }) => id}
        contentContainerStyle={styles.content}
        showsVerticalScrollIndicator={false}
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={() => dispatch(loadArchivePage())}
        ListHeaderComponent={
          <View style={styles.header}>
            <OfflineBanner />
            <NewConversationCard />
          </View>
        }
        renderItem={({ item, index }) => {
          const sectionTitle = getSectionTitle(index);
          const isFirst = sectionTitle !== getSectionTitle(index - 1);
          return (
            <>
              {isFirst && sectionTitle && (
                <View style={styles.section}>
                  <SectionHeader title={sectionTitle} isSubtle />
                </View>
              )}
              <ListCardItem
                isFirst={isFirst}
                isLast={sectionTitle !== getSectionTitle(index + 1)}
              >
                {/* The key keeps a recycled row from inheriting an open swipe. */}
                <ConversationRow
                  key={item.id}
                  conversation={item}
                  timeText={getTimeText(item)}
                  onDelete={deleteById}
                  onRequestDelete={setConfirmingId}
                />
              </ListCardItem>
            </>
          );
        }}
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
  content: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN },
  header: { gap: CARD_GAP, paddingTop: 4 },
  section: { paddingVertical: CARD_GAP },
});
