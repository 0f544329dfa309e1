import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { colors, layout, radii, spacing, surfaces, typography } from '../../constants/theme';
import { formatClock } from '../../domain/formats';

const ELAPSED_MAX_FONT_SIZE = 88;
const WARNING_THRESHOLD_SEC = 10;
/** The horizontal space that the card needs around the digits. */
const CARD_PADDING_WIDTH = 112;
const DIGIT_WIDTH_EM = 0.54;

function RemainingTime({ elapsedSec, targetSec }) {
  const remainingSec = targetSec - elapsedSec;
  const isEnding = remainingSec <= WARNING_THRESHOLD_SEC;
  return (
    <>
      <Text allowFontScaling={false} style={[styles.remaining, isEnding && styles.ending]}>
        {formatClock(remainingSec)} left
      </Text>
      <View style={styles.track}>
        <View style={[styles.progress, { width: `${(100 * elapsedSec) / targetSec}%` }]} />
      </View>
    </>
  );
}

export function RecordingTimer({ controller, isLandscape }) {
  const { elapsedMs, targetMs } = useStore(controller.store, ({ session }) => session);
  const { width } = useWindowDimensions();
  const elapsedSec = Math.floor(elapsedMs / 1000);
  const elapsedText = formatClock(elapsedSec);
  const fittedFontSize = (width - CARD_PADDING_WIDTH) / (elapsedText.length * DIGIT_WIDTH_EM);
  const fontSize = Math.min(ELAPSED_MAX_FONT_SIZE, fittedFontSize);

  return (
    <View role="timer" accessible style={[styles.card, isLandscape && styles.cornerCard]}>
      <View style={styles.elapsedRow}>
        <View style={styles.dot} />
        <Text
          allowFontScaling={false}
          style={[styles.elapsed, { fontSize, lineHeight: fontSize * 1.1 }]}
        >
          {elapsedText}
        </Text>
      </View>
      {targetMs !== null && <RemainingTime elapsedSec={elapsedSec} targetSec={targetMs / 1000} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    ...surfaces.overlay,
    alignSelf: 'center',
    minWidth: 272,
    marginTop: spacing.lg,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xl,
    borderRadius: radii.sheet,
  },
  cornerCard: { alignSelf: 'flex-start', marginLeft: spacing.xl },
  elapsedRow: { ...layout.row, justifyContent: 'center', gap: spacing.lg },
  dot: { width: 22, height: 22, borderRadius: radii.full, backgroundColor: colors.recording },
  elapsed: { ...typography.tabular, fontWeight: '700', color: colors.text },
  remaining: {
    ...typography.tabular,
    fontSize: 28,
    lineHeight: 34,
    fontWeight: '500',
    textAlign: 'center',
    color: colors.textSecondary,
  },
  ending: { color: colors.warning },
  track: {
    height: 6,
    marginVertical: spacing.sm,
    overflow: 'hidden',
    borderRadius: radii.full,
    backgroundColor: colors.borderStrong,
  },
  progress: { height: '100%', borderRadius: radii.full, backgroundColor: colors.recording },
});
