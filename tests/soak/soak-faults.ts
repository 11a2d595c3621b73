import type { NetworkState } from '../../app/src/adapters/network-monitor';
import type { Fault } from '../../dev/fake-media-server/http/faults';
import { pickElement, pickInteger } from '../../dev/fake-media-server/random-values';
import { createSeededRandom } from '../../dev/seeded-random';
import { MOBILE_DATA, NO_NETWORK, WIFI } from '../support/create-test-adapters';
import type { FakeEngineFailure } from '../support/fake-audio-engine';
import { getActiveFakeServer, type SoakContext } from './soak-context';

const MIN_FAULT_DURATION_MS = 2000;
const MAX_FAULT_DURATION_MS = 150_000;
/** The share of requests that each of `REQUEST_FAULTS` affects. */
const REQUEST_FAULT_PROBABILITY = 0.06;

const REQUEST_FAULTS: Fault[] = [
  { type: 'dropRequest' },
  { type: 'dropResponse' },
  { type: 'truncate' },
  { type: 'status', status: 500 },
];

interface ActiveFault {
  /** The fake audio engine sends no requests, so a fault says how a stream from `url` fails. */
  getStreamFailure?: (url: string) => FakeEngineFailure | null;
  endFault: () => void;
}

/** Returns a function that brings the phone back to the network of the renderer and the local address. */
function leaveHomeNetwork({ network, phone }: SoakContext, networkState: NetworkState): () => void {
  network.renderer.dropRequests(Infinity);
  phone.getApp().adapters.networkMonitor.setState(networkState);
  return () => {
    network.renderer.dropRequests(0);
    phone.getApp().adapters.networkMonitor.setState(WIFI);
  };
}

function failActiveServer(context: SoakContext, fault: Fault, streamFailure: FakeEngineFailure): ActiveFault {
  const server = getActiveFakeServer(context);
  return {
    getStreamFailure: (url) => (context.network.findServer(url) === server ? streamFailure : null),
    endFault: server.faults.add(fault),
  };
}

const runCallbacks = (callbacks: (() => void)[]) => callbacks.forEach((callback) => callback());

const FAULTS = {
  stopServer: (context) => failActiveServer(context, { type: 'stopped' }, 'network'),
  answerServerErrors(context) {
    const status = pickElement(context.getRandom, [500, 502, 503]);
    return failActiveServer(context, { type: 'status', status }, status);
  },
  failSomeRequests(context) {
    // The order of concurrent requests varies, so they do not draw from the simulation's own sequence.
    const getRandom = createSeededRandom(context.getElapsedMs());
    const matches = () => getRandom() < REQUEST_FAULT_PROBABILITY;
    const endCallbacks = REQUEST_FAULTS.map((fault) => getActiveFakeServer(context).faults.add({ ...fault, matches }));
    return { endFault: () => runCallbacks(endCallbacks) };
  },
  disconnectNetwork(context) {
    const endCallbacks = Object.values(context.network.servers).map((server) => server.faults.add({ type: 'stopped' }));
    endCallbacks.push(leaveHomeNetwork(context, NO_NETWORK));
    return { getStreamFailure: () => 'network', endFault: () => runCallbacks(endCallbacks) };
  },
  switchToMobileData(context) {
    const { proxy, servers } = context.network;
    const endCallbacks = [
      servers.jellyfin.faults.add({ type: 'stopped', matches: ({ headers }) => !(proxy.headerName in headers) }),
      leaveHomeNetwork(context, MOBILE_DATA),
    ];
    return {
      getStreamFailure: (url) => (url.startsWith(`${servers.jellyfin.url}/`) ? 'network' : null),
      endFault: () => runCallbacks(endCallbacks),
    };
  },
  /** The user signs in again only after this fault has ended. */
  revokeTokens(context) {
    getActiveFakeServer(context).state.revokeTokens();
    return { endFault: () => undefined };
  },
  fillDisk({ phone }) {
    phone.setDiskFull(true);
    return { endFault: () => phone.setDiskFull(false) };
  },
} satisfies Record<string, (context: SoakContext) => ActiveFault>;

export type FaultName = keyof typeof FAULTS;
export type FaultSchedule = ReturnType<typeof createFaultSchedule>;

export const FAULT_NAMES = Object.keys(FAULTS) as FaultName[];
export const NETWORK_FAULT_NAMES: FaultName[] = ['disconnectNetwork', 'switchToMobileData'];

/** Runs each fault for a random duration. Faults overlap, except that the phone is on one network at a time. */
export function createFaultSchedule(context: SoakContext) {
  const activeFaults = new Map<FaultName, ActiveFault & { endsAtMs: number }>();
  const endTimesMs = new Map<FaultName, number>();

  function endFault(name: FaultName): void {
    const fault = activeFaults.get(name);
    if (fault) {
      context.recordEvent(`end of ${name}`);
      activeFaults.delete(name);
      endTimesMs.set(name, context.getElapsedMs());
      fault.endFault();
    }
  }

  return {
    startFault(name: FaultName) {
      (NETWORK_FAULT_NAMES.includes(name) ? NETWORK_FAULT_NAMES : [name]).forEach(endFault);
      context.recordEvent(name);
      const durationMs = pickInteger(context.getRandom, MIN_FAULT_DURATION_MS, MAX_FAULT_DURATION_MS);
      activeFaults.set(name, { ...FAULTS[name](context), endsAtMs: context.getElapsedMs() + durationMs });
    },
    endDueFaults() {
      for (const [name, { endsAtMs }] of activeFaults) {
        if (endsAtMs <= context.getElapsedMs()) {
          endFault(name);
        }
      }
    },
    /** Returns whether one of `names` is active, or ended less than `intervalMs` ago. */
    hasRecentFault: (names: FaultName[], intervalMs = 0) =>
      names.some(
        (name) => activeFaults.has(name) || context.getElapsedMs() - (endTimesMs.get(name) ?? -Infinity) < intervalMs,
      ),
    getStreamFailure: (url: string) =>
      [...activeFaults.values()].map((fault) => fault.getStreamFailure?.(url)).find(Boolean) ?? null,
  };
}
