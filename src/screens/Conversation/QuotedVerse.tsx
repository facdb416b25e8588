import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../libs/components/AppText/AppText';
import { findVerse, getVerseMeaning } from '../../../libs/core/gita/verses';
import type { Language } from '../../../libs/core/services';
import { createThemedStyles, RADII } from '../../../libs/styles';

interface QuotedVerseProps {
  verseRef: string;
  language: Language;
}

/** Quotes the bundled text of a verse, never the model's. */
export function QuotedVerse({
  verseRef,
  language,
}: QuotedVerseProps): ReactElement | null {
  const styles = useStyles();
  const verse = findVerse(verseRef);
  if (!verse) {
    return null;
  }
  return (
    <View style={styles.quotation}>
      <AppText variant="verseSmall" accessibilityLanguage="hi">
        {verse.sanskrit}
      </AppText>
      <AppText variant="bodySmall" color="textSecondary">
        {getVerseMeaning(verse, language)}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  quotation: {
    gap: 2,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADII.tile,
    backgroundColor: colors.surfaceMuted,
  },
}));
