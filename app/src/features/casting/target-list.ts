import type { Clock } from '../../adapters/clock';
import { MINUTE_MS } from '../../utilities/time-units';
import type { DeviceDescription } from './upnp/device-description';

const TARGET_EXPIRY_MS = 3 * MINUTE_MS;
const MAX_TARGET_COUNT = 128;

export interface CastTarget {
  id: string;
  name: string;
}

/** The renderers that have answered recently. */
export interface TargetList {
  recordResponse: (description: DeviceDescription) => void;
  removeExpiredTargets: (activeTargetId: string | null) => void;
  getDescription: (targetId: string) => DeviceDescription | null;
}

export function createTargetList(clock: Clock, onChange: (targets: CastTarget[]) => void): TargetList {
  const entries = new Map<string, { description: DeviceDescription; respondedAtMs: number }>();

  function publishTargets(): void {
    onChange([...entries].map(([id, { description }]) => ({ id, name: description.name })));
  }

  return {
    recordResponse(description) {
      // The id includes the address, so that a device that copies a UDN cannot replace the renderer that owns it.
      const targetId = `${description.udn}@${new URL(description.locationUrl).hostname}`;
      if (entries.has(targetId) || entries.size < MAX_TARGET_COUNT) {
        entries.set(targetId, { description, respondedAtMs: clock.getNowMs() });
        publishTargets();
      }
    },
    removeExpiredTargets(activeTargetId) {
      for (const [targetId, { respondedAtMs }] of entries) {
        if (targetId !== activeTargetId && clock.getNowMs() - respondedAtMs >= TARGET_EXPIRY_MS) {
          entries.delete(targetId);
          publishTargets();
        }
      }
    },
    getDescription: (targetId) => entries.get(targetId)?.description ?? null,
  };
}
