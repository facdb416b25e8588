import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../libs/components/AppText/AppText';
import { ListCard } from '../../../libs/components/List/ListCard';
import { ListRow } from '../../../libs/components/List/ListRow';
import { Screen } from '../../../libs/components/Screen/Screen';
import { ScreenHeader } from '../../../libs/components/Screen/ScreenHeader';
import { Sheet } from '../../../libs/components/Sheet/Sheet';

interface PackageLicence {
  name: string;
  licence: string;
  /** Empty when the package ships no licence file. */
  text: string;
}

export function LicencesScreen(): ReactElement {
  const { t } = useTranslation();
  const [openLicence, setOpenLicence] = useState<PackageLicence | null>(null);
  const licences: PackageLicence[] = require('../../../content/licences.generated.json');
  return (
    <Screen header={<ScreenHeader title={t('settings.about.licences')} />}>
      <ListCard>
        {licences.map(licence => (
          <ListRow
            key={licence.name}
            title={licence.name}
            subtitle={licence.licence}
            onPress={licence.text ? () => setOpenLicence(licence) : undefined}
          />
        ))}
      </ListCard>
      {openLicence && (
        <Sheet title={openLicence.name} onClose={() => setOpenLicence(null)}>
          <AppText variant="bodySmall" selectable>
            {openLicence.text}
          </AppText>
        </Sheet>
      )}
    </Screen>
  );
}
