import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';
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

const SIDE_BY_SIDE_MIN_WIDTH = 700;

/** The steppers in `children`, with `presets` (seconds, or null for Off) below or beside them. */
export function TimePicker({ presets, selectedValue, onSelect, children }) {
  const { width } = useWindowDimensions();
  const isWide = useIsLandscape() && width >= SIDE_BY_SIDE_MIN_WIDTH;
  return (
    <View style={[styles.picker, isWide && styles.widePicker]}>
      <View style={[styles.steppers, isWide && styles.half]}>{children}</View>
      <View role="radiogroup" aria-label="Presets" style={[styles.presets, isWide && styles.half]}>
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
