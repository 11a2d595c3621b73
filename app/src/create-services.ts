import type { i18n as I18n } from 'i18next';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Adapters } from './adapters/adapters';
import type { Entitlement, EntitlementService } from './adapters/entitlement-service';
import {
  type ActiveServer,
  createActiveServer,
  createSessionServices,
  type SessionServices,
} from './create-server-services';
import { type AppDatabase, openAppDatabase } from './database/app-database';
import type { PreferenceStore } from './database/preference-store';
import { startCarService } from './features/car/car-service';
import { createServerRegistry, type ServerRegistry } from './features/servers/server-registry';
import { createServerSwitcher, type ServerSwitcher } from './features/servers/server-switcher';
import { loadSettings, type Settings } from './features/settings/settings';
import { NO_ENTITLEMENT } from './features/subscription/cached-entitlement';
import { createI18n, resolveLanguage } from './i18n/create-i18n';
import type { AuthenticationApi } from './media-server/authentication-api';
import { createAuthenticationApi } from './media-server/create-authentication-api';
import { isAbortError } from './utilities/abort-error';

export interface Services {
  adapters: Adapters;
  authenticationApi: AuthenticationApi;
  entitlement: StoreApi<Entitlement>;
  entitlementService: EntitlementService;
  i18n: I18n;
  servers: ServerRegistry<SessionServices>;
  serverSwitcher: ServerSwitcher<ActiveServer>;
  settings: PreferenceStore<Settings>;
}

export type CreateEntitlementService = (
  adapters: Adapters,
  appDatabase: AppDatabase,
) => EntitlementService | Promise<EntitlementService>;

/** Builds the app outside React, because the car starts it with no screen. It waits for no network request. */
export async function createServices(
  platformAdapters: Adapters,
  createEntitlementService: CreateEntitlementService,
): Promise<Services> {
  const adapters: Adapters = {
    ...platformAdapters,
    logError(error) {
      if (!isAbortError(error)) {
        platformAdapters.logError(error);
      }
    },
  };
  const i18n = await createI18n(adapters.deviceInfo.getLanguageTags());
  // Android changes the system language without restarting the app.
  adapters.appStateMonitor.subscribe(() => {
    const language = resolveLanguage(adapters.deviceInfo.getLanguageTags());
    if (language !== i18n.language) {
      i18n.changeLanguage(language).catch(adapters.logError);
    }
  });

  const appDatabase = await openAppDatabase(adapters.openDatabase);
  const settings = await loadSettings(appDatabase);
  const entitlementService = await createEntitlementService(adapters, appDatabase);
  const entitlement = createStore(() => NO_ENTITLEMENT);
  entitlementService.subscribe((state) => entitlement.setState(state));

  const authenticationApi = createAuthenticationApi(adapters);
  const servers = await createServerRegistry({ adapters, appDatabase, authenticationApi, createSessionServices });
  const serverSwitcher = await createServerSwitcher({
    servers,
    settings,
    logError: adapters.logError,
    createActiveServices: (sessionServices) =>
      createActiveServer(sessionServices, { adapters, entitlement, i18n, settings: settings.store }),
  });
  startCarService({ adapters, activeServerStore: serverSwitcher.store, entitlement, i18n });

  return { adapters, authenticationApi, entitlement, entitlementService, i18n, servers, serverSwitcher, settings };
}
