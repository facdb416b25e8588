import { useTranslation } from 'react-i18next';

import { useShowToast } from '../../components/Feedback/ToastHost';
import { useServices } from '../providers/ServicesProvider';

/** Returns a function that opens the share sheet, and shows a toast if it fails. */
export function useShareText(): (text: string) => void {
  const { t } = useTranslation();
  const { share } = useServices();
  const showToast = useShowToast();
  return text => {
    share
      .shareText(text)
      .catch(() =>
        showToast({ message: t('common.shareFailed'), isError: true }),
      );
  };
}
