import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../../libs/components/List/ListCard';
import { ListRow } from '../../../libs/components/List/ListRow';
import type { Chapter } from '../../../libs/core/gita/chapters';
import { useLanguage } from '../../../libs/core/hooks/useLanguage';
import { getLocalizedField } from '../../../libs/localization';
import { useAppSelector } from '../../../libs/redux/hooks';
import {
  selectCurrentVerseRef,
  selectReadVerseCount,
} from '../../../libs/redux/reducers/gitaSlice';
import { useAppNavigation } from '../../navigation/routes';
import type { GitaStackParams } from '../../navigation/stacks/GitaStack';
import { ChapterRosette } from './ChapterRosette';
import { ProgressRing } from './ProgressRing';

function ChapterRow({ chapter }: { chapter: Chapter }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useAppNavigation<GitaStackParams>();
  const { number: chapterNumber, verseCount } = chapter;
  const readCount = useAppSelector(state =>
    selectReadVerseCount(state, chapterNumber),
  );
  const isCurrent = useAppSelector(state =>
    selectCurrentVerseRef(state)?.startsWith(`${chapterNumber}.`),
  );
  const name = getLocalizedField(chapter, 'name', language);
  const progress =
    readCount > 0
      ? t('gita.reading.progress', { readCount, verseCount })
      : t('gita.verseCount', { verseCount });
  const subtitle = `${getLocalizedField(chapter, 'theme', language)} · ${progress}`;
  return (
    <ListRow
      aria-label={`${t('gita.chapter.title', { chapterNumber })}, ${name}, ${subtitle}`}
      title={name}
      subtitle={subtitle}
      leading={
        <ChapterRosette chapterNumber={chapterNumber} isCurrent={!!isCurrent} />
      }
      trailing={
        readCount > 0 ? (
          <ProgressRing fraction={readCount / verseCount} />
        ) : undefined
      }
      onPress={() => navigation.navigate('Chapter', { chapterNumber })}
    />
  );
}

export function ChapterList({
  chapters,
}: {
  chapters: Chapter[];
}): ReactElement {
  return (
    <ListCard>
      {chapters.map(chapter => (
        <ChapterRow key={chapter.number} chapter={chapter} />
      ))}
    </ListCard>
  );
}
