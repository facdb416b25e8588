import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SegmentedControl } from '../../../libs/components/Form/SegmentedControl';
import { LOOP_COUNTS } from '../../../libs/core/playback/playback';
import { useAppDispatch } from '../../../libs/redux/hooks';
import { setLoopCount } from '../../../libs/redux/thunks/playerThunks';
import { usePlaybackValue } from './usePlaybackValue';

export function LoopSelector(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const selectedCount = usePlaybackValue(playback => playback.loopCount, 1);
  return (
    <SegmentedControl
      isOnArtwork
      icon="repeat"
      label={t('listen.player.repeat')}
      segments={LOOP_COUNTS.map(count => ({
        value: count,
        label: String(count),
        accessibilityLabel: t('listen.player.loopCount', { count }),
      }))}
      value={selectedCount}
      onChange={count => dispatch(setLoopCount(count))}
      style={styles.selector}
    />
  );
}

const styles = StyleSheet.create({
  selector: { alignSelf: 'center', minWidth: 268 },
});
