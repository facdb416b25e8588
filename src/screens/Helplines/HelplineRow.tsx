import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useShowToast } from '../../../libs/components/Feedback/ToastHost';
import { IconBox } from '../../../libs/components/Icon/IconBox';
import { ListRow } from '../../../libs/components/List/ListRow';
import {
  getCallUrl,
  type Helpline,
} from '../../../libs/core/helplines/helplines';
import { useLanguage } from '../../../libs/core/hooks/useLanguage';
import { useServices } from '../../../libs/core/providers/ServicesProvider';
import { getLocalizedField } from '../../../libs/localization';

export function HelplineRow({
  helpline,
}: {
  helpline: Helpline;
}): ReactElement {
  const { t } = useTranslation();
  const { device } = useServices();
  const showToast = useShowToast();
  const name = getLocalizedField(helpline, 'name', useLanguage());
  const { kind, number } = helpline;

  function startCall(): void {
    device.openUrl(getCallUrl(helpline)).catch(() =>
      showToast({
        message: t('ask.helplines.callFailed', { number }),
        isError: true,
      }),
    );
  }

  return (
    <ListRow
      title={number}
      subtitle={name}
      aria-label={t('ask.helplines.call', { name, number })}
      trailing={
        <IconBox
          name="phone"
          tone={kind === 'emergency' ? 'danger' : 'success'}
          size={44}
          isRound
        />
      }
      onPress={startCall}
    />
  );
}
