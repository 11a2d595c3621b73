import * as v from 'valibot';
import { type Clock, waitForDelay } from '../adapters/clock';
import type { Fetch, HttpResponse } from '../adapters/fetch';
import { MINUTE_MS } from '../utilities/time-units';
import { type ApiRequest, buildHttpRequest, describeRequest, encodePath, type RequestSender } from './api-request';
import { isSuccessStatus, parseJson } from './api-response';
import type { AuthenticationApi, SignInResult, UserPolicy } from './authentication-api';
import { getUnexpectedResponseReason, sendConnectionRequest } from './connection-request';
import { ConnectionError, isConnectionError, type ConnectionErrorReason } from './media-server-errors';
import { probeServer } from './probe-server';

const QUICK_CONNECT_POLL_INTERVAL_MS = 2_000;
const QUICK_CONNECT_LIFETIME_MS = 10 * MINUTE_MS;

type ReasonsByStatus = Partial<Record<number, ConnectionErrorReason>>;

/** Jellyfin answers 400 to an empty user name. */
const SIGN_IN_REASONS: ReasonsByStatus = { 400: 'wrongCredentials', 401: 'wrongCredentials', 403: 'accountNotAllowed' };
const TOKEN_REASONS: ReasonsByStatus = { 401: 'signedOut', 403: 'accountNotAllowed' };
const QUICK_CONNECT_REASONS: ReasonsByStatus = {
  401: 'quickConnectUnavailable',
  403: 'accountNotAllowed',
  404: 'quickConnectExpired',
};

const NonEmptyStringSchema = v.pipe(v.string(), v.nonEmpty());

const PolicySchema = v.pipe(
  v.object({
    IsAdministrator: v.nullish(v.boolean(), false),
    EnableContentDownloading: v.nullish(v.boolean(), true),
    EnableAudioPlaybackTranscoding: v.nullish(v.boolean(), true),
  }),
  v.transform((policy): UserPolicy => ({
    isAdministrator: policy.IsAdministrator,
    canDownload: policy.EnableContentDownloading,
    canTranscode: policy.EnableAudioPlaybackTranscoding,
  })),
);

const UserSchema = v.object({ Id: NonEmptyStringSchema, Name: v.string(), Policy: v.nullish(PolicySchema, {}) });

const SignInSchema = v.pipe(
  v.object({ AccessToken: NonEmptyStringSchema, User: UserSchema }),
  v.transform(({ AccessToken, User }): SignInResult => ({
    accessToken: AccessToken,
    userId: User.Id,
    userName: User.Name,
    policy: User.Policy,
  })),
);

const QuickConnectSchema = v.object({ Code: v.string(), Secret: v.string(), Authenticated: v.boolean() });

interface AuthenticationRequest<Output> extends ApiRequest {
  schema: v.GenericSchema<unknown, Output>;
  reasons: ReasonsByStatus;
  signal?: AbortSignal;
}

export function createAuthenticationApi({ fetch, clock }: { fetch: Fetch; clock: Clock }): AuthenticationApi {
  async function sendRequest<Output>(sender: RequestSender, request: AuthenticationRequest<Output>): Promise<Output> {
    const httpRequest = { ...buildHttpRequest(sender, request), signal: request.signal };
    const response = await sendConnectionRequest(fetch, httpRequest);
    const result = v.safeParse(request.schema, parseJson(response.body));
    if (!isSuccessStatus(response.status) || !result.success) {
      const message = `${describeRequest(request)} answered status ${response.status} without the expected body`;
      throw new ConnectionError(getFailureReason(response, request.reasons), message);
    }
    return result.output;
  }

  async function fetchQuickConnectApproval(sender: RequestSender, secret: string, signal: AbortSignal) {
    try {
      const { Authenticated } = await sendRequest(sender, {
        path: '/QuickConnect/Connect',
        query: { secret },
        schema: QuickConnectSchema,
        reasons: QUICK_CONNECT_REASONS,
        signal,
      });
      return Authenticated;
    } catch (error) {
      // The phone drops the connection while the user approves the code in another app.
      if (isConnectionError(error, 'unreachable')) {
        return false;
      }
      throw error;
    }
  }

  return {
    probeServer: (address, options) => probeServer(fetch, address, options),

    signIn(server, client, userName, password) {
      const sender = { ...server, client };
      return sendRequest(sender, {
        method: 'POST',
        path: '/Users/AuthenticateByName',
        body: { Username: userName.trim(), Pw: password },
        schema: SignInSchema,
        reasons: SIGN_IN_REASONS,
      });
    },

    async startQuickConnect(server, client) {
      if (server.kind !== 'jellyfin') {
        throw new ConnectionError('quickConnectUnavailable', `Server kind ${server.kind} has no Quick Connect`);
      }
      const sender = { ...server, client };
      const { Code, Secret } = await sendRequest(sender, {
        method: 'POST',
        path: '/QuickConnect/Initiate',
        schema: QuickConnectSchema,
        reasons: { 401: 'quickConnectUnavailable', 404: 'quickConnectUnavailable' },
      });
      return { code: Code, secret: Secret };
    },

    async waitForQuickConnect(server, client, { secret }, signal) {
      const sender = { ...server, client };
      const deadlineMs = clock.getMonotonicMs() + QUICK_CONNECT_LIFETIME_MS;
      while (!(await fetchQuickConnectApproval(sender, secret, signal))) {
        if (clock.getMonotonicMs() >= deadlineMs) {
          throw new ConnectionError('quickConnectExpired', `No approval within ${QUICK_CONNECT_LIFETIME_MS} ms`);
        }
        await waitForDelay(clock, QUICK_CONNECT_POLL_INTERVAL_MS, signal);
      }
      return sendRequest(sender, {
        method: 'POST',
        path: '/Users/AuthenticateWithQuickConnect',
        body: { Secret: secret },
        schema: SignInSchema,
        reasons: QUICK_CONNECT_REASONS,
        signal,
      });
    },

    async fetchUserPolicy(endpoint, signal) {
      const path = encodePath`/Users/${endpoint.userId}`;
      const user = await sendRequest(endpoint, { path, schema: UserSchema, reasons: TOKEN_REASONS, signal });
      return user.Policy;
    },

    async signOut(endpoint) {
      try {
        const path = '/Sessions/Logout';
        await sendRequest(endpoint, { method: 'POST', path, schema: v.unknown(), reasons: TOKEN_REASONS });
      } catch (error) {
        if (!isConnectionError(error, 'signedOut')) {
          throw error;
        }
      }
    },
  };
}

function getFailureReason(response: HttpResponse, reasons: ReasonsByStatus): ConnectionErrorReason {
  // Neither server refuses with an HTML document, so such a 401 or 403 is a proxy's and says nothing of the account.
  const isHtmlDocument = /<html/i.test(response.body);
  const serverReason = isHtmlDocument ? undefined : reasons[response.status];
  return serverReason ?? getUnexpectedResponseReason(response);
}
