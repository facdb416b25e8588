import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { SKY_PALETTES, type SkyName } from '../../styles';
import { ArtImage } from '../Art/Art';

const TEMPLE_ASPECT_RATIO = 89 / 65;
const FAR_HILLS_PATH =
  'M0 14C43 4 72 6 115 16S198 18 245 8S324 10 360 18V36H0Z';
const NEAR_HILLS_PATH = 'M0 28C72 28 108 20 180 20S288 29 360 25V36H0Z';
const GROUND_PATH = 'M0 30C90 34 252 34 360 30V36H0Z';

interface HorizonProps {
  sky: SkyName;
  /** The temple's width; 0 draws only the hills. */
  templeWidth?: number;
}

/** Hills and a temple along the bottom edge of the parent view, ending in the sky's ground colour. */
export const Horizon = memo(function Horizon({
  sky,
  templeWidth = 0,
}: HorizonProps): ReactElement {
  const { farHills, temple, ground } = SKY_PALETTES[sky];
  return (
    <View aria-hidden style={styles.horizon}>
      <Svg
        width="100%"
        height={36}
        viewBox="0 0 360 36"
        preserveAspectRatio="none"
      >
        <Path d={FAR_HILLS_PATH} fill={farHills} opacity={0.7} />
        <Path d={NEAR_HILLS_PATH} fill={temple} />
        <Path d={GROUND_PATH} fill={ground} />
      </Svg>
      {templeWidth > 0 && (
        <View style={styles.temple}>
          <ArtImage
            name="silhouette-temple"
            width={templeWidth}
            height={templeWidth / TEMPLE_ASPECT_RATIO}
            color={temple}
          />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  horizon: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: -1,
    pointerEvents: 'none',
  },
  temple: { position: 'absolute', bottom: 10, alignSelf: 'center' },
});
