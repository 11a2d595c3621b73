import { type Clock, systemClock } from '../../app/src/adapters/clock';
import { BUNDLED_DURATION_MS } from '../fake-media-server/audio/audio-files';

export const RENDERER_PROFILES = ['gmediarender', 'rygel'] as const;

/** A test can change these while the renderer runs. */
export interface FakeRendererSettings {
  name: string;
  udn: string;
  /** The real renderer whose behavior the fake has. */
  profile: (typeof RENDERER_PROFILES)[number];
  /** Drives the position. */
  clock: Clock;
  /** The fake decodes nothing, so every track has this duration. */
  trackDurationMs: number;
  mimeTypes: string[];
  /** Media on any other host fails without a request, as does HTTPS. */
  reachableHosts: string[];
  maxVolume: number;
  /** Absent from the service description, and refused with 401. */
  unsupportedActions: string[];
  /** When false, RelTime is always zero, as on some Linkplay units. */
  isPositionReported: boolean;
}

export const DEFAULT_SETTINGS: Omit<FakeRendererSettings, 'udn'> = {
  name: 'Kitchen Speaker',
  profile: 'gmediarender',
  clock: systemClock,
  trackDurationMs: BUNDLED_DURATION_MS,
  mimeTypes: ['audio/x-flac', 'audio/mp4', 'audio/mpeg'],
  reachableHosts: ['127.0.0.1', 'localhost'],
  maxVolume: 100,
  unsupportedActions: [],
  isPositionReported: true,
};
