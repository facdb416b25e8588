import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SCREEN_MARGIN } from '../../styles';
import { AppText } from '../AppText/AppText';
import { IconButton } from '../Button/IconButton';
import type { IconName } from '../Icon/Icon';

const BUTTON_SIZE = 40;

interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  /** Replaces the title. */
  center?: ReactNode;
  actions?: ReactNode;
  backIcon?: Extract<IconName, 'chevron-left' | 'chevron-down' | 'close'>;
  isOnArtwork?: boolean;
  /** Defaults to the navigator's `goBack`. */
  onBack?: () => void;
}

/** The header of a pushed screen: a back button, a centred title and actions. */
export function ScreenHeader({
  title,
  subtitle,
  center,
  actions,
  backIcon = 'chevron-left',
  isOnArtwork = false,
  onBack,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // The back button's side is as wide as the actions, so that the title is centred.
  const [actionsWidth, setActionsWidth] = useState(BUTTON_SIZE);
  return (
    <View style={styles.header}>
      <View style={{ width: actionsWidth }}>
        <IconButton
          icon={backIcon}
          label={t(
            backIcon === 'chevron-left' ? 'common.back' : 'common.close',
          )}
          variant={isOnArtwork ? 'artwork' : 'raised'}
          onPress={onBack ?? (() => navigation.goBack())}
        />
      </View>
      <View style={styles.center}>
        {center}
        {!!title && (
          <AppText
            role="heading"
            variant="button"
            color={isOnArtwork ? 'onArtwork' : 'textPrimary'}
            align="center"
            numberOfLines={1}
            style={styles.title}
          >
            {title}
          </AppText>
        )}
        {!!subtitle && (
          <AppText
            variant="caption"
            color={isOnArtwork ? 'onArtworkSecondary' : 'textSecondary'}
            align="center"
            numberOfLines={2}
          >
            {subtitle}
          </AppText>
        )}
      </View>
      <View
        style={styles.actions}
        onLayout={({ nativeEvent }) =>
          setActionsWidth(Math.max(nativeEvent.layout.width, BUTTON_SIZE))
        }
      >
        {actions}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 6,
  },
  actions: {
    minWidth: BUTTON_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 8,
  },
  center: { flex: 1, alignItems: 'center' },
  title: { alignSelf: 'stretch' },
});
