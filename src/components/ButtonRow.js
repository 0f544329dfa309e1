import { Children, cloneElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/theme';

/** Lays Buttons side by side, and stacks them when their labels do not fit on one line. */
export function ButtonRow({ children }) {
  return (
    <View style={styles.row}>
      {Children.map(children, (button) => cloneElement(button, { style: styles.button }))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  button: { flexGrow: 1, minWidth: '45%', maxWidth: '100%', paddingHorizontal: spacing.md },
});
