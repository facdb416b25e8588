import type { ReactElement } from 'react';

import { Chip } from '../../../libs/components/Chip/Chip';
import { HorizontalScroller } from '../../../libs/components/Screen/HorizontalScroller';
import type { Topic } from '../../../libs/core/gita/topics';
import { useLanguage } from '../../../libs/core/hooks/useLanguage';
import { getLocalizedField } from '../../../libs/localization';
import { useAppNavigation } from '../../navigation/routes';
import type { GitaStackParams } from '../../navigation/stacks/GitaStack';

export function TopicChips({ topics }: { topics: Topic[] }): ReactElement {
  const language = useLanguage();
  const navigation = useAppNavigation<GitaStackParams>();
  return (
    <HorizontalScroller>
      {topics.map(topic => (
        <Chip
          key={topic.id}
          label={getLocalizedField(topic, 'name', language)}
          onPress={() => navigation.navigate('Topic', { topicId: topic.id })}
        />
      ))}
    </HorizontalScroller>
  );
}
