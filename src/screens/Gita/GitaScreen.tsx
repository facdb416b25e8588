import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../libs/components/Button/Button';
import { SectionHeader } from '../../../libs/components/List/SectionHeader';
import { Screen } from '../../../libs/components/Screen/Screen';
import { TabHeader } from '../../../libs/components/Screen/TabHeader';
import { CHAPTERS } from '../../../libs/core/gita/chapters';
import { getTopic } from '../../../libs/core/gita/topics';
import { useAppNavigation } from '../../navigation/routes';
import type { GitaStackParams } from '../../navigation/stacks/GitaStack';
import { ChapterList } from './ChapterList';
import { ContinueReadingCard } from './ContinueReadingCard';
import { BookmarksButton, SearchButton } from './HeaderButtons';
import { TopicChips } from './TopicChips';

const FEATURED_TOPIC_IDS = [
  'anxiety',
  'grief',
  'anger',
  'duty',
  'meditation',
  'exams',
  'devotion',
  'peace',
];

export function GitaScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation<GitaStackParams>();
  const actions = (
    <>
      <SearchButton />
      <BookmarksButton />
    </>
  );
  return (
    <Screen
      header={
        <TabHeader
          title={t('gita.title')}
          subtitle={t('gita.subtitle')}
          actions={actions}
        />
      }
    >
      <ContinueReadingCard />
      <SectionHeader
        title={t('gita.topics.browse')}
        action={
          <Button
            variant="text"
            isSmall
            label={t('gita.topics.seeAll')}
            accessibilityLabel={t('gita.topics.seeAllLabel')}
            onPress={() => navigation.navigate('Topics')}
          />
        }
      />
      <TopicChips topics={FEATURED_TOPIC_IDS.map(getTopic)} />
      <SectionHeader title={t('gita.chapters')} />
      <ChapterList chapters={CHAPTERS} />
    </Screen>
  );
}
