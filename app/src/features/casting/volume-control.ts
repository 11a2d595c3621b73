import { clampNumber } from '../../utilities/clamp-number';
import type { Renderer } from './upnp/renderer-capabilities';
import { ignoreRendererError } from './upnp/upnp-error';

export const MAX_VOLUME = 100;

/** A renderer's volume on a scale of 0 to 100. */
export interface VolumeControl {
  refreshVolume: () => Promise<void>;
  /** Sends one request at a time, and skips every value but the latest. */
  setVolume: (volume: number) => Promise<void>;
  dispose: () => void;
}

export function createVolumeControl(renderer: Renderer, onChange: (volume: number) => void): VolumeControl {
  let unsentVolume: number | null = null;
  let changeCount = 0;
  let isSending = false;
  let isDisposed = false;

  function clampVolume(volume: number): number {
    return clampNumber(Math.round(volume), 0, MAX_VOLUME);
  }

  async function refreshVolume(): Promise<void> {
    const initialChangeCount = changeCount;
    const rendererVolume = await renderer.fetchVolume().catch(ignoreRendererError);
    if (rendererVolume !== null && changeCount === initialChangeCount && !isSending && !isDisposed) {
      onChange(clampVolume((rendererVolume * MAX_VOLUME) / renderer.maxVolume));
    }
  }

  async function sendLatestVolume(): Promise<void> {
    let isAccepted = true;
    isSending = true;
    while (unsentVolume !== null && !isDisposed) {
      const rendererVolume = Math.round((unsentVolume * renderer.maxVolume) / MAX_VOLUME);
      unsentVolume = null;
      isAccepted = await renderer.setVolume(rendererVolume).then(
        () => true,
        () => false,
      );
    }
    isSending = false;
    if (!isAccepted) {
      await refreshVolume();
    }
  }

  return {
    refreshVolume,
    async setVolume(volume) {
      changeCount += 1;
      unsentVolume = clampVolume(volume);
      onChange(unsentVolume);
      if (!isSending) {
        await sendLatestVolume();
      }
    },
    dispose() {
      isDisposed = true;
    },
  };
}
