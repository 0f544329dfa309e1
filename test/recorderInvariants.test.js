import { screen } from '@testing-library/react-native';
import * as fc from 'fast-check';
import {
  isProcessAlive,
  isProcessForeground,
  killProcess,
  killProcessAfterWrites,
  startNewProcess,
} from './fakes/appProcess';
import { device, resetDevice } from './fakes/device';
import {
  advanceTimers,
  launchApp,
  leaveApp,
  pressBack,
  pressElement,
  relaunchApp,
  returnToApp,
  runEvent,
} from './helpers/app';
import { listPendingFiles, listSavedFiles, READY_LABEL } from './helpers/recorder';

const SEED = Number(process.env.PROPERTY_SEED ?? 20270111);
const RUN_COUNT = Number(process.env.PROPERTY_RUN_COUNT ?? 30);

const isInteractive = () => isProcessAlive() && isProcessForeground();
const isCountingDown = () => screen.queryByLabelText('Cancel') !== null;

async function pressIfShown(label) {
  const element = screen.queryByText(label);
  if (element && isInteractive()) {
    await pressElement(element);
  }
}

const COMMANDS = {
  pressMainButton: () => pressIfShown(new RegExp(`^(${READY_LABEL}|Cancel|Stop)$`)),
  dismissError: () => pressIfShown(/^(OK|Later|Retry)$/),
  retrySave: () => pressIfShown('Try again'),
  pressBack: () => isInteractive() && pressBack(),
  advanceClock: advanceTimers,
  leaveApp: () => isProcessAlive() && leaveApp(),
  returnToApp: () => isProcessAlive() && returnToApp(),
  interruptCamera: () => runEvent(() => device.cameraView?.interruptCapture()),
  failEncoder: () => isProcessAlive() && runEvent(() => device.cameraView?.capture?.failEncoder()),
  setCameraFault: (cameraFault) => Object.assign(device, { cameraFault }),
  setFailingCalls: (callNames) => Object.assign(device, { failingCalls: new Set(callNames) }),
  killProcessAfterWrites,
  relaunchApp,
};

const createCommand = (weight, name, argument = fc.constant(undefined)) => ({
  weight,
  arbitrary: fc.tuple(fc.constant(name), argument),
});

const commandArbitrary = fc.oneof(
  createCommand(10, 'pressMainButton'),
  createCommand(14, 'advanceClock', fc.constantFrom(100, 350, 600, 1000, 2500, 6000, 12_000)),
  createCommand(3, 'dismissError'),
  createCommand(1, 'retrySave'),
  createCommand(1, 'pressBack'),
  createCommand(1, 'leaveApp'),
  createCommand(3, 'returnToApp'),
  createCommand(1, 'interruptCamera'),
  createCommand(1, 'failEncoder'),
  createCommand(
    1,
    'setCameraFault',
    fc.constantFrom(null, 'noFrames', 'ignoresStop', 'ignoresMaxDuration', 'busy'),
  ),
  createCommand(
    2,
    'setFailingCalls',
    fc.subarray(
      ['Album.create', 'Query.exeForMetadata', 'File.move', 'deleteAsync', 'AsyncStorage.setItem'],
      { maxLength: 2 },
    ),
  ),
  createCommand(1, 'killProcessAfterWrites', fc.integer({ min: 1, max: 8 })),
  createCommand(2, 'relaunchApp'),
);

const scenarioArbitrary = fc.record({
  apiLevel: fc.constantFrom(28, 29, 33),
  countdownSec: fc.constantFrom(0, 1, 3),
  durationSec: fc.constantFrom(null, 5),
  commands: fc.array(commandArbitrary, { minLength: 20, maxLength: 40 }),
});

const countCompleteCopies = (files, { id, finishedBytes }) =>
  files.filter(({ captureId, sizeBytes }) => captureId === id && sizeBytes === finishedBytes)
    .length;

const listFinishedCaptures = () => device.captures.filter(({ finishedBytes }) => finishedBytes > 0);

/** During a save a file is in both places, but it is never in neither, nor twice in one. */
function expectNoLossOrDuplicate() {
  for (const capture of listFinishedCaptures()) {
    const counts = [listSavedFiles(), listPendingFiles()].map((files) =>
      countCompleteCopies(files, capture),
    );
    expect(Math.max(...counts)).toBe(1);
  }
}

function expectNoCueDuringCapture() {
  const overlappingCues = device.playedCues.filter((cue) =>
    device.captures.some(
      ({ startedAtMs, stoppedAtMs }) =>
        Math.max(cue.startedAtMs, startedAtMs) < Math.min(cue.endedAtMs, stoppedAtMs ?? Infinity),
    ),
  );
  expect(overlappingCues).toEqual([]);
}

/** A capture may start only from a tap on "I'm ready" or from a countdown that is still shown. */
async function runCommand([name, argument]) {
  const captureCount = device.captures.length;
  const mayStartCapture = name === 'pressMainButton' ? !isCountingDown() : isCountingDown();
  await COMMANDS[name](argument);
  expect(device.captures.length).toBeLessThanOrEqual(captureCount + Number(mayStartCapture));
}

async function removeFaultsAndIdle() {
  Object.assign(device, { cameraFault: null, failingCalls: new Set() });
  killProcessAfterWrites(Infinity);
  if (!isProcessAlive()) {
    await relaunchApp();
  }
  await leaveApp();
  await advanceTimers(1000);
  await returnToApp();
  await advanceTimers(1000);
  await runEvent(() => jest.advanceTimersByTime(5 * 60_000));
}

async function runScenario({ apiLevel, commands, ...settings }) {
  device.apiLevel = apiLevel;
  await launchApp({ settings: { ...settings, flashOn: true } });
  for (const command of commands) {
    await runCommand(command);
    expectNoLossOrDuplicate();
  }
  await removeFaultsAndIdle();

  expectNoLossOrDuplicate();
  expectNoCueDuringCapture();
  expect(listPendingFiles()).toEqual([]);
  expect(device.mediaRows).toHaveLength(listSavedFiles().length);
  expect(device.cameraView.props.enableTorch).toBe(false);
  expect(device.isKeptAwake).toBe(false);
}

it('keeps the recorder invariants under random input, faults and relaunches', async () => {
  let finishedCaptureCount = 0;
  const property = fc.asyncProperty(scenarioArbitrary, runScenario).afterEach(async () => {
    finishedCaptureCount += listFinishedCaptures().length;
    await runEvent(killProcess);
    screen.unmount();
    startNewProcess();
    resetDevice();
  });

  await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });

  // Guards against scenarios that never get as far as recording.
  expect(finishedCaptureCount).toBeGreaterThan(RUN_COUNT / 2);
});
