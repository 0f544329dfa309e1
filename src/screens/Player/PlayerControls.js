import { Animated, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { IconButton } from '../../components/IconButton';
import { colors, layout, spacing } from '../../constants/theme';
import { useAnimatedTransition } from '../../hooks/useAnimatedTransition';
import { useInsetPadding } from '../../hooks/useInsetPadding';
import { useIsLandscape } from '../../hooks/useIsLandscape';

function getPlayButtonProps({ isPlaying, hasEnded }) {
  if (hasEnded) {
    return { icon: 'refresh', label: 'Replay' };
  }
  return isPlaying ? { icon: 'pause', label: 'Pause' } : { icon: 'play', label: 'Play' };
}

export function PlayerControls({ isVisible, playback, topBar, seekBar, sharing, onDelete }) {
  const opacity = useAnimatedTransition(isVisible ? 1 : 0);
  const insetPadding = useInsetPadding();
  const isLandscape = useIsLandscape();

  return (
    <Animated.View
      aria-hidden={!isVisible}
      style={[styles.controls, !isVisible && styles.inactive, { opacity }]}
    >
      <View style={[styles.bar, insetPadding, styles.topBar]}>{topBar}</View>
      <IconButton
        {...getPlayButtonProps(playback)}
        size={36}
        style={styles.playButton}
        onPress={playback.togglePlayback}
      />
      <View style={[styles.bar, insetPadding, styles.bottomBar]}>
        <View style={[styles.actions, isLandscape ? styles.wideActions : layout.column]}>
          <View style={isLandscape && layout.fill}>{seekBar}</View>
          <View style={isLandscape && styles.wideButtons}>
            <ButtonRow>
              <Button
                label="Share"
                icon="share-social"
                isBusy={sharing.isSharing}
                onPress={sharing.startSharing}
              />
              <Button label="Delete" icon="trash" variant="dangerOutline" onPress={onDelete} />
            </ButtonRow>
          </View>
        </View>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  controls: { ...layout.absoluteFill, justifyContent: 'space-between', pointerEvents: 'box-none' },
  inactive: { pointerEvents: 'none' },
  bar: { backgroundColor: colors.overlay },
  topBar: { paddingBottom: 0 },
  bottomBar: { paddingTop: 0 },
  playButton: { alignSelf: 'center', width: 80, height: 80, backgroundColor: colors.overlay },
  actions: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  wideActions: { ...layout.row, gap: spacing.xl },
  wideButtons: { width: 272 },
});
