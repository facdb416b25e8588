import { expect, type Page, test } from '@playwright/test';

import { getVisibleLabel, getVisibleText, openApp, press } from './support/app';
import { expectAudioToAdvance, pressTrack } from './support/tracks';

async function playGayatri(page: Page) {
  await openApp(page);
  await press(page, 'Listen', 'tab');
  await pressTrack(page, 'Gayatri Mantra');
  await expectAudioToAdvance(page);
}

test('the Gayatri Mantra loops on the mala with the words following', async ({
  page,
}) => {
  await playGayatri(page);

  await press(page, '108 times', 'radio');
  await expect(getVisibleLabel(page, 'Repetition 1 of 108')).toBeVisible();
  await expect(getVisibleText(page, 'tat savitur vareṇyaṃ')).toBeVisible();

  await press(page, 'Lyrics and meaning');
  const currentLine = page.locator('[role=button][aria-selected=true]');
  await press(page, /dhiyo yo naḥ/);
  await expect(currentLine).toContainText('dhiyo yo naḥ');
  await expect(currentLine).toContainText('oṃ bhūr bhuvaḥ svaḥ');

  await press(page, 'Close');
  await expect(getVisibleLabel(page, 'Repetition 2 of 108')).toBeVisible();
  await press(page, 'Close');
  await expect(
    getVisibleLabel(page, /^Open the player: Gayatri Mantra, 2 of 108/),
  ).toBeVisible();
});

test('a loop of 11 stops after its last repetition', async ({ page }) => {
  test.slow();
  await playGayatri(page);
  await press(page, '11 times', 'radio');

  for (let number = 1; number <= 11; number += 1) {
    await expect(
      getVisibleLabel(page, `Repetition ${number} of 11`),
    ).toBeVisible();
    await expect(getVisibleText(page, 'Japa complete')).toBeHidden();
    // A press at the end of the bar leaves the last half second to play.
    const seekBar = page.getByRole('slider');
    const { width, height } = (await seekBar.boundingBox())!;
    await seekBar.click({ position: { x: width - 1, y: height / 2 } });
  }

  await expect(getVisibleText(page, 'Japa complete')).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'Play', exact: true }),
  ).toBeVisible();
});

test('a loop that began as a stream continues offline', async ({ page }) => {
  await playGayatri(page);
  await press(page, '108 times', 'radio');
  await expect(getVisibleLabel(page, 'Saved. Remove download')).toBeVisible();

  await page.context().setOffline(true);
  await press(page, 'Forward 10 seconds');
  await press(page, 'Forward 10 seconds');

  await expect(getVisibleLabel(page, 'Repetition 2 of 108')).toBeVisible();
  await expectAudioToAdvance(page);
});

test('a download plays offline after a restart, and can be deleted', async ({
  page,
}) => {
  await playGayatri(page);
  await press(page, /^Save for offline/);
  await expect(getVisibleText(page, 'ready to play offline')).toBeVisible();
  await page.reload();
  await press(page, 'Listen', 'tab');
  await page.context().setOffline(true);

  await pressTrack(page, 'Hanuman Chalisa');
  await expect(page.getByRole('alert')).toContainText('You’re offline');

  await press(page, 'Downloads');
  await expect(getVisibleText(page, /^1 track · \d+ KB$/)).toBeVisible();
  await pressTrack(page, 'Gayatri Mantra');
  await expectAudioToAdvance(page);

  await press(page, 'Close');
  await press(page, 'Delete Gayatri Mantra');
  await press(page, 'Remove download');
  await expect(getVisibleText(page, 'Take your chants with you')).toBeVisible();
});

test('a stream that fails shows a toast, and Retry plays it', async ({
  page,
}) => {
  await openApp(page);
  await page.route(/\/audio\/.*token=/, route => route.abort());
  await press(page, 'Listen', 'tab');

  await pressTrack(page, 'Hanuman Chalisa');
  await expect(page.getByRole('alert')).toContainText(
    'Couldn’t play Hanuman Chalisa',
  );

  await page.unrouteAll();
  await press(page, 'Retry');
  await expectAudioToAdvance(page);
});
