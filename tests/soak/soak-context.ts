import type { Random } from '../../dev/fake-media-server/random-values';
import type { FakeMediaServer } from '../../dev/fake-media-server/start-fake-media-server';
import type { ListenModel } from './listen-model';
import type { SoakNetwork } from './soak-network';
import type { SoakPhone } from './soak-phone';
import type { ReportViolation } from './violations';

/** What the parts of one simulation share. */
export interface SoakContext {
  network: SoakNetwork;
  phone: SoakPhone;
  getRandom: Random;
  listens: ListenModel;
  /** Keyed by track name. `null` after a toggle that a kill interrupted. */
  expectedFavorites: Map<string, boolean | null>;
  getElapsedMs: () => number;
  recordEvent: (name: string) => void;
  reportViolation: ReportViolation;
}

export function getActiveFakeServer({ network, phone }: SoakContext): FakeMediaServer {
  return network.servers[phone.getApp().getActiveServer().session.getServer().kind];
}
