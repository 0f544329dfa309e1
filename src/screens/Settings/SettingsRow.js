import { Animated, StyleSheet, Text, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { colors, layout, radii, spacing, typography } from '../../constants/theme';
import { useAnimatedTransition } from '../../hooks/useAnimatedTransition';

const THUMB_TRAVEL = 18;

/** Only draws the state: the whole row is the switch, so it is one large, labelled target. */
function SwitchIndicator({ isChecked }) {
  const translateX = useAnimatedTransition(isChecked ? THUMB_TRAVEL : 0);
  return (
    <View style={[styles.track, isChecked && styles.checkedTrack]}>
      <Animated.View style={[styles.thumb, { transform: [{ translateX }] }]} />
    </View>
  );
}

function RowLabel({ icon, label }) {
  return (
    <>
      <Icon name={icon} size={20} color={colors.accentLight} />
      <Text style={styles.label}>{label}</Text>
    </>
  );
}

/** Shows `value`, or `children` in its place. */
export function InfoRow({ icon, label, value, children }) {
  return (
    <View accessible style={styles.row}>
      <RowLabel icon={icon} label={label} />
      {children ?? <Text style={styles.value}>{value}</Text>}
    </View>
  );
}

export function ActionRow({ icon, label, value, actionIcon = 'chevron-forward', onPress }) {
  return (
    <Touchable
      aria-label={value ? `${label}: ${value}` : label}
      style={styles.row}
      onPress={onPress}
    >
      <RowLabel icon={icon} label={label} />
      {value && <Text style={styles.value}>{value}</Text>}
      <Icon name={actionIcon} size={18} color={colors.textMuted} />
    </Touchable>
  );
}

export function SwitchRow({ icon, label, isChecked, onPress }) {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isChecked}
      style={styles.row}
      onPress={onPress}
    >
      <RowLabel icon={icon} label={label} />
      <SwitchIndicator isChecked={isChecked} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    ...layout.row,
    gap: spacing.md,
    minHeight: 55,
    // The section clips the top border of its first row.
    marginTop: -1,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  label: { ...typography.body, flexGrow: 1, flexShrink: 1 },
  value: { ...typography.description, ...typography.tabular, flexShrink: 1, textAlign: 'right' },
  track: { width: 44, padding: 3, borderRadius: radii.full, backgroundColor: colors.borderStrong },
  checkedTrack: { backgroundColor: colors.accent },
  thumb: { width: 20, height: 20, borderRadius: radii.full, backgroundColor: colors.text },
});
