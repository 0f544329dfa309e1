/** Resolves to a video element that has loaded `uri` and, if given, shows the frame at `timeMs`. */
export function loadVideo(uri, timeMs = 0) {
  return new Promise((resolve, reject) => {
    const video = Object.assign(document.createElement('video'), { muted: true, src: uri });
    video.onerror = () => reject(new Error(`Cannot decode uri=${uri}`));
    video.onloadeddata = () => Object.assign(video, { currentTime: timeMs / 1000 });
    video.onseeked = () => resolve(video);
  });
}
