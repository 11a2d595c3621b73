import type { AudioEngine, AudioEngineEvent } from '../audio-engine';
import { requireLocalModule } from './require-local-module';

export function createAudioEngine(): AudioEngine {
  const { nativeModule, subscribe } = requireLocalModule<AudioEngine, AudioEngineEvent>('AudioEngine');
  return {
    subscribe,
    loadTrack: (track, positionMs, playWhenReady) => nativeModule.loadTrack(track, positionMs, playWhenReady),
    setNextTrack: (currentTrackKey, track) => nativeModule.setNextTrack(currentTrackKey, track),
    setPlayWhenReady: (playWhenReady) => nativeModule.setPlayWhenReady(playWhenReady),
    seekToPosition: (positionMs) => nativeModule.seekToPosition(positionMs),
    unloadTracks: () => nativeModule.unloadTracks(),
    setSessionControls: (controls) => nativeModule.setSessionControls(controls),
    setRemotePlaybackState: (state) => nativeModule.setRemotePlaybackState(state),
    getSupportedCodecs: () => nativeModule.getSupportedCodecs(),
    getFileDurationMs: async (fileUrl) => (await nativeModule.getFileDurationMs(fileUrl)) ?? null,
  };
}
