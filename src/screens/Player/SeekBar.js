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

export function SeekBar({ playback: { player, durationSec, hasEnded, seekTo }, onDragChange }) {
  const [positionSec, setPositionSec] = useState(0);
  const isDraggingRef = useRef(false);
  const lastSeekMsRef = useRef(-Infinity);

  useEventListener(player, 'timeUpdate', ({ currentTime }) => {
    if (!isDraggingRef.current && performance.now() - lastSeekMsRef.current >= SEEK_SETTLE_MS) {
      setPositionSec(currentTime);
    }
  });

  function setDragging(isDragging) {
    isDraggingRef.current = isDragging;
    onDragChange(isDragging);
  }

  function seekToPosition(newPositionSec) {
    lastSeekMsRef.current = performance.now();
    setPositionSec(newPositionSec);
    seekTo(newPositionSec);
  }

  // The slider warns if its range is empty, which it is while the duration is unknown.
  const rangeSec = durationSec || 1;
  const durationText = formatDuration(durationSec * 1000);
  const positionText = hasEnded ? durationText : formatClock(positionSec);

  return (
    <View style={styles.row}>
      <Text style={styles.position}>{positionText}</Text>
      <Slider
        // The slider passes its props to the native view, which does not know aria-label.
        accessibilityLabel="Position"
        aria-valuemin={0}
        aria-valuemax={Math.round(durationSec)}
        aria-valuenow={Math.floor(positionSec)}
        aria-valuetext={`${positionText} of ${durationText}`}
        style={styles.slider}
        value={positionSec}
        maximumValue={rangeSec}
        step={rangeSec / STEP_COUNT}
        minimumTrackTintColor={colors.recording}
        // Android draws this track translucent, so a darker colour would vanish.
        maximumTrackTintColor={colors.textMuted}
        thumbTintColor={colors.recording}
        onSlidingStart={() => setDragging(true)}
        onValueChange={seekToPosition}
        onSlidingComplete={(finalPositionSec) => {
          seekToPosition(finalPositionSec);
          setDragging(false);
        }}
      />
      <Text style={styles.duration}>{durationText}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { ...layout.row, gap: spacing.sm },
  slider: { flex: 1, height: TOUCH_TARGET_SIZE },
  position: { ...typography.label, ...typography.tabular, fontSize: 14 },
  duration: {
    ...typography.body,
    ...typography.tabular,
    fontSize: 14,
    color: colors.textSecondary,
  },
});
