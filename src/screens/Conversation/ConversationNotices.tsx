import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../libs/components/AppText/AppText';
import { Banner } from '../../../libs/components/Feedback/Banner';
import {
  isConversationFull,
  type Message,
} from '../../../libs/core/chat/conversation';
import { useIsOnline } from '../../../libs/core/hooks/useIsOnline';
import { useAppSelector } from '../../../libs/redux/hooks';
import { useAppNavigation } from '../../navigation/routes';
import { HelplinesLink } from '../Helplines/HelplinesLink';
import { QuotaCard } from './QuotaCard';
import { useRemainingCount } from './useRemainingCount';

interface ConversationNoticesProps {
  conversationId: string;
  messages: Message[];
  isChildMode: boolean;
}

function FullConversationBanner({
  conversationId,
  isChildMode,
}: ConversationNoticesProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const draft = useAppSelector(state => state.chat.drafts[conversationId]);
  return (
    <Banner
      title={t('ask.full.title')}
      message={t('ask.full.message')}
      action={{
        label: t('ask.newConversation'),
        onPress: () =>
          navigation.replace('Conversation', { draft, childMode: isChildMode }),
      }}
    />
  );
}

/** The small print and banners under the messages. They scroll with them, so that the input keeps its room above the keyboard. */
export function ConversationNotices(
  props: ConversationNoticesProps,
): ReactElement {
  const { messages, isChildMode } = props;
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isQuotaSpent = useRemainingCount() === 0;
  const lastMessage = messages[messages.length - 1];
  const isPending =
    lastMessage?.role === 'user' && lastMessage.status === 'sending';
  // A crisis reply has its own helplines button, and is never followed by an offer.
  const isCrisis =
    lastMessage?.role === 'assistant' && lastMessage.isCrisisSupport;

  return (
    <View style={styles.notices}>
      {!isPending && !isCrisis && (
        <>
          <View style={styles.smallPrint}>
            <AppText variant="caption" color="textSecondary" align="center">
              {t('ask.disclaimer')}
            </AppText>
            <HelplinesLink />
          </View>
          {isQuotaSpent && isOnline && <QuotaCard isChildMode={isChildMode} />}
        </>
      )}
      {isConversationFull(messages) && <FullConversationBanner {...props} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { marginTop: 'auto', gap: 8 },
  smallPrint: { alignItems: 'center', marginBottom: -4 },
});
