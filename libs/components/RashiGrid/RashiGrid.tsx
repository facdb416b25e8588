import type { ReactElement } from 'react';

import { useCalendarNames } from '../../core/hooks/useCalendarNames';
import { useServices } from '../../core/providers/ServicesProvider';
import { createThemedStyles, RADII } from '../../styles';
import { AppText } from '../AppText/AppText';
import { Card } from '../Card/Card';
import { Grid } from '../Grid/Grid';
import { ZODIAC_SIGNS } from '../Icon/zodiacIcons';
import { SignDisc } from './SignDisc';

interface RashiGridProps {
  selectedSign: number | null;
  onSelect: (sign: number) => void;
}

export function RashiGrid({
  selectedSign,
  onSelect,
}: RashiGridProps): ReactElement {
  const { haptics } = useServices();
  const { getSignName, getWesternSignName } = useCalendarNames();
  const styles = useStyles();
  return (
    <Grid role="radiogroup" columnCount={3} gap={11}>
      {ZODIAC_SIGNS.map(sign => {
        const isSelected = sign === selectedSign;
        return (
          <Card
            key={sign}
            role="radio"
            aria-checked={isSelected}
            style={[styles.tile, isSelected && styles.selectedTile]}
            onPress={() => {
              haptics.trigger('selection');
              onSelect(sign);
            }}
          >
            <SignDisc sign={sign} isSelected={isSelected} style={styles.disc} />
            <AppText variant="listTitle" align="center">
              {getSignName(sign)}
            </AppText>
            <AppText variant="caption" color="textSecondary" align="center">
              {getWesternSignName(sign)}
            </AppText>
          </Card>
        );
      })}
    </Grid>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: 4,
    paddingVertical: 11,
    borderRadius: RADII.list,
    borderWidth: 2,
    borderColor: colors.surface,
  },
  selectedTile: { borderColor: colors.accent },
  disc: {
    width: 44,
    height: 44,
    marginBottom: 6,
    backgroundColor: colors.accentContainer,
  },
}));
