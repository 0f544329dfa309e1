import { device } from '../fakes/device';
import {
  advanceTimers,
  launchApp,
  leaveApp,
  pressButton,
  runEvent,
  waitUntilSettled,
} from '../helpers/app';
import {
  launchWithoutCountdown,
  listCueNames,
  recordVideo,
  startSession,
} from '../helpers/recorder';

describe('a planned recording', () => {
  beforeEach(async () => {
    await launchApp({ settings: { countdownSec: 5, durationSec: 5 } });
    await startSession(13_000);
  });

  it('ticks at 3, 2 and 1, the last time with another sound', () => {
    const ticks = device.playedCues.slice(0, 3).map(({ name, startedAtMs }) => ({
      name,
      leadMs: device.captures[0].startedAtMs - startedAtMs,
    }));

    expect(ticks).toEqual([
      { name: 'tick', leadMs: 3000 },
      { name: 'tick', leadMs: 2000 },
      { name: 'final-tick', leadMs: 1000 },
    ]);
  });

  it('keeps each tick within 150 ms', () => {
    const durationsMs = device.playedCues.slice(0, 3).map((cue) => cue.endedAtMs - cue.startedAtMs);

    expect(Math.max(...durationsMs)).toBeLessThanOrEqual(150);
  });

  it('plays the end cue after the camera has stopped', () => {
    const endCue = device.playedCues.at(-1);

    expect(endCue.name).toBe('end');
    expect(endCue.startedAtMs).toBeGreaterThan(device.captures[0].stoppedAtMs);
  });

  it('plays no cue that Android would resume after a return from the background', () => {
    expect(device.playedCues.filter(({ resumesOnReturn }) => resumesOnReturn)).toEqual([]);
  });

  it('leaves the music of other apps playing', () => {
    expect(device.playedCues.map(({ pausesMusic }) => pausesMusic)).toEqual([
      false,
      false,
      false,
      false,
    ]);
  });
});

it('plays the alert when the recording ends early', async () => {
  await launchWithoutCountdown();
  await startSession(3000);

  await runEvent(() => device.cameraView.capture.interrupt());
  await waitUntilSettled();

  expect(listCueNames()).toEqual(['alert']);
});

it('plays the alert when a screen lock cancels the countdown', async () => {
  await launchApp({ settings: { countdownSec: 10 } });
  await startSession(2000);

  await leaveApp();

  expect(listCueNames()).toEqual(['alert']);
});

it('plays the alert when the save fails', async () => {
  device.failingCalls.add('Album.create');
  await launchWithoutCountdown();

  await recordVideo();

  expect(listCueNames().at(-1)).toBe('alert');
});

it('skips a tick whose timer fires late', async () => {
  await launchApp({ settings: { countdownSec: 2 } });
  await startSession(500);
  const getTime = performance.now.bind(performance);
  // The JS thread stalls for 900 ms.
  jest.spyOn(performance, 'now').mockImplementation(() => getTime() + 900);

  await advanceTimers(2000);

  expect(listCueNames()).toEqual(['tick']);
});

it('cuts off a cue that is still playing when the next recording starts', async () => {
  await launchWithoutCountdown();
  await startSession(2000);
  await pressButton('Stop');
  await advanceTimers(550);

  await startSession(1000);

  expect(device.playedCues[0].endedAtMs).toBe(device.captures[1].startedAtMs);
});

it.each(['setAudioModeAsync', 'AudioPlayer.play', 'AudioPlayer.pause', 'AudioPlayer.seekTo'])(
  'starts recording on time when %s fails',
  async (callName) => {
    device.failingCalls.add(callName);
    await launchApp({ settings: { countdownSec: 3 } });
    const pressedAtMs = Date.now();

    await startSession(4000);

    expect(device.captures[0].startedAtMs - pressedAtMs).toBe(3000);
  },
);

it('plays nothing when sound cues are off', async () => {
  await launchApp({ settings: { countdownSec: 3, durationSec: 5, soundCuesEnabled: false } });

  await startSession(12_000);

  expect(listCueNames()).toEqual([]);
});
