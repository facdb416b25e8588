import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../libs/components/Button/Button';
import { EmptyState } from '../../../libs/components/Feedback/EmptyState';
import { Note } from '../../../libs/components/Feedback/Note';
import { ListCard } from '../../../libs/components/List/ListCard';
import { SectionHeader } from '../../../libs/components/List/SectionHeader';
import { Screen } from '../../../libs/components/Screen/Screen';
import { ScreenHeader } from '../../../libs/components/Screen/ScreenHeader';
import { useToday } from '../../../libs/core/hooks/useClock';
import { useAppSelector } from '../../../libs/redux/hooks';
import { selectRoutineItems } from '../../../libs/redux/reducers/routineSlice';
import { useAppNavigation } from '../../navigation/routes';
import { JapaRow } from './JapaRow';
import { RoutineList } from './RoutineList';
import { StreakCalendar } from './StreakCalendar';
import { StreakCard } from './StreakCard';
import { Suggestions } from './Suggestions';

export function RoutineScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = useToday();
  const items = useAppSelector(selectRoutineItems);
  const hasHistory = useAppSelector(
    state => state.routine.countedDays.length > 0,
  );
  const addItem = (): void => navigation.navigate('RoutineItem');
  return (
    <Screen header={<ScreenHeader title={t('routine.title')} />}>
      {(hasHistory || items.length > 0) && (
        <>
          <StreakCard today={today} />
          <StreakCalendar today={today} />
        </>
      )}
      {items.length === 0 ? (
        <EmptyState
          art="motif-diya"
          title={t('routine.empty.title')}
          message={t('routine.empty.message')}
          action={{
            label: t('routine.empty.action'),
            icon: 'plus',
            onPress: addItem,
          }}
        >
          <Suggestions />
        </EmptyState>
      ) : (
        <>
          <SectionHeader
            title={t('routine.myRoutine')}
            action={
              <Button
                label={t('routine.addItem')}
                icon="plus"
                variant="text"
                isSmall
                onPress={addItem}
              />
            }
          />
          <RoutineList items={items} today={today} />
          <Note text={t('routine.rule')} isCentered />
        </>
      )}
      <ListCard>
        <JapaRow />
      </ListCard>
      {items.length > 0 && <Suggestions />}
    </Screen>
  );
}
