import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../libs/components/AppText/AppText';
import { ArtworkCard } from '../../../libs/components/Art/ArtworkCard';
import { Button } from '../../../libs/components/Button/Button';
import { getDeityArtwork } from '../../../libs/core/deities/deities';
import { getChapter, parseVerseRef } from '../../../libs/core/gita/chapters';
import { useLanguage } from '../../../libs/core/hooks/useLanguage';
import { getLocalizedField } from '../../../libs/localization';
import { useAppSelector } from '../../../libs/redux/hooks';
import { selectCurrentVerseRef } from '../../../libs/redux/reducers/gitaSlice';
import { useAppNavigation } from '../../navigation/routes';

const FIRST_VERSE_REF = '1.1';

export function ContinueReadingCard(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useAppNavigation();
  const currentVerseRef = useAppSelector(selectCurrentVerseRef);
  const verseRef = currentVerseRef ?? FIRST_VERSE_REF;
  const { chapterNumber, verseNumber } = parseVerseRef(verseRef);
  const chapter = getChapter(chapterNumber);
  return (
    <ArtworkCard artwork={getDeityArtwork('krishna')} minHeight={164}>
      <AppText variant="label" color="artworkAccent">
        {t(currentVerseRef ? 'gita.reading.continue' : 'gita.reading.start')}
      </AppText>
      <AppText variant="headline" color="onArtwork">
        {getLocalizedField(chapter, 'name', language)}
      </AppText>
      <AppText variant="bodySmall" color="onArtworkSecondary">
        {t('gita.reading.position', {
          chapterNumber,
          verseNumber,
          verseCount: chapter.verseCount,
        })}
      </AppText>
      <Button
        variant="artwork"
        isSmall
        label={t('gita.reading.open', { verseRef })}
        style={styles.button}
        onPress={() => navigation.navigate('VerseDetail', { verseRef })}
      />
    </ArtworkCard>
  );
}

const styles = StyleSheet.create({
  button: { marginTop: 12, paddingHorizontal: 24 },
});
