import { useEffect, useState } from 'react';
import { StyleSheet, Text } from 'react-native';
import { DURATION_RANGE_SEC } from '../../constants/limits';
import { colors, typography } from '../../constants/theme';
import { useServices } from '../../contexts/ServicesContext';
import { formatApproximateDuration, formatDurationInWords } from '../../domain/formats';
import { stepDuration } from '../../domain/settings';
import { estimateRecordableSeconds } from '../../domain/storage';
import { BottomSheet } from '../BottomSheet';
import { Stepper } from './Stepper';
import { TimePicker } from './TimePicker';

const PRESETS_SEC = [null, 15, 30, 60, 120, 300, 600, 1800];

function StorageEstimate({ durationSec, quality }) {
  const { fileSystem } = useServices();
  const [freeBytes, setFreeBytes] = useState(null);

  useEffect(() => {
    fileSystem.getFreeBytes().then(setFreeBytes, () => setFreeBytes(null));
  }, [fileSystem]);

  if (freeBytes === null) {
    // The blank line keeps the height of the sheet stable.
    return <Text style={styles.estimate}> </Text>;
  }
  const recordableSec = estimateRecordableSeconds(freeBytes, quality);
  return (
    <Text style={[styles.estimate, recordableSec < (durationSec ?? 1) && styles.warning]}>
      Room for about {formatApproximateDuration(recordableSec)} in {quality}
    </Text>
  );
}

export function DurationSheet({ settings: { durationSec, quality }, onChange, onSelect, onClose }) {
  const totalSec = durationSec ?? 0;
  const canIncrease = totalSec < DURATION_RANGE_SEC.max;
  const addSeconds = (deltaSec) => onChange({ durationSec: stepDuration(durationSec, deltaSec) });
  const description =
    durationSec === null
      ? 'Recording runs until you stop it.'
      : `Recording stops by itself after ${formatDurationInWords(durationSec)}.`;

  return (
    <BottomSheet title="Duration" description={description} onClose={onClose}>
      <TimePicker
        presets={PRESETS_SEC}
        selectedValue={durationSec}
        onSelect={(value) => onSelect({ durationSec: value })}
      >
        <Stepper
          value={Math.floor(totalSec / 60)}
          unit="minutes"
          canDecrease={totalSec >= 60}
          canIncrease={canIncrease}
          onStep={(direction) => addSeconds(direction * 60)}
        />
        <Stepper
          value={totalSec % 60}
          unit="seconds"
          canDecrease={totalSec > 0}
          canIncrease={canIncrease}
          onStep={addSeconds}
        />
      </TimePicker>
      <StorageEstimate durationSec={durationSec} quality={quality} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  estimate: { ...typography.caption, textAlign: 'center' },
  warning: { color: colors.warning },
});
