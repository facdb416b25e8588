import { createProfile, press } from '../support/app';
import { captureVariants } from '../support/screenshots';

const MORNING = '2026-10-22T12:40:00Z';

captureVariants('onboarding', async ({ page, t, open, capture }) => {
  await open({ profile: null });
  await capture('onboarding-welcome');
  await press(page, t('onboarding.begin'));
  await page.getByRole('searchbox').fill('Edis');
  await capture('onboarding-search');
  await page
    .getByRole('button', { name: /Edison|एडिसन/ })
    .first()
    .click();
  await capture('onboarding-location');
  await press(page, t('common.continue'));
  await capture('onboarding-tradition');
  await press(page, t('common.continue'));
  await press(page, /Taurus/, 'radio');
  await capture('onboarding-rashi');
});

captureVariants('location denied', async ({ page, t, open, capture }) => {
  await open({ profile: null });
  await press(page, t('onboarding.begin'));
  await press(page, t('location.useMyLocation'));
  await page.getByRole('searchbox').fill('Edisson Parkk');
  await capture('onboarding-denied');
});

captureVariants('today', async ({ page, t, open, capture, scroll }) => {
  await open({ time: MORNING });
  await capture('today');
  await scroll(2000);
  await capture('today-scrolled');
  await press(page, new RegExp(`^${t('panchang.title')}`));
  await capture('panchang-day');
  await scroll(900);
  await capture('panchang-day-scrolled');
  await press(page, t('panchang.calendar'));
  await capture('month-calendar');
});

for (const [name, time] of [
  ['day', '2026-10-21T16:50:00Z'],
  ['sunset', '2026-10-25T21:10:00Z'],
  ['night', '2026-10-23T08:30:00Z'],
]) {
  captureVariants(`sky by ${name}`, async ({ open, capture }) => {
    await open({ time });
    await capture(`today-${name}`);
  });
}

captureVariants('polar night', async ({ open, capture }) => {
  await open({
    time: '2026-12-03T08:40:00Z',
    profile: createProfile('Tromso'),
  });
  await capture('today-polar');
});

captureVariants('saved cities', async ({ page, t, open, capture }) => {
  const profile = createProfile();
  const savedCities = ['Edison NJ', 'London', 'Jaipur', 'Singapore'].map(
    query => createProfile(query).city,
  );
  await open({
    time: MORNING,
    slices: { profile: { profile, savedCities, familyCity: savedCities[2] } },
  });
  await press(page, new RegExp(`^${t('location.title')}:`));
  await capture('location');
});
