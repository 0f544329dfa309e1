import { StyleSheet, Text, View } from 'react-native';
import {
  colors,
  radii,
  spacing,
  surfaces,
  TOUCH_TARGET_SIZE,
  typography,
} from '../../constants/theme';
import { formatApproximateDuration } from '../../domain/formats';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { Touchable } from '../Touchable';

/** The steppers in `children`, with `presets` (seconds, or null for Off) below or beside them. */
export function TimePicker({ presets, selectedValue, onSelect, children }) {
  const isLandscape = useIsLandscape();
  return (
    <View style={[styles.picker, isLandscape && styles.widePicker]}>
      <View style={[styles.steppers, isLandscape && styles.half]}>{children}</View>
      <View
        role="radiogroup"
        aria-label="Presets"
        style={[styles.presets, isLandscape && styles.half]}
      >
        {presets.map((value) => {
          const isSelected = value === selectedValue;
          return (
            <Touchable
              key={value}
              role="radio"
              aria-checked={isSelected}
              style={[styles.preset, isSelected && styles.selectedPreset]}
              onPress={() => onSelect(value)}
            >
              <Text style={[styles.presetLabel, isSelected && styles.selectedPresetLabel]}>
                {value === null ? 'Off' : formatApproximateDuration(value)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.lg },
  widePicker: { flexDirection: 'row', alignItems: 'center', gap: spacing.xl },
  half: { flex: 1 },
  steppers: { flexDirection: 'row', justifyContent: 'center', gap: spacing.md },
  presets: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  preset: {
    ...surfaces.raised,
    flexBasis: '21%',
    flexGrow: 1,
    minHeight: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    borderRadius: radii.tile,
  },
  selectedPreset: { backgroundColor: colors.text, borderColor: colors.text },
  presetLabel: { ...typography.label, fontSize: 15, textAlign: 'center' },
  selectedPresetLabel: { color: colors.background },
});
