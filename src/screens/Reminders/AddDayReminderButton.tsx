import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../libs/components/Button/Button';
import { AddReminderMenu } from './AddReminderMenu';

export function AddDayReminderButton({ date }: { date: string }): ReactElement {
  const { t } = useTranslation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  return (
    <>
      <Button
        icon="bell-plus-outline"
        label={t('reminders.add')}
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && (
        <AddReminderMenu date={date} onClose={() => setIsMenuOpen(false)} />
      )}
    </>
  );
}
