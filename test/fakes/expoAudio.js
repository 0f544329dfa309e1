import { callNative, callNativeSync } from './appProcess';
import { device } from './device';

export const setAudioModeAsync = (audioMode) =>
  callNative('setAudioModeAsync', () => Object.assign(device, { audioMode }));

/** `source` comes from wavTransformer.js. */
export function createAudioPlayer(source) {
  let currentCue = null;
  let isAtStart = true;
  return {
    play: () =>
      callNativeSync('AudioPlayer.play', () => {
        // A player that has already played stays silent until it is rewound.
        if (isAtStart) {
          isAtStart = false;
          currentCue = {
            name: source.name,
            startedAtMs: Date.now(),
            endedAtMs: Date.now() + source.durationMs,
            resumesOnReturn: !device.audioMode?.shouldPlayInBackground,
            pausesMusic: device.audioMode?.interruptionMode !== 'mixWithOthers',
          };
          device.playedCues.push(currentCue);
        }
      }),
    pause: () =>
      callNativeSync('AudioPlayer.pause', () => {
        if (currentCue) {
          currentCue.endedAtMs = Math.min(currentCue.endedAtMs, Date.now());
        }
      }),
    seekTo: (positionSec) =>
      callNative('AudioPlayer.seekTo', () => {
        isAtStart = positionSec === 0;
      }),
  };
}
