import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../../libs/components/Button/IconButton';
import { ConfirmSheet } from '../../../libs/components/Sheet/ConfirmSheet';
import { useAppDispatch, useAppSelector } from '../../../libs/redux/hooks';
import {
  getJapaProgress,
  japaReset,
} from '../../../libs/redux/reducers/japaSlice';
import { undoBead } from '../../../libs/redux/thunks/routineThunks';
import { MIN_TOUCH_SIZE } from '../../../libs/styles';
import { TargetSelector } from './TargetSelector';

export function JapaControls({ today }: { today: string }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isConfirmingReset, setIsConfirmingReset] = useState(false);
  const isCountZero = useAppSelector(state => {
    const { beadCount, roundCount } = getJapaProgress(state.japa, today);
    return beadCount === 0 && roundCount === 0;
  });
  const buttonProps = {
    variant: 'artwork',
    size: MIN_TOUCH_SIZE,
    isDisabled: isCountZero,
  } as const;
  return (
    <View style={styles.controls}>
      <IconButton
        {...buttonProps}
        icon="undo-variant"
        label={t('common.undo')}
        onPress={() => dispatch(undoBead(today))}
      />
      <TargetSelector />
      <IconButton
        {...buttonProps}
        icon="restart"
        label={t('routine.japa.reset')}
        onPress={() => setIsConfirmingReset(true)}
      />
      {isConfirmingReset && (
        <ConfirmSheet
          icon="restart"
          title={t('routine.japa.resetTitle')}
          message={t('routine.japa.resetMessage')}
          confirmLabel={t('routine.japa.resetConfirm')}
          onConfirm={() => dispatch(japaReset())}
          onClose={() => setIsConfirmingReset(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', gap: 12 },
});
