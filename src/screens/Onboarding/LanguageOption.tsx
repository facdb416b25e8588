import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../libs/components/AppText/AppText';
import { CheckCircle } from '../../../libs/components/Form/CheckCircle';
import { Touchable } from '../../../libs/components/Touchable/Touchable';
import type { Language } from '../../../libs/core/services';
import { getI18n, LANGUAGE_NAMES } from '../../../libs/localization';
import { createThemedStyles, RADII } from '../../../libs/styles';

interface LanguageOptionProps {
  language: Language;
  isSelected: boolean;
  onSelect: () => void;
}

export function LanguageOption({
  language,
  isSelected,
  onSelect,
}: LanguageOptionProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={LANGUAGE_NAMES[language]}
      onPress={onSelect}
      style={[styles.option, isSelected && styles.selected]}
    >
      <View style={styles.text}>
        <AppText variant="title" color="onArtwork">
          {LANGUAGE_NAMES[language]}
        </AppText>
        <AppText variant="bodySmall" color="onArtworkSecondary">
          {getI18n(language).t('onboarding.greeting')}
        </AppText>
      </View>
      <CheckCircle isChecked={isSelected} isOnArtwork size={21} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  option: {
    flexGrow: 1,

    minHeight: 76,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 6,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: RADII.list,
    borderWidth: 1,
    borderColor: 'transparent',
    backgroundColor: colors.artworkSurface,
  },
  text: { flex: 1 },
  selected: { borderColor: colors.artworkAccent },
}));
