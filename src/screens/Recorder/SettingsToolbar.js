import { StyleSheet, Text, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { useSettingControls } from '../../components/settings/useSettingControls';
import { Touchable } from '../../components/Touchable';
import {
  colors,
  COMPACT_MAX_FONT_SCALE,
  PANEL_MAX_WIDTH,
  radii,
  spacing,
  surfaces,
  typography,
} from '../../constants/theme';

/** Five columns share the width, so the text shrinks to fit instead of wrapping. */
const FITTED_TEXT_PROPS = {
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  maxFontSizeMultiplier: COMPACT_MAX_FONT_SCALE,
};

function ToolbarControl({ control: { label, icon, value, isChecked, onPress }, disabled }) {
  const accessibilityProps =
    isChecked === undefined
      ? { 'aria-label': `${label}: ${value}` }
      : { role: 'switch', 'aria-label': label, 'aria-checked': isChecked };
  return (
    <Touchable {...accessibilityProps} disabled={disabled} style={styles.control} onPress={onPress}>
      <Text {...FITTED_TEXT_PROPS} style={styles.label}>
        {label}
      </Text>
      <Text {...FITTED_TEXT_PROPS} style={styles.value}>
        {value}
      </Text>
      <Icon name={icon} size={20} color={isChecked ? colors.warning : colors.accentLight} />
    </Touchable>
  );
}

export function SettingsToolbar({ disabled }) {
  const { controls, sheet } = useSettingControls();
  return (
    <View style={[styles.toolbar, disabled && styles.disabled]}>
      {controls.map((control) => (
        <ToolbarControl key={control.label} control={control} disabled={disabled} />
      ))}
      {!disabled && sheet}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    ...surfaces.overlay,
    flexDirection: 'row',
    width: '100%',
    maxWidth: PANEL_MAX_WIDTH,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.toolbar,
  },
  disabled: { opacity: 0.4 },
  control: {
    // WCAG's label-in-name rule needs the texts in the order of the accessible name.
    flexDirection: 'column-reverse',
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '17.5%',
    alignItems: 'center',
    paddingVertical: spacing.md - 2,
  },
  value: { ...typography.label, ...typography.tabular, marginTop: 2, fontSize: 15 },
  label: { ...typography.caption, fontSize: 12, lineHeight: 16, color: colors.textSecondary },
});
