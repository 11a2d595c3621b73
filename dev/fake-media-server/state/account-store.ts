import { randomBytes, randomInt } from 'node:crypto';
import { hashToId } from './ids';

/** Tests change these fields directly. */
export interface FakeUser {
  readonly id: string;
  name: string;
  password: string;
  isAdministrator: boolean;
  /** Sign-in answers 403, and existing tokens 401. */
  isDisabled: boolean;
  /** As for denied remote access or an access schedule: sign-in and existing tokens answer 403. */
  isAccessDenied: boolean;
  canDownload: boolean;
  canTranscode: boolean;
  canChangePreferences: boolean;
  canDeleteMedia: boolean;
  forbiddenLibraryIds: string[];
}

export interface FakeDevice {
  deviceId: string;
  deviceName: string;
}

export interface FakeSession extends FakeDevice {
  accessToken: string;
  userId: string;
}

export interface FakeQuickConnectRequest extends FakeDevice {
  code: string;
  secret: string;
  expiresAtMs: number;
  approvedBy: FakeUser | null;
}

export interface AccountStore {
  user: FakeUser;
  /** This user's password is empty. */
  secondUser: FakeUser;
  users: FakeUser[];
  addUser: (name: string, password: string) => FakeUser;
  /** Returns the sessions whose tokens are valid. */
  getSessions: () => FakeSession[];
  /** Also revokes the older tokens of the same user and device. */
  createSession: (user: FakeUser, device: FakeDevice) => FakeSession;
  findUserByToken: (accessToken: string) => FakeUser | undefined;
  revokeToken: (accessToken: string) => void;
  /** Revokes every token of `userId`, or of all users. */
  revokeTokens: (userId?: string) => void;
  quickConnectRequests: FakeQuickConnectRequest[];
  initiateQuickConnect: (device: FakeDevice) => FakeQuickConnectRequest;
  approveQuickConnect: (code: string, user?: FakeUser) => void;
}

const QUICK_CONNECT_LIFETIME_MS = 10 * 60_000;
const NONCE_LENGTH = 16;

/** A token is a nonce and its signature, so a token that a preview has stored is valid in the next process too. */
function signToken(user: FakeUser, nonce: string): string {
  return nonce + hashToId(user.id, nonce).slice(NONCE_LENGTH);
}

export function createAccountStore(systemId: string, getNowMs: () => number): AccountStore {
  const users: FakeUser[] = [];
  const sessions: FakeSession[] = [];
  const revokedTokens = new Set<string>();
  const quickConnectRequests: FakeQuickConnectRequest[] = [];

  function addUser(name: string, password: string): FakeUser {
    const user: FakeUser = {
      id: hashToId(systemId, name),
      name,
      password,
      isAdministrator: false,
      isDisabled: false,
      isAccessDenied: false,
      canDownload: true,
      canTranscode: true,
      canChangePreferences: true,
      canDeleteMedia: false,
      forbiddenLibraryIds: [],
    };
    users.push(user);
    return user;
  }

  function revokeSessions(isRevoked: (session: FakeSession) => boolean): void {
    sessions.filter(isRevoked).forEach((session) => revokedTokens.add(session.accessToken));
  }

  const firstUser = addUser('demo', 'demo');
  return {
    user: firstUser,
    secondUser: addUser('guest', ''),
    users,
    addUser,
    getSessions: () => sessions.filter((session) => !revokedTokens.has(session.accessToken)),
    createSession(user, { deviceId, deviceName }) {
      revokeSessions((session) => session.userId === user.id && session.deviceId === deviceId);
      const accessToken = signToken(user, randomBytes(NONCE_LENGTH / 2).toString('hex'));
      const session = { accessToken, userId: user.id, deviceId, deviceName };
      sessions.push(session);
      return session;
    },
    findUserByToken(accessToken) {
      const nonce = accessToken.slice(0, NONCE_LENGTH);
      return revokedTokens.has(accessToken) ? undefined : users.find((user) => signToken(user, nonce) === accessToken);
    },
    revokeToken(accessToken) {
      revokedTokens.add(accessToken);
    },
    revokeTokens: (userId) => revokeSessions((session) => userId === undefined || session.userId === userId),
    quickConnectRequests,
    initiateQuickConnect(device) {
      const request = {
        ...device,
        code: String(randomInt(100_000, 1_000_000)),
        secret: randomBytes(32).toString('hex').toUpperCase(),
        expiresAtMs: getNowMs() + QUICK_CONNECT_LIFETIME_MS,
        approvedBy: null,
      };
      quickConnectRequests.push(request);
      return request;
    },
    approveQuickConnect(code, user = firstUser) {
      const request = quickConnectRequests.find((candidate) => candidate.code === code);
      if (!request) {
        throw new RangeError(`No Quick Connect request has code ${code}`);
      }
      request.approvedBy = user;
    },
  };
}
