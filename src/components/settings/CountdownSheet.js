import { COUNTDOWN_RANGE_SEC } from '../../constants/limits';
import { formatCount } from '../../domain/formats';
import { stepCountdown } from '../../domain/settings';
import { BottomSheet } from '../BottomSheet';
import { Stepper } from './Stepper';
import { TimePicker } from './TimePicker';

const PRESETS_SEC = [0, 3, 5, 10, 15, 20, 30, 60];

export function CountdownSheet({ settings: { countdownSec }, onChange, onSelect, onClose }) {
  const description =
    countdownSec === 0
      ? 'Recording starts right away.'
      : `You have ${formatCount(countdownSec, 'second')} to get into position.`;

  return (
    <BottomSheet title="Countdown" description={description} onClose={onClose}>
      <TimePicker
        presets={PRESETS_SEC}
        selectedValue={countdownSec}
        onSelect={(value) => onSelect({ countdownSec: value })}
      >
        <Stepper
          value={countdownSec}
          unit="seconds"
          canDecrease={countdownSec > COUNTDOWN_RANGE_SEC.min}
          canIncrease={countdownSec < COUNTDOWN_RANGE_SEC.max}
          onStep={(direction) => onChange({ countdownSec: stepCountdown(countdownSec, direction) })}
        />
      </TimePicker>
    </BottomSheet>
  );
}
