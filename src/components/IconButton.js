import { StyleSheet } from 'react-native';
import { layout, radii, TOUCH_TARGET_SIZE } from '../constants/theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export function IconButton({ icon, label, size = 24, color, disabled, style, ...props }) {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      style={[styles.button, disabled && styles.disabled, style]}
      {...props}
    >
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    ...layout.center,
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    borderRadius: radii.full,
  },
  disabled: { opacity: 0.35 },
});
