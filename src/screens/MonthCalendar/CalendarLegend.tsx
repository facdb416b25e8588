import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../libs/components/AppText/AppText';
import { createThemedStyles } from '../../../libs/styles';

export function CalendarLegend(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.legend}>
      <AppText variant="caption" color="textSecondary">
        {t('panchang.legend.shukla')}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {t('panchang.legend.krishna')}
      </AppText>
      <View style={styles.entry}>
        <View style={styles.swatch} />
        <AppText variant="caption" color="textSecondary">
          {t('panchang.legend.festival')}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 16,
    paddingTop: 4,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  swatch: {
    width: 12,
    height: 12,
    borderRadius: 4,
    borderWidth: 1,
    borderColor: colors.accentFill,
    backgroundColor: colors.accentContainer,
  },
}));
