import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { colors, layout, spacing, surfaces, typography } from '../../constants/theme';
import { IconButton } from '../IconButton';

const REPEAT_INTERVAL_MS = 90;
const VALUE_MAX_FONT_SCALE = 1.2;

function StepButton({ onStep, disabled, ...props }) {
  const [isHeld, setIsHeld] = useState(false);
  const repeatStep = useEffectEvent(onStep);

  useEffect(() => {
    if (!isHeld) {
      return undefined;
    }
    const intervalId = setInterval(() => repeatStep(), REPEAT_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isHeld]);

  // A button that becomes disabled under the finger may never report the release.
  if (disabled && isHeld) {
    setIsHeld(false);
  }

  return (
    <IconButton
      size={22}
      style={styles.button}
      disabled={disabled}
      onPress={onStep}
      onLongPress={() => setIsHeld(true)}
      onPressOut={() => setIsHeld(false)}
      {...props}
    />
  );
}

/** Calls `onStep(-1)` or `onStep(1)`, repeatedly while a button is held. */
export function Stepper({ value, unit, canDecrease, canIncrease, onStep }) {
  return (
    <View style={styles.stepper}>
      <View style={layout.row}>
        <StepButton
          icon="remove"
          label={`Fewer ${unit}`}
          disabled={!canDecrease}
          onStep={() => onStep(-1)}
        />
        <Text maxFontSizeMultiplier={VALUE_MAX_FONT_SCALE} style={styles.value}>
          {value}
        </Text>
        <StepButton
          icon="add"
          label={`More ${unit}`}
          disabled={!canIncrease}
          onStep={() => onStep(1)}
        />
      </View>
      <Text style={styles.unit}>{unit}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flex: 1, maxWidth: 176, gap: spacing.xs },
  button: { ...surfaces.raised, borderColor: colors.borderStrong },
  value: { ...typography.display, ...typography.tabular, flex: 1, textAlign: 'center' },
  unit: { ...typography.caption, textAlign: 'center' },
});
