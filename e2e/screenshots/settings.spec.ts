import { press } from '../support/app';
import { captureVariants } from '../support/screenshots';

captureVariants('settings', async ({ page, t, open, capture, scroll }) => {
  await open();
  await press(page, t('settings.title'));
  await capture('settings');
  await press(page, new RegExp(`^${t('settings.rashi')}`));
  await capture('settings-rashi');
  await press(page, t('settings.noRashi'));
  await scroll(3000);
  await capture('settings-scrolled');
  await press(page, t('settings.deleteData.action'));
  await capture('settings-delete');
  await press(page, t('settings.deleteData.cancel'));
  await press(page, new RegExp(`^${t('settings.about.title')}`));
  await capture('about');
  await press(page, t('legal.privacy.title'));
  await capture('privacy-policy');
});

captureVariants('unreadable storage', async ({ open, capture }) => {
  await open({ storage: { 'slice:profile': 'not JSON' } });
  await capture('storage-unreadable');
});
