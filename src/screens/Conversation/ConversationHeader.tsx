import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../libs/components/Button/IconButton';
import { ScreenHeader } from '../../../libs/components/Screen/ScreenHeader';
import { OptionSheet } from '../../../libs/components/Sheet/OptionSheet';
import type { Conversation } from '../../../libs/core/chat/conversation';
import { useAppDispatch } from '../../../libs/redux/hooks';
import { deleteConversation } from '../../../libs/redux/thunks/conversationThunks';
import { useAppNavigation } from '../../navigation/routes';
import { DeleteConversationSheet } from './DeleteConversationSheet';

export function ConversationHeader({
  conversation,
}: {
  /** Undefined until the first message is sent. */
  conversation: Conversation | undefined;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const [sheet, setSheet] = useState<'menu' | 'deletion' | null>(null);
  if (!conversation) {
    return <ScreenHeader title={t('ask.newConversation')} />;
  }

  const actions = {
    create: () => navigation.replace('Conversation', {}),
    helplines: () => navigation.navigate('Helplines'),
    delete: () => setSheet('deletion'),
  };

  return (
    <>
      <ScreenHeader
        title={conversation.title}
        actions={
          <IconButton
            icon="dots-horizontal"
            label={t('ask.menu')}
            onPress={() => setSheet('menu')}
          />
        }
      />
      {sheet === 'menu' && (
        <OptionSheet<keyof typeof actions>
          title={t('ask.menu')}
          options={[
            { value: 'create', label: t('ask.newConversation'), icon: 'plus' },
            {
              value: 'helplines',
              label: t('ask.helplines.title'),
              icon: 'lifebuoy',
            },
            {
              value: 'delete',
              label: t('ask.deletion.action'),
              icon: 'trash-can-outline',
              isDestructive: true,
            },
          ]}
          onSelect={action => actions[action]()}
          onClose={() => setSheet(null)}
        />
      )}
      {sheet === 'deletion' && (
        <DeleteConversationSheet
          onConfirm={() => {
            navigation.goBack();
            dispatch(deleteConversation(conversation.id));
          }}
          onClose={() => setSheet(null)}
        />
      )}
    </>
  );
}
