import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../../libs/components/AppText/AppText';
import { Icon } from '../../../libs/components/Icon/Icon';
import { Touchable } from '../../../libs/components/Touchable/Touchable';
import type { Track } from '../../../libs/core/tracks/catalog';
import {
  createThemedStyles,
  MIN_TOUCH_SIZE,
  RADII,
} from '../../../libs/styles';
import { LineText } from './LineText';
import { useLineIndex } from './useLineIndex';

interface CurrentLinePanelProps {
  track: Track;
  onPress: () => void;
}

/** Shows the line that is being played, and opens the full lyrics. */
export function CurrentLinePanel({
  track,
  onPress,
}: CurrentLinePanelProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const lineIndex = useLineIndex();
  return (
    <View style={[styles.panel, { paddingBottom: bottom + 8 }]}>
      <Touchable
        aria-label={t('listen.player.lyrics')}
        style={styles.heading}
        onPress={onPress}
      >
        <AppText variant="label" color="artworkAccent">
          {t('listen.player.lyrics')}
        </AppText>
        <Icon name="chevron-up" color="artworkAccent" />
      </Touchable>
      <ScrollView
        key={lineIndex}
        nestedScrollEnabled
        style={styles.line}
        contentContainerStyle={styles.lineContent}
      >
        <Touchable onPress={onPress}>
          <LineText
            line={track.lines[lineIndex]}
            variant="verse"
            color="onArtwork"
          />
        </Touchable>
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, isLargeText }) => ({
  panel: {
    paddingHorizontal: 20,
    borderTopLeftRadius: RADII.hero,
    borderTopRightRadius: RADII.hero,
    backgroundColor: colors.artworkSurface,
  },
  heading: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  // A fixed height keeps the controls still when the lines differ in length.
  line: { height: isLargeText ? 176 : 92, flexGrow: 0, marginTop: -6 },
  lineContent: { flexGrow: 1, justifyContent: 'center', paddingBottom: 6 },
}));
