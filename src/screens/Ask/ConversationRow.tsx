import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../libs/components/AppText/AppText';
import { Badge } from '../../../libs/components/Chip/Badge';
import {
  SwipeToDelete,
  useDeleteAction,
} from '../../../libs/components/List/SwipeToDelete';
import { Touchable } from '../../../libs/components/Touchable/Touchable';
import type { Conversation } from '../../../libs/core/chat/conversation';
import { useTheme } from '../../../libs/styles';
import { useAppNavigation } from '../../navigation/routes';

interface ConversationRowProps {
  conversation: Conversation;
  timeText: string;
  onDelete: (conversationId: string) => void;
  /** A long press or a screen reader's action, which are easier to trigger by accident than a swipe and a tap. */
  onRequestDelete: (conversationId: string) => void;
}

export const ConversationRow = memo(function ConversationRow({
  conversation: { id, title, preview, childMode },
  timeText,
  onDelete,
  onRequestDelete,
}: ConversationRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { isLargeText } = useTheme();
  const deleteAction = useDeleteAction(() => onRequestDelete(id));
  return (
    <SwipeToDelete itemName={title} onDelete={() => onDelete(id)}>
      <Touchable
        {...deleteAction}
        style={styles.row}
        onPress={() =>
          navigation.navigate('Conversation', { conversationId: id })
        }
        onLongPress={() => onRequestDelete(id)}
      >
        <View style={[styles.heading, isLargeText && styles.wrappedHeading]}>
          <AppText
            variant="listTitle"
            numberOfLines={isLargeText ? 2 : 1}
            style={styles.title}
          >
            {title}
          </AppText>
          {childMode && <Badge label={t('ask.list.childBadge')} />}
          <AppText variant="caption" color="textSecondary" style={styles.time}>
            {timeText}
          </AppText>
        </View>
        <AppText variant="bodySmall" color="textSecondary" numberOfLines={1}>
          {preview}
        </AppText>
      </Touchable>
    </SwipeToDelete>
  );
});

const styles = StyleSheet.create({
  row: { gap: 2, paddingHorizontal: 16, paddingVertical: 12 },
  heading: { flexDirection: 'row', alignItems: 'center', columnGap: 8 },
  wrappedHeading: { flexWrap: 'wrap' },
  title: { flexShrink: 1 },
  time: { flexShrink: 0, marginLeft: 'auto' },
});
