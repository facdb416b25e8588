import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../libs/components/Icon/Icon';
import { Touchable } from '../../../libs/components/Touchable/Touchable';
import {
  type AccentName,
  createColors,
  RADII,
  useTheme,
} from '../../../libs/styles';

interface AccentSwatchProps {
  accentName: AccentName;
  isSelected: boolean;
  onSelect: () => void;
}

export function AccentSwatch({
  accentName,
  isSelected,
  onSelect,
}: AccentSwatchProps): ReactElement {
  const { t } = useTranslation();
  const { accent, accentFill } = createColors(
    useTheme().isDark ? 'dark' : 'light',
    accentName,
  );
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={t(`settings.accents.${accentName}`)}
      onPress={onSelect}
      style={[styles.ring, isSelected && { borderColor: accent }]}
    >
      <View style={[styles.swatch, { backgroundColor: accentFill }]}>
        {isSelected && <Icon name="check" size={20} color="onAccentFill" />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: {
    padding: 4,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADII.pill,
  },
  swatch: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
