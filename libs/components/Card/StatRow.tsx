import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, type TextVariant } from '../../styles';
import { AppText } from '../AppText/AppText';

export interface Stat {
  label: string;
  value: string;
  variant?: TextVariant;
}

interface StatRowProps {
  stats: Stat[];
  hasDividers?: boolean;
}

/** Columns of a small label above a value. */
export function StatRow({
  stats,
  hasDividers = true,
}: StatRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {stats.map(({ label, value, variant = 'value' }, index) => (
        <Fragment key={label}>
          {hasDividers && index > 0 && <View style={styles.divider} />}
          <View
            style={styles.stat}
            accessible
            aria-label={`${label}, ${value}`}
          >
            <AppText variant="caption" color="textSecondary" align="center">
              {label}
            </AppText>
            <AppText variant={variant} align="center">
              {value}
            </AppText>
          </View>
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row' },
  stat: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 4, gap: 2 },
  divider: { width: 1, backgroundColor: colors.border },
}));
