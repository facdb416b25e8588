import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../libs/components/AppText/AppText';
import { Icon, type IconName } from '../../../libs/components/Icon/Icon';
import {
  getTextStyle,
  RADII,
  SKY_PALETTES,
  type SkyName,
} from '../../../libs/styles';
import { LABEL_SIZE, type Point } from './arcGeometry';

const PILL_ALPHA_HEX = '99';

interface ArcLabelProps {
  center: Point;
  sky: SkyName;
  icon: IconName;
  text: string;
}

/** Part of the picture, so its size is fixed. The time cards repeat it in text that scales. */
export function ArcLabel({
  center,
  sky,
  icon,
  text,
}: ArcLabelProps): ReactElement {
  return (
    <View
      style={[
        styles.frame,
        {
          left: center.x - LABEL_SIZE.width / 2,
          top: center.y - LABEL_SIZE.height / 2,
        },
      ]}
    >
      <View
        style={[
          styles.pill,
          { backgroundColor: SKY_PALETTES[sky].ground + PILL_ALPHA_HEX },
        ]}
      >
        <Icon name={icon} size={12} color="onArtworkSecondary" />
        <AppText
          color="onArtwork"
          allowFontScaling={false}
          style={getTextStyle('caption', text, 1)}
        >
          {text}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', ...LABEL_SIZE, alignItems: 'center' },
  pill: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    paddingHorizontal: 8,
    borderRadius: RADII.pill,
  },
});
