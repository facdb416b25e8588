import { expect } from '@playwright/test';

import {
  createProfile,
  getVisibleLabel,
  getVisibleText,
  press,
} from '../support/app';
import { captureVariants } from '../support/screenshots';
import { getTrackTitle, pressTrack } from '../support/tracks';

captureVariants('listen', async ({ page, language, t, open, capture }) => {
  const title = getTrackTitle('gayatri-mantra', language);
  await open();
  await press(page, t('common.tabs.listen'), 'tab');
  await press(page, t('listen.downloads.title'));
  await capture('downloads-empty');
  await press(page, t('common.back'));

  await pressTrack(page, title);
  await press(page, t('listen.player.loopCount', { count: 108 }), 'radio');
  await press(page, t('listen.sleepTimer.title'));
  await capture('player-sleep-timer');
  await press(page, t('common.minutes', { minutes: 20 }), 'radio');
  await expect(
    getVisibleLabel(page, t('listen.downloads.savedLabel')),
  ).toBeVisible();
  await capture('player');
  await press(page, t('listen.player.lyrics'));
  await capture('player-lyrics');
  await press(page, t('common.close'));
  await press(page, t('common.close'));
  await capture('listen');
  await press(page, t('listen.downloads.title'));
  await capture('downloads');
  await press(page, t('common.back'));

  await page.context().setOffline(true);
  await pressTrack(page, getTrackTitle('hanuman-chalisa', language));
  await capture('listen-offline');
});

captureVariants('long tracks', async ({ page, language, t, open, capture }) => {
  await open();
  await press(page, t('common.tabs.listen'), 'tab');
  await press(page, new RegExp(`: ${t('listen.slots.evening')}`));
  for (let index = 0; index < 6; index += 1) {
    await press(page, t('listen.player.fastForward'));
  }
  await capture('player-quick-pick');
  await press(page, t('listen.player.lyrics'));
  await capture('player-long-lyrics');
  await press(page, t('common.close'));
  await press(page, t('common.close'));

  await press(page, t('listen.categories.gita_minute'), 'checkbox');
  await pressTrack(page, getTrackTitle('gita-1-1', language));
  await press(page, t('listen.player.loopCount', { count: 11 }), 'radio');
  for (let index = 0; index < 3; index += 1) {
    await press(page, t('listen.player.fastForward'));
  }
  await capture('player-gita-minute');
  await press(page, t('common.close'));
  await press(page, /^(Shiva|शिव)$/, 'checkbox');
  await capture('listen-no-matches');
});

captureVariants('premium', async ({ page, language, t, open, capture }) => {
  const startTrial = t('premium.paywall.startTrial', { dayCount: 7 });
  await open();
  await press(page, t('common.tabs.listen'), 'tab');
  await pressTrack(page, getTrackTitle('mahamrityunjaya-mantra', language));
  await capture('paywall');
  for (const outcome of ['failed', 'pending'] as const) {
    await page.evaluate(value => {
      window.udaya.billing.purchaseOutcome = value;
    }, outcome);
    await press(page, startTrial);
    await capture(`paywall-${outcome}`);
  }
  await page.route('**/subscription/receipt', route => route.abort());
  await page.evaluate(() => window.udaya.billing.setState('trial'));
  await capture('paywall-unverified');
  await page.unrouteAll();
  await press(page, t('premium.paywall.verify'));

  await press(page, t('common.tabs.today'), 'tab');
  await press(page, t('settings.title'));
  await capture('settings-premium');
  await getVisibleText(
    page,
    t('premium.settings.cancelDetail'),
  ).scrollIntoViewIfNeeded();
  await capture('settings-subscription');
});

captureVariants('renewal due', async ({ page, t, open, capture }) => {
  await page.route('**/install/status*', route => route.abort());
  const subscription = {
    state: 'active',
    trialEndsAt: null,
    periodEndsAt: '2026-10-21T12:00:00Z',
    providerRef: 'app_store:1',
  } as const;
  await open({
    time: '2026-10-22T12:00:00Z',
    slices: { subscription: { subscription } },
  });
  await press(page, t('settings.title'));
  await getVisibleText(
    page,
    t('premium.settings.cancelDetail'),
  ).scrollIntoViewIfNeeded();
  await capture('settings-renewal-due');
});

captureVariants('adult gate', async ({ page, language, t, open, capture }) => {
  await open({
    profile: createProfile('Edison NJ', { childModeDefault: true }),
  });
  await press(page, t('common.tabs.listen'), 'tab');
  await pressTrack(page, getTrackTitle('mahamrityunjaya-mantra', language));
  await page.getByRole('textbox').fill('12');
  await press(page, t('common.continue'));
  await capture('paywall-adult-gate');
});
