import { useState } from 'react';
import { formatCountdownSetting, formatDurationSetting, formatFacing } from '../../domain/formats';
import { useSettings } from '../../hooks/useSettings';
import { CountdownSheet } from './CountdownSheet';
import { DurationSheet } from './DurationSheet';
import { QualitySheet } from './QualitySheet';

const SHEETS = { countdown: CountdownSheet, duration: DurationSheet, quality: QualitySheet };

/**
 * The recording settings as the Recorder's toolbar and the Settings screen both present them.
 * Returns the `controls` that apply to this device and the open `sheet` element, if any.
 */
export function useSettingControls() {
  const { settings, updateSettings, switchCamera } = useSettings();
  const [sheetName, setSheetName] = useState(null);
  const closeSheet = () => setSheetName(null);

  const controls = [
    {
      label: 'Countdown',
      icon: 'timer-outline',
      value: formatCountdownSetting(settings.countdownSec),
      onPress: () => setSheetName('countdown'),
    },
    {
      label: 'Duration',
      icon: 'hourglass-outline',
      value: formatDurationSetting(settings.durationSec),
      onPress: () => setSheetName('duration'),
    },
    settings.canSwitchCamera && {
      label: 'Camera',
      icon: 'camera-reverse-outline',
      actionIcon: 'swap-horizontal',
      value: formatFacing(settings.cameraFacing),
      onPress: switchCamera,
    },
    {
      label: 'Quality',
      icon: 'film-outline',
      value: settings.quality,
      onPress: () => setSheetName('quality'),
    },
    settings.hasTorch && {
      label: 'Flash',
      icon: settings.flashOn ? 'flash' : 'flash-off-outline',
      value: settings.flashOn ? 'On' : 'Off',
      isChecked: settings.flashOn,
      onPress: () => updateSettings({ flashOn: !settings.flashOn }),
    },
  ].filter(Boolean);

  function selectValue(changes) {
    updateSettings(changes);
    closeSheet();
  }

  const Sheet = SHEETS[sheetName];
  const sheet = Sheet && (
    <Sheet
      settings={settings}
      onChange={updateSettings}
      onSelect={selectValue}
      onClose={closeSheet}
    />
  );

  return { controls, sheet };
}
