import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconBox } from '../../../libs/components/Icon/IconBox';
import { ListCard } from '../../../libs/components/List/ListCard';
import { ListRow } from '../../../libs/components/List/ListRow';
import { SectionHeader } from '../../../libs/components/List/SectionHeader';
import { Screen } from '../../../libs/components/Screen/Screen';
import { ScreenHeader } from '../../../libs/components/Screen/ScreenHeader';
import { APP_VERSION } from '../../../libs/core/appVersion';
import { useServices } from '../../../libs/core/providers/ServicesProvider';
import { useAppNavigation } from '../../navigation/routes';
import type { TodayStackParams } from '../../navigation/stacks/TodayStack';
import { PremiumCard } from '../Paywall/PremiumCard';
import { SubscriptionSection } from '../Paywall/SubscriptionSection';
import { AppearanceSection } from './AppearanceSection';
import { PreferencesSection } from './PreferencesSection';
import { PrivacySection } from './PrivacySection';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation<TodayStackParams>();
  const { DebugScreen } = useServices();
  return (
    <Screen header={<ScreenHeader title={t('settings.title')} />}>
      <PremiumCard />
      <PreferencesSection />
      <AppearanceSection />
      <SubscriptionSection />
      <PrivacySection />
      <SectionHeader title={t('common.appName')} isSubtle />
      <ListCard>
        <ListRow
          title={t('settings.helplines')}
          leading={<IconBox name="lifebuoy" />}
          onPress={() => navigation.navigate('Helplines')}
        />
        <ListRow
          title={t('settings.about.title')}
          value={APP_VERSION}
          leading={<IconBox name="information-outline" />}
          onPress={() => navigation.navigate('About')}
        />
        {DebugScreen && (
          <ListRow
            title={t('settings.debug')}
            leading={<IconBox name="bug-outline" tone="info" />}
            onPress={() => navigation.navigate('Debug')}
          />
        )}
      </ListCard>
    </Screen>
  );
}
