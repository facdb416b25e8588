import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SegmentedControl } from '../../../libs/components/Form/SegmentedControl';
import { JAPA_TARGETS } from '../../../libs/core/routine/japa';
import { useAppDispatch, useAppSelector } from '../../../libs/redux/hooks';
import { japaTargetSelected } from '../../../libs/redux/reducers/japaSlice';

export function TargetSelector(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const selectedTarget = useAppSelector(state => state.japa.target);
  return (
    <SegmentedControl
      isOnArtwork
      label={t('routine.japa.target')}
      segments={JAPA_TARGETS.map(target => ({
        value: target,
        label: String(target),
        accessibilityLabel: t('routine.japa.beads', { target }),
      }))}
      value={selectedTarget}
      onChange={target => dispatch(japaTargetSelected(target))}
      style={styles.selector}
    />
  );
}

const styles = StyleSheet.create({
  selector: { flex: 1 },
});
