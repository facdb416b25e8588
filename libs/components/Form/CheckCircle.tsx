import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, useTheme } from '../../styles';
import { Icon } from '../Icon/Icon';

interface CheckCircleProps {
  isChecked: boolean;
  size?: number;
  isOnArtwork?: boolean;
}

/** The mark of a checkbox or radio row. The row itself carries the role and the state. */
export function CheckCircle({
  isChecked,
  size = 26,
  isOnArtwork = false,
}: CheckCircleProps): ReactElement {
  const { colors } = useTheme();
  const appearance = isChecked
    ? {
        backgroundColor: isOnArtwork ? colors.artworkAccent : colors.accentFill,
      }
    : {
        borderWidth: 1.5,
        borderColor: isOnArtwork ? colors.artworkBorder : colors.borderStrong,
      };
  return (
    <View style={[styles.circle, { width: size, height: size }, appearance]}>
      {isChecked && (
        <Icon
          name="check"
          size={size * 0.65}
          color={isOnArtwork ? 'onArtworkAccent' : 'onAccentFill'}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
