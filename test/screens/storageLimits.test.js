import { screen } from '@testing-library/react-native';
import { MEBIBYTE } from '../../src/constants/limits';
import { device, setFreeBytes } from '../fakes/device';
import {
  advanceTimers,
  getButton,
  launchApp,
  pressButton,
  pressElement,
  queryButton,
} from '../helpers/app';
import {
  launchWithoutCountdown,
  listSavedFiles,
  READY_LABEL,
  recordVideo,
  startSession,
} from '../helpers/recorder';

it('shows in the Duration sheet how much fits', async () => {
  setFreeBytes(1500 * MEBIBYTE);
  await launchApp();

  await pressButton('Duration: Off');

  expect(screen.getByText('Room for about 16 min in HD')).toBeOnTheScreen();
});

it('blocks recording below 50 MB', async () => {
  setFreeBytes(50 * MEBIBYTE - 1);
  await launchWithoutCountdown();

  await startSession(1000);

  expect(screen.getByText('Not enough storage')).toBeOnTheScreen();
  expect(queryButton('Record anyway')).toBeNull();
  expect(device.captures).toEqual([]);
});

describe('below 200 MB', () => {
  beforeEach(async () => {
    setFreeBytes(200 * MEBIBYTE - 1);
    await launchApp();
    await pressButton(READY_LABEL);
  });

  it('warns before the countdown', () => {
    expect(screen.getByText('Storage is running low')).toBeOnTheScreen();
    expect(screen.queryByText('Get into position')).toBeNull();
  });

  it('lets the user record anyway', async () => {
    await pressButton('Record anyway');

    expect(screen.getByText('Get into position')).toBeOnTheScreen();
  });

  it('keeps the warning open when a double tap lands on its backdrop', async () => {
    await advanceTimers(150);

    await pressElement(screen.getByTestId('backdrop'));

    expect(screen.getByText('Storage is running low')).toBeOnTheScreen();
  });

  it('does not cancel the countdown on a double tap of "Record anyway"', async () => {
    await advanceTimers(2000);

    await pressButton('Record anyway');
    await pressButton('Cancel');

    expect(screen.getByText('Get into position')).toBeOnTheScreen();
  });

  it('stays idle when the warning is cancelled', async () => {
    await pressButton('Cancel');

    expect(screen.queryByText('Storage is running low')).toBeNull();
    expect(getButton(READY_LABEL)).toBeEnabled();
  });
});

describe('25 min of HD with 1.5 GB free', () => {
  beforeEach(async () => {
    setFreeBytes(1500 * MEBIBYTE);
    await launchWithoutCountdown({ durationSec: 25 * 60 });
    await pressButton(READY_LABEL);
  });

  it('warns first, with the time that fits', () => {
    expect(screen.getByText(/room for about 16 min in HD/)).toBeOnTheScreen();
  });

  it('stops at about 16 min, saves and explains', async () => {
    await pressButton('Record anyway');

    await advanceTimers(20 * 60_000);

    expect(listSavedFiles().map(({ durationMs }) => Math.floor(durationMs / 60_000))).toEqual([16]);
    expect(screen.getByText('Stopped early: storage was almost full.')).toBeOnTheScreen();
  });
});

it('stops within 2 s when another app uses up the space', async () => {
  await launchWithoutCountdown();
  await startSession(10_000);

  setFreeBytes(55 * MEBIBYTE);
  await advanceTimers(2000);

  expect(screen.getByText('Saving…')).toBeOnTheScreen();
});

it('names storage as the reason when the camera itself hits the limit', async () => {
  await launchWithoutCountdown();
  await startSession(10_000);

  setFreeBytes(40 * MEBIBYTE);
  await advanceTimers(1500);

  expect(screen.getByText('Stopped early: storage was almost full.')).toBeOnTheScreen();
});

it('records when the free space cannot be read', async () => {
  device.failingCalls.add('getFreeDiskStorageAsync');
  await launchWithoutCountdown();

  await recordVideo(5000);

  expect(listSavedFiles()).toMatchObject([{ durationMs: 4700 }]);
});
