import type { ReactElement } from 'react';
import {
  type StyleProp,
  type TextStyle,
  View,
  type ViewStyle,
} from 'react-native';

import { useServices } from '../../core/providers/ServicesProvider';
import {
  createThemedStyles,
  getHitSlop,
  MIN_TOUCH_SIZE,
  RADII,
} from '../../styles';
import { AppText } from '../AppText/AppText';
import { Icon, type IconName } from '../Icon/Icon';
import { Touchable } from '../Touchable/Touchable';

const SEGMENT_HEIGHT = 36;

export interface Segment<Value> {
  value: Value;
  label: string;
  accessibilityLabel?: string;
  icon?: IconName;
  labelStyle?: TextStyle;
}

interface SegmentedControlProps<Value> {
  /** The name of the group, for screen readers. */
  label: string;
  segments: Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Drawn before the segments. */
  icon?: IconName;
  isOnArtwork?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string | number>({
  label,
  segments,
  value,
  onChange,
  icon,
  isOnArtwork = false,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const { haptics } = useServices();
  const styles = useStyles();
  const [selectedColor, restingColor] = isOnArtwork
    ? (['onArtworkAccent', 'onArtwork'] as const)
    : (['textPrimary', 'textSecondary'] as const);
  const selectedStyle = isOnArtwork
    ? styles.selectedOnArtwork
    : styles.selected;
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, isOnArtwork && styles.trackOnArtwork, style]}
    >
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} size={18} color={restingColor} />
        </View>
      )}
      {segments.map(segment => {
        const isSelected = segment.value === value;
        const color = isSelected ? selectedColor : restingColor;
        return (
          <Touchable
            key={segment.value}
            role="radio"
            aria-checked={isSelected}
            aria-label={segment.accessibilityLabel ?? segment.label}
            hitSlop={{
              top: getHitSlop(SEGMENT_HEIGHT),
              bottom: getHitSlop(SEGMENT_HEIGHT),
            }}
            style={[styles.segment, isSelected && selectedStyle]}
            onPress={() => {
              haptics.trigger('selection');
              onChange(segment.value);
            }}
          >
            {segment.icon && (
              <Icon name={segment.icon} size={16} color={color} />
            )}
            <AppText
              variant="label"
              color={color}
              align="center"
              style={[styles.label, segment.labelStyle]}
            >
              {segment.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, raisedSurface }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 4,
    borderRadius: RADII.card,
    backgroundColor: colors.surfaceMuted,
  },
  trackOnArtwork: { backgroundColor: colors.artworkSurface },
  icon: { justifyContent: 'center', paddingLeft: 12, paddingRight: 6 },
  segment: {
    minWidth: MIN_TOUCH_SIZE,
    flexGrow: 1,
    minHeight: SEGMENT_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 10,
    borderRadius: RADII.pill,
  },
  selected: { ...raisedSurface, backgroundColor: colors.surfaceSelected },
  selectedOnArtwork: { backgroundColor: colors.artworkAccent },
  label: { flexShrink: 1 },
}));
