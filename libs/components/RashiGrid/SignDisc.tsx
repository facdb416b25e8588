import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createThemedStyles, RADII } from '../../styles';
import { Icon } from '../Icon/Icon';
import { getZodiacIcon } from '../Icon/zodiacIcons';

interface SignDiscProps {
  sign: number;
  isSelected: boolean;
  /** The disc's size, and its background while it is not selected. */
  style: StyleProp<ViewStyle>;
}

/** A zodiac sign's symbol on a disc. */
export function SignDisc({
  sign,
  isSelected,
  style,
}: SignDiscProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.disc, style, isSelected && styles.selected]}>
      <Icon
        name={getZodiacIcon(sign)}
        size={24}
        color={isSelected ? 'onAccentFill' : 'accent'}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  selected: { backgroundColor: colors.accentFill },
}));
