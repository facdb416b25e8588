import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { AppText } from '../../../libs/components/AppText/AppText';
import { useTheme } from '../../../libs/styles';

const SIZE = 46;
const PETAL_COUNT = 12;
const INNER_RADIUS = 20;
const PETAL_RADIUS = 6.5;

const PETAL_JOINTS = Array.from({ length: PETAL_COUNT + 1 }, (_, index) => {
  const angle = (2 * Math.PI * (index + 0.5)) / PETAL_COUNT;
  return `${SIZE / 2 + INNER_RADIUS * Math.cos(angle)} ${SIZE / 2 + INNER_RADIUS * Math.sin(angle)}`;
});
const OUTLINE = `M ${PETAL_JOINTS.join(` A ${PETAL_RADIUS} ${PETAL_RADIUS} 0 0 1 `)} Z`;

interface ChapterRosetteProps {
  chapterNumber: number;
  isCurrent: boolean;
}

export function ChapterRosette({
  chapterNumber,
  isCurrent,
}: ChapterRosetteProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.rosette}>
      <Svg width={SIZE} height={SIZE}>
        <Path
          d={OUTLINE}
          fill={isCurrent ? colors.accentFill : colors.accentContainer}
        />
      </Svg>
      <AppText
        variant="title"
        color={isCurrent ? 'onAccentFill' : 'accent'}
        maxFontSizeMultiplier={1.2}
        style={styles.number}
      >
        {chapterNumber}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  rosette: { alignItems: 'center', justifyContent: 'center' },
  number: { position: 'absolute', fontSize: 18, lineHeight: 26 },
});
