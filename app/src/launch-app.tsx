import { type ComponentType, type ReactNode, useEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import { createStore, useStore } from 'zustand';
import type { Adapters } from './adapters/adapters';
import { App } from './app';
import { type CreateEntitlementService, createServices } from './create-services';
import { createI18n } from './i18n/create-i18n';
import { RecoveryScreen } from './ui/recovery-screen';

interface LaunchOptions {
  adapters: Promise<Adapters>;
  createEntitlementService: CreateEntitlementService;
  /** Called when there is a screen to show. */
  onReady?: () => void;
}

/** Starts the services at once, with or without a screen, and returns the root component that shows them. */
export function launchApp({
  adapters: pendingAdapters,
  createEntitlementService,
  onReady,
}: LaunchOptions): ComponentType {
  const store = createStore<{ content: ReactNode }>(() => ({ content: null }));

  async function startServices(): Promise<void> {
    store.setState({ content: null });
    const adapters = await pendingAdapters;
    try {
      store.setState({ content: <App services={await createServices(adapters, createEntitlementService)} /> });
    } catch (error) {
      adapters.logError(error);
      const content = (
        <I18nextProvider i18n={await createI18n(adapters.deviceInfo.getLanguageTags())}>
          <RecoveryScreen messageKey="launchErrorMessage" onRetry={() => void startServices()} />
        </I18nextProvider>
      );
      store.setState({ content });
    }
  }

  void startServices();
  return function Root() {
    const { content } = useStore(store);
    // After a start from the car, the phone's window appears long after the services are ready.
    useEffect(() => {
      if (content) {
        onReady?.();
      }
    }, [content]);
    return content;
  };
}
