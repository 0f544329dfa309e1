import { screen } from '@testing-library/react-native';
import appConfig from '../../app.json';
import { device } from '../fakes/device';
import {
  getButton,
  launchApp,
  pressButton,
  pressButtonAndWait,
  pressElement,
} from '../helpers/app';
import { readStoredValue } from '../helpers/recorder';

beforeEach(async () => {
  device.permissions.microphone = 'denied';
  await launchApp();
  await pressButtonAndWait('Settings');
});

it('changes the values that the Recorder uses', async () => {
  await pressButton('Countdown: 5 s');
  await pressElement(screen.getByRole('radio', { name: '10 s' }));

  await pressButtonAndWait('Back');

  expect(getButton('Countdown: 10 s')).toBeOnTheScreen();
});

it('turns the sound cues off', async () => {
  await pressElement(screen.getByRole('switch', { name: 'Sound cues', checked: true }));

  expect(readStoredValue('recorderSettings').soundCuesEnabled).toBe(false);
});

it('shows the permission statuses', () => {
  expect(screen.getByText('Granted')).toBeOnTheScreen();
  expect(screen.getByText('Denied')).toBeOnTheScreen();
});

it('links to Permission setup and reflects what is granted there', async () => {
  await pressButtonAndWait('Permission setup');
  await pressButtonAndWait('Allow: Microphone');

  await pressButtonAndWait('Back');

  expect(screen.getAllByText('Granted')).toHaveLength(2);
  expect(screen.getByText('Sound cues')).toBeOnTheScreen();
});

it('shows where videos are saved and the version from the app config', () => {
  expect(screen.getByText('Movies/SoloTake')).toBeOnTheScreen();
  expect(screen.getByText(appConfig.expo.version)).toBeOnTheScreen();
});
