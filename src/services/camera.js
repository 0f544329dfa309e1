import { requireNativeModule } from 'expo';
import { CameraView } from 'expo-camera';
import { StyleSheet } from 'react-native';
import { QUALITIES, QUALITY_PROFILES } from '../constants/video';

/**
 * `ref` receives recordAsync, stopRecording and resumePreview. A change of `facing` or `quality`
 * rebinds the camera and ends a recording; `isMuted` and `isTorchOn` do not.
 */
function Preview({ ref, facing, quality, isMuted, isTorchOn, onReady, onError }) {
  const { height, bitsPerSecond } = QUALITY_PROFILES[quality];
  return (
    <CameraView
      ref={ref}
      style={StyleSheet.absoluteFill}
      mode="video"
      facing={facing}
      videoQuality={`${height}p`}
      videoBitrate={bitsPerSecond}
      // The default, 'auto', has no support check and freezes the preview on some devices.
      videoStabilizationMode="off"
      mute={isMuted}
      enableTorch={isTorchOn}
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}

async function getCapabilities(facing) {
  const flags = await requireNativeModule('CameraCapabilities').getCapabilitiesAsync(facing);
  return {
    isAvailable: flags.isAvailable,
    hasTorch: flags.hasTorch === true,
    qualities: QUALITIES.filter((quality) => flags[quality]),
  };
}

export const camera = { Preview, getCapabilities };
