import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../core/providers/ServicesProvider';
import { AppText } from '../AppText/AppText';
import { Button } from '../Button/Button';
import type { IconName } from '../Icon/Icon';
import { IconBox } from '../Icon/IconBox';
import { Sheet } from './Sheet';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  icon?: IconName;
  onConfirm: () => void;
  /** Called before `onConfirm` too. The caller unmounts the sheet here. */
  onClose: () => void;
}

/** The dialog before an action that cannot be undone. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  icon = 'trash-can-outline',
  onConfirm,
  onClose,
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  return (
    <Sheet onClose={onClose}>
      <View style={styles.text}>
        <IconBox name={icon} tone="danger" size={56} isRound />
        <AppText
          role="heading"
          variant="headline"
          align="center"
          style={styles.title}
        >
          {title}
        </AppText>
        <AppText color="textSecondary" align="center">
          {message}
        </AppText>
      </View>
      <View>
        <Button
          label={confirmLabel}
          variant="danger"
          onPress={() => {
            haptics.trigger('impactMedium');
            onClose();
            onConfirm();
          }}
        />
        <Button
          label={cancelLabel ?? t('common.cancel')}
          variant="text"
          onPress={onClose}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  text: { alignItems: 'center', gap: 4, paddingVertical: 4 },
  title: { marginTop: 8 },
});
