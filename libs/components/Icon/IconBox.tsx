import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, type Tone, useTheme } from '../../styles';
import { Icon, type IconName } from './Icon';

interface IconBoxProps {
  name: IconName;
  tone?: Tone;
  size?: number;
  isRound?: boolean;
}

export function IconBox({
  name,
  tone = 'accent',
  size = 36,
  isRound = false,
}: IconBoxProps): ReactElement {
  const { colors } = useTheme();
  const frame = {
    width: size,
    height: size,
    borderRadius: isRound ? RADII.pill : RADII.iconBox,
    backgroundColor: colors[`${tone}Container`],
  };
  return (
    <View style={[styles.box, frame]}>
      <Icon name={name} size={Math.round(size * 0.55)} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: 'center', justifyContent: 'center' },
});
