import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import type { Services } from './create-services';
import { RootNavigator } from './navigation/root-navigator';
import { ServicesContext } from './screens/shared/context/services-context';
import { ErrorBoundary } from './ui/error-boundary';
import { ToastProvider } from './ui/toast';

export function App({ services }: { services: Services }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <I18nextProvider i18n={services.i18n}>
          <ServicesContext value={services}>
            <ErrorBoundary onError={services.adapters.logError}>
              <ToastProvider>
                <RootNavigator />
              </ToastProvider>
            </ErrorBoundary>
          </ServicesContext>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
