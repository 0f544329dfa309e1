import { VideoView } from 'expo-video';

import { Pressable, StyleSheet } from 'react-native';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import { layout } from '../../constants/theme';
import { useRepositories } from '../../contexts/ServicesContext';
import { formatRecordingDate } from '../../domain/formatRecordingDate';
import { formatDetails, formatFacing, formatFileSize } from '../../domain/formats';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { useShareAction } from '../../hooks/useShareAction';
import { PlayerControls } from './PlayerControls';
import { SeekBar } from './SeekBar';
import { useControlsVisibility } from './useControlsVisibility';
import { usePlayback } from './usePlayback';

const describeRecording = ({ quality, cameraFacing, hasAudio }, sizeBytes) =>
  formatDetails([
    quality,
    cameraFacing && `${formatFacing(cameraFacing)} camera`,
    formatFileSize(sizeBytes),
    hasAudio === false && 'No sound',
  ]);

export function VideoPlayback({ recording, sizeBytes, onBack, onDelete, onError }) {
  const { shareRepository } = useRepositories();
  const playback = usePlayback(recording, onError);
  const sharing = useShareAction(() => shareRepository.shareRecording(recording));
  const isLandscape = useIsLandscape();

  const { areControlsVisible, toggleControls } = useControlsVisibility(
    playback.isPlaying && !sharing.isSharing,
  );

  function pauseAndDelete() {
    playback.player.pause();
    onDelete();
  }

  const video = (
    <>
      <VideoView
        player={playback.player}
        nativeControls={false}
        contentFit="contain"
        style={styles.video}
      />
      <Pressable
        role="button"
        aria-label={areControlsVisible ? 'Hide controls' : 'Show controls'}
        style={layout.absoluteFill}
        onPress={toggleControls}
      />
    </>
  );

  const controls = (
    <PlayerControls
      isVisible={areControlsVisible}
      playback={playback}
      sharing={sharing}
      topBar={
        <TopBar
          title={formatRecordingDate(recording.createdAt)}
          subtitle={describeRecording(recording, sizeBytes)}
          onBack={onBack}
        />
      }
      seekBar={<SeekBar playback={playback} />}
      onDelete={pauseAndDelete}
    />
  );

  const toastStyle = isLandscape ? styles.landscapeToast : styles.portraitToast;
  return <Screen background={video} foreground={controls} toastStyle={toastStyle} />;
}

const styles = StyleSheet.create({
  video: { position: 'absolute', width: '100%', height: '100%' },
  portraitToast: { marginBottom: 120 },
  landscapeToast: { marginBottom: 68 },
});
