import { Component } from 'react';
import { callNative, isProcessAlive, setNativeTimeout } from './appProcess';
import { device } from './device';
import { getPermission, requestPermission } from './permissions';
import { startFakeCapture } from './startFakeCapture';

// Imitates expo-camera with patches/expo-camera applied.

const BIND_DURATION_MS = 400;
const REBINDING_PROPS = [
  'facing',
  'mode',
  'videoQuality',
  'videoBitrate',
  'videoStabilizationMode',
];

export const Camera = {
  getCameraPermissionsAsync: () => getPermission('camera'),
  requestCameraPermissionsAsync: () => requestPermission('camera'),
  getMicrophonePermissionsAsync: () => getPermission('microphone'),
  requestMicrophonePermissionsAsync: () => requestPermission('microphone'),
};

/** The mounted view is `device.cameraView`, and its `capture` is the recording in progress. */
export class CameraView extends Component {
  capture = null;
  hasRecorder = false;
  bindCount = 0;

  componentDidMount() {
    const { children, mode, videoQuality } = this.props;
    if (device.cameraView || device.permissions.camera !== 'granted') {
      throw new Error('CameraView needs the camera permission and must be the only one mounted');
    }
    if (children || mode !== 'video' || !['480p', '720p', '1080p'].includes(videoQuality)) {
      throw new Error(`Invalid CameraView props: mode=${mode}, videoQuality=${videoQuality}`);
    }
    if (this.props.videoStabilizationMode !== 'off') {
      throw new Error('videoStabilizationMode must be off: the default freezes some devices');
    }
    device.cameraView = this;
    this.bindCamera();
  }

  componentDidUpdate(previousProps) {
    if (REBINDING_PROPS.some((name) => this.props[name] !== previousProps[name])) {
      this.bindCamera();
    }
  }

  componentWillUnmount() {
    device.cameraView = null;
    this.interruptCapture();
  }

  bindCamera() {
    const bindNumber = ++this.bindCount;
    this.interruptCapture();
    this.hasRecorder = false;
    setNativeTimeout(() => {
      if (device.cameraView !== this || bindNumber !== this.bindCount) {
        return;
      }
      this.hasRecorder = true;
      if (device.cameraFault === 'bindError' || !device.lenses[this.props.facing].isAvailable) {
        this.props.onMountError({ message: 'Camera could not be started' });
      } else if (device.cameraFault !== 'busy') {
        this.props.onCameraReady();
      }
    }, BIND_DURATION_MS);
  }

  interruptCapture() {
    if (isProcessAlive()) {
      this.capture?.interrupt();
    }
  }

  abortCapture() {
    this.capture?.abort();
  }

  async recordAsync({ maxDuration = 0 }) {
    if (device.cameraView !== this) {
      return undefined;
    }
    return callNative('recordAsync', () => {
      if (!this.props.mute && device.permissions.microphone !== 'granted') {
        throw new Error('Missing permissions: android.permission.RECORD_AUDIO');
      }
      if (!this.hasRecorder || this.capture || !Number.isInteger(maxDuration)) {
        throw new Error(
          `Cannot record: hasRecorder=${this.hasRecorder}, maxDuration=${maxDuration}`,
        );
      }
      const onSettled = () => Object.assign(this, { capture: null });
      this.capture = startFakeCapture({ props: this.props, maxDuration, onSettled });
      return this.capture.resultPromise;
    });
  }

  stopRecording() {
    if (isProcessAlive()) {
      this.capture?.stop();
    }
  }

  resumePreview() {
    return callNative('resumePreview', () => this.bindCamera());
  }

  render() {
    return null;
  }
}
