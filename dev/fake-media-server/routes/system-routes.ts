import type { FakeRequest } from '../http/fake-request';
import type { Routes } from '../http/route';
import type { FakeServerState } from '../state/fake-server-state';

export function createSystemRoutes(state: FakeServerState): Routes {
  function getPublicInfo(request: FakeRequest): object {
    const { name, version, systemId } = state;
    if (state.kind === 'emby') {
      return { LocalAddresses: [], RemoteAddresses: [], ServerName: name, Version: version, Id: systemId };
    }
    if (state.isStarting) {
      return { serverName: name, version, productName: 'Jellyfin Server', id: systemId, startupWizardCompleted: false };
    }
    return {
      LocalAddress: `http://${request.headers.host}`,
      ServerName: name,
      Version: version,
      ProductName: 'Jellyfin Server',
      OperatingSystem: '',
      Id: systemId,
      StartupWizardCompleted: true,
    };
  }

  return { 'GET /System/Info/Public': (request) => ({ json: getPublicInfo(request) }) };
}
