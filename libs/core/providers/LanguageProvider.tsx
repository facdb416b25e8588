import type { PropsWithChildren, ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';

import { getI18n } from '../../localization';
import { useLanguage } from '../hooks/useLanguage';

export function LanguageProvider({
  children,
}: PropsWithChildren): ReactElement {
  return (
    <I18nextProvider i18n={getI18n(useLanguage())}>{children}</I18nextProvider>
  );
}
