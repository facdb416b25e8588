import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../libs/components/AppText/AppText';
import { Icon, type IconName } from '../../libs/components/Icon/Icon';
import { Touchable } from '../../libs/components/Touchable/Touchable';
import { createThemedStyles, RADII } from '../../libs/styles';
import { MiniPlayer } from '../screens/Player/MiniPlayer';
import type { TabParams } from './routes';

// prettier-ignore
const TABS = {
  TodayTab: { labelKey: 'today', activeIcon: 'weather-sunset', inactiveIcon: 'weather-sunset' },
  FestivalsTab: { labelKey: 'festivals', activeIcon: 'calendar-star', inactiveIcon: 'calendar-star-outline' },
  AskTab: { labelKey: 'ask', activeIcon: 'chat', inactiveIcon: 'chat-outline' },
  ListenTab: { labelKey: 'listen', activeIcon: 'headphones', inactiveIcon: 'headphones' },
  GitaTab: { labelKey: 'gita', activeIcon: 'book-open-page-variant', inactiveIcon: 'book-open-page-variant-outline' },
} as const satisfies Record<keyof TabParams, { labelKey: string; activeIcon: IconName; inactiveIcon: IconName }>;

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View>
      <MiniPlayer />
      <View
        role="tablist"
        style={[styles.bar, { paddingBottom: insets.bottom }]}
      >
        {state.routes.map((route, index) => {
          const { labelKey, activeIcon, inactiveIcon } =
            TABS[route.name as keyof TabParams];
          const label = t(`common.tabs.${labelKey}`);
          const isActive = index === state.index;
          const color = isActive ? 'accent' : 'textSecondary';
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={isActive}
              aria-label={label}
              style={styles.tab}
              onPress={() => {
                // The active tab's stack returns to its first screen on this event.
                navigation.emit({
                  type: 'tabPress',
                  target: route.key,
                  canPreventDefault: true,
                });
                if (!isActive) {
                  navigation.navigate(route.name);
                }
              }}
            >
              <View
                collapsable={false}
                style={[styles.iconPill, isActive && styles.activeIconPill]}
              >
                <Icon
                  name={isActive ? activeIcon : inactiveIcon}
                  size={24}
                  color={color}
                />
              </View>
              <AppText
                variant="caption"
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
              >
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  tab: { flex: 1, alignItems: 'center', paddingTop: 5, paddingBottom: 4 },
  iconPill: {
    width: 54,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  activeIconPill: { backgroundColor: colors.accentContainer },
}));
