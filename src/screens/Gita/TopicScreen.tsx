import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../../libs/components/Screen/Screen';
import { ScreenHeader } from '../../../libs/components/Screen/ScreenHeader';
import { listTopicVerseRefs } from '../../../libs/core/gita/search/matchTopics';
import { getTopic } from '../../../libs/core/gita/topics';
import { useLanguage } from '../../../libs/core/hooks/useLanguage';
import { getLocalizedField } from '../../../libs/localization';
import type { GitaStackParams } from '../../navigation/stacks/GitaStack';
import { VerseList } from './VerseList';

export function TopicScreen({
  route,
}: NativeStackScreenProps<GitaStackParams, 'Topic'>): ReactElement {
  const { topicId } = route.params;
  const { t } = useTranslation();
  const language = useLanguage();
  const verseRefs = listTopicVerseRefs(topicId);
  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title={getLocalizedField(getTopic(topicId), 'name', language)}
          subtitle={t('gita.verseCount', { verseCount: verseRefs.length })}
        />
      }
    >
      <VerseList verseRefs={verseRefs} />
    </Screen>
  );
}
