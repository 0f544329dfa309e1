import Slider from '@react-native-community/slider';
import { useEventListener } from 'expo';
import { useRef, useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { colors, layout, spacing, TOUCH_TARGET_SIZE, typography } from '../../constants/theme';
import { formatClock, formatDuration } from '../../domain/formats';

/** A time update that was queued before a seek still carries the old position. */
const SEEK_SETTLE_MS = 400;
/** The Android default of 128 steps would be 14 s each in a 30 min video. */
const STEP_COUNT = 1000;

export function SeekBar({ playback: { player, isPlaying, durationSec, hasEnded, seekTo } }) {
  const [positionSec, setPositionSec] = useState(0);
  const dragRef = useRef(null);
  const lastSeekAtMsRef = useRef(-Infinity);

  useEventListener(player, 'timeUpdate', ({ currentTime }) => {
    if (!dragRef.current && performance.now() - lastSeekAtMsRef.current >= SEEK_SETTLE_MS) {
      setPositionSec(currentTime);
    }
  });

  function seekToPosition(newPositionSec) {
    lastSeekAtMsRef.current = performance.now();
    setPositionSec(newPositionSec);
    seekTo(newPositionSec);
  }

  function startDrag() {
    dragRef.current = { wasPlaying: isPlaying };
    player.pause();
  }

  function finishDrag(finalPositionSec) {
    seekToPosition(finalPositionSec);
    if (dragRef.current?.wasPlaying) {
      player.play();
    }
    dragRef.current = null;
  }

  // The slider warns if its range is empty, which it is while the duration is unknown.
  const rangeSec = durationSec || 1;
  const durationText = formatDuration(durationSec * 1000);
  const positionText = hasEnded ? durationText : formatClock(positionSec);

  return (
    <View style={styles.row}>
      <Text style={styles.position}>{positionText}</Text>
      <Slider
        // The native view reads only the accessibility* props, and a browser only the aria-* ones.
        accessibilityLabel="Position"
        accessibilityValue={{ text: `${positionText} of ${durationText}` }}
        aria-valuenow={Math.floor(positionSec)}
        aria-valuemax={Math.round(durationSec)}
        style={styles.slider}
        value={positionSec}
        maximumValue={rangeSec}
        step={rangeSec / STEP_COUNT}
        minimumTrackTintColor={colors.recording}
        // Android draws this track translucent, so a darker colour would vanish.
        maximumTrackTintColor={colors.textMuted}
        thumbTintColor={colors.recording}
        onSlidingStart={startDrag}
        onValueChange={seekToPosition}
        onSlidingComplete={finishDrag}
      />
      <Text style={styles.duration}>{durationText}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { ...layout.row, gap: spacing.sm },
  // This styles a wrapper; as a row it stretches the native view to the full touch height.
  slider: { flex: 1, flexDirection: 'row', height: TOUCH_TARGET_SIZE },
  position: { ...typography.label, ...typography.tabular, fontSize: 14 },
  duration: {
    ...typography.body,
    ...typography.tabular,
    fontSize: 14,
    color: colors.textSecondary,
  },
});
