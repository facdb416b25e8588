import {
  createRoutineState,
  listEpochDays,
} from '../../dev/testing/routineState';
import type { RoutineState } from '../../libs/redux/reducers/routineSlice';
import { press } from '../support/app';
import { captureVariants } from '../support/screenshots';

const TIME = '2026-10-22T12:40:00Z';
const TODAY = '2026-10-22';

function createRoutine([diya, verse, chalisa]: string[]): RoutineState {
  return createRoutineState([], {
    items: [
      { id: 'diya', title: diya, trackId: null },
      { id: 'verse', title: verse, trackId: null },
      { id: 'chalisa', title: chalisa, trackId: 'hanuman-chalisa' },
    ],
    recentDayLogs: [
      {
        date: TODAY,
        completedItemIds: ['diya', 'verse'],
        listenedSecByTrackId: {},
      },
    ],
    countedDays: [
      ...listEpochDays('2026-10-04', 3),
      ...listEpochDays('2026-10-09', 4),
      ...listEpochDays(TODAY, 12),
    ],
  });
}

captureVariants('routine', async ({ page, t, open, capture, scroll }) => {
  const titles = [
    t('routine.suggestions.diya'),
    t('routine.suggestions.verse'),
    t('routine.suggestions.chalisa'),
  ];
  await open({
    time: TIME,
    slices: {
      routine: createRoutine(titles),
      japa: {
        target: 108,
        progressByTarget: {
          108: { date: TODAY, roundCount: 2, beadCount: 27 },
        },
        routineItemId: 'chalisa',
      },
    },
  });
  await page
    .getByRole('button', { name: t('routine.japa.title') })
    .scrollIntoViewIfNeeded();
  await capture('today-practice');
  await press(page, t('routine.streak.label', { count: 12 }));
  await capture('routine');
  await scroll(2000);
  await press(page, t('routine.editItem', { title: titles[2] }));
  await press(page, new RegExp(`^${t('routine.form.reminder')},`));
  await press(page, t('common.done'));
  await capture('routine-edit');
  await press(page, t('common.save'));
  await capture('routine-scrolled');
  await press(page, t('routine.japa.title'));
  await capture('japa');
});

captureVariants('first item', async ({ page, t, open, capture }) => {
  await open({ time: TIME });
  await page
    .getByRole('button', { name: t('routine.japa.title') })
    .scrollIntoViewIfNeeded();
  await capture('today-practice-empty');
  await press(page, t('today.routine'));
  await capture('routine-empty');
  await press(page, t('routine.empty.action'));
  await press(page, t('common.save'));
  await capture('routine-form-error');
  await press(page, new RegExp(`^${t('routine.form.track')},`));
  await capture('routine-track-picker');
  await press(page, t('routine.form.noTrack'), 'radio');
  await page
    .getByRole('textbox')
    .fill('Offer water to the rising sun and recite the Aditya Hridayam');
  await press(page, t('common.save'));
  await capture('routine-long-name');
});

captureVariants('coming soon', async ({ page, t, open, capture }) => {
  await open({ time: TIME });
  await press(page, t('today.comingSoon'));
  await page.getByRole('switch').first().click();
  await capture('coming-soon');
});
