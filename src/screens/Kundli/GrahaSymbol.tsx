import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../libs/components/AppText/AppText';
import { createThemedStyles, RADII } from '../../../libs/styles';

/** A graha's label in the chart, which makes the table the chart's legend. */
export function GrahaSymbol({ text }: { text: string }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.symbol}>
      <AppText variant="label" color="info">
        {text}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, textScale }) => ({
  symbol: {
    minWidth: 36 * textScale,
    minHeight: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.iconBox,
    backgroundColor: colors.infoContainer,
  },
}));
