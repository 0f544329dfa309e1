import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { drawRoom } from './drawRoom';
import { recordStream } from './recordStream';
import { waitForTimeout } from './waitForTimeout';

const FRAME_RATE = 30;
const BIND_DELAY_MS = 150;

const CAPABILITIES_BY_FACING = {
  back: { isAvailable: true, hasTorch: true, qualities: ['SD', 'HD', 'FHD'] },
  front: { isAvailable: true, hasTorch: false, qualities: ['SD', 'HD'] },
};

/** Both sources resolve to `{ stream, close }`. */
async function openRoomSource(facing) {
  const canvas = Object.assign(document.createElement('canvas'), {
    width: 2 * Math.round(innerWidth / 2),
    height: 2 * Math.round(innerHeight / 2),
  });
  const paletteIndex = facing === 'back' ? 0 : 1;
  const intervalId = setInterval(
    () => drawRoom(canvas, { timeMs: performance.now(), paletteIndex }),
    1000 / FRAME_RATE,
  );
  await waitForTimeout(BIND_DELAY_MS);
  return { stream: canvas.captureStream(FRAME_RATE), close: () => clearInterval(intervalId) };
}

async function openWebcamSource() {
  const stream = await navigator.mediaDevices.getUserMedia({ video: true });
  return { stream, close: () => stream.getTracks().forEach((track) => track.stop()) };
}

const SOURCES = {
  webcam: openWebcamSource,
  unavailable: () => Promise.reject(new Error('Cannot open the camera: camera=unavailable')),
  // A camera that another app holds reports nothing at all.
  busy: () => new Promise(() => {}),
};

export function createFakeCamera(scenario, fileSystem) {
  const openSource = SOURCES[scenario.camera] ?? openRoomSource;

  function Preview({ ref, facing, quality, isTorchOn, onReady, onError }) {
    const videoRef = useRef(null);
    const recordingRef = useRef(null);
    const [bindCount, setBindCount] = useState(0);
    const reportReady = useEffectEvent(onReady);
    const reportError = useEffectEvent(onError);

    useEffect(() => {
      let isBound = true;
      const video = videoRef.current;
      const sourcePromise = openSource(facing);
      sourcePromise.then(
        ({ stream }) => {
          if (isBound) {
            video.srcObject = stream;
            reportReady();
          }
        },
        () => isBound && reportError(),
      );
      return () => {
        isBound = false;
        recordingRef.current?.stop();
        sourcePromise.then(({ close }) => close()).catch(() => {});
      };
    }, [bindCount, facing, quality]);

    useImperativeHandle(
      ref,
      () => ({
        recordAsync({ maxDuration }) {
          performance.mark('recordAsync');
          const stream = videoRef.current.srcObject;
          recordingRef.current = recordStream({ stream, maxDuration, fileSystem, scenario });
          return recordingRef.current.resultPromise;
        },
        stopRecording: () => recordingRef.current?.stop(),
        resumePreview: async () => setBindCount((count) => count + 1),
      }),
      [],
    );

    const style = { ...VIDEO_STYLE, filter: isTorchOn ? 'brightness(1.3)' : 'none' };
    return <video ref={videoRef} aria-hidden autoPlay muted style={style} />;
  }

  return { Preview, getCapabilities: async (facing) => CAPABILITIES_BY_FACING[facing] };
}

const VIDEO_STYLE = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' };
