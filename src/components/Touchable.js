import { Pressable, StyleSheet } from 'react-native';

/** A Pressable with the app's pressed state, and role 'button' by default. */
export function Touchable({ style, role = 'button', disabled, ...props }) {
  return (
    <Pressable
      role={role}
      // Android keeps the native view disabled if this goes from true to undefined.
      disabled={Boolean(disabled)}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
});
