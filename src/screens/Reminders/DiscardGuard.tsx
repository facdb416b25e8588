import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../../libs/components/Sheet/ConfirmSheet';

/** Asks before the screen is left while it has unsaved changes. */
export function DiscardGuard({
  hasChanges,
}: {
  hasChanges: boolean;
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));
  return (
    blockedAction && (
      <ConfirmSheet
        title={t('reminders.form.discardTitle')}
        message={t('reminders.form.discardMessage')}
        confirmLabel={t('reminders.form.discard')}
        cancelLabel={t('reminders.form.keepEditing')}
        onConfirm={() => navigation.dispatch(blockedAction)}
        onClose={() => setBlockedAction(null)}
      />
    )
  );
}
