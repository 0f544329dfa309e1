const MIME_TYPE = 'video/mp4';
const CHUNK_INTERVAL_MS = 1000;

/** Records `stream` into a growing file in the pending directory, as the patched expo-camera does. */
export function recordStream({ stream, maxDuration, fileSystem, scenario }) {
  const fileName = `${crypto.randomUUID()}.mp4`;
  let uri = '';
  const recorder = new MediaRecorder(stream, {
    mimeType: MIME_TYPE,
    videoKeyFrameIntervalDuration: CHUNK_INTERVAL_MS,
  });
  const chunks = [];
  const stop = () => recorder.state === 'recording' && recorder.stop();

  recorder.ondataavailable = ({ data }) => {
    if (data.size > 0 && scenario.fault !== 'recordError') {
      chunks.push(data);
      uri = fileSystem.writeFile('pending', fileName, new Blob(chunks, { type: MIME_TYPE }));
    }
  };
  recorder.onstart = () => maxDuration && setTimeout(stop, maxDuration * 1000);
  const resultPromise = new Promise((resolve) => {
    recorder.onstop = () => resolve({ uri });
  });
  recorder.start(CHUNK_INTERVAL_MS);
  if (scenario.fault === 'cameraInterrupted' || scenario.fault === 'recordError') {
    setTimeout(stop, 2 * CHUNK_INTERVAL_MS);
  }

  return { stop, resultPromise };
}
