import type { PropsWithChildren, ReactElement } from 'react';
import { Provider } from 'react-redux';

import { ToastHost } from '../../components/Feedback/ToastHost';
import type { AppStore } from '../../redux/store';
import type { Services } from '../services';
import { LanguageProvider } from './LanguageProvider';
import { ServicesProvider } from './ServicesProvider';
import { ThemeProvider } from './ThemeProvider';

interface AppProvidersProps {
  services: Services;
  store: AppStore;
}

export function AppProviders({
  services,
  store,
  children,
}: PropsWithChildren<AppProvidersProps>): ReactElement {
  return (
    <ServicesProvider services={services}>
      <Provider store={store}>
        <LanguageProvider>
          <ThemeProvider>
            <ToastHost>{children}</ToastHost>
          </ThemeProvider>
        </LanguageProvider>
      </Provider>
    </ServicesProvider>
  );
}
