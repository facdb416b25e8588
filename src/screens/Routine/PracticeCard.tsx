import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../libs/components/AppText/AppText';
import { IconButton } from '../../../libs/components/Button/IconButton';
import { Card } from '../../../libs/components/Card/Card';
import { Icon } from '../../../libs/components/Icon/Icon';
import { IconBox } from '../../../libs/components/Icon/IconBox';
import { Divider } from '../../../libs/components/List/Divider';
import { ListRow } from '../../../libs/components/List/ListRow';
import { Touchable } from '../../../libs/components/Touchable/Touchable';
import { useToday } from '../../../libs/core/hooks/useClock';
import { useAppSelector } from '../../../libs/redux/hooks';
import {
  selectCompletedItemIds,
  selectRoutineItems,
  selectStreak,
} from '../../../libs/redux/reducers/routineSlice';
import { useAppNavigation } from '../../navigation/routes';
import type { TodayStackParams } from '../../navigation/stacks/TodayStack';
import { usePlayTrack } from '../Player/usePlayTrack';
import { ChecklistRow } from './ChecklistRow';
import { JapaRow } from './JapaRow';
import { WeekStrip } from './WeekStrip';

function PracticeSummary({ today }: { today: string }): ReactElement {
  const { t } = useTranslation();
  const items = useAppSelector(selectRoutineItems);
  const streak = useAppSelector(state => selectStreak(state, today));
  const completedCount = useAppSelector(state => {
    const completedItemIds = selectCompletedItemIds(state, today);
    return items.filter(({ id }) => completedItemIds.includes(id)).length;
  });
  const parts = [
    streak > 0
      ? t('routine.streak.length', { streak })
      : t('routine.streak.start'),
    items.length > 0 &&
      t('routine.progress', { completedCount, itemCount: items.length }),
  ];
  return (
    <AppText variant="bodySmall" color="textSecondary">
      {parts.filter(Boolean).join(' · ')}
    </AppText>
  );
}

/** Today's card: the streak, the last seven days and the checklist. */
export function PracticeCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation<TodayStackParams>();
  const playTrack = usePlayTrack();
  const today = useToday();
  const items = useAppSelector(selectRoutineItems);
  const openRoutine = (): void => navigation.navigate('Routine');
  return (
    <Card style={styles.card}>
      <Touchable onPress={openRoutine} style={styles.header}>
        <View style={styles.heading}>
          <AppText variant="title">{t('routine.todaysPractice')}</AppText>
          <PracticeSummary today={today} />
        </View>
        <Icon name="chevron-right" size={20} color="textSecondary" />
      </Touchable>
      <WeekStrip today={today} />
      {items.length === 0 && (
        <>
          <ListRow
            title={t('routine.empty.title')}
            leading={<IconBox name="plus" size={26} isRound />}
            onPress={openRoutine}
          />
          <Divider />
        </>
      )}
      {items.map(item => {
        const { id, title, trackId } = item;
        return (
          <Fragment key={id}>
            <ChecklistRow
              item={item}
              today={today}
              controls={
                trackId && (
                  <IconButton
                    icon="play"
                    label={t('routine.play', { title })}
                    variant="tonal"
                    size={36}
                    onPress={() => playTrack(trackId)}
                  />
                )
              }
            />
            <Divider />
          </Fragment>
        );
      })}
      <JapaRow />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 16,
    paddingBottom: 12,
  },
  heading: { flex: 1 },
});
