import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { createThemedStyles, RADII } from '../../styles';
import { Touchable } from '../Touchable/Touchable';

interface CardProps extends ViewProps {
  onPress?: () => void;
}

export function Card({
  onPress,
  style,
  ...viewProps
}: CardProps): ReactElement {
  const styles = useStyles();
  return onPress ? (
    <Touchable {...viewProps} onPress={onPress} style={[styles.card, style]} />
  ) : (
    <View {...viewProps} style={[styles.card, style]} />
  );
}

const useStyles = createThemedStyles(({ raisedSurface }) => ({
  card: { ...raisedSurface, borderRadius: RADII.card, padding: 16 },
}));
