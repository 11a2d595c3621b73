import { type FakeRequest, getJsonBody, getRequiredParameter } from '../http/fake-request';
import { type FakeResponse, NO_CONTENT, RequestError } from '../http/fake-response';
import { authenticateUser, type Routes } from '../http/route';
import type { FakeDevice, FakeQuickConnectRequest, FakeUser } from '../state/account-store';
import type { FakeServerState } from '../state/fake-server-state';

export function createAuthenticationRoutes(state: FakeServerState): Routes {
  return {
    'POST /Users/AuthenticateByName': (request) => {
      const device = getDevice(request);
      const { Username, Pw = '' } = getJsonBody<{ Username: string; Pw: string }>(request);
      const user = state.users.find((candidate) => candidate.name.toLowerCase() === Username?.toLowerCase());
      if (user?.password !== Pw) {
        throw new RequestError(401, 'Username or Pw is wrong');
      }
      return signIn(state, user, device);
    },
    'GET /Users/:userId': (request) => ({ json: serializeUser(state, authenticateUser(state, request)) }),
    'POST /Sessions/Logout': (request) => {
      authenticateUser(state, request);
      state.revokeToken(request.accessToken ?? '');
      return NO_CONTENT;
    },
    ...(state.kind === 'jellyfin' && createQuickConnectRoutes(state)),
  };
}

function createQuickConnectRoutes(state: FakeServerState): Routes {
  function assertEnabled(): void {
    if (!state.isQuickConnectEnabled) {
      throw new RequestError(401, 'isQuickConnectEnabled is false');
    }
  }

  function getPendingRequest(secret: string | undefined): FakeQuickConnectRequest {
    assertEnabled();
    const pendingRequest = state.quickConnectRequests.find((candidate) => candidate.secret === secret);
    if (!pendingRequest || pendingRequest.expiresAtMs <= state.clock.getNowMs()) {
      throw new RequestError(404, 'The secret is unknown or has expired');
    }
    return pendingRequest;
  }

  function createResponse({ approvedBy, secret, code, deviceId, deviceName }: FakeQuickConnectRequest): FakeResponse {
    return {
      json: {
        Authenticated: approvedBy !== null,
        Secret: secret,
        Code: code,
        DeviceId: deviceId,
        DeviceName: deviceName,
      },
    };
  }

  return {
    'GET /QuickConnect/Enabled': () => ({ json: state.isQuickConnectEnabled }),
    'POST /QuickConnect/Initiate': (request) => {
      assertEnabled();
      return createResponse(state.initiateQuickConnect(getDevice(request)));
    },
    'GET /QuickConnect/Connect': (request) =>
      createResponse(getPendingRequest(getRequiredParameter(request, 'secret'))),
    'POST /QuickConnect/Authorize': (request) => {
      state.approveQuickConnect(getRequiredParameter(request, 'code'), authenticateUser(state, request));
      return { json: true };
    },
    'POST /Users/AuthenticateWithQuickConnect': (request) => {
      const pendingRequest = getPendingRequest(getJsonBody<{ Secret: string }>(request).Secret);
      if (!pendingRequest.approvedBy) {
        throw new RequestError(404, 'The request has not been approved');
      }
      return signIn(state, pendingRequest.approvedBy, pendingRequest);
    },
  };
}

function getDevice({ authorization }: FakeRequest): FakeDevice {
  const { Client, Device, DeviceId, Version } = authorization;
  if (!Client || !Device || !DeviceId || !Version) {
    throw new RequestError(400, 'The Authorization header requires Client, Device, DeviceId and Version');
  }
  return { deviceId: DeviceId, deviceName: Device };
}

function signIn(state: FakeServerState, user: FakeUser, device: FakeDevice): FakeResponse {
  if (user.isDisabled || user.isAccessDenied) {
    throw new RequestError(403, `User ${user.name} may not sign in`);
  }
  const { accessToken } = state.createSession(user, device);
  return { json: { User: serializeUser(state, user), AccessToken: accessToken, ServerId: state.systemId } };
}

function serializeUser(state: FakeServerState, user: FakeUser): object {
  return {
    Name: user.name,
    ServerId: state.systemId,
    Id: user.id,
    Policy: {
      IsAdministrator: user.isAdministrator,
      IsDisabled: user.isDisabled,
      EnableUserPreferenceAccess: user.canChangePreferences,
      EnableAudioPlaybackTranscoding: user.canTranscode,
      EnableContentDeletion: user.canDeleteMedia,
      EnableContentDownloading: user.canDownload,
    },
  };
}
