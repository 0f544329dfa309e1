import { useEvent, useEventListener } from 'expo';
import { useVideoPlayer } from 'expo-video';
import { useEffect, useState } from 'react';
import { useForegroundChange } from '../../hooks/useForegroundChange';

const TIME_UPDATE_INTERVAL_SEC = 0.25;

function configurePlayer(player) {
  player.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_SEC;
}

function seekPlayer(player, positionSec) {
  player.currentTime = positionSec;
}

/** Plays `recording` from mount. useVideoPlayer releases the native player on unmount. */
export function usePlayback(recording, onError) {
  const player = useVideoPlayer(recording.uri, configurePlayer);
  const { isPlaying } = useEvent(player, 'playingChange', { isPlaying: false });
  const [durationSec, setDurationSec] = useState((recording.durationMs ?? 0) / 1000);
  const [hasEnded, setHasEnded] = useState(false);

  useEffect(() => {
    // A source can fail before the listener below is attached.
    if (player.status === 'error') {
      onError();
    } else {
      player.play();
    }
  }, [onError, player]);

  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') {
      onError();
    } else if (status === 'readyToPlay' && player.duration > 0) {
      setDurationSec(player.duration);
    }
  });

  useEventListener(player, 'playToEnd', () => {
    // ExoPlayer stays in play mode at the end, so a later seek would start it unasked.
    player.pause();
    setHasEnded(true);
  });

  useForegroundChange((isForeground) => {
    if (!isForeground) {
      player.pause();
    }
  });

  function togglePlayback() {
    setHasEnded(false);
    if (hasEnded) {
      player.replay();
    } else if (isPlaying) {
      player.pause();
    } else {
      player.play();
    }
  }

  function seekTo(positionSec) {
    setHasEnded(positionSec >= durationSec);
    seekPlayer(player, positionSec);
  }

  return { player, isPlaying, hasEnded, durationSec, togglePlayback, seekTo };
}
