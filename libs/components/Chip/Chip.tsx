import type { ReactElement } from 'react';

import { useServices } from '../../core/providers/ServicesProvider';
import { createThemedStyles, getHitSlop, RADII } from '../../styles';
import { AppText } from '../AppText/AppText';
import { Art, type ArtName } from '../Art/Art';
import { Icon, type IconName } from '../Icon/Icon';
import { Touchable } from '../Touchable/Touchable';

const HEIGHT = 36;

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Makes the chip a checkbox. Leave it undefined for a chip that performs an action. */
  isSelected?: boolean;
  isTonal?: boolean;
  icon?: IconName;
  art?: ArtName;
}

export function Chip({
  label,
  onPress,
  isSelected,
  isTonal = false,
  icon,
  art,
}: ChipProps): ReactElement {
  const { haptics } = useServices();
  const styles = useStyles();
  const unselectedLabelColor = isTonal ? 'accent' : 'textPrimary';
  const symbolColor = isSelected ? 'onAccentFill' : 'accent';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      aria-label={label}
      hitSlop={getHitSlop(HEIGHT)}
      style={[
        styles.chip,
        isTonal && styles.tonal,
        isSelected && styles.selected,
      ]}
      onPress={() => {
        haptics.trigger('selection');
        onPress();
      }}
    >
      {icon && <Icon name={icon} size={17} color={symbolColor} />}
      {art && <Art name={art} size={22} color={symbolColor} />}
      <AppText
        variant="label"
        color={isSelected ? 'onAccentFill' : unselectedLabelColor}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    minHeight: HEIGHT,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 4,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tonal: {
    backgroundColor: colors.accentContainer,
    borderColor: colors.accentContainer,
  },
  selected: {
    backgroundColor: colors.accentFill,
    borderColor: colors.accentFill,
  },
  label: { flexShrink: 1 },
}));
