import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

const CUE_SOURCES = {
  tick: require('../../assets/sounds/tick.wav'),
  finalTick: require('../../assets/sounds/final-tick.wav'),
  end: require('../../assets/sounds/end.wav'),
  alert: require('../../assets/sounds/alert.wav'),
};

export function createSoundCues() {
  let playersByName = null;
  let activePlayer = null;

  function stopCue() {
    activePlayer?.pause();
    activePlayer = null;
  }

  return {
    async loadCues() {
      await setAudioModeAsync({
        // The default mode takes audio focus, which pauses the user's music.
        interruptionMode: 'mixWithOthers',
        // Otherwise a cue cut off by backgrounding resumes on return, even after pause().
        shouldPlayInBackground: true,
      });
      playersByName ??= Object.fromEntries(
        Object.entries(CUE_SOURCES).map(([name, source]) => [name, createAudioPlayer(source)]),
      );
    },

    /** `name` is a key of CUE_SOURCES. Rejects until loadCues has resolved. */
    async playCue(name) {
      stopCue();
      activePlayer = playersByName[name];
      // play() does not wait for the seek, so that a later stopCue() always comes after it.
      const seekPromise = activePlayer.seekTo(0);
      activePlayer.play();
      await seekPromise;
    },

    stopCue: async () => stopCue(),
  };
}
