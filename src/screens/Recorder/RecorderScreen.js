import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, layout } from '../../constants/theme';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { usePermissions } from '../../hooks/usePermissions';
import { useSettings } from '../../hooks/useSettings';
import { CameraPreview } from './CameraPreview';
import { CountdownDisplay } from './CountdownDisplay';
import { IdleStatus } from './IdleStatus';
import { MainButton } from './MainButton';
import { ProgressCard } from './ProgressCard';
import { RecorderHeader } from './RecorderHeader';
import { RecorderLayout } from './RecorderLayout';
import { RecordingTimer } from './RecordingTimer';
import { SessionErrorDialog } from './SessionErrorDialog';
import { SettingsToolbar } from './SettingsToolbar';
import { StorageWarningDialog } from './StorageWarningDialog';
import { useRecorder } from './useRecorder';

export function RecorderScreen() {
  const { controller, state, cameraStatus } = useRecorder();
  const { settings } = useSettings();
  const { statuses } = usePermissions();
  const isFocused = useIsFocused();
  const isLandscape = useIsLandscape();
  const { top: topInset } = useSafeAreaInsets();
  const isDimmed = state === 'countdown' || state === 'saving';
  const isIdle = state === 'idle';
  const isCameraUnavailable = isIdle && cameraStatus === 'unavailable';
  const hasAudio = statuses.microphone === 'granted';
  const sessionOptions = { ...settings, hasAudio };

  const background = (
    <>
      {/* The camera is bound to the activity, so it would keep running under other screens. */}
      {isFocused && (
        <CameraPreview
          controller={controller}
          facing={settings.cameraFacing}
          quality={settings.quality}
          isMuted={!hasAudio}
          isTorchOn={settings.flashOn && state === 'recording'}
        />
      )}
      {/* While nothing else is dimmed, the status bar still needs a backing. */}
      <View style={[styles.scrim, { height: isDimmed ? '100%' : topInset }]} />
      {isCameraUnavailable && <View style={styles.cover} />}
    </>
  );

  return (
    <RecorderLayout
      isLandscape={isLandscape}
      background={background}
      foreground={state === 'recording' && <View style={styles.recordingBorder} />}
      header={isIdle && <RecorderHeader isLandscape={isLandscape} />}
      toolbar={<SettingsToolbar disabled={!isIdle} />}
      mainButton={
        <MainButton
          state={state}
          disabled={isCameraUnavailable || state === 'error'}
          onPress={() => controller.pressMainButton(sessionOptions)}
        />
      }
      isToastHidden={!isIdle}
      onTouch={controller.reportUserActivity}
    >
      {isIdle && (
        <IdleStatus
          isCameraUnavailable={isCameraUnavailable}
          hasAudio={hasAudio}
          onRetryCamera={controller.restartCamera}
        />
      )}
      {state === 'countdown' && <CountdownDisplay controller={controller} />}
      {state === 'recording' && (
        <RecordingTimer controller={controller} isLandscape={isLandscape} />
      )}
      {state === 'saving' && <ProgressCard label="Saving…" />}
      <StorageWarningDialog controller={controller} sessionOptions={sessionOptions} />
      <SessionErrorDialog controller={controller} />
    </RecorderLayout>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', width: '100%', backgroundColor: colors.scrim },
  cover: { ...layout.absoluteFill, backgroundColor: colors.background },
  recordingBorder: {
    ...layout.absoluteFill,
    borderWidth: 6,
    borderColor: colors.recording,
    pointerEvents: 'none',
  },
});
