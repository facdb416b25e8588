import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Sortable from 'react-native-sortables';

import { IconButton } from '../../../libs/components/Button/IconButton';
import { Icon } from '../../../libs/components/Icon/Icon';
import { Divider } from '../../../libs/components/List/Divider';
import { useFormatters } from '../../../libs/core/hooks/useFormatters';
import type { RoutineItem } from '../../../libs/core/routine/routineItem';
import { formatTrackTime } from '../../../libs/core/tracks/trackFormat';
import { useAppSelector } from '../../../libs/redux/hooks';
import { selectRoutineReminder } from '../../../libs/redux/reducers/remindersSlice';
import { createThemedStyles, MIN_TOUCH_SIZE } from '../../../libs/styles';
import { useAppNavigation } from '../../navigation/routes';
import { useTracks } from '../Listen/useTracks';
import { ChecklistRow } from './ChecklistRow';
import { useItemMoves } from './useItemMoves';

function DragHandle({ item }: { item: RoutineItem }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { positionLabel, moves } = useItemMoves(item.id);
  const enabledMoves = moves.filter(move => !move.isDisabled);
  return (
    <Sortable.Handle>
      <View
        accessible
        role="img"
        aria-label={`${t('routine.reorder', { title: item.title })}, ${positionLabel}`}
        accessibilityActions={enabledMoves.map(({ name, label }) => ({
          name,
          label,
        }))}
        onAccessibilityAction={({ nativeEvent }) =>
          enabledMoves
            .find(({ name }) => name === nativeEvent.actionName)
            ?.onPress()
        }
        style={styles.handle}
      >
        <Icon name="drag-horizontal-variant" color="textSecondary" />
      </View>
    </Sortable.Handle>
  );
}

interface RoutineRowProps {
  item: RoutineItem;
  today: string;
}

export function RoutineRow({ item, today }: RoutineRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { formatClockTime } = useFormatters();
  const track = useTracks().find(({ id }) => id === item.trackId);
  const reminder = useAppSelector(state =>
    selectRoutineReminder(state, item.id),
  );
  const details = [
    track &&
      t('routine.linkedTrack', { time: formatTrackTime(track.durationSec) }),
    reminder?.isEnabled &&
      t('routine.reminderAt', { time: formatClockTime(reminder.time) }),
  ];
  return (
    <View style={styles.row}>
      <Divider />
      <ChecklistRow
        item={item}
        today={today}
        subtitle={details.filter(Boolean).join('\n')}
        controls={
          <View style={styles.controls}>
            <IconButton
              icon="pencil-outline"
              label={t('routine.editItem', { title: item.title })}
              variant="plain"
              onPress={() =>
                navigation.navigate('RoutineItem', { itemId: item.id })
              }
            />
            <DragHandle item={item} />
          </View>
        }
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { backgroundColor: colors.surface },
  controls: { flexDirection: 'row', alignItems: 'center', marginRight: -12 },
  handle: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
