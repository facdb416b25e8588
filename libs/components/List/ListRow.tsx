import type { ReactElement, ReactNode } from 'react';
import { type AccessibilityProps, StyleSheet, View } from 'react-native';

import { type ColorName, useTheme } from '../../styles';
import { AppText } from '../AppText/AppText';
import { Icon } from '../Icon/Icon';
import { Touchable } from '../Touchable/Touchable';

export interface ListRowProps extends AccessibilityProps {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  /** The current value of a setting, shown before the chevron. */
  value?: string;
  leading?: ReactNode;
  /** Content that is part of the pressable area. Defaults to a chevron when the row has `onPress`. */
  trailing?: ReactNode;
  /** Controls of their own, such as a switch. They sit outside the pressable area, so that a screen reader reaches them. */
  controls?: ReactNode;
  onPress?: () => void;
  onLongPress?: () => void;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  value,
  leading,
  trailing,
  controls,
  onPress,
  onLongPress,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const { isLargeText } = useTheme();
  const valueText = !!value && (
    <AppText
      variant="bodySmall"
      color="textSecondary"
      style={!isLargeText && styles.value}
    >
      {value}
    </AppText>
  );
  const hasChevron = onPress && trailing === undefined && !controls;
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <AppText variant="listTitle" color={titleColor}>
          {title}
        </AppText>
        {!!subtitle && (
          <AppText variant="bodySmall" color="textSecondary">
            {subtitle}
          </AppText>
        )}
        {isLargeText && valueText}
      </View>
      {!isLargeText && valueText}
      {trailing}
      {hasChevron && (
        <Icon name="chevron-right" size={20} color="textSecondary" />
      )}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          {...accessibilityProps}
          onPress={onPress}
          onLongPress={onLongPress}
          style={styles.content}
        >
          {content}
        </Touchable>
      ) : (
        <View accessible {...accessibilityProps} style={styles.content}>
          {content}
        </View>
      )}
      {controls && <View style={styles.controls}>{controls}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 10,
  },
  text: { flex: 1 },
  value: { maxWidth: '45%', marginRight: -8, textAlign: 'right' },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingRight: 14,
    marginLeft: -8,
  },
});
