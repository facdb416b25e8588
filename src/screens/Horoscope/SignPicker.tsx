import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../libs/components/AppText/AppText';
import { ZODIAC_SIGNS } from '../../../libs/components/Icon/zodiacIcons';
import { SignDisc } from '../../../libs/components/RashiGrid/SignDisc';
import { HorizontalScroller } from '../../../libs/components/Screen/HorizontalScroller';
import { Touchable } from '../../../libs/components/Touchable/Touchable';
import { useCalendarNames } from '../../../libs/core/hooks/useCalendarNames';
import { useServices } from '../../../libs/core/providers/ServicesProvider';
import { createThemedStyles } from '../../../libs/styles';

interface SignPickerProps {
  firstSign: number;
  selectedSign: number;
  onSelect: (sign: number) => void;
}

/** The 12 signs in zodiac order, starting from `firstSign`. */
export function SignPicker({
  firstSign,
  selectedSign,
  onSelect,
}: SignPickerProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { getSignName } = useCalendarNames();
  const styles = useStyles();
  const signs = [
    ...ZODIAC_SIGNS.slice(firstSign - 1),
    ...ZODIAC_SIGNS.slice(0, firstSign - 1),
  ];
  return (
    <HorizontalScroller>
      <View
        role="radiogroup"
        aria-label={t('horoscope.signs')}
        style={styles.row}
      >
        {signs.map(sign => {
          const isSelected = sign === selectedSign;
          return (
            <Touchable
              key={sign}
              role="radio"
              aria-checked={isSelected}
              aria-label={getSignName(sign)}
              style={styles.sign}
              onPress={() => {
                haptics.trigger('selection');
                onSelect(sign);
              }}
            >
              <SignDisc
                sign={sign}
                isSelected={isSelected}
                style={styles.disc}
              />
              <AppText
                variant="caption"
                color={isSelected ? 'accent' : 'textSecondary'}
              >
                {getSignName(sign)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </HorizontalScroller>
  );
}

const useStyles = createThemedStyles(({ isLargeText, raisedSurface }) => ({
  row: { flexDirection: 'row', gap: isLargeText ? 20 : 10 },
  sign: { minWidth: 56, alignItems: 'center', gap: 4 },
  disc: { ...raisedSurface, width: 52, height: 52 },
}));
