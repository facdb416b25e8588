import type { ReactElement } from 'react';

import { ArtworkTile } from '../../../libs/components/Art/ArtworkTile';
import { IconBox } from '../../../libs/components/Icon/IconBox';
import { getFestival } from '../../../libs/core/festivals/catalog';
import type { Reminder } from '../../../libs/core/reminders/reminder';

const SIZE = 44;

export const REMINDER_ICONS = {
  rahukaal: { name: 'timer-sand', tone: 'danger' },
  routine: { name: 'meditation', tone: 'accent' },
  custom: { name: 'bell-outline', tone: 'info' },
  yearlyTithi: { name: 'moon-waning-crescent', tone: 'info' },
} as const;

export function ReminderIcon({
  reminder,
}: {
  reminder: Reminder;
}): ReactElement {
  return reminder.kind === 'festival' ? (
    <ArtworkTile
      artwork={getFestival(reminder.festivalId).artwork}
      size={SIZE}
    />
  ) : (
    <IconBox {...REMINDER_ICONS[reminder.kind]} size={SIZE} />
  );
}
