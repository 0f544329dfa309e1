import { StyleSheet, Text, View } from 'react-native';
import { COMPACT_MAX_FONT_SCALE, layout, spacing, typography } from '../constants/theme';
import { IconButton } from './IconButton';

export function TopBar({ title, subtitle, backIcon, backLabel, onBack, children }) {
  return (
    <View style={styles.bar}>
      <IconButton icon={backIcon ?? 'arrow-back'} label={backLabel ?? 'Back'} onPress={onBack} />
      <View style={layout.fill}>
        {title && (
          <Text
            role="heading"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            style={styles.title}
          >
            {title}
          </Text>
        )}
        {subtitle ? <Text style={typography.caption}>{subtitle}</Text> : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { ...layout.row, gap: spacing.xs, minHeight: 64, paddingHorizontal: spacing.xs },
  title: { ...typography.title, ...typography.tabular },
});
