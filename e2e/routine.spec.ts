import { expect, type Page, test } from '@playwright/test';

import { createRoutineState, listEpochDays } from '../dev/testing/routineState';
import {
  changeCity,
  createProfile,
  getVisibleText,
  openApp,
  press,
} from './support/app';

const MONDAY_MORNING = '2027-01-11T15:00:00Z';

async function expectStreak(page: Page, streak: number) {
  const button = page.getByRole('button', { name: /^Streak: / });
  await expect(button).toHaveText(String(streak));
}

test('acceptance check 8: a ticked item starts a streak, which ends after one whole day without practice', async ({
  page,
}) => {
  await openApp(page, { time: MONDAY_MORNING });
  await expectStreak(page, 0);

  await press(page, 'Routine');
  await press(page, 'Add my first item');
  await page.getByRole('textbox', { name: 'Name' }).fill('Hanuman Chalisa');
  await press(page, 'Save');
  await press(page, 'Hanuman Chalisa', 'checkbox');
  await expect(getVisibleText(page, 'Today already counts')).toBeVisible();
  await press(page, 'Back');
  await expectStreak(page, 1);

  await page.clock.setSystemTime('2027-01-12T15:00:00Z');
  await expect(
    getVisibleText(page, '1-day streak · 0 of 1 done'),
  ).toBeVisible();
  await page.reload();
  await expectStreak(page, 1);

  await page.clock.setSystemTime('2027-01-13T15:00:00Z');
  await expectStreak(page, 0);
});

test('dragging a handle reorders the routine', async ({ page }) => {
  await openApp(page, {
    slices: { routine: createRoutineState(['Diya', 'Verse', 'Aarti']) },
  });
  await press(page, 'Routine');
  const handle = page.getByLabel(/^Reorder Diya/);
  const lastHandle = page.getByLabel(/^Reorder Aarti/);
  await lastHandle.scrollIntoViewIfNeeded();
  const target = (await lastHandle.boundingBox())!;

  await handle.hover();
  await page.mouse.down();
  await page.mouse.move(target.x + target.width / 2, target.y + target.height, {
    steps: 30,
  });
  await expect
    .poll(async () => (await lastHandle.boundingBox())!.y)
    .toBeLessThan(target.y);
  await page.mouse.up();

  await expect(handle).toHaveAccessibleName('Reorder Diya, Position 3 of 3');
  await press(page, 'Back');
  await expect(page.getByRole('checkbox')).toHaveText([
    /Verse/,
    /Aarti/,
    /Diya/,
  ]);
});

test('an item that is added and moved in the form is drawn in its new position', async ({
  page,
}) => {
  await openApp(page, { slices: { routine: createRoutineState(['Diya']) } });
  await press(page, 'Routine');
  await press(page, 'Add item');
  await page.getByRole('textbox', { name: 'Name' }).fill('Aarti');
  await press(page, 'Save');

  await press(page, 'Edit Aarti');
  await press(page, 'Move up');
  await press(page, 'Back');

  const getRowTop = async (name: string) =>
    (await page.getByRole('checkbox', { name }).boundingBox())!.y;
  await expect
    .poll(async () => (await getRowTop('Diya')) - (await getRowTop('Aarti')))
    .toBeGreaterThan(48);
});

test('a flight from Los Angeles to Sydney keeps the streak', async ({
  page,
}) => {
  await openApp(page, {
    time: '2027-01-12T20:00:00Z',
    profile: createProfile('Los Angeles'),
    slices: {
      routine: createRoutineState(['Diya'], {
        countedDays: listEpochDays('2027-01-11', 5),
      }),
    },
  });

  await changeCity(page, 'Sydney');
  await expect(
    getVisibleText(page, 'Wednesday, 13 January').first(),
  ).toBeVisible();
  await expectStreak(page, 5);
  await press(page, 'Diya', 'checkbox');

  await expectStreak(page, 6);
});

test('viewing a city where it is still yesterday does not revive an ended streak', async ({
  page,
}) => {
  await openApp(page, {
    time: '2027-01-12T02:30:00Z',
    profile: createProfile('Jaipur'),
    slices: {
      routine: createRoutineState([], {
        countedDays: listEpochDays('2027-01-10', 5),
      }),
    },
  });
  await changeCity(page, 'Chicago');
  await expectStreak(page, 5);

  await changeCity(page, 'Jaipur');

  await expectStreak(page, 0);
});

test('a japa round continues after a restart and completes the chosen item', async ({
  page,
}) => {
  await openApp(page, {
    time: MONDAY_MORNING,
    slices: { routine: createRoutineState(['Ram naam']) },
  });
  const counter = page.getByRole('button', { name: /^Count a bead/ });
  await press(page, 'Japa counter');
  await press(page, '11 beads', 'radio');
  await press(page, /Choose a routine item/);
  await press(page, 'Ram naam', 'radio');
  await counter.click({ clickCount: 10 });
  await page.waitForFunction(() =>
    localStorage.getItem('storage/slice:japa')?.includes('beadCount\\":10'),
  );

  await page.reload();
  await press(page, 'Japa counter');
  await counter.click();

  await expect(counter).toHaveAccessibleName(/11 of 11, 1 round today/);
  await press(page, 'Back');
  await expect(page.getByRole('checkbox', { name: 'Ram naam' })).toBeChecked();
  await expectStreak(page, 1);
});
