import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  IconButton,
  type IconButtonProps,
} from '../../../libs/components/Button/IconButton';
import { getVerseMeaning, type Verse } from '../../../libs/core/gita/verses';
import { useLanguage } from '../../../libs/core/hooks/useLanguage';
import { useShareText } from '../../../libs/core/hooks/useShareText';
import { getLocalizedField } from '../../../libs/localization';
import { useBookmark } from './useBookmark';

interface VerseActionsProps extends Pick<IconButtonProps, 'variant'> {
  verse: Verse;
}

/** The bookmark and share buttons. Shared text includes the lesson, which gives a difficult verse its context. */
export function VerseActions({
  verse,
  variant,
}: VerseActionsProps): ReactElement {
  const { ref: verseRef } = verse;
  const { t } = useTranslation();
  const language = useLanguage();
  const shareText = useShareText();
  const { isBookmarked, toggleBookmark } = useBookmark(verseRef);
  const paragraphs = [
    t('gita.verse.shareTitle', { verseRef }),
    verse.sanskrit,
    getVerseMeaning(verse, language),
    `${t('gita.verse.lesson')}: ${getLocalizedField(verse, 'lesson', language)}`,
    t('gita.verse.shareCredit'),
  ];
  return (
    <>
      <IconButton
        icon={isBookmarked ? 'bookmark' : 'bookmark-outline'}
        label={t(`gita.bookmarks.${isBookmarked ? 'delete' : 'add'}`, {
          verseRef,
        })}
        variant={variant}
        color={isBookmarked ? 'accent' : undefined}
        onPress={toggleBookmark}
      />
      <IconButton
        icon="share-variant-outline"
        label={t('gita.verse.share', { verseRef })}
        variant={variant}
        onPress={() => shareText(paragraphs.join('\n\n'))}
      />
    </>
  );
}
