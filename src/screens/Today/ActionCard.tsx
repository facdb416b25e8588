import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../libs/components/AppText/AppText';
import { Card } from '../../../libs/components/Card/Card';
import { Icon, type IconName } from '../../../libs/components/Icon/Icon';
import { getZodiacIcon } from '../../../libs/components/Icon/zodiacIcons';
import { Touchable } from '../../../libs/components/Touchable/Touchable';
import { useProfile } from '../../../libs/core/hooks/useProfile';
import { createThemedStyles, MIN_TOUCH_SIZE } from '../../../libs/styles';
import { useAppNavigation } from '../../navigation/routes';
import type { TodayStackParams } from '../../navigation/stacks/TodayStack';

interface Action {
  route: 'Horoscope' | 'KundliList' | 'Routine' | 'ComingSoon';
  icon: IconName;
  label: string;
}

export function ActionCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation<TodayStackParams>();
  const styles = useStyles();
  const { zodiacSign } = useProfile();
  const actions: Action[] = [
    {
      route: 'Horoscope',
      icon: getZodiacIcon(zodiacSign ?? 1),
      label: t('today.horoscope'),
    },
    {
      route: 'KundliList',
      icon: 'rhombus-split-outline',
      label: t('today.kundli'),
    },
    {
      route: 'Routine',
      icon: 'calendar-check-outline',
      label: t('today.routine'),
    },
    {
      route: 'ComingSoon',
      icon: 'creation-outline',
      label: t('today.comingSoon'),
    },
  ];
  return (
    <Card style={styles.card}>
      {actions.map(({ route, icon, label }, index) => (
        <Touchable
          key={route}
          aria-label={label}
          onPress={() => navigation.navigate(route)}
          style={[styles.action, index > 0 && styles.divided]}
        >
          <Icon name={icon} size={24} color="accent" />
          <AppText variant="caption" align="center">
            {label}
          </AppText>
        </Touchable>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: 12,
    paddingHorizontal: 4,
    paddingVertical: 14,
  },
  action: {
    flexGrow: 1,
    minWidth: '23%',
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    paddingHorizontal: 2,
  },
  divided: { borderLeftWidth: 1, borderLeftColor: colors.border },
}));
