import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useShowToast } from '../../../libs/components/Feedback/ToastHost';
import { Toggle } from '../../../libs/components/Form/Toggle';
import { IconBox } from '../../../libs/components/Icon/IconBox';
import { ListCard } from '../../../libs/components/List/ListCard';
import { ListRow } from '../../../libs/components/List/ListRow';
import { SectionHeader } from '../../../libs/components/List/SectionHeader';
import { ConfirmSheet } from '../../../libs/components/Sheet/ConfirmSheet';
import { useAppDispatch, useAppSelector } from '../../../libs/redux/hooks';
import { settingsChanged } from '../../../libs/redux/reducers/settingsSlice';
import { eraseAllData } from '../../../libs/redux/thunks/privacyThunks';
import { useAppNavigation } from '../../navigation/routes';

export function PrivacySection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const sharesDiagnostics = useAppSelector(
    state => state.settings.sharesDiagnostics,
  );
  const [isConfirming, setIsConfirming] = useState(false);

  function deleteAllData(): void {
    dispatch(eraseAllData()).catch(() =>
      showToast({
        message: t('settings.deleteData.failed'),
        isError: true,
        action: { label: t('common.retry'), onPress: deleteAllData },
      }),
    );
  }

  return (
    <>
      <SectionHeader title={t('settings.privacy')} isSubtle />
      <ListCard>
        <ListRow
          title={t('settings.diagnostics')}
          subtitle={t('settings.diagnosticsHint')}
          leading={<IconBox name="chart-line" tone="info" />}
          controls={
            <Toggle
              label={t('settings.diagnostics')}
              isOn={sharesDiagnostics}
              onChange={isOn =>
                dispatch(settingsChanged({ sharesDiagnostics: isOn }))
              }
            />
          }
        />
        <ListRow
          title={t('legal.privacy.title')}
          leading={<IconBox name="shield-check-outline" tone="info" />}
          onPress={() => navigation.navigate('Legal', { document: 'privacy' })}
        />
        <ListRow
          title={t('settings.deleteData.action')}
          titleColor="danger"
          leading={<IconBox name="trash-can-outline" tone="danger" />}
          onPress={() => setIsConfirming(true)}
        />
      </ListCard>
      {isConfirming && (
        <ConfirmSheet
          title={t('settings.deleteData.title')}
          message={t('settings.deleteData.message')}
          confirmLabel={t('settings.deleteData.confirm')}
          cancelLabel={t('settings.deleteData.cancel')}
          onConfirm={deleteAllData}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
