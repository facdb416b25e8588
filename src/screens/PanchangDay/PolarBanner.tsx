import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../libs/components/Feedback/Banner';
import { useFormatters } from '../../../libs/core/hooks/useFormatters';
import type { PolarFallback } from '../../../libs/panchang';

export function PolarBanner({
  polarFallback,
}: {
  polarFallback: PolarFallback | null;
}): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  return (
    polarFallback && (
      <Banner
        title={t(
          polarFallback.kind === 'polar-day'
            ? 'panchang.polarDay'
            : 'panchang.polarNight',
        )}
        message={t('panchang.polarMessage', {
          date: formatDate(polarFallback.sourceDate, 'dayMonth'),
        })}
      />
    )
  );
}
