import type { FakeRequest } from './fake-request';
import type { FakeResponse } from './fake-response';

type FaultEffect =
  /** Delays the request before it is processed. */
  | { type: 'latency'; delayMs: number }
  /** Holds the request until this fault is removed, and then processes it. */
  | { type: 'hang' }
  /** Removing this fault also releases the responses that it is throttling. */
  | { type: 'throttle'; bytesPerSecond: number }
  /**
   * Sends only `byteCount` bytes (half by default) and closes the connection. With `isCleanEnd`, the short response
   * is well-formed, as that of a stopped transcode is.
   */
  | { type: 'truncate'; byteCount?: number; isCleanEnd?: boolean }
  /** Answers without processing the request. */
  | ({ type: 'status'; status: number } & FakeResponse)
  /** Closes the connection without processing the request. */
  | { type: 'dropRequest' }
  /** Processes the request, and closes the connection without answering. */
  | { type: 'dropResponse' }
  /** As `dropRequest`, and also cuts throttled responses. Unlike `stop`, it is synchronous and keeps the port. */
  | { type: 'stopped' }
  /** Answers 401 to requests that carry a token. */
  | { type: 'unauthorized' };

export type Fault = FaultEffect & {
  /** Limits the fault to these requests. */
  matches?: (request: FakeRequest) => boolean;
  /** Limits the fault to this many requests. */
  count?: number;
};

export interface Faults {
  /** Returns a function that removes the fault. */
  add: (fault: Fault) => () => void;
  clear: () => void;
}

export interface FaultRegistry extends Faults {
  /** Returns the first fault of `type` that applies to `request`, and counts that use. */
  takeFault: <Type extends Fault['type']>(
    type: Type,
    request: FakeRequest,
  ) => Extract<Fault, { type: Type }> | undefined;
  isActive: (fault: Fault) => boolean;
}

function hasType<Type extends Fault['type']>(fault: Fault, type: Type): fault is Extract<Fault, { type: Type }> {
  return fault.type === type;
}

export function createFaultRegistry(): FaultRegistry {
  const remainingCounts = new Map<Fault, number>();
  return {
    add(fault) {
      remainingCounts.set(fault, fault.count ?? Infinity);
      return () => {
        remainingCounts.delete(fault);
      };
    },
    clear: () => remainingCounts.clear(),
    takeFault(type, request) {
      for (const [fault, remainingCount] of remainingCounts) {
        if (hasType(fault, type) && remainingCount > 0 && (fault.matches?.(request) ?? true)) {
          remainingCounts.set(fault, remainingCount - 1);
          return fault;
        }
      }
      return undefined;
    },
    isActive: (fault) => remainingCounts.has(fault),
  };
}
