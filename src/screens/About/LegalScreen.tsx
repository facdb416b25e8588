import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout } from '../../../libs/components/Card/Callout';
import { Screen } from '../../../libs/components/Screen/Screen';
import { ScreenHeader } from '../../../libs/components/Screen/ScreenHeader';
import type { RootParams } from '../../navigation/routes';
import { TextSections } from './TextSections';

export function LegalScreen({
  route,
}: NativeStackScreenProps<RootParams, 'Legal'>): ReactElement {
  const { t } = useTranslation();
  const { document } = route.params;
  const { title, summary, sections } = t(`legal.${document}`, {
    returnObjects: true,
  });
  return (
    <Screen header={<ScreenHeader title={title} />}>
      <Callout
        icon={
          document === 'privacy'
            ? 'shield-check-outline'
            : 'file-document-outline'
        }
        title={t('legal.inShort')}
        text={summary}
      />
      <TextSections sections={sections} />
    </Screen>
  );
}
