import { Animated, StyleSheet, Text, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import {
  colors,
  COMPACT_MAX_FONT_SCALE,
  layout,
  radii,
  spacing,
  typography,
} from '../../constants/theme';
import { useAnimatedTransition } from '../../hooks/useAnimatedTransition';

const LABELS = { countdown: 'Cancel', recording: 'Stop' };

export const MAIN_BUTTON_WIDTH = 120;

function CenterShape({ isVisible, style }) {
  const progress = useAnimatedTransition(isVisible ? 1 : 0, 0);
  const scale = progress.interpolate({ inputRange: [0, 1], outputRange: [0.5, 1] });
  return <Animated.View style={[style, { opacity: progress, transform: [{ scale }] }]} />;
}

/** "I'm ready", Cancel and Stop, all in one position. While saving it keeps its space, unseen. */
export function MainButton({ state, disabled, onPress }) {
  const label = LABELS[state] ?? 'I’m ready';
  const isRecording = state === 'recording';
  const isSaving = state === 'saving';

  return (
    <Touchable
      aria-label={label}
      aria-hidden={isSaving}
      disabled={disabled || isSaving}
      style={[styles.button, disabled && styles.disabled, isSaving && styles.hidden]}
      onPress={onPress}
    >
      <View style={[styles.ring, isRecording && styles.recordingRing]}>
        {state === 'countdown' ? (
          <Icon name="close" size={38} />
        ) : (
          <View style={styles.disc}>
            <CenterShape isVisible={!isRecording} style={styles.recordDot} />
            <CenterShape isVisible={isRecording} style={styles.stopSquare} />
          </View>
        )}
      </View>
      <View style={styles.pill}>
        <Text maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: MAIN_BUTTON_WIDTH, alignItems: 'center', gap: spacing.sm },
  disabled: { opacity: 0.35 },
  hidden: { opacity: 0 },
  ring: {
    ...layout.center,
    width: 90,
    height: 90,
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.text,
    backgroundColor: colors.background,
  },
  recordingRing: { borderColor: colors.recording, backgroundColor: colors.recording },
  disc: {
    ...layout.center,
    width: 78,
    height: 78,
    borderRadius: radii.full,
    backgroundColor: colors.text,
  },
  recordDot: { width: 36, height: 36, borderRadius: radii.full, backgroundColor: colors.recording },
  stopSquare: {
    position: 'absolute',
    width: 32,
    height: 32,
    borderRadius: spacing.sm,
    backgroundColor: colors.background,
  },
  pill: {
    paddingVertical: 3,
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
    backgroundColor: colors.overlay,
  },
  label: { ...typography.label, fontSize: 15 },
});
