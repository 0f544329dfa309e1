import { ActivityIndicator, StyleSheet, Text } from 'react-native';
import { colors, layout, radii, spacing, TOUCH_TARGET_SIZE, typography } from '../constants/theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const OUTLINED_STYLE = { backgroundColor: colors.surfaceRaised, borderColor: colors.borderStrong };

const VARIANTS = {
  primary: { color: colors.background, style: { backgroundColor: colors.text } },
  secondary: { color: colors.text, style: OUTLINED_STYLE },
  danger: { color: colors.text, style: { backgroundColor: colors.dangerFill } },
  dangerOutline: { color: colors.danger, style: OUTLINED_STYLE },
  disabled: { color: colors.textMuted, style: { backgroundColor: colors.surfaceRaised } },
  text: { color: colors.accentLight, style: { paddingHorizontal: spacing.sm } },
};

export function Button({
  label,
  icon,
  variant = 'primary',
  isBusy,
  disabled,
  maxFontScale,
  style,
  ...props
}) {
  const { color, style: variantStyle } = VARIANTS[disabled ? 'disabled' : variant];
  return (
    <Touchable
      // Without a label, Android replaces the name with "busy" for good.
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[styles.button, variantStyle, style]}
      {...props}
    >
      {isBusy && <ActivityIndicator aria-hidden color={color} />}
      {!isBusy && icon && <Icon name={icon} size={19} color={color} />}
      <Text maxFontSizeMultiplier={maxFontScale} style={[styles.label, { color }]}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    ...layout.row,
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: TOUCH_TARGET_SIZE + spacing.xs,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.xl,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  label: { ...typography.label, flexShrink: 1, textAlign: 'center' },
});
