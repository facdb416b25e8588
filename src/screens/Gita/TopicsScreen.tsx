import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList } from '../../../libs/components/List/CardList';
import { ListRow } from '../../../libs/components/List/ListRow';
import { Screen } from '../../../libs/components/Screen/Screen';
import { ScreenHeader } from '../../../libs/components/Screen/ScreenHeader';
import { listTopicVerseRefs } from '../../../libs/core/gita/search/matchTopics';
import { listTopicsByName } from '../../../libs/core/gita/topics';
import { useLanguage } from '../../../libs/core/hooks/useLanguage';
import { getLocalizedField } from '../../../libs/localization';
import { useAppNavigation } from '../../navigation/routes';
import type { GitaStackParams } from '../../navigation/stacks/GitaStack';
import { SearchButton } from './HeaderButtons';

export function TopicsScreen(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useAppNavigation<GitaStackParams>();
  const topics = useMemo(() => listTopicsByName(language), [language]);
  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title={t('gita.topics.title')}
          actions={<SearchButton />}
        />
      }
    >
      <CardList
        items={topics}
        getKey={topic => topic.id}
        renderRow={topic => (
          <ListRow
            title={getLocalizedField(topic, 'name', language)}
            value={t('gita.verseCount', {
              verseCount: listTopicVerseRefs(topic.id).length,
            })}
            onPress={() => navigation.navigate('Topic', { topicId: topic.id })}
          />
        )}
      />
    </Screen>
  );
}
