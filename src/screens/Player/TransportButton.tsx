import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../libs/components/AppText/AppText';
import { Icon, type IconName } from '../../../libs/components/Icon/Icon';
import { Touchable } from '../../../libs/components/Touchable/Touchable';
import { MIN_TOUCH_SIZE } from '../../../libs/styles';

interface TransportButtonProps {
  icon: IconName;
  /** The name that a screen reader announces. */
  label: string;
  caption?: string;
  isActive?: boolean;
  onPress: () => void;
}

/** A control beside the play button. */
export function TransportButton({
  icon,
  label,
  caption,
  isActive = false,
  onPress,
}: TransportButtonProps): ReactElement {
  const color = isActive ? 'artworkAccent' : 'onArtwork';
  return (
    <Touchable aria-label={label} style={styles.button} onPress={onPress}>
      <Icon name={icon} size={caption ? 24 : 30} color={color} />
      {!!caption && (
        <AppText variant="caption" color={color} align="center">
          {caption}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
