import { EventEmitter } from 'node:events';
import { useEffect, useState } from 'react';
import { setNativeTimeout } from './appProcess';
import { device } from './device';
import { readFile } from './storage';

const LOAD_DURATION_MS = 100;
const CLOCK_STEP_SEC = 0.25;

/** Follows ExoPlayer: play() sets a flag that outlasts the end of the video. */
class VideoPlayer {
  emitter = new EventEmitter();
  status = 'loading';
  duration = 0;
  currentTime = 0;
  timeUpdateEventInterval = 0;
  playing = false;
  playWhenReady = false;
  isReleased = false;

  constructor(uri) {
    this.uri = uri;
    device.videoPlayers.push(this);
    setNativeTimeout(() => this.loadSource(), LOAD_DURATION_MS);
  }

  addListener(eventName, listener) {
    this.emitter.on(eventName, listener);
    return { remove: () => this.emitter.off(eventName, listener) };
  }

  loadSource() {
    const file = readFile(this.uri);
    this.status = file?.isPlayable && !device.failingCalls.has('decoder') ? 'readyToPlay' : 'error';
    this.duration = file?.isPlayable ? file.durationMs / 1000 : 0;
    this.emitter.emit('statusChange', { status: this.status });
    this.advanceClock();
  }

  advanceClock() {
    if (this.playing) {
      this.currentTime = Math.min(this.duration, this.currentTime + CLOCK_STEP_SEC);
      if (this.currentTime === this.duration) {
        this.emitter.emit('playToEnd');
      }
    }
    this.updatePlaying();
    if (this.timeUpdateEventInterval > 0) {
      this.emitter.emit('timeUpdate', { currentTime: this.currentTime });
    }
    setNativeTimeout(() => !this.isReleased && this.advanceClock(), CLOCK_STEP_SEC * 1000);
  }

  updatePlaying() {
    const isPlaying = this.playWhenReady && this.currentTime < this.duration;
    if (isPlaying !== this.playing) {
      this.playing = isPlaying;
      this.emitter.emit('playingChange', { isPlaying });
    }
  }

  setPlayWhenReady(playWhenReady) {
    if (this.isReleased) {
      throw new Error(`Cannot use a released player: uri=${this.uri}`);
    }
    this.playWhenReady = playWhenReady;
    this.updatePlaying();
  }

  play() {
    this.setPlayWhenReady(true);
  }

  pause() {
    this.setPlayWhenReady(false);
  }

  replay() {
    this.currentTime = 0;
    this.play();
  }

  release() {
    this.isReleased = true;
    this.emitter.removeAllListeners();
  }
}

export function useVideoPlayer(uri, configurePlayer) {
  const [player] = useState(() => {
    const newPlayer = new VideoPlayer(uri);
    configurePlayer(newPlayer);
    return newPlayer;
  });
  useEffect(() => () => player.release(), [player]);
  return player;
}

export const VideoView = 'VideoView';
