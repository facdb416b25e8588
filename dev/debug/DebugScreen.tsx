import { type ReactElement, useState } from 'react';

import { DateTimePrompt } from '../../libs/components/Form/DateTimePrompt';
import { Toggle } from '../../libs/components/Form/Toggle';
import { ListCard } from '../../libs/components/List/ListCard';
import { ListRow } from '../../libs/components/List/ListRow';
import { SectionHeader } from '../../libs/components/List/SectionHeader';
import { Screen } from '../../libs/components/Screen/Screen';
import { ScreenHeader } from '../../libs/components/Screen/ScreenHeader';
import { useCurrentMinute, useToday } from '../../libs/core/hooks/useClock';
import { useFormatters } from '../../libs/core/hooks/useFormatters';
import { useIsOnline } from '../../libs/core/hooks/useIsOnline';
import { useCity } from '../../libs/core/hooks/useProfile';
import { useServices } from '../../libs/core/providers/ServicesProvider';
import { convertLocalTimeToInstant } from '../../libs/panchang';
import {
  FAKE_SUBSCRIPTION_STATES,
  type FakeBilling,
} from '../services/fakeBilling';
import type { DebugOverrides } from './debugOverrides';

const NOON = '12:00';
const TEST_REMINDER_DELAY_MS = 10_000;

interface DebugScreenProps {
  overrides: DebugOverrides;
  billing: FakeBilling;
}

export function DebugScreen({
  overrides,
  billing,
}: DebugScreenProps): ReactElement {
  const { notifications } = useServices();
  const { timeZone } = useCity();
  const { formatDate, formatTime } = useFormatters();
  const today = useToday();
  const nowMs = useCurrentMinute();
  const isOnline = useIsOnline();
  const [promptMode, setPromptMode] = useState<'date' | 'time' | null>(null);

  function moveClock(value: string): void {
    const [date, time] = promptMode === 'date' ? [value, NOON] : [today, value];
    overrides.setTime(convertLocalTimeToInstant(date, time, timeZone));
  }

  async function scheduleTestReminder(): Promise<void> {
    await notifications.requestPermission();
    const fireAt = Date.now() + TEST_REMINDER_DELAY_MS;
    await notifications.replaceScheduled(
      [{ id: 'test', title: 'Test reminder', body: '', fireAt, data: {} }],
      'Reminders',
    );
  }

  return (
    <Screen header={<ScreenHeader title="Developer tools" />}>
      <SectionHeader title="App clock" isSubtle />
      <ListCard>
        <ListRow
          title="Date"
          value={formatDate(today, 'dayMonthYear')}
          onPress={() => setPromptMode('date')}
        />
        <ListRow
          title="Time"
          value={formatTime(nowMs)}
          onPress={() => setPromptMode('time')}
        />
        <ListRow
          title="Restore the real time"
          onPress={() => overrides.setTime(null)}
        />
      </ListCard>
      <SectionHeader title="Device" isSubtle />
      <ListCard>
        <ListRow
          title="Offline"
          controls={
            <Toggle
              label="Offline"
              isOn={!isOnline}
              onChange={overrides.setForcedOffline}
            />
          }
        />
        <ListRow
          title="Test reminder in 10 seconds"
          subtitle="Replaces the schedule until the next foreground"
          onPress={scheduleTestReminder}
        />
      </ListCard>
      <SectionHeader title="Set the store’s subscription state" isSubtle />
      <ListCard>
        {FAKE_SUBSCRIPTION_STATES.map(state => (
          <ListRow
            key={state}
            title={state}
            onPress={() => billing.setState(state)}
          />
        ))}
      </ListCard>
      {promptMode && (
        <DateTimePrompt
          title="Move the clock"
          mode={promptMode}
          initialValue={promptMode === 'date' ? today : NOON}
          onConfirm={moveClock}
          onClose={() => setPromptMode(null)}
        />
      )}
    </Screen>
  );
}
